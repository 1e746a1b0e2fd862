import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { colors, radii, spacing } from "@/theme"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface SegmentsProps<Value> {
  label: string
  values: readonly Value[]
  chosen: Value
  labelOf: (value: Value) => string
  onChoose: (value: Value) => void
}

export function Segments<Value extends string | number>(props: SegmentsProps<Value>): ReactNode {
  const { label, values, chosen, labelOf, onChoose } = props
  const crowded = values.length > 3
  const $evenShare: ViewStyle = { minWidth: `${Math.floor(100 / values.length)}%` }
  return (
    <View role="tablist" aria-label={label} style={$track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === chosen}
          onPress={() => onChoose(value)}
          style={[$segment, !crowded && $evenShare, value === chosen && $chosen]}
        >
          <Text
            variant={crowded ? "smallStrong" : "strong"}
            tone={value === chosen ? "plain" : "secondary"}
          >
            {labelOf(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const $track: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  borderRadius: radii.card,
  backgroundColor: colors.field,
}

const $segment: ViewStyle = {
  flexGrow: 1,
  alignItems: "center",
  justifyContent: "center",
  paddingHorizontal: spacing.xs,
  borderWidth: 3,
  borderColor: colors.field,
  borderRadius: radii.card,
}

const $chosen: ViewStyle = { backgroundColor: colors.raised }
