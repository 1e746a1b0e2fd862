import { html, type Markup } from "../html"
import type { Running } from "../listen"
import type { FaultControls } from "./faults"

export interface ShownPost {
  id: string
  url: string
  /** The account's handle or the hook's name. */
  name: string
  text: string
  postedAt: string
  pictures: { url: string; alt: string }[]
  /** The address of the post that it replies to. */
  inReplyTo?: string
}

type Listener = (post: ShownPost) => void

/** What both stand-in channels offer. */
export interface ChannelStandIn extends Running, FaultControls {
  /** The posts that arrived through the API, newest first. */
  sent: () => ShownPost[]
  /** Returns the function that ends the listening. */
  onPost: (listener: Listener) => () => void
  /** Forgets all accounts or hooks, posts and faults. Listeners stay. */
  reset: () => void
}

export class SentPosts {
  private posts: ShownPost[] = []
  private readonly listeners = new Set<Listener>()

  readonly controls: Pick<ChannelStandIn, "sent" | "onPost"> = {
    sent: () => [...this.posts],
    onPost: (listener) => {
      this.listeners.add(listener)
      return () => void this.listeners.delete(listener)
    },
  }

  add(post: ShownPost): void {
    this.posts.unshift(post)
    for (const listener of this.listeners) listener(post)
  }

  reset(posts: ShownPost[] = []): void {
    this.posts = posts
  }
}

export function postCard({ url, name, text, postedAt, pictures, inReplyTo }: ShownPost): Markup {
  return html`<article>
    <b>${name}</b>
    <small><a href="${url}">${new Date(postedAt).toUTCString()}</a></small>
    ${inReplyTo && html`<small>in reply to <a href="${inReplyTo}">this post</a></small>`}
    <pre>${text}</pre>
    ${pictures.map((picture) => html`<img src="${picture.url}" alt="${picture.alt}" />`)}
  </article>`
}
