import type { Response } from "express"
import { generateRssFeed } from "feedsmith"
import { html, type Markup } from "./html"

export interface StandInEntry {
  url: string
  title: string
  text: string
  author?: string
  at: Date
}

export function feedLink(href: string): Markup {
  return html`<link rel="alternate" type="application/rss+xml" href="${href}" />`
}

/** Express adds an ETag, and answers a conditional request itself. */
export function sendFeed(response: Response, title: string, entries: StandInEntry[]): void {
  const items = entries.toReversed().map(({ url, text, author, at, ...entry }) => ({
    title: entry.title,
    link: url,
    guid: { value: url },
    description: html`<p>${text}</p>`.source,
    pubDate: at,
    dc: { creators: author ? [author] : [] },
  }))
  response.type("application/rss+xml").send(generateRssFeed({ title, description: title, items }))
}
