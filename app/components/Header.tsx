import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { $row, colors, sizes, spacing } from "@/theme"

export function Header({ children }: { children: ReactNode }): ReactNode {
  return <View style={$header}>{children}</View>
}

const $header: ViewStyle = {
  ...$row,
  justifyContent: "space-between",
  minHeight: sizes.bar,
  paddingHorizontal: spacing.xs,
  borderBottomWidth: 1,
  borderBottomColor: colors.line,
}
