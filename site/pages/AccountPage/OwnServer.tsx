import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { SHORTEST_PASSWORD } from "@domain/operations/accounts"
import { Field, Section, Text } from "@/components"
import { TextToCopy } from "../../components/CopyButton"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"

export function OwnServer({ address }: { address: string }): ReactNode {
  const { t } = useTranslation("site")
  const { field, submit } = useForm("setPassword", {
    stored: { password: "" },
    inputOf: (values) => values,
    explain: ({ reason }) =>
      reason === "invalid" ? t("account.shortPassword", { least: SHORTEST_PASSWORD }) : undefined,
  })
  return (
    <Section title={t("account.ownServer")}>
      <Text>{t("account.ownServerHint")}</Text>
      <TextToCopy text={address} />
      <Field
        verbatim
        secureTextEntry
        label={t("account.newPassword")}
        hint={t("account.passwordHint")}
        autoComplete="new-password"
        {...field("password")}
      />
      <Submit {...submit} variant="outlined" label={t("account.setPassword")} />
    </Section>
  )
}
