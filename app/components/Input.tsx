import type { ReactNode } from "react"
import { TextInput, type TextInputProps, type TextStyle } from "react-native"
import { colors, spacing, typography } from "@/theme"

/** A bare text input. A multiline one grows with its text. */
export function Input({ style, ...rest }: TextInputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.secondaryText}
      textAlignVertical={rest.multiline ? "top" : "center"}
      {...rest}
      style={[$input, style]}
    />
  )
}

const $input: TextStyle & { fieldSizing: "content" } = {
  ...typography.input,
  flex: 1,
  minWidth: 0,
  padding: spacing.md,
  color: colors.text,
  // The frame around the input shows the focus.
  outlineStyle: "solid",
  outlineWidth: 0,
  // Phones grow an input by themselves; a browser does it on this word.
  fieldSizing: "content",
}
