import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { Text } from "@/components"
import { $fill, $stack, spacing } from "@/theme"

export function Steps({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <View role="list" style={$stack}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={$step}>
          <Text tone="secondary">{index + 1}</Text>
          <Text style={$fill}>{step}</Text>
        </View>
      ))}
    </View>
  )
}

const $step: ViewStyle = { flexDirection: "row", gap: spacing.md }
