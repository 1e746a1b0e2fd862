import type { Document } from "domhandler"
import type { FetchedText } from "../http/fetchText"
import { resolveLink } from "../http/resolveLink"
import { elementsNamed } from "./elements"
import { parseHtml } from "./parseHtml"

export interface HtmlPage {
  url: string
  document: Document
  /** What its relative links start from. */
  base: string
  /** Only its first part was read. */
  isCut: boolean
}

export function parsePage({
  url,
  text,
  isCut,
}: Pick<FetchedText, "url" | "text" | "isCut">): HtmlPage | undefined {
  const parsed = parseHtml(text)
  if (!parsed) return undefined
  const { document } = parsed
  const declared = elementsNamed(document, "base").find(({ attribs }) => attribs.href)
  const base = resolveLink(declared?.attribs.href, url)?.href ?? url
  return { url, document, base, isCut: isCut || parsed.isCut }
}

/** The content of the first `<meta>` with this `name`, `property` or `http-equiv`. */
export function metaContent({ document }: HtmlPage, key: string): string | undefined {
  const found = elementsNamed(document, "meta").find(({ attribs }) =>
    [attribs.name, attribs.property, attribs["http-equiv"]].some(
      (name) => name?.toLowerCase() === key,
    ),
  )
  return found?.attribs.content?.trim() || undefined
}
