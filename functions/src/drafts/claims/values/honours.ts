import { amountOf, NUMBER } from "./numberWords"
import { LETTER, type Match, patternsOf, WORD } from "./pattern"
import { type Value, valueOf } from "./value"

const STAR = "(?:[★⭐]\\ufe0f?|🌟)"
const STARS = `(?:stars?|sterne?n?|${STAR})`
const OUT_OF = "(?: (?:out of|von) | ?/ ?)(?:5|10|five|ten|fünf|zehn)"

const score = (amount: number | string): Value => ({
  unit: "rating",
  needs: [[["number", amount, "rating"]]],
  implies: [["rated"]],
})
const rating = ({ groups: [amount = ""] }: Match): Value => score(amountOf(amount))

export const RATINGS = patternsOf(
  "rating",
  [`(${NUMBER})(?:${OUT_OF})?[ -]?${STARS}`, rating],
  [`(\\d[.,]\\d{1,2})${OUT_OF}`, rating],
  [
    `(?:rated|rates? us|(?:rating|score)(?: of| is|:)?|scored|bewertung(?: von|:)?|(?:gesamt|best)note) (\\d\\d?(?:[.,]\\d{1,2})?)(?:${OUT_OF})?`,
    rating,
  ],
  [new RegExp(`${STAR}{4,5}`, "g"), ({ text }) => score([...text.replaceAll("\ufe0f", "")].length)],
  [
    `(?:top|best|highest|highly)[ -]rated|(?:top|best|bestens|am besten)[ -]?bewertet${LETTER}*|bestnoten?`,
    () => valueOf("rated"),
  ],
)

const honour = (kind: string) => (): Value => ({
  ...valueOf("award", kind),
  implies: [["award", "named"]],
  term: "award",
})

export const AWARDS = patternsOf(
  "award",
  ["finalist(?:s|in|en)?|shortlisted|nominated|runners?-up|nominiert", honour("nominated")],
  [`certified|accredited|${LETTER}*zertifiziert${LETTER}*|${LETTER}*siegel`, honour("certified")],
  [
    "(?:number|nummer|platz|no\\.|nr\\.) ?(?:1|one|eins)(?![.,]\\d)|#1|(?:first|1st) (?:place|prize)(?<!the first place)|(?:erste[nr]|1\\.) (?:platz|preis)|market leader|marktführer(?:in)?",
    honour("first"),
  ],
  [
    `(?:award|prize)[ -]winning|awarded|winners?|won(?!['’]t)|voted|crowned|named(?= (?:the |as )?(?:best|top))|medals?|of the year(?<!(?:time|rest|end|start|day|days|month|months) of the year)|champions?`,
    honour("won"),
  ],
  [
    `(?:preisgekrönt|prämiert)${LETTER}*|auszeichnung(?:en)?|${LETTER}*(?:sieger(?:in)?|medaillen?|preisträger(?:in)?)|gewonnen|gekürt|des jahres(?<!(?:zeit|ende|anfang|rest|tage?) des jahres)`,
    honour("won"),
  ],
  // Alone, these two mean "excellent" and "chosen".
  [
    `(?:ausgezeichnet|gewählt)(?:(?= (?:mit|als|vo[mn]|zu[mr]) )|(?<=\\b(?:wurden?|als|zu[mr]|vo[mn]|mehrfach|mit (?:de[mr]|gold|silber)) (?:(?:${WORD}|\\d{4}) ){0,6}${WORD}))`,
    honour("won"),
  ],
  ["awards?", honour("named")],
)
