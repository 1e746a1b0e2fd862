import { randomUUID } from "node:crypto"
import type { ShownPost } from "./sentPosts"

export interface NewAccount {
  /** `lindner` on this server, `anna@social.example` on another. */
  handle: string
  displayName?: string
  token?: string
  scopes?: string[]
  bot?: boolean
  bio?: string
}

export interface StandInAccount extends Required<NewAccount> {
  id: string
  url: string
}

export interface NewPost {
  handle: string
  text: string
  postedAt?: Date | string
  reactions?: number
  visibility?: string
  language?: string
  /** Its content warning. */
  warning?: string
  inReplyToId?: string
  pictures?: ShownPost["pictures"]
}

export interface StandInPost
  extends ShownPost, Pick<NewPost, "language" | "warning" | "inReplyToId"> {
  /** `@handle`, which makes a post fit to be a draft's `sourcePost`. */
  author: string
  account: StandInAccount
  reactions: number
  visibility: string
  editedAt?: string
}

interface Upload {
  url: string
  alt: string
  mediaType: string
  content: Buffer
}

export type SavedNetwork = Pick<Network, "accounts" | "posts" | "uploads" | "lastId">

/** The accounts and posts that the stand-in Mastodon knows. */
export class Network {
  /** By handle. */
  accounts = new Map<string, StandInAccount>()
  posts = new Map<string, StandInPost>()
  uploads = new Map<string, Upload>()
  lastId = 0

  constructor(
    readonly publicUrl: string,
    readonly now: () => Date,
  ) {}

  nextId(): string {
    return String(++this.lastId)
  }

  addAccount({ handle, ...given }: NewAccount): StandInAccount {
    const account = {
      id: this.nextId(),
      handle,
      url: `${this.publicUrl}/@${handle}`,
      displayName: given.displayName ?? handle,
      token: given.token ?? randomUUID(),
      scopes: given.scopes ?? ["read", "write"],
      bot: given.bot ?? false,
      bio: given.bio ?? "",
    }
    this.accounts.set(handle, account)
    return account
  }

  addPost({ handle, postedAt = this.now(), ...given }: NewPost): StandInPost {
    const account = this.accounts.get(handle) ?? this.addAccount({ handle })
    const id = this.nextId()
    const post = {
      ...given,
      id,
      url: `${account.url}/${id}`,
      name: handle,
      author: `@${handle}`,
      account,
      postedAt: new Date(postedAt).toISOString(),
      reactions: given.reactions ?? 0,
      visibility: given.visibility ?? "public",
      pictures: given.pictures ?? [],
      inReplyTo: this.posts.get(given.inReplyToId ?? "")?.url,
    }
    this.posts.set(id, post)
    return post
  }

  latest(wanted: (post: StandInPost) => boolean): StandInPost[] {
    const posts = [...this.posts.values()].filter(wanted).reverse()
    return posts.sort((a, b) => b.postedAt.localeCompare(a.postedAt))
  }

  save(): SavedNetwork {
    const { accounts, posts, uploads, lastId } = this
    return { accounts, posts, uploads, lastId }
  }

  reset(): void {
    for (const stored of [this.accounts, this.posts, this.uploads]) stored.clear()
  }
}
