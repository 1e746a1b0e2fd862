import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Section, Text } from "@/components"
import { CodeField } from "@/components/signIn/CodeField"
import { currentLanguage } from "@/i18n"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"

export function DeleteAccount({
  email,
  onDeleted,
}: {
  email: string
  onDeleted: () => void
}): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const [mailed, setMailed] = useState(false)
  const mail = useForm("requestCode", {
    stored: {},
    inputOf: () => ({ email, locale: currentLanguage() }),
    onDone: () => setMailed(true),
  })
  const deletion = useForm("deleteAccount", {
    stored: { code: "" },
    inputOf: (values) => values,
    explain: ({ reason }) => (reason === "invalid" ? t("app:signIn.codeInvalid") : undefined),
    onDone: onDeleted,
  })

  return (
    <Section title={t("account.delete")}>
      <Text>{t("account.deleteHint")}</Text>
      {mailed && (
        <>
          <CodeField hint={t("app:signIn.codeSent", { email })} {...deletion.field("code")} />
          <Submit {...deletion.submit} variant="danger" label={t("account.deleteNow")} />
        </>
      )}
      <Submit
        {...mail.submit}
        saved={false}
        variant={mailed ? "quiet" : "danger"}
        label={t(mailed ? "app:signIn.resend" : "account.sendCode")}
      />
    </Section>
  )
}
