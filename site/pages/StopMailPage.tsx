import type { ReactNode } from "react"
import { Page } from "@/components"
import { LegalLinks } from "@/components/signIn/LegalLinks"
import { StopDailyMail } from "@/components/signIn/StopDailyMail"
import { Welcome } from "@/components/signIn/Welcome"
import { $form } from "@/theme"
import type { Site } from "../launchSite"
import { openInNewTab } from "../utils/openInNewTab"

export function StopMailPage({ site, token }: { site: Site; token: string }): ReactNode {
  return (
    <Page style={$form}>
      <Welcome />
      <StopDailyMail service={site.hosted} token={token} />
      <LegalLinks onOpen={openInNewTab} />
    </Page>
  )
}
