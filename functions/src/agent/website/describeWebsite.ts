import type { OperationResult } from "@domain/operations"
import { languageOrDefault } from "@functions/drafts/text/language"
import { wordsOf } from "@functions/drafts/text/words"
import { elementsNamed } from "@functions/platform/html/elements"
import { type HtmlPage, metaContent } from "@functions/platform/html/htmlPage"
import type { Runtime } from "@functions/platform/runtime"
import { clip } from "@functions/platform/text"
import { fetchWebsite } from "./fetchWebsite"
import { findColor } from "./pageColor"
import { descriptionOf, pageText, titleOf } from "./pageText"
import { businessesOn } from "./structuredData"
import type { Line } from "./text/lineKinds"

const LONGEST_NAME = 80
const LONGEST_SAMPLE = 2000
/** Where a page declares no description or only a slogan, its first paragraphs make up this much. */
const ENOUGH_DESCRIPTION = 80
const FEWEST_PARAGRAPH_WORDS = 6
const GREETING =
  /^(?:herzlich )?(?:willkommen|welcome)(?: (?:bei der|beim?|in der|im|in|to))?\b[\s!.]*/i
const NO_NAME = /^(?:home(?: ?page)?|start(?:seite)?|index|untitled.*|document|)$/i

const inAscii = (text: string): string =>
  wordsOf(text)
    .join("")
    .replace(/[äöü]/g, "$&e")
    .replaceAll("ß", "ss")
    .normalize("NFD")
    .replace(/\p{M}/gu, "")

/** Titles run "Home | Name" as often as "Name – Slogan". The part that the page repeats is the name. */
function nameInTitle(home: HtmlPage, lines: Line[]): string {
  const heading = lines.find(({ isHeading }) => isHeading)?.text ?? ""
  const namesIn = (text: string): string[] =>
    text
      .split(/ [|–—·•»:-]{1,2} |\||: /)
      .map((part) => part.trim().replace(GREETING, ""))
      .filter((part) => !NO_NAME.test(part))
  const parts = namesIn(titleOf(home))
  const repeatedIn = (text: string): string | undefined =>
    parts.find((part) => inAscii(text).includes(inAscii(part)))
  return (
    repeatedIn(new URL(home.url).hostname) ??
    repeatedIn(heading) ??
    parts[0] ??
    namesIn(heading)[0] ??
    ""
  )
}

function withParagraphs(declared: string, lines: Line[]): string {
  const paragraphs = lines.filter(
    ({ text, isFrame, isHeading }) =>
      !isFrame && !isHeading && wordsOf(text.replace(/\d/g, "")).length >= FEWEST_PARAGRAPH_WORDS,
  )
  if (wordsOf(declared).length >= FEWEST_PARAGRAPH_WORDS) return declared
  return paragraphs.reduce(
    (whole, { text }) => (whole.length < ENOUGH_DESCRIPTION ? `${whole}\n${text}`.trim() : whole),
    declared,
  )
}

/** What a home page says about its business, with no model call; nothing if it can't be read. */
export async function describeWebsite(
  runtime: Pick<Runtime, "addresses">,
  website: string,
): Promise<OperationResult<"previewWebsite"> | undefined> {
  const { pages } = await fetchWebsite(runtime, website, ({ isFramed }) => isFramed)
  const [home] = pages
  const texts = pages.map(pageText)
  if (!home || !texts.some(({ isRead }) => isRead)) return undefined

  const lines = texts.flatMap((text) => text.lines)
  const [business] = businessesOn(home)
  const name = business?.name || metaContent(home, "og:site_name") || nameInTitle(home, lines)
  const description = withParagraphs(descriptionOf(home) || business?.description || "", lines)
  // Templates leave `lang="en"` on German pages, so the words count for more.
  const [root] = elementsNamed(home.document, "html")
  const declared = /^de/i.test(root?.attribs.lang ?? "") ? "de" : "en"
  const sample = clip([description, ...lines.map(({ text }) => text)].join(" "), LONGEST_SAMPLE)
  return {
    name: clip(name, LONGEST_NAME),
    description,
    language: languageOrDefault(sample, declared),
    color: await findColor(runtime, home),
  }
}
