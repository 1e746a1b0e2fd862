import type { Language } from "@domain/values"
import { findUnsupportedClaims } from "@functions/drafts/claims/findUnsupportedClaims"
import { nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { splitSentences } from "@functions/drafts/text/sentences"
import type { Article } from "../website/readArticle"

/** Each passage costs one check of the whole text. */
const MOST_PASSAGES = 24

function passagesOf(sentences: string[]): string[][] {
  const size = Math.ceil(sentences.length / MOST_PASSAGES)
  return sentences.flatMap((_, at) => (at % size === 0 ? [sentences.slice(at, at + size)] : []))
}

/** Only the article's passages that the text needs, since phones load a draft's sources. */
export function supportIn(
  article: Article,
  written: string,
  day: string,
  language: Language,
): string[] {
  const { url, title, text, publishedOn } = article
  const whole = `${title}\n${text}`
  const named = publishedOn ? nameRelativeDays(whole, publishedOn, language) : ""
  const passages = passagesOf([...new Set(splitSentences(`${whole}\n${named}`))])
  const flagsWith = (kept: string[][]): number =>
    findUnsupportedClaims(written, [url, title, ...kept.flat()], day).length

  const fewest = flagsWith(passages)
  const needed = passages.reduce((kept, passage) => {
    const others = kept.filter((other) => other !== passage)
    return flagsWith(others) > fewest ? kept : others
  }, passages)
  return [url, title, ...needed.flat()]
}
