import type { Draft } from "@domain/draft"
import type { RewriteRequest } from "@functions/drafts/rewriteRequests"
import { hashtagsIn } from "@functions/drafts/text/hashtags"
import type { Signal } from "../run/memory"
import { kindsOfWish } from "./wishes"

/** An edit that keeps at most this share of the text counts as a wish for shorter ones. */
const CUT_TO = 0.75
/** Enough for every threshold, and it keeps the memory small over years. */
const KEPT_PER_SUBJECT = 12

export function signalsOfWish({ draftId, wish, createdAt }: RewriteRequest): Signal[] {
  const source = `${draftId} ${createdAt}`
  return kindsOfWish(wish).map((subject) => ({ kind: "wish", subject, source, at: createdAt }))
}

/** Whether the owner dropped it for what it says. One that was dropped because its channel was removed has no topic. */
export function isRejected({ status, topic, dropReason }: Draft): boolean {
  return status === "dropped" && topic !== undefined && dropReason !== "wrongTime"
}

export function signalsOfDraft(draft: Draft): Signal[] {
  const { text, agentText, updatedAt } = draft
  // A story counts once, however many channels it has and however often it is drafted again.
  const source = draft.storyId ?? draft.planItemId ?? draft.id
  const signals: Signal[] = []
  const note = (kind: Signal["kind"], subject: string): void => {
    signals.push({ kind, subject, source, at: updatedAt })
  }
  if (draft.dropReason === "topic" && draft.topic) note("droppedTopic", draft.topic)
  if (agentText) {
    const kept = hashtagsIn(text)
    for (const hashtag of hashtagsIn(agentText)) {
      if (!kept.includes(hashtag)) note("deletedHashtag", hashtag)
    }
    if (text.length <= agentText.length * CUT_TO) note("wish", "shorter")
  }
  return signals
}

/** Oldest first. A signal that was known already keeps its time. */
export function mergeSignals(known: Signal[], seen: Signal[]): Signal[] {
  const identified = [...seen, ...known].map(
    (signal) => [`${signal.kind} ${signal.source} ${signal.subject}`, signal] as const,
  )
  const all = [...new Map(identified).values()].sort((a, b) => a.at.localeCompare(b.at))
  return all.filter(
    ({ kind, subject }, at) =>
      all.slice(at).filter((newer) => newer.kind === kind && newer.subject === subject).length <=
      KEPT_PER_SUBJECT,
  )
}
