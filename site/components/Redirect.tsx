import { type ReactNode, useEffect } from "react"
import { siteFragment, type SitePage } from "@domain/sitePages"

/** Goes on to another page, and leaves no step for Back to stumble over. */
export function Redirect({ page, projectId }: { page: SitePage; projectId: string }): ReactNode {
  useEffect(() => location.replace(siteFragment(page, projectId)), [page, projectId])
  return null
}
