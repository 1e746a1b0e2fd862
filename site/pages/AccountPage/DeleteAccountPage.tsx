import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Button, Text } from "@/components"
import { CodeField } from "@/components/signIn/CodeField"
import { currentLanguage } from "@/i18n"
import { PageTitle } from "../../components/PageTitle"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { goTo } from "../../hooks/useRoute"
import type { AccountPageProps } from "./AccountPage"

export function DeleteAccountPage({ site, email }: AccountPageProps): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const [mailed, setMailed] = useState(false)
  const mail = useForm("requestCode", {
    stored: {},
    inputOf: () => ({ email, locale: currentLanguage(), purpose: "deleteAccount" as const }),
    onDone: () => setMailed(true),
  })
  const deletion = useForm("deleteAccount", {
    stored: { code: "" },
    inputOf: (values) => values,
    explain: ({ reason }) => (reason === "invalid" ? t("app:signIn.codeInvalid") : undefined),
    onDone: () => site.signOut("deleted"),
  })

  return (
    <>
      <PageTitle hint={t("account.signedInAs", { email })}>{t("account.delete")}</PageTitle>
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
      <Button variant="quiet" label={t("account.keep")} onPress={() => goTo("account")} />
    </>
  )
}
