import { textContent } from "domutils"
import { wordsOf } from "@functions/drafts/text/words"
import { elementsNamed } from "@functions/platform/html/elements"
import { type HtmlPage, metaContent } from "@functions/platform/html/htmlPage"
import { clip } from "@functions/platform/text"
import { businessesOn, describeBusiness } from "./structuredData"
import { hasPrice, isEssential, isNotice, type Line } from "./text/lineKinds"
import type { PageText } from "./text/passages"
import { readLines } from "./text/readLines"
import { splitLongLine } from "./text/splitLongLine"

const FEWEST_WORDS = 4

export function titleOf({ document }: HtmlPage): string {
  return clip(textContent(elementsNamed(document, "title").slice(0, 1)), 200)
}

export function descriptionOf(page: HtmlPage): string {
  const content = metaContent(page, "description") ?? metaContent(page, "og:description") ?? ""
  return splitLongLine(clip(content, 2000))[0] ?? ""
}

function saysSomething(lines: Line[]): boolean {
  const text = lines
    .slice(0, FEWEST_WORDS)
    .map((line) => line.text)
    .join(" ")
  return wordsOf(text).length >= FEWEST_WORDS || hasPrice(text) || isEssential(text)
}

/**
 * What a page states, in its JSON-LD and to the eye. One that shows nothing without scripts still
 * has its title and description.
 */
export function pageText(page: HtmlPage): PageText {
  const lineOf = (text: string, isHeading = false): Line[] =>
    text && !isNotice(text) ? [{ text, isHeading, isFrame: true }] : []
  const structured = businessesOn(page).flatMap((business) => [
    ...lineOf(business.name, true),
    ...describeBusiness(business).flatMap((text) => lineOf(text)),
  ])
  const shown = readLines(page)
  const declared = [...lineOf(titleOf(page)), ...lineOf(descriptionOf(page))]
  const usesDeclared = !saysSomething(shown) && saysSomething([...declared, ...structured])
  return {
    url: page.url,
    lines: [...(usesDeclared ? declared : []), ...shown, ...structured],
    isRead: usesDeclared || saysSomething(shown),
  }
}
