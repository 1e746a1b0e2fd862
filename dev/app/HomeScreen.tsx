import type { ReactNode } from "react"
import type { ViewStyle } from "react-native"
import { Mark, Text, Touchable } from "@/components"
import { AppProviders } from "@/components/AppProviders"
import { spacing } from "@/theme"
import { setPhone } from "./simulatedPhone"

/** What the pretend phone shows while the app is closed. */
export function HomeScreen(): ReactNode {
  return (
    <AppProviders>
      <Touchable onPress={() => setPhone("appClosed", false)} style={$icon}>
        <Mark size={56} />
        <Text variant="small">Open Nodpost</Text>
      </Touchable>
    </AppProviders>
  )
}

const $icon: ViewStyle = { alignItems: "center", gap: spacing.sm, margin: "auto" }
