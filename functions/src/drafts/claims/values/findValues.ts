import { pageKey, replaceLinks } from "../../text/links"
import { ADDRESSES, CONTACTS } from "./contacts"
import { DATES } from "./dates"
import { AWARDS, RATINGS } from "./honours"
import { IDIOMS } from "./idioms"
import { NUMBERS, QUANTITIES } from "./numbers"
import { COUNTED_OFFERS, OFFERS } from "./offers"
import type { ValuePattern } from "./pattern"
import { PRICES } from "./prices"
import { BARE_TIMES, TIMES } from "./times"
import { type FoundValue, valueOf } from "./value"
import { DAYS_OF_THE_WEEK, NAMED_DAYS } from "./weekdays"

/** In order: what one has found, the later ones no longer see. */
const PATTERNS = [
  COUNTED_OFFERS,
  RATINGS,
  PRICES,
  NAMED_DAYS,
  DATES,
  DAYS_OF_THE_WEEK,
  TIMES,
  QUANTITIES,
  ADDRESSES,
  BARE_TIMES,
  AWARDS,
  NUMBERS,
  OFFERS,
].flat()

const CONTEXT_LENGTH = 50
/** Keeps every position, and is neither a word nor a space. */
const cover = (words: string): string => "\0".repeat(words.length)

/**
 * The values in a text, and the text with them and all idioms covered up. `known` are values that
 * the caller has found already.
 */
export function findValues(
  text: string,
  known: FoundValue[],
): { values: FoundValue[]; rest: string } {
  const values = [...known]
  const spaced = text.replace(/[^\S\n]/g, " ")
  const characters = spaced.split("")
  for (const { at, text: words } of known) characters.fill("\0", at, at + words.length)

  let rest = replaceLinks(characters.join(""), (link, url, at) => {
    values.push({ ...valueOf("link", pageKey(url)), type: "link", text: link, at })
    return cover(link)
  })
  const take = ({ type, pattern, read }: ValuePattern): void => {
    rest = rest.replace(pattern, (words, ...details: (string | undefined)[]) => {
      const at = Number(details.at(-2))
      const end = at + words.length
      const value = read({
        text: words,
        groups: details.slice(0, -2).map((group) => group ?? ""),
        before: spaced.slice(Math.max(0, at - CONTEXT_LENGTH), at),
        after: spaced.slice(end, end + CONTEXT_LENGTH),
      })
      if (value) values.push({ ...value, type, text: text.slice(at, end), at })
      return value ? cover(words) : words
    })
  }
  CONTACTS.forEach(take)
  for (const idiom of IDIOMS) rest = rest.replace(idiom, cover)
  PATTERNS.forEach(take)
  return { values, rest }
}
