import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { $row, $shrink, colors, radii, sizes, spacing } from "@/theme"
import { Icon } from "./Icon"
import { Check } from "./icons"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

/** The box alone. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  return (
    <View style={[$box, checked && $checked]}>
      {checked && <Icon glyph={Check} tone="inverted" small />}
    </View>
  )
}

interface CheckboxProps {
  label: string
  checked: boolean
  onChange: (checked: boolean) => void
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={$checkbox}
    >
      <CheckMark checked={checked} />
      <Text style={$shrink}>{label}</Text>
    </Touchable>
  )
}

const $checkbox: ViewStyle = { ...$row, gap: spacing.md }
const $box: ViewStyle = {
  alignItems: "center",
  justifyContent: "center",
  width: sizes.icon,
  height: sizes.icon,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radii.button,
}
const $checked: ViewStyle = { borderColor: colors.action, backgroundColor: colors.action }
