import type { Element, ParentNode } from "domhandler"
import { walk } from "@functions/platform/html/elements"
import { type HtmlPage, metaContent } from "@functions/platform/html/htmlPage"
import { textIn } from "@functions/platform/html/htmlToText"
import { resolveLink } from "@functions/platform/http/resolveLink"
import { clip } from "@functions/platform/text"
import { titleOf } from "./pageText"
import { isHeading } from "./text/readLines"

const LONGEST_DESCRIPTION = 300
const MOST_ON_A_PAGE = 100
const DECORATION =
  /logo(?!p)|(?<![a-z])(?:fav)?icons?(?![a-z])|avatar|badge|sprite|spacer|placeholder|platzhalter|(?:blank|pixel|transparent|loading|loader)\.(?:gif|png)|\.(?:svg|ico)\b/i
/** What site builders and cameras fill in where nobody wrote a description. */
const NO_DESCRIPTION =
  /\.(?:jpe?g|png|webp|gif|avif|heic)$|^(?:img|dscn?|pxl|image|bild|foto|photo|picture|slider?|banner|untitled|unbenannt|screenshot|whatsapp image|card image cap)?[\d\s_.:()-]*$|^[^\s_]*_\S*$/i
const LAZY_SOURCES = ["data-src", "data-lazy-src", "data-original", "data-lazy", "data-image"]
const LAZY_BACKGROUNDS = ["data-bg", "data-background", "data-background-image", "data-image-src"]
/** Wix sends a blurred thumbnail, whose address begins with that of the original. */
const WIX_THUMBNAIL = /(?<=\/media\/[^/]{1,200})\/v1\/(?:fill|fit|crop)\/.*/

/** A picture that a page shows. Its real size is judged when it is loaded. */
export interface PagePicture {
  url: string
  alt: string
}

function largestIn(srcset = ""): string | undefined {
  const candidates = srcset.slice(0, 10_000).matchAll(/([^\s,]\S*)(?:(?<!,)\s+([\d.]+)[wx])?/g)
  const [largest] = [...candidates].sort((a, b) => Number(b[2] ?? 1) - Number(a[2] ?? 1))
  return largest?.[1]?.replace(/,$/, "")
}

/** The best first: with lazy loading, `src` is only a stand-in. */
function addressesOf({ name, attribs }: Element): (string | undefined)[] {
  if (name !== "img" && name !== "source") {
    const background = attribs.style?.match(/url\(["' ]{0,3}([^"')]{1,1000})/i)?.[1]
    return [...LAZY_BACKGROUNDS.map((key) => attribs[key]), background].filter((address) =>
      /[./]/.test(address ?? ""),
    )
  }
  return [
    largestIn(attribs["data-srcset"] ?? attribs["data-lazy-srcset"]),
    ...LAZY_SOURCES.map((key) => attribs[key]),
    largestIn(attribs.srcset),
    name === "img" ? attribs.src : undefined,
  ]
}

function pictureAt(url: URL | undefined, descriptions: (string | undefined)[]): PagePicture[] {
  if (!url) return []
  const fileName = url.pathname
    .split("/")
    .at(-1)
    ?.replace(/(?:-\d+x\d+|-scaled)?\.\w+$/, "")
  const alt = descriptions
    .map((text) => clip(text ?? "", LONGEST_DESCRIPTION))
    .find((text) => !NO_DESCRIPTION.test(text) && text !== fileName)
  if (!alt || DECORATION.test(`${url.pathname} ${descriptions[0] ?? ""}`)) return []
  return [{ url: url.href.replace(WIX_THUMBNAIL, ""), alt }]
}

/** The picture that a page names for shared links. */
export function sharedPicture(page: HtmlPage): PagePicture[] {
  const address = metaContent(page, "og:image") ?? metaContent(page, "twitter:image")
  const descriptions = ["og:image:alt", "og:title"].map((key) => metaContent(page, key))
  return pictureAt(resolveLink(address, page.base), [...descriptions, titleOf(page)])
}

/** Each is described by its alt text, or else by the caption or heading that it belongs to. */
export function shownPictures(page: HtmlPage, root: ParentNode = page.document): PagePicture[] {
  const found: { url: URL; alt?: string; above?: string; beside?: string }[] = []
  const labels: string[] = []
  const open: { pictures: number; labels: number }[] = []
  let label: Element | undefined
  let sources: (string | undefined)[] = []
  walk(root, {
    enter(element) {
      const { name, attribs } = element
      if (["nav", "footer", "svg", "template"].includes(name)) return false
      open.push({ pictures: found.length, labels: labels.length })
      const isCaption =
        name === "figcaption" || /caption-text|(?:^| )caption/.test(attribs.class ?? "")
      if (isCaption || isHeading(element)) label ??= element
      if (found.length >= MOST_ON_A_PAGE) return true
      if (name === "source") {
        if (!/avif|jxl/.test(attribs.type ?? "") && !attribs.media?.includes("max-width"))
          sources = addressesOf(element)
        return true
      }
      const [url] = [...sources, ...addressesOf(element)].flatMap(
        (address) => resolveLink(address, page.base) ?? [],
      )
      sources = []
      if (url) found.push({ url, alt: attribs.alt ?? attribs["aria-label"], above: labels.at(-1) })
      return true
    },
    leave(element) {
      if (element === label) {
        labels.push(clip(textIn(element), LONGEST_DESCRIPTION))
        label = undefined
      }
      // An element with one caption or heading is a figure or a card, wherever its picture stands.
      const before = open.pop()
      if (!before || labels.length !== before.labels + 1) return
      for (const picture of found.slice(before.pictures)) picture.beside ??= labels.at(-1)
      if (element.name === "figure") labels.pop()
    },
  })
  const title = titleOf(page)
  return found.flatMap(({ url, alt, beside, above }) => pictureAt(url, [alt, beside, above, title]))
}
