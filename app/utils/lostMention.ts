import { CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { MENTION } from "@domain/postLength"

/** The handle that a reply needs to reach its author, if its text lacks it. */
export function lostMention({ channelType, sourcePost, text }: Draft): string | undefined {
  const handle = sourcePost?.author ?? ""
  if (!CHANNEL_TYPES[channelType].readsMentions || !handle.startsWith("@")) return undefined
  return text.toLowerCase().match(MENTION)?.includes(handle.toLowerCase()) ? undefined : handle
}
