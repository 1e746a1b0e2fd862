import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button, Section, Text } from "@/components"
import { LanguageChoice } from "@/components/LanguageChoice"
import { useProjects } from "@/hooks/useProjects"
import { ConfirmedSubmit } from "../../components/ConfirmedSubmit"
import { DailyMail } from "../../components/DailyMail"
import { PageTitle } from "../../components/PageTitle"
import { useForm } from "../../hooks/useForm"
import { goTo, goToNewProject } from "../../hooks/useRoute"
import { useServerDescription } from "../../hooks/useServerDescription"
import type { Site } from "../../launchSite"
import { ExportData } from "./ExportData"
import { OwnServer } from "./OwnServer"

export interface AccountPageProps {
  site: Site
  email: string
}

export function AccountPage({ site, email }: AccountPageProps): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const apiUrl = useServerDescription()?.apiUrl
  const isNew = useProjects()?.length === 0
  const everywhere = useForm("signOutEverywhere", {
    stored: {},
    inputOf: () => ({}),
    onDone: () => site.signOut("everywhere"),
  })

  return (
    <>
      <PageTitle hint={t("account.signedInAs", { email })}>{t("pages.account")}</PageTitle>
      {isNew && (
        <Button large variant="main" label={t("account.firstProject")} onPress={goToNewProject} />
      )}
      <Button label={t("app:settings.signOut")} onPress={() => site.signOut()} />
      <LanguageChoice language={site.language} />
      <DailyMail />
      <Section title={t("account.lostPhone")}>
        <Text>{t("account.everywhereHint")}</Text>
        {apiUrl && <Text>{t("account.passwordFirst")}</Text>}
        <ConfirmedSubmit
          submit={everywhere.submit}
          label={t("account.everywhere")}
          question={t("account.askEverywhere")}
          consequence={t("account.askEverywhereHint")}
        />
      </Section>
      {apiUrl && <OwnServer address={apiUrl} />}
      <ExportData />
      <Section title={t("account.leaving")}>
        <Button
          variant="danger"
          label={t("account.delete")}
          onPress={() => goTo("delete-account")}
        />
      </Section>
    </>
  )
}
