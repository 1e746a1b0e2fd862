import { t } from "i18next"
import { siteLink, type SitePage } from "@domain/sitePages"
import { currentLanguage } from "@/i18n"
import { isWebLink } from "@/utils/links"
import { useNodpost } from "./contexts"

interface Links {
  openLink: (url: string) => void
  openSite: (page: SitePage, projectId?: string) => void
}

export function useLinks(): Links {
  const { services, sessions, state } = useNodpost()

  function openLink(url: string): void {
    const showError = (): void => state.toast.warn(t("common.linkFailed"))
    if (isWebLink(url)) services.system.openLink(url).catch(showError)
    else showError()
  }

  function openSite(page: SitePage, projectId?: string): void {
    const identity = sessions.workspace?.identity
    const siteUrl = identity?.mode === "self" ? identity.siteUrl : services.hosted.siteUrl
    if (siteUrl) openLink(siteLink(siteUrl, page, projectId, currentLanguage()))
    else state.toast.warn(t("common.noSite"))
  }

  return { openLink, openSite }
}
