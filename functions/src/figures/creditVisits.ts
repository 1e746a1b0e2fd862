import type { Draft, DraftStatus } from "@domain/draft"
import type { Project } from "@domain/project"
import type { CreditedPost } from "@domain/stats"
import type { Store } from "@functions/platform/store/store"
import { isReload, type Visit } from "./visits"

/** Firestore's limit for `in`. */
const TAGS_PER_QUERY = 30
/**
 * The drafts whose links may be public, likeliest last: a post made by hand stays approved until
 * the owner says so, and one that failed unconfirmed may be out all the same.
 */
const MAYBE_PUBLIC: DraftStatus[] = ["failed", "approved", "posted"]

export interface CreditedVisit extends Visit {
  /** The post whose link brought the visitor. */
  post?: CreditedPost
}

/** Names the post behind each visit's tag. A tag that none of the project's posts has earns nothing. */
export async function creditVisits(
  store: Store,
  uid: string,
  project: Project,
  visits: Visit[],
): Promise<CreditedVisit[]> {
  const tags = [...new Set(visits.flatMap((visit) => visit.tag ?? []))]
  const posts = new Map<string | undefined, CreditedPost>()
  for (let first = 0; first < tags.length; first += TAGS_PER_QUERY) {
    const drafts = await store.find(uid, "drafts", {
      filters: [
        ["projectId", "==", project.id],
        ["linkTag", "in", tags.slice(first, first + TAGS_PER_QUERY)],
      ],
    })
    const ranked = MAYBE_PUBLIC.flatMap((status) => drafts.filter((one) => one.status === status))
    for (const draft of ranked) posts.set(draft.linkTag, asPost(draft))
  }

  return Promise.all(
    visits.map(async (visit) => {
      const post = posts.get(visit.tag)
      return post && !(await isReload(store, project.siteKey, visit)) ? { ...visit, post } : visit
    }),
  )
}

function asPost({ id, title, channel, postedAt, scheduledAt, updatedAt }: Draft): CreditedPost {
  return { id, title, channel, at: postedAt ?? scheduledAt ?? updatedAt }
}
