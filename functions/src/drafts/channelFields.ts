import { countGraphemes } from "unicode-segmenter/grapheme"
import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"

type ChannelFields = Pick<
  Draft,
  | "kind"
  | "channel"
  | "channelId"
  | "channelType"
  | "channelAccount"
  | "channelUrl"
  | "place"
  | "lengthRule"
>

/** What a draft takes from its channel. */
export function channelFields(
  channel: Channel,
  { sourcePost }: Pick<Draft, "sourcePost">,
): ChannelFields {
  const ownKind = channel.audience === "community" ? "community" : "post"
  // A reply carries its original's content warning, which counts toward the length.
  const limit = Math.max(channel.lengthRule.limit - countGraphemes(sourcePost?.warning ?? ""), 1)
  return {
    kind: sourcePost ? "reply" : ownKind,
    channel: channel.name,
    channelId: channel.id,
    channelType: channel.type,
    channelAccount: channel.account,
    channelUrl: channel.url,
    place: channel.place,
    lengthRule: { ...channel.lengthRule, limit },
  }
}

/** On another account's server the same id would be another post, so only the address is kept. */
export function sourcePostOn(
  { account }: Channel,
  { sourcePost, channelAccount }: Draft,
): Draft["sourcePost"] {
  return sourcePost && channelAccount !== account ? { ...sourcePost, id: undefined } : sourcePost
}

/** An approval holds only for the account that the draft named. */
export function isApprovedAccount({ channelAccount }: Draft, { account }: Channel): boolean {
  return account === (channelAccount ?? account)
}
