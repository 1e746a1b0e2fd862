import type { Channel } from "@domain/channel"
import type { Draft, SourcePost } from "@domain/draft"
import type { Language } from "@domain/values"
import type { LoadedPicture } from "@functions/pictures/loadPictures"
import type { Runtime } from "@functions/platform/runtime"

/** What the owner typed to connect a channel. */
export interface Access {
  address?: string
  token?: string
}

export interface OutgoingPost extends Pick<Draft, "id" | "kind" | "text" | "sourcePost"> {
  language: Language
  pictures: LoadedPicture[]
}

export type Receipt = Pick<Draft, "remoteId" | "postUrl">

/** Somebody's post, as plain text. `author` is the `@handle` that a reply must hold. */
export interface FoundPost extends SourcePost {
  id: string
  bot: boolean
  /** The author's profile says `#nobot`. */
  nobot: boolean
  /** A direct message, or for followers only. */
  private: boolean
  own: boolean
}

/** Every method throws a `ChannelProblem` when the channel doesn't do as asked. */
export interface ChannelClient {
  /**
   * Does all that is safe to repeat, and returns the one step that isn't: making the post
   * public. A channel on which the owner takes that step returns nothing.
   */
  prepare: (post: OutgoingPost) => Promise<(() => Promise<Receipt>) | undefined>
  /** The account's posts since that time which read like this one. */
  findSent: (post: Pick<Draft, "text" | "sourcePost">, since: string) => Promise<Receipt[]>
  /** The latest posts that mention the account, newest first. */
  mentions: () => Promise<FoundPost[]>
  /** The latest posts with this hashtag, given without the `#`, newest first. */
  hashtag: (tag: string) => Promise<FoundPost[]>
  /** Likes, boosts and replies together; nothing if the post is gone or the channel can't tell. */
  reactions: (remoteId: string) => Promise<number | undefined>
}

export type ChannelDependencies = Pick<Runtime, "addresses" | "now">
export type Identity = Pick<Channel, "address" | "account" | "url" | "lengthRule">

/** One type of channel. */
export interface ChannelDriver {
  /** Tries the access without publishing anything, and throws a `Refusal` that names the cause. */
  identify: (dependencies: ChannelDependencies, access: Access) => Promise<Identity>
  open: (
    dependencies: ChannelDependencies,
    channel: Identity,
    token: string | undefined,
  ) => ChannelClient
}

/** For the channels that can only be written to. */
export const NOTHING_TO_READ: Omit<ChannelClient, "prepare"> = {
  findSent: async () => [],
  mentions: async () => [],
  hashtag: async () => [],
  reactions: async () => undefined,
}
