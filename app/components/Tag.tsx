import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { colors, radii } from "@/theme"
import { Text } from "./Text"

/** A filled tag marks what needs the owner. */
export function Tag({ label, filled }: { label: string; filled?: boolean }): ReactNode {
  return (
    <View style={[$tag, filled && $filled]}>
      <Text variant="small" tone={filled ? "inverted" : "plain"}>
        {label}
      </Text>
    </View>
  )
}

const $tag: ViewStyle = {
  paddingHorizontal: 6,
  paddingVertical: 1,
  borderWidth: 1,
  borderColor: colors.raised,
  borderRadius: radii.button,
}

const $filled: ViewStyle = { borderColor: colors.action, backgroundColor: colors.action }
