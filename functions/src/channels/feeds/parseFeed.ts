import { type AnyFeed, parseFeed as parseAnyFeed } from "feedsmith"
import { instantSchema } from "@domain/values"
import { htmlToText } from "@functions/platform/html/htmlToText"
import { resolveLink } from "@functions/platform/http/resolveLink"
import { clip } from "@functions/platform/text"

const MOST_ENTRIES = 100

/** An entry of any kind of feed, as plain text. */
export interface FeedEntry {
  /** The feed's own id for it, or else its address. */
  id: string
  url: string
  title: string
  text: string
  /** Empty where the feed names none. */
  author: string
  publishedAt?: string
}

type RawEntry = Partial<
  Record<"id" | "link" | "title" | "html" | "text" | "author" | "date", string>
>

const isMarkup = (type = "text"): boolean => type.includes("html")

function rawEntries({ format, feed }: AnyFeed): RawEntry[] | undefined {
  switch (format) {
    case "rss":
      return feed.items?.map(
        ({ guid, link, title, content, description, authors, dc, pubDate }) => ({
          id: guid?.value,
          link: link ?? guid?.value?.match(/^https?:.*/)?.[0],
          title,
          html: content?.encoded ?? description,
          author: dc?.creators?.[0] ?? authors?.[0]?.name,
          date: pubDate ?? dc?.dates?.[0],
        }),
      )
    case "rdf":
      return feed.items?.map(({ link, title, content, description, dc }) => ({
        link,
        title,
        html: content?.encoded ?? description,
        author: dc?.creators?.[0],
        date: dc?.dates?.[0],
      }))
    case "atom":
      return feed.entries?.map(({ id, links, title, content, summary, authors, ...dates }) => {
        const body = content?.value ? content : summary
        return {
          id,
          link: links?.find(({ rel = "alternate" }) => rel === "alternate")?.href,
          title: title && isMarkup(title.type) ? htmlToText(title.value) : title?.value,
          [isMarkup(body?.type) ? "html" : "text"]: body?.value,
          author: authors?.[0]?.name,
          date: dates.published ?? dates.updated,
        }
      })
    case "json":
      return feed.items?.map((item) => ({
        id: item.id,
        link: item.url,
        title: item.title,
        html: item.content_html,
        text: item.content_text ?? item.summary,
        author: item.authors?.[0]?.name,
        date: item.date_published,
      }))
  }
}

/** German feeds name their zone in ways that `Date` doesn't know. */
function instantOf(date = ""): string | undefined {
  const known = date.replace(/\b(?:CEST|MESZ)$/, "+0200").replace(/\b(?:CET|MEZ)$/, "+0100")
  return instantSchema.safeParse(new Date(known).toJSON()).data
}

/** Leaves out an entry without a page, and one whose markup is refused. */
function entryOf(raw: RawEntry, feedUrl: string): FeedEntry | [] {
  const url = resolveLink(raw.link, feedUrl)?.href
  const text = raw.html ? htmlToText(raw.html) : (raw.text ?? "")
  if (!url || text === undefined) return []
  return {
    id: clip(raw.id ?? url, 1000).toWellFormed(),
    url,
    title: clip(raw.title ?? "", 300).toWellFormed(),
    text: text.toWellFormed(),
    author: clip(raw.author ?? "", 100).toWellFormed(),
    publishedAt: instantOf(raw.date),
  }
}

function tryParse(source: string): AnyFeed | undefined {
  try {
    return parseAnyFeed(source)
  } catch {
    return undefined
  }
}

/** The entries of an RSS, Atom or JSON feed, newest first; nothing for any other text. */
export function parseFeed(source: string, feedUrl: string): FeedEntry[] | undefined {
  const feed = tryParse(source)
  if (!feed) return undefined
  return (rawEntries(feed) ?? [])
    .flatMap((raw) => entryOf(raw, feedUrl))
    .sort((a, b) => (b.publishedAt ?? "").localeCompare(a.publishedAt ?? ""))
    .slice(0, MOST_ENTRIES)
}
