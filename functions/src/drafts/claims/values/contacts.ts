import { MENTION } from "@domain/postLength"
import { LETTER, type Match, namesOf, patternsOf, WORD } from "./pattern"
import { type Value, valueOf } from "./value"

const inAnyCase = ({ text }: Match): Value => valueOf("link", text.toLowerCase())
/** By its last digits, which stay the same with and without the country's code. */
const phone = ({ text }: Match): Value => valueOf("phone", text.replace(/\D/g, "").slice(-7))

/** An e-mail address or a phone number leads readers somewhere, so it is flagged as a link. */
export const CONTACTS = [
  ...patternsOf("mention", [MENTION, inAnyCase]),
  ...patternsOf(
    "link",
    [`[\\w.+-]{1,64}@(?:${LETTER}|[\\d.-]){1,200}\\.[a-z]{2,20}`, inAnyCase],
    ["(?<![\\d][.,:/-])(?!\\d\\d/\\d\\d/)(?:\\+|\\(?0)\\d(?:[ ()/-]{0,3}\\d){6,13}", phone],
    ["\\(?\\d{3}\\)?[ -]\\d{3}-\\d{4}", phone],
  ),
]

const GERMAN_STREETS = namesOf(
  ["stra(?:ß|ss)e|str\\.?", ..."weg gasse platz allee damm ufer markt".split(" ")].entries(),
)
const ENGLISH_STREETS = namesOf(
  "street|st road|rd avenue|ave lane|ln drive boulevard|blvd square way place close terrace row"
    .split(" ")
    .entries(),
)

/** Only its capitals tell "3 Mill Lane" from "3 bikes this way". */
function address(name = "", kind: number | undefined, house = ""): Value | undefined {
  if (!/^(?:\p{Lu}\S* ?)+$/u.test(name)) return undefined
  return valueOf("address", name.toLowerCase().replace(/[ -]/g, ""), kind, house.toLowerCase())
}

export const ADDRESSES = patternsOf(
  "address",
  [
    `(${WORD}|${WORD}er )(${GERMAN_STREETS.source}) ?(\\d{1,4}[a-z]?)(?![.,:]\\d)`,
    ({ groups: [name, kind = "", house] }) => address(name, GERMAN_STREETS.keyOf(kind), house),
  ],
  [
    `(\\d{1,5}[a-z]?),? ((?:${WORD} ){1,3}?)(${ENGLISH_STREETS.source})`,
    ({ groups: [house, name, kind = ""] }) => address(name, ENGLISH_STREETS.keyOf(kind), house),
  ],
)
