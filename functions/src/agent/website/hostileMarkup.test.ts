import fc from "fast-check"
import { parseFeed } from "@functions/channels/feeds/parseFeed"
import { parsePage } from "@functions/platform/html/htmlPage"
import { htmlToText } from "@functions/platform/html/htmlToText"
import { DEEPEST_NESTING, parseHtml } from "@functions/platform/html/parseHtml"
import { linksOn } from "./pageLinks"
import { sharedPicture, shownPictures } from "./pagePictures"
import { pageText } from "./pageText"
import { passagesOf } from "./text/passages"

const URL = "https://salon.example/"
/** With FUZZ_MINUTES, each property is tried that long on a new seed. */
const minutes = Number(process.env.FUZZ_MINUTES)
const RUNS = minutes
  ? { numRuns: Infinity, interruptAfterTimeLimit: minutes * 60_000 }
  : { numRuns: 300, seed: 15 }

const TAGS =
  "a b br del div figure figcaption footer h2 li ol p pre span style sup table td title tr".split(
    " ",
  )
const BITS = [
  ...TAGS.flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
  ...[
    "<ol type=i start=10000>",
    '<script type="application/ld+json">',
    "</script>",
    '<a href="',
    '<img srcset="',
    '<img alt="x" src="',
    '<base href="',
    '">',
  ],
  ...[
    '{"address":',
    '"\\ud83d"',
    "[",
    "]",
    "{",
    "}",
    "<!--",
    "<![CDATA[",
    "]]>",
    "&#xD800;",
    "&#0;",
    "&amp;",
    "%E0%A4",
    "http://",
    "//",
    "javascript:",
  ],
  ...[
    "Montag",
    "9–18 Uhr",
    "4",
    "50",
    "€",
    "£",
    ",",
    ".",
    " ",
    "\n",
    "\0",
    "🥨",
    "ü",
    "Tel",
    "cookies",
    "🥨".repeat(600),
    "x".repeat(1100),
  ],
]
const markup = fc
  .array(fc.constantFrom(...BITS), { maxLength: 80, size: "max" })
  .map((bits) => bits.join(""))

test("markup that is nested too deeply is refused", () => {
  expect(htmlToText(`${"<b>".repeat(DEEPEST_NESTING)}Hello`)).toBe("Hello")
  expect(parseHtml("<b>".repeat(DEEPEST_NESTING + 1))).toBeUndefined()
  expect(parseHtml("<b>".repeat(250_000))).toBeUndefined()
  expect(parseFeed(`<rss version="2.0"><channel>${"<b>".repeat(250_000)}`, URL)).toBeUndefined()
})

test("a post's markup becomes its text", () => {
  const link =
    '<a href="#"><span class="invisible">https://</span><span>a.example/1</span><span>2</span></a>'
  expect(htmlToText(`<p>Hi &amp; ${link}<br>Anna</p><ol type=i start=10000><li>Why?</ol>`)).toBe(
    "Hi & https://a.example/12\nAnna\n\nWhy?",
  )
})

test("any page gives short passages that can be stored, and only web addresses", () => {
  fc.assert(
    fc.property(markup, (text) => {
      const page = parsePage({ url: URL, text, isCut: false })!
      const pictures = [...shownPictures(page), ...sharedPicture(page)]
      const texts = [
        ...passagesOf([pageText(page)]).map((one) => one.text),
        ...pictures.map(({ alt }) => alt),
      ]
      expect(texts.filter((one) => !one || one.length > 1200 || !one.isWellFormed())).toEqual([])
      for (const { url } of [...pictures, ...linksOn(page)]) expect(String(url)).toMatch(/^https?:/)
    }),
    RUNS,
  )
})

test("whatever one entry of a feed holds, the next is read", () => {
  const escaped = markup.map((text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;"))
  fc.assert(
    fc.property(
      escaped,
      fc.constantFrom("title", "description", "author", "pubDate", "guid"),
      (text, field) => {
        const items = `<item><link>/1</link><${field}>${text}</${field}></item><item><link>/2</link></item>`
        const entries = parseFeed(`<rss version="2.0"><channel>${items}</channel></rss>`, URL)
        expect(entries?.map(({ url }) => url)).toContain(`${URL}2`)
      },
    ),
    RUNS,
  )
})

test("however a price list is marked up, each name keeps its own price", () => {
  const layouts = [
    (name: string, price: string) => `<p>${name}</p><p>${price}</p>`,
    (name: string, price: string) => `${name}<br>${price}<br>`,
    (name: string, price: string) =>
      `<li><span>${name}</span><s>99 €</s><span>${price}</span></li>`,
    (name: string, price: string) => `<tr><td><p>${name}</p></td><td><p>${price}</p></td></tr>`,
    (name: string, price: string) => `<tr><td>${name}<br>Hausgemacht</td><td>${price}</td></tr>`,
    (name: string, price: string) => `<div><p>${price}</p><h3>${name}</h3></div>`,
    (name: string, price: string) => `<h3>${name}</h3><p>Hausgemacht</p><p>${price}</p>`,
    (name: string, price: string) => `<h3>${name}</h3><p>${price}</p><p>Hausgemacht</p>`,
    (name: string, price: string) => `<div><img src="a.jpg"><h3>${name}</h3><b>${price}</b></div>`,
  ]
  const prices = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 8 })
  fc.assert(
    fc.property(
      prices,
      fc.constantFrom(...layouts),
      fc.constantFrom("", "<h2>Karte</h2>"),
      (euros, layout, heading) => {
        const text =
          heading + euros.map((euro, at) => layout(`Menü ${at}`, `${euro}<sup>50</sup> €`)).join("")
        const { lines } = pageText(parsePage({ url: URL, text, isCut: false })!)
        const priced = lines.map((line) => line.text).filter((line) => line.includes("€"))
        expect(priced.map((line) => [line.match(/Menü \d+/g), line.match(/[\d,]+ €/g)])).toEqual(
          euros.map((euro, at) => [[`Menü ${at}`], [`${euro},50 €`]]),
        )
      },
    ),
    RUNS,
  )
})
