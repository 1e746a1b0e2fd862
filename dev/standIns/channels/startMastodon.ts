import express from "express"
import { MASTODON_LENGTH } from "@domain/lengthRule"
import { listen, type ListenOptions, type Restorable } from "../listen"
import { Faults } from "./faults"
import { mastodonApi } from "./mastodonApi"
import { mastodonPages } from "./mastodonPages"
import {
  Network,
  type NewAccount,
  type NewPost,
  type SavedNetwork,
  type StandInAccount,
  type StandInPost,
} from "./network"
import { type ChannelStandIn, SentPosts, type ShownPost } from "./sentPosts"

interface SavedMastodon {
  network: SavedNetwork
  members: StandInAccount[]
  sent: ShownPost[]
}

export interface MastodonStandIn extends ChannelStandIn, Restorable<SavedMastodon> {
  /** An account that can be connected as a channel. */
  addAccount: (account: NewAccount) => StandInAccount
  accounts: () => StandInAccount[]
  /** A post that was there before; it doesn't count as sent. */
  addPost: (post: NewPost) => StandInPost
  /** Its text decides whom it mentions and which hashtags it carries. */
  addStrangerPost: (post: NewPost & Pick<NewAccount, "displayName" | "bot" | "bio">) => StandInPost
  editPost: (id: string, text: string) => void
  deletePost: (id: string) => void
}

interface Options {
  lengthLimit?: number
  now?: () => Date
}

export async function startMastodon(
  place?: ListenOptions,
  { lengthLimit = MASTODON_LENGTH.limit, now = () => new Date() }: Options = {},
): Promise<MastodonStandIn> {
  const app = express()
  const running = await listen(app, place)
  const network = new Network(running.publicUrl, now)
  const faults = new Faults()
  const sentPosts = new SentPosts()
  const members = new Map<string, StandInAccount>()
  const lengthRule = { ...MASTODON_LENGTH, limit: lengthLimit }
  app.use("/api", mastodonApi({ network, faults, sentPosts, lengthRule }))
  app.use(mastodonPages(network))

  return {
    ...running,
    ...faults.controls,
    ...sentPosts.controls,
    addAccount(added) {
      const account = network.addAccount(added)
      members.set(account.handle, account)
      return account
    },
    accounts: () => [...members.values()],
    addPost: (post) => network.addPost(post),
    addStrangerPost({ displayName, bot, bio, ...post }) {
      const handle = post.handle.replace(/^@/, "")
      if (!network.accounts.has(handle)) network.addAccount({ handle, displayName, bot, bio })
      return network.addPost({ ...post, handle })
    },
    editPost(id, text) {
      const post = network.posts.get(id)
      if (post) network.posts.set(id, { ...post, text, editedAt: now().toISOString() })
    },
    deletePost: (id) => void network.posts.delete(id),
    save: () => ({
      network: network.save(),
      members: [...members.values()],
      sent: sentPosts.controls.sent(),
    }),
    restore(saved) {
      Object.assign(network, saved.network)
      for (const account of saved.members) members.set(account.handle, account)
      sentPosts.reset(saved.sent)
    },
    reset() {
      members.clear()
      for (const part of [network, faults, sentPosts]) part.reset()
    },
  }
}
