import { getStringAsync } from "expo-clipboard"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import { spacing } from "@/theme"
import { Button, Field, type FieldProps } from ".."

const CODE_IN_TEXT = /(?<!\d)\d{3}[ -]?\d{3}(?!\d)/

interface CodeFieldProps extends Omit<FieldProps, "label"> {
  onChangeText: (code: string) => void
}

export function CodeField({ onChangeText, ...rest }: CodeFieldProps): ReactNode {
  const { t } = useTranslation()
  // People copy the whole line from the mail.
  const take = (text: string): void => onChangeText(CODE_IN_TEXT.exec(text)?.[0] ?? text)
  const paste = (): void => void getStringAsync().then(take, console.warn)
  return (
    <Field
      autoFocus
      label={t("signIn.code")}
      inputMode="numeric"
      autoComplete="one-time-code"
      onChangeText={take}
      trailing={<Button variant="quiet" label={t("signIn.paste")} onPress={paste} style={$paste} />}
      {...rest}
    />
  )
}

const $paste: ViewStyle = { paddingHorizontal: spacing.md }
