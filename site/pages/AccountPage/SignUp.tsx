import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Notice, Page, Text } from "@/components"
import { LanguageChoice } from "@/components/LanguageChoice"
import { CodeSignIn } from "@/components/signIn/CodeSignIn"
import { Welcome } from "@/components/signIn/Welcome"
import { $form } from "@/theme"
import type { Site } from "../../launchSite"

export function SignUp({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation("site")
  const [email, setEmail] = useState("")
  return (
    <Page style={$form}>
      <Welcome />
      {site.accountDeleted && <Notice text={t("account.deleted")} />}
      <Text>{t("account.welcome")}</Text>
      <CodeSignIn
        signUp
        service={site.hosted}
        email={email}
        onEmail={setEmail}
        onSignedIn={(identity) => site.enter(identity)}
      />
      <LanguageChoice language={site.language} />
    </Page>
  )
}
