import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button, Text } from "@/components"
import { LanguageChoice } from "@/components/LanguageChoice"
import { useServer } from "@/hooks/contexts"
import { useProjects } from "@/hooks/useProjects"
import { PageTitle } from "../../components/PageTitle"
import { goTo } from "../../hooks/useRoute"
import type { Site } from "../../launchSite"
import { DeleteAccount } from "./DeleteAccount"
import { PasswordForm } from "./PasswordForm"

interface AccountPageProps {
  site: Site
  email: string
}

export const AccountPage = observer(function AccountPage({
  site,
  email,
}: AccountPageProps): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const hasOwnServer = useServer().description?.ownServer
  const isNew = useProjects()?.length === 0
  return (
    <>
      <PageTitle>{t("pages.account")}</PageTitle>
      <Text tone="secondary">{t("account.signedInAs", { email })}</Text>
      {isNew && (
        <Button
          large
          variant="main"
          label={t("app:today.createProject")}
          onPress={() => goTo("project")}
        />
      )}
      <Button label={t("app:settings.signOut")} onPress={() => site.signOut()} />
      <LanguageChoice language={site.language} />
      {hasOwnServer && <PasswordForm />}
      <DeleteAccount email={email} onDeleted={() => site.signOut({ accountDeleted: true })} />
    </>
  )
})
