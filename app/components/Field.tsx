import { type ReactNode, useState } from "react"
import { type TextInputProps, type TextStyle, View, type ViewStyle } from "react-native"
import { $shrink, $spreadRow, $stack, colors, radii, sizes } from "@/theme"
import { Input } from "./Input"
import { ErrorLine } from "./Notice"
import { Caption, Text, type TextProps } from "./Text"

export interface FieldProps extends TextInputProps {
  label: string
  labelVariant?: TextProps["variant"]
  /** Shown opposite the label, such as a count. */
  aside?: string
  hint?: string
  error?: string
  /** For addresses and secrets, which the keyboard must neither capitalise nor correct. */
  verbatim?: boolean
  /** Starts several lines high. */
  roomy?: boolean
  /** A control inside the field, after the text. */
  trailing?: ReactNode
}

export function Field(props: FieldProps): ReactNode {
  const {
    label,
    labelVariant = "small",
    aside,
    hint,
    error,
    verbatim,
    roomy,
    trailing,
    ...input
  } = props
  const [focused, setFocused] = useState(false)
  return (
    <View style={$stack}>
      <View style={$spreadRow}>
        <Text variant={labelVariant} tone="secondary" style={$shrink}>
          {label}
        </Text>
        <Caption parts={[aside]} />
      </View>
      <View style={[$frame, focused && $focused, Boolean(error) && $faulty]}>
        <Input
          aria-label={label}
          {...(verbatim && { autoCapitalize: "none", autoCorrect: false })}
          {...input}
          style={roomy && $roomy}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        {trailing}
      </View>
      <ErrorLine text={error} />
      <Caption parts={[hint]} />
    </View>
  )
}

const $frame: ViewStyle = {
  flexDirection: "row",
  minHeight: sizes.bar,
  borderWidth: 1,
  borderColor: colors.field,
  borderRadius: radii.card,
  backgroundColor: colors.field,
}

const $roomy: TextStyle = { minHeight: 144 }

const $focused: ViewStyle = { borderColor: colors.outline }

const $faulty: ViewStyle = { borderColor: colors.danger }
