import { lookup as dnsLookup } from "node:dns"
import { fetchWebsite } from "@functions/agent/website/fetchWebsite"
import { findWebsiteFeed } from "@functions/agent/website/findWebsiteFeed"
import { pageText } from "@functions/agent/website/pageText"
import { readArticle } from "@functions/agent/website/readArticle"
import { passagesOf, textOf } from "@functions/agent/website/text/passages"
import { World } from "../support/world"
import { type Pages, servePages } from "./websitePages"

let world: World
let site: Awaited<ReturnType<typeof servePages>>
beforeAll(async () => {
  world = new World()
  await world.addOwner()
})
afterAll(() => world.close())
beforeEach(async () => {
  site = await servePages()
})
afterEach(() => site.close())

async function read(pages: Pages) {
  site.pages = pages
  return textOf(passagesOf((await fetchWebsite(world.runtime, site.url)).pages.map(pageText)))
}

function preview(pages: Pages) {
  site.pages = pages
  return world.call("owner", "previewWebsite", { website: site.url })
}

const ROLL = "Ein Brötchen kostet 0,50 €."
const link = (href: string, text = "Mehr") => `<a href="${href}">${text}</a>`

test("a page is read in the encoding that it or its server declares", async () => {
  const latin = (markup: string) => Buffer.from(markup.replace("€", "\x80"), "latin1")
  expect(await read({ "/": latin(`<meta charset="ISO-8859-1">${ROLL}`) })).toBe(ROLL)
  expect(await read({ "/": ROLL })).toBe(ROLL)
  site.contentType = "text/html; charset=iso-8859-1"
  expect(await read({ "/": latin(ROLL) })).toBe(ROLL)
})

test.each<Pages>([
  { "/": link("/über-uns/"), "/über-uns/": ROLL },
  { "/": link("/?page_id=12"), "/?page_id=12": ROLL },
  { "/": `<base href="/de/">${link("preise.html")}`, "/de/preise.html": ROLL },
  { "/": `<meta http-equiv="Refresh" content="0; URL='start/'">`, "/start/": ROLL },
  { "/": '<frameset><frame src="nav.htm"></frameset>', "/nav.htm": link("a.htm"), "/a.htm": ROLL },
  { "/": link("/deep") + link("/a"), "/deep": "<b>".repeat(250_000), "/a": ROLL },
])("the way to a page is followed (%#)", async (pages) => {
  expect(await read(pages)).toContain(ROLL)
})

test("eight pages are read, the telling ones first, and no files or legal pages", async () => {
  const paths = Array.from({ length: 12 }, (_, at) => `/produkt-${at}`)
  const others = [
    link("/preise.pdf"),
    link("/impressum"),
    link("/?p=3", "Datenschutz"),
    link("/index.html#top"),
  ]
  const home = [...others, ...paths.map((path) => link(path)), link("/?p=7", "Öffnungszeiten")]
  await read({
    "/": home.join(""),
    "/?p=7": ROLL,
    ...Object.fromEntries(paths.map((path) => [path, ROLL])),
  })
  expect(site.requested.sort()).toEqual(["/", "/?p=7", ...paths.slice(0, 6)])
})

test("of a page over 2 MB, the first part is read", async () => {
  expect(await read({ "/": `<p>${ROLL}</p><script>${"x".repeat(3_000_000)}</script>` })).toBe(ROLL)
})

test("an address with http:// is tried as https first", async () => {
  const permits = jest.fn(world.runtime.addresses.permits)
  await fetchWebsite({ addresses: { ...world.runtime.addresses, permits } }, site.url)
  expect(permits.mock.calls.map(([{ protocol }]) => protocol)).toEqual(["https:", "http:"])
})

test("a preview gives what the page declares", async () => {
  const description = "Wir backen seit drei Generationen Brot und Kuchen für Leipzig."
  const home = `<html lang="en"><title>Startseite | Bäckerei Lindner</title>
    <meta name="description" content="${description}"><meta name="theme-color" content="#A31">`
  expect(await preview({ "/": home })).toEqual({
    name: "Bäckerei Lindner",
    description,
    language: "de",
    color: "#aa3311",
  })
})

test("a preview falls back on what the page shows", async () => {
  const description = "We have been fitting bathrooms and boilers in Leeds for years."
  const home = `<title>Your plumber – Hartley &amp; Son</title><meta name="theme-color" content="#fff">
    <link rel="stylesheet" href="/a.css"><h1>Welcome to Hartley &amp; Son</h1><p>${description}</p>`
  const css = "p{color:#333}a{color:#c00}h1{color:rgb(15, 118, 110)}nav{background:#0f766e}"
  expect(await preview({ "/": home, "/a.css": css })).toEqual({
    name: "Hartley & Son",
    description,
    language: "en",
    color: "#0f766e",
  })
})

test.each([500, "<title>App</title><noscript>Please enable JavaScript.</noscript>"])(
  "a preview of %p is refused",
  async (home) => {
    await expect(preview({ "/": home })).rejects.toMatchObject({
      details: { field: "website", cause: "unreadableWebsite" },
    })
  },
)

test("a feed that only the blog names is found, and not that of its comments", async () => {
  const feedLink = (href: string) =>
    `<link rel="alternate" type="application/rss+xml" href="${href}">`
  const feed = '<rss version="2.0"><channel><title>News</title></channel></rss>'
  site.pages = {
    "/": link("/a/", "Aktuelles"),
    "/a/": feedLink("/comments/feed") + feedLink("feed"),
    "/comments/feed": feed,
    "/a/feed": feed,
  }
  expect(await findWebsiteFeed(world.runtime, site.url)).toBe(`${site.url}/a/feed`)
})

test("a blog's feed is found on a host below the website, and not on a stranger's", async () => {
  const hosted = (host) => site.url.replace("127.0.0.1", host)
  const lookup = (_host, options, answer) => dnsLookup("127.0.0.1", options, answer)
  const runtime = { addresses: { ...world.runtime.addresses, lookup } }
  site.pages = {
    "/": ["blog.other.test", "blog.shop.test"].map((host) => link(`${hosted(host)}/a/`)).join(""),
    "/a/": '<link rel="alternate" type="application/rss+xml" href="feed">',
    "/a/feed": '<rss version="2.0"><channel><title>News</title></channel></rss>',
  }
  expect(await findWebsiteFeed(runtime, hosted("www.shop.test"))).toBe(
    `${hosted("blog.shop.test")}/a/feed`,
  )
})

test("an article is read without its page's menus and its readers' comments", async () => {
  site.pages["/a"] =
    `<nav>Start</nav><article><header><h1>Neu</h1></header><img src="a.jpg"><p>${ROLL}</p>
    <div id="comments">Gestern war es gratis!</div></article><article>Älter</article>`
  expect(await readArticle(world.runtime, `${site.url}/a`)).toEqual({
    url: `${site.url}/a`,
    title: "Neu",
    text: ROLL,
    picture: { url: `${site.url}/a.jpg`, alt: "Neu" },
  })
})
