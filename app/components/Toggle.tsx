import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { $fill, $listRow, colors, radii, spacing } from "@/theme"
import { Caption, Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

interface ToggleProps extends Pick<TouchableProps, "disabled" | "style"> {
  label: string
  note?: string | false
  on: boolean
  onChange: (on: boolean) => void
}

/** A row with a switch. The whole row takes the tap. */
export function Toggle({ label, note, on, onChange, disabled, style }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={[$listRow, style]}
    >
      <View style={$fill}>
        <Text>{label}</Text>
        <Caption parts={[note]} />
      </View>
      <View style={[$track, on && $trackOn]}>
        <View style={[$knob, on && $knobOn]} />
      </View>
    </Touchable>
  )
}

const $track: ViewStyle = {
  width: 46,
  padding: spacing.hair,
  borderRadius: radii.round,
  backgroundColor: colors.raised,
}

const $trackOn: ViewStyle = { alignItems: "flex-end", backgroundColor: colors.action }

const $knob: ViewStyle = {
  width: 24,
  height: 24,
  borderRadius: radii.round,
  backgroundColor: colors.secondaryText,
}

const $knobOn: ViewStyle = { backgroundColor: colors.onAction }
