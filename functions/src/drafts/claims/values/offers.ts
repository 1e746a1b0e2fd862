import { amountOf, NUMBER } from "./numberWords"
import { LETTER, type Match, patternsOf, WORD } from "./pattern"
import { type Value, valueOf } from "./value"

const PERCENT = `(${NUMBER}) ?(?:%|per ?cent|prozent)`
const COUNT = `(${NUMBER}|eine[mnrs]?|eins)`

const percentOff = (amount = ""): Value => ({
  unit: "percent",
  needs: [[["number", amountOf(amount), "percent"]]],
  implies: [["discount"]],
})
const discount = ({ groups: [amount] }: Match): Value => percentOff(amount)
const bundle = (taken: number | string, paid = "", about?: string): Value => ({
  ...valueOf("bundle", taken, amountOf(paid)),
  about,
})
const free = ({ groups }: Match): Value => ({
  ...valueOf("free"),
  term: "free",
  about: groups.join(" "),
})
const code = ({ groups: [word = ""] }: Match): Value | undefined =>
  word === word.toUpperCase() || /\d/.test(word) ? valueOf("code", word.toUpperCase()) : undefined

/** These hold numbers, so they are looked for before those. */
export const COUNTED_OFFERS = patternsOf(
  "offer",
  [
    `${PERCENT} (?:off|discount|cheaper|rabatt|nachlass|günstiger|billiger|reduziert|sparen|auf)`,
    discount,
  ],
  [
    `(?:(?:saves?|spar(?:e|s?t|en)?(?: du| ihr| sie)?|minus|discount of|rabatt von) |[-–−])${PERCENT}`,
    discount,
  ],
  [
    "half[ -](?:the )?price|half off|halbe[nr] preis|(?:um )?die hälfte (?:günstiger|reduziert)",
    () => percentOff("50"),
  ],
  [
    `buy ${COUNT}((?: ${WORD}){0,3}?),? (?:and )?get (?:${COUNT}|another|the second)(?: (?:for )?free)?`,
    ({ groups: [paid = "", about, given] }) =>
      bundle(Number(amountOf(paid)) + Number(amountOf(given || "1")), paid, about),
  ],
  [
    `(?:nimm|kaufe?) ${COUNT}((?: ${WORD}){0,2}?),? (?:und )?(?:be)?zahle? (?:nur )?${COUNT}`,
    ({ groups: [taken = "", about, paid] }) => bundle(amountOf(taken), paid, about),
  ],
  [
    `${COUNT}((?: ${WORD}){0,3}?) (?:for the price of|zum preis von) ${COUNT}(?![.,]\\d| ?(?:€|euro))`,
    ({ groups: [taken = "", about, paid] }) => bundle(amountOf(taken), paid, about),
  ],
  [
    `([2-6]|two|three|four|zwei|drei|vier)[ -](?:for|für)[ -]([1-5]|one|two|three|eins|zwei|drei)(?![.,]\\d| ?(?:€|euro|pound|dollar))`,
    ({ groups: [taken = "", paid] }) => bundle(amountOf(taken), paid),
  ],
  [`${LETTER}*code:? ["„“»]?(${LETTER}[\\w-]{2,30})`, code],
  [/(?<![\w#@])([A-ZÄÖÜ]{4,20}\d{1,4})(?!\w)/g, code],
)

export const OFFERS = patternsOf(
  "offer",
  [
    "(?:for )?free(?: of charge)?|complimentary|on the house|on us(?= ?[.!,]|$)|costs? (?:you )?nothing|(?:won['’]t|doesn['’]t) cost (?:you )?(?:a penny|a cent|a thing|anything)",
    free,
  ],
  [`(?:no|without|zero) (?:extra |additional |(${WORD}) )?(?:costs?|charges?|fees?)`, free],
  [
    `gratis(${LETTER}*)|(${LETTER}*?)(?:kosten|gebühren)(?:los|frei)(?:e[mnrs]?)?|umsonst|geschenkt|aufs haus|kostet (?:dich |euch )?nichts|zum nulltarif`,
    free,
  ],
  [
    `(?:schenken|spendieren) wir|wir (?:schenken|spendieren)|(?:ohne|keine[nr]?) (?:aufpreis|(${LETTER}*?)(?:kosten|gebühr(?:en)?))|(eintritt)(?: ist)? frei|freie[mnr] (eintritt)`,
    free,
  ],
  [
    `discount(?:s|ed)?|(?<!for )sale|reduced|clearance|money off|special (?:offer|price|deal)s?|early[ -]bird|happy hour|${LETTER}*(?:rabatt|schlussverkauf|ausverkauf)(?:e|en)?|reduziert(?:e[mnrs]?)?|(?:sonder|aktions|einführungs|kennenlern)(?:preis|angebot)(?:en?)?|im angebot`,
    () => valueOf("discount"),
  ],
  [`vouchers?|coupons?|gift cards?|${LETTER}*gutschein(?:en?)?`, () => valueOf("voucher")],
  [
    "giveaways?|giving away|raffle|prize draw|win an?|gewinnspiele?|verlos(?:en|ung|t)|gewinne eine?n?|zu gewinnen",
    () => valueOf("raffle"),
  ],
  ["money[ -]back|full refund|geld[ -]zurück", () => valueOf("refund")],
  [
    `guarantee[sd]?|warrant(?:y|ies)|${LETTER}*garantie`,
    () => ({ ...valueOf("guarantee"), term: "guarantee" }),
  ],
)
