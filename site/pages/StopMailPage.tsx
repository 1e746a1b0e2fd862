import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Mark, Page } from "@/components"
import { LegalLinks } from "@/components/signIn/LegalLinks"
import { StopDailyMail } from "@/components/signIn/StopDailyMail"
import { $form } from "@/theme"
import { PageTitle } from "../components/PageTitle"
import type { Site } from "../launchSite"
import { openInNewTab } from "../utils/openInNewTab"

export function StopMailPage({ site, token }: { site: Site; token: string }): ReactNode {
  const { t } = useTranslation("site")
  return (
    <Page style={$form}>
      <Mark size={40} />
      <PageTitle>{t("dailyMail.title")}</PageTitle>
      <StopDailyMail service={site.hosted} token={token} />
      <LegalLinks onOpen={openInNewTab} />
    </Page>
  )
}
