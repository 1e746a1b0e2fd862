import { MENTION } from "@domain/postLength"
import { type ClaimPattern, patternsOf } from "./pattern"

const inAnyCase = (address: string): string[] => [address.toLowerCase()]
/** By its last digits, which stay the same with and without the country's code. */
const phone = (number: string): string[] => [`phone ${number.replace(/\D/g, "").slice(-7)}`]

/** An e-mail address or a phone number leads readers somewhere, so it is flagged as a link. */
export const CONTACTS: ClaimPattern[] = [
  { type: "mention", pattern: MENTION, keys: inAnyCase },
  ...patternsOf(
    "link",
    ["[\\w.+-]{1,64}@[\\w.-]+\\.[a-z]{2,}", inAnyCase],
    ["(?<![\\d][.,:/-])(?!\\d\\d/\\d\\d/)(?:\\+|\\(?0)\\d(?:[ ()/-]{0,3}\\d){6,13}", phone],
    ["\\(?\\d{3}\\)?[ -]\\d{3}-\\d{4}", phone],
  ),
]
