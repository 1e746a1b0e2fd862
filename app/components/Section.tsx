import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { spacing } from "@/theme"
import { Text } from "./Text"

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={$section}>
      <Text role="heading" aria-level={2} variant="caps" tone="secondary">
        {title}
      </Text>
      {children}
    </View>
  )
}

const $section: ViewStyle = { gap: spacing.sm, marginTop: spacing.sm }
