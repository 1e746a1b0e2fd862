import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Field, type FieldProps } from ".."

export function EmailField(props: Omit<FieldProps, "label">): ReactNode {
  const { t } = useTranslation()
  return (
    <Field
      label={t("signIn.email")}
      placeholder={t("signIn.emailExample")}
      inputMode="email"
      autoComplete="email"
      verbatim
      {...props}
    />
  )
}
