import type { Draft, DraftStatus } from "@domain/draft"
import type { Project } from "@domain/project"
import type { CreditedPost } from "@domain/stats"
import type { Store } from "@functions/platform/store/store"
import type { Visit } from "./visits"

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
  /** The channel whose profile link did. */
  profile?: { id: string; name: string }
}

/** Names the post or channel behind each visit's tag. Any other tag earns nothing. */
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

  const channels = tags.every((tag) => posts.has(tag))
    ? []
    : await store.list(uid, "channels", { scope: project.id })
  return visits.map((visit) => {
    const channel = visit.tag ? channels.find(({ linkTag }) => linkTag === visit.tag) : undefined
    return {
      ...visit,
      post: posts.get(visit.tag),
      profile: channel && { id: channel.id, name: channel.name },
    }
  })
}

function asPost(draft: Draft): CreditedPost {
  const { id, title, channel, channelId, postedAt, scheduledAt, updatedAt } = draft
  return { id, title, channel, channelId, at: postedAt ?? scheduledAt ?? updatedAt }
}
