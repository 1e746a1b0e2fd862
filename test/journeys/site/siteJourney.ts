import { LOCAL } from "@dev/addresses"
import { siteLink, type SitePage } from "@domain/sitePages"
import { expect, test as journey } from "../support/journey"
import type { Phone } from "../support/Phone"

export { expect }

/** A journey whose `phone` starts on the site. */
export const test = journey.extend({ baseURL: LOCAL.site })

/** Follows a link to a page of the site, and signs in there. */
export async function openSite(site: Phone, email: string, page: SitePage, projectId?: string) {
  await site.page.goto(siteLink(LOCAL.site, page, projectId))
  await site.signIn(email)
}

export const checkbox = (site: Phone, name: string) =>
  site.page.getByRole("checkbox", { name, exact: true })

export const toggle = (site: Phone, name: string) => site.page.getByRole("switch", { name })

/** Saves a page's form, or the sheet that is open over it. */
export async function save(site: Phone) {
  const isInSheet = await site.sheet.isVisible()
  await site.button("Save").click()
  await (isInSheet ? expect(site.sheet).toBeHidden() : expect(site.text(/^Saved$/)).toBeVisible())
}
