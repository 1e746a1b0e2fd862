import { listen } from "../../../dev/standIns/listen"
import { aPhoto } from "./agentWorld"

export interface Entry {
  slug: string
  title: string
  text: string
  id?: string
  at?: Date
}

/** A website with a feed, whose entries the test can change. */
export async function startBlog(...entries: Entry[]) {
  const photo = await aPhoto()
  const site = await listen(({ url = "" }, response) => {
    const send = (type: string, body: string | Buffer) =>
      response.setHeader("content-type", type).end(body)
    const entry = entries.find(({ slug }) => url === `/${slug}`)
    const items = entries.map(
      ({ slug, title, id = slug, at }) =>
        `<item><guid>${id}</guid><title>${title}</title><link>/${slug}</link>${at ? `<pubDate>${at.toUTCString()}</pubDate>` : ""}</item>`,
    )
    if (url === "/feed")
      return send(
        "application/rss+xml",
        `<rss version="2.0"><channel><title>News</title>${items.join("")}</channel></rss>`,
      )
    if (url === "/photo.jpg") return send("image/jpeg", photo)
    const body = entry
      ? `<article><h1>${entry.title}</h1><p>${entry.text}</p><img src="/photo.jpg" alt="Our work"></article>`
      : `<p>${"We are a small family business, and we like what we do. ".repeat(5)}</p>`
    return send(
      "text/html",
      `<html><head><link rel="alternate" type="application/rss+xml" href="/feed"></head><body>${body}</body></html>`,
    )
  })
  return { ...site, entries }
}
