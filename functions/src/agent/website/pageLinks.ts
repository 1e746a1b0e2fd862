import { unescape } from "node:querystring"
import { isOnWebsite } from "@domain/linkTag"
import { elementsNamed } from "@functions/platform/html/elements"
import type { HtmlPage } from "@functions/platform/html/htmlPage"
import { textIn } from "@functions/platform/html/htmlToText"
import { resolveLink } from "@functions/platform/http/resolveLink"
import { clip } from "@functions/platform/text"

const MOST_LINKS = 500
const FILE = /\.(?!(?:[sx]?html?|php\d?|aspx?|jsp|cfm)$)[a-z][a-z\d]{1,4}$/i
const LEGAL_OR_PRIVATE =
  /impressum|imprint|datenschutz|privacy|\bagbs?\b|geschäftsbedingungen|nutzungsbedingungen|\bterms\b|\blegal(?![- ](?:advice|services?))\b|rechtliche|disclaimer|haftung|widerruf|cookie.?(?:policy|richtlinie|settings|einstellungen)|barrierefreiheit|accessibility|log.?(?:in|out)\b|sign.?(?:in|up)\b|wp-admin|warenkorb|\bcart\b|checkout|my.account|mein.konto|\/feed\b|cdn-cgi|g(?:ae|ä)stebuch|guestbook|\/forum\b/i

export interface PageLink {
  url: URL
  /** Its path and its text, which together say where it leads. */
  label: string
  /** The page shows it in a frame, as a part of itself. */
  isFramed: boolean
}

/** A page's links to the other pages of its site, without files and legal pages. */
export function linksOn(page: HtmlPage): PageLink[] {
  const folder = new URL(".", page.url).pathname
  return elementsNamed(page.document, "a", "area", "frame", "iframe")
    .slice(0, MOST_LINKS)
    .flatMap((element) => {
      const { name, attribs } = element
      const url = resolveLink(attribs.href ?? attribs.src, page.base)
      // A frameset is also how a domain shows a site that is hosted elsewhere.
      if (!url || FILE.test(url.pathname) || !(name === "frame" || isOnWebsite(url, page.url)))
        return []
      url.hash = ""
      const [picture = element] = elementsNamed(element, "img")
      const text = textIn(element) || (picture.attribs.alt ?? attribs.title ?? "")
      const path = unescape(url.pathname.replace(folder, "/") + url.search)
      const label = `${path} ${clip(text, 60)}`.normalize()
      return LEGAL_OR_PRIVATE.test(label) ? [] : { url, label, isFramed: name.endsWith("frame") }
    })
}
