import { useSyncExternalStore } from "react"
import { SITE_PAGES, siteFragment, type SitePage, STOP_MAIL_PAGE } from "@domain/sitePages"
import type { Stop } from "@/utils/stop"

/** Stands in the place of a project's id while one is set up. */
export const NEW_PROJECT = "new"

interface Route {
  page: SitePage
  projectId?: string
  stopMailToken?: string
}

function subscribe(changed: () => void): Stop {
  addEventListener("hashchange", changed)
  return () => removeEventListener("hashchange", changed)
}

export function useRoute(): Route {
  const [, name, subject] = useSyncExternalStore(subscribe, () => location.hash).split("/")
  const page = SITE_PAGES.find((each) => each === name) ?? "start"
  return { page, projectId: subject, stopMailToken: name === STOP_MAIL_PAGE ? subject : undefined }
}

export function goTo(page: SitePage, projectId?: string): void {
  location.hash = siteFragment(page, projectId)
}

export function goToNewProject(): void {
  goTo("project", NEW_PROJECT)
}
