import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button, ErrorLine, Hint, type ButtonProps } from "@/components"
import { Check } from "@/components/icons"
import { $stack } from "@/theme"

interface SubmitProps extends ButtonProps {
  error?: string
  saved?: boolean
}

/** A form's button, with what came of pressing it. */
export function Submit({ error, saved, variant = "main", ...button }: SubmitProps): ReactNode {
  const { t } = useTranslation("site")
  return (
    <View aria-live="polite" style={$stack}>
      <Button variant={variant} large={variant === "main"} {...button} />
      <ErrorLine text={error} />
      {saved && <Hint icon={Check} tone="plain" text={t("form.saved")} />}
    </View>
  )
}
