import { useSyncExternalStore } from "react"
import { SITE_PAGES, siteFragment, type SitePage } from "@domain/sitePages"
import type { Stop } from "@/utils/stop"

/** Stands in the place of a project's id for the empty form. */
export const NEW_PROJECT = "new"

function subscribe(changed: () => void): Stop {
  addEventListener("hashchange", changed)
  return () => removeEventListener("hashchange", changed)
}

export function useRoute(): { page: SitePage; projectId?: string } {
  const [, name, projectId] = useSyncExternalStore(subscribe, () => location.hash).split("/")
  return { page: SITE_PAGES.find((page) => page === name) ?? "project", projectId }
}

export function goTo(page: SitePage, projectId?: string): void {
  location.hash = siteFragment(page, projectId)
}
