import { html, type Markup } from "../html"
import type { StandInAccount, StandInPost } from "./network"

/** A link, a mention or a hashtag. */
const ENTITY =
  /(https?:\/\/\S*[\w/]|(?<![\w/])@[\w.-]*\w(?:@[\w.-]*\w)?|(?<![\w/])#[\p{L}\p{N}_]+)/u

/** Whether the text holds this `@mention` or `#hashtag`. */
export function holds(text: string, entity: string): boolean {
  return text.toLowerCase().split(ENTITY).includes(entity.toLowerCase())
}

// prettier-ignore
function linked(entity: string): Markup {
  if (!entity.startsWith("http")) {
    const [name] = entity.slice(1).split("@")
    return html`<a href="#" class="mention">${entity[0]}<span>${name}</span></a>`
  }
  const start = entity.indexOf("//") + 2
  const [scheme, shown, rest] = [entity.slice(0, start), entity.slice(start, start + 30), entity.slice(start + 30)]
  return html`<a href="${entity}"><span class="invisible">${scheme}</span><span>${shown}</span><span class="invisible">${rest}</span></a>`
}

/** As Mastodon renders a text: links split over spans, and mentions without their domain. */
function contentOf(text: string): string {
  const parts = text.split(ENTITY).map((part, index) => (index % 2 ? linked(part) : part))
  const escaped = html`${parts}`.source.trim()
  return `<p>${escaped.replace(/\n{2,}/g, "</p><p>").replaceAll("\n", "<br />")}</p>`
}

export function accountEntity({ id, handle, displayName, url, bot, bio }: StandInAccount): object {
  const [username] = handle.split("@")
  return { id, username, acct: handle, display_name: displayName, url, bot, note: contentOf(bio) }
}

export function statusEntity(post: StandInPost): object {
  return {
    id: post.id,
    uri: post.url,
    url: post.url,
    account: accountEntity(post.account),
    content: contentOf(post.text),
    spoiler_text: post.warning ?? "",
    visibility: post.visibility,
    language: post.language ?? null,
    created_at: post.postedAt,
    edited_at: post.editedAt ?? null,
    in_reply_to_id: post.inReplyToId ?? null,
    reblog: null,
    favourites_count: post.reactions,
    reblogs_count: 0,
    replies_count: 0,
    media_attachments: post.pictures.map(({ url, alt }) => ({ url, description: alt })),
  }
}
