import type { Draft } from "@domain/draft"
import { byPlace } from "@domain/place"
import type { Translations } from "@domain/values"
import { translate } from "@functions/platform/texts"
import type { Texts } from "@functions/platform/texts/en"

export type DraftEvent = keyof Texts["drafts"]["event"]

function nameOf({ name }: Texts["drafts"], { sourcePost, title }: Draft): string {
  if (sourcePost) return name.reply(sourcePost.author)
  return title ? name.titled(title) : name.untitled
}

/** A task's title or a line of the feed about this draft. */
export function describeDraftEvent(draft: Draft, event: DraftEvent): Translations {
  return translate(({ drafts }) => drafts.event[event](nameOf(drafts, draft), draft.channel))
}

export function channelNames(rows: Pick<Draft, "channel" | "place">[]): string {
  return [...rows]
    .sort(byPlace)
    .map(({ channel }) => channel)
    .join(", ")
}
