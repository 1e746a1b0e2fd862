import type { ReactNode } from "react"
import type { ViewStyle } from "react-native"
import { Mark, Text, Touchable } from "@/components"
import { Foundation } from "@/components/Foundation"
import { spacing } from "@/theme"
import { setPhone } from "./pretendPhone"

/** What the pretend phone shows while the app is closed. */
export function HomeScreen(): ReactNode {
  return (
    <Foundation>
      <Touchable onPress={() => setPhone("appClosed", false)} style={$icon}>
        <Mark size={56} />
        <Text variant="small">Open Nodpost</Text>
      </Touchable>
    </Foundation>
  )
}

const $icon: ViewStyle = { alignItems: "center", gap: spacing.sm, margin: "auto" }
