export const SITE_PAGES = [
  "account",
  "project",
  "channels",
  "strategy",
  "notes",
  "pictures",
] as const
export type SitePage = (typeof SITE_PAGES)[number]

/** The page stands in the fragment, so that any static web server can serve the site. */
export function siteFragment(page: SitePage, projectId?: string): string {
  return projectId ? `#/${page}/${projectId}` : `#/${page}`
}

export function siteLink(siteUrl: string, page: SitePage, projectId?: string): string {
  return `${siteUrl.replace(/\/+$/, "")}/${siteFragment(page, projectId)}`
}
