import type { Language } from "./values"

/** The pages about one project, in the order of the site's tabs. */
export const PROJECT_PAGES = [
  "start",
  "project",
  "channels",
  "strategy",
  "facts",
  "notes",
  "pictures",
] as const
export type ProjectPageName = (typeof PROJECT_PAGES)[number]

export const SITE_PAGES = [...PROJECT_PAGES, "places", "account", "delete-account"] as const
export type SitePage = (typeof SITE_PAGES)[number]

/** Opened from the daily mail, with a token in the place of a sign-in. */
export const STOP_MAIL_PAGE = "stop-mail"

export const LANGUAGE_PARAMETER = "lang"

/** The page stands in the fragment, so that any static web server can serve the site. */
export function siteFragment(page: SitePage, projectId?: string): string {
  return projectId ? `#/${page}/${projectId}` : `#/${page}`
}

function siteRoot(siteUrl: string, language?: Language): string {
  return `${siteUrl.replace(/\/+$/, "")}/${language ? `?${LANGUAGE_PARAMETER}=${language}` : ""}`
}

export function siteLink(
  siteUrl: string,
  page: SitePage,
  projectId?: string,
  language?: Language,
): string {
  return siteRoot(siteUrl, language) + siteFragment(page, projectId)
}

export function stopMailLink(siteUrl: string, token: string, language: Language): string {
  return `${siteRoot(siteUrl, language)}#/${STOP_MAIL_PAGE}/${token}`
}
