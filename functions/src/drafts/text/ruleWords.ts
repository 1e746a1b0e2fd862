import { splitSentences } from "./sentences"
import { wordsOf } from "./words"

const NOT = "(?:nie(?:mals)?|nicht|auf keinen Fall)(?: wieder| mehr)?"
const SAY = "(?:sage?|schreibe?|verwende|benutze?|nutze|erwähne?|nenne? (?:uns|es|sie))(?: bitte)?"
const TO_SAY = "(?:sagen|schreiben|verwenden|benutzen|nutzen|erwähnen|nennen)"
/** What people put before or after an order. */
const ASIDE = "please|pls|thanks|thank you|ok(?:ay)?|from now on|bitte|danke|ab (?:jetzt|sofort)"

/** Orders that forbid something, which is their group. */
const ORDERS = [
  "(?:never|don'?t|do not|stop)(?: ever| again)? (?:say|writ(?:e|ing)|us(?:e|ing)|mention|call(?:ing)? (?:us|it|them))(?:ing)? (.+)",
  "avoid(?: saying| using| mentioning)? (.+)",
  `${SAY} ${NOT} (.+)`,
  `${SAY} (.+?)(?: bitte)? ${NOT}\\b`,
  `${NOT} (.+?) ${TO_SAY}`,
  `([^,]+?)(?: bitte)? ${NOT} ${TO_SAY}`,
  "vermeide(?: bitte)? (.+)",
].map((order) => new RegExp(`(?:^|[.,:;] )(?:(?:${ASIDE}|and|und) )*${order}`, "iu"))

const QUOTED = /["„“«»]([^"„“”«»]+)["“”«»]|(?<!\p{L})['‚‘]([^'‚‘]+)['‘](?!\p{L})/gu
/** "Don't use it so often" and "never say that we close early" forbid no word. */
const NO_BAN =
  /^(?:that|only|just|always|so|too|dass|nur|immer|ständig|zu)\b|\b(?:often|much|oft)\b/i
/** A dot ends it only where it ends the sentence: "booking.com" and "Dr. Oetker" are names. */
const END_OF_LIST = new RegExp(
  `\\.(?=\\.|$)|[!?;:(–]|,? (?:${ASIDE}|say|use|write|call|instead|but|because|in|on|when|until|again|any ?more|it|we|sage?|schreibe?|sondern|lieber|weil|im|bis|das(?! Wort)|wir)\\b`,
  "i",
)
const BETWEEN_WORDS = /,? (?:or|and|nor|oder|und) (?:(?:not|never|nicht|nie) )?|, |\//i
const ARTICLE =
  /^(?:the words?|das Wort|die Wörter|words like|Wörter wie|the|an?|our|unsere?n?|de[nr]|die|das) /i
const MOST_UNQUOTED_WORDS = 3

function listedIn(object: string): string[] {
  if (NO_BAN.test(object)) return []
  // Where the list ends is looked for outside its quotations.
  const end = object.replace(QUOTED, (quoted) => "_".repeat(quoted.length)).search(END_OF_LIST)
  const list = end < 0 ? object : object.slice(0, end)
  const quoted = [...list.matchAll(QUOTED)].flatMap(([, double, single]) => double ?? single ?? [])
  if (quoted.length > 0) return quoted
  return list
    .split(BETWEEN_WORDS)
    .map((entry) => entry.trim().replace(ARTICLE, ""))
    .filter((entry) => entry && wordsOf(entry).length <= MOST_UNQUOTED_WORDS)
}

/** The words that a plainly worded rule forbids, such as "Never say cheap or bargain". */
export function readRuleWords(rule: string): string[] {
  return splitSentences(rule.replaceAll("’", "'")).flatMap((sentence) => {
    const text = sentence.replace(/\s+/g, " ")
    const object = ORDERS.map((order) => order.exec(text)?.[1]).find(Boolean)
    return object ? listedIn(object) : []
  })
}
