import type { ReactNode } from "react"
import { ActivityIndicator, type TextStyle, type ViewStyle } from "react-native"
import { $row, colors, radii, sizes, spacing, type Tone, tones } from "@/theme"
import { Icon } from "./Icon"
import type { LucideIcon } from "./icons"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

const TONES = {
  main: "inverted",
  outlined: "plain",
  danger: "danger",
  quiet: "secondary",
  quietDanger: "danger",
} satisfies Record<string, Tone>

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string
  variant?: keyof typeof TONES
  icon?: LucideIcon
  large?: boolean
  busy?: boolean
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = "outlined", icon, large, busy, held, style, ...rest } = props
  const tone = TONES[variant]
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      held={held || busy}
      style={[$button, $variants[variant], large && $large, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[tone]} size={sizes.smallIcon} />}
      {icon && !busy && <Icon glyph={icon} tone={tone} small={!large} />}
      <Text
        variant={large ? "heading" : "strong"}
        tone={tone}
        style={[$label, $variants[variant] === $quiet && $underlined]}
      >
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  label: string
  icon: LucideIcon
  tone?: Tone
}

export function IconButton({ label, icon, tone, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...rest} style={[$centered, style]}>
      <Icon glyph={icon} tone={tone} />
    </Touchable>
  )
}

const $centered: ViewStyle = { ...$row, justifyContent: "center" }

const $button: ViewStyle = {
  ...$centered,
  maxWidth: "100%",
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xs,
  borderRadius: radii.button,
}

const $outlined: ViewStyle = { borderWidth: 1, borderColor: colors.outline }

const $quiet: ViewStyle = { paddingHorizontal: spacing.xs }
const $variants: Record<keyof typeof TONES, ViewStyle> = {
  main: { backgroundColor: colors.action },
  outlined: $outlined,
  danger: $outlined,
  quiet: $quiet,
  quietDanger: $quiet,
}

const $large: ViewStyle = { minHeight: sizes.bar }

const $label: TextStyle = { flexShrink: 1, textAlign: "center" }

const $underlined: TextStyle = { textDecorationLine: "underline" }
