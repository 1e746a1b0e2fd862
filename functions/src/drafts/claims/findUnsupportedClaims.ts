import type { Flag } from "@domain/draft"
import { pageKey, replaceLinks } from "../text/links"
import { CONTACTS } from "./contacts"
import { DATES } from "./dates"
import type { ClaimPattern, Key } from "./pattern"
import { LOOSE_PRICES, PRICES } from "./prices"
import { LOOSE_TIMES, TIMES } from "./times"

/** In order: what one has found, the later ones no longer see. */
const CLAIM_PATTERNS = [...CONTACTS, ...PRICES, ...DATES, ...TIMES]

interface Claim extends Flag {
  keys: Key[]
}

function claimsIn(text: string, patterns: ClaimPattern[]): Claim[] {
  const claims: Claim[] = []
  let rest = replaceLinks(text, (link, url) => {
    claims.push({ type: "link", text: link, keys: [pageKey(url)] })
    return "…"
  })
  for (const { type, pattern, keys } of patterns) {
    for (const [whole, ...groups] of rest.matchAll(pattern)) {
      claims.push({ type, text: whole, keys: keys(whole, ...groups) })
    }
    rest = rest.replace(pattern, "…")
  }
  return claims
}

/** The prices, dates, links and mentions in a text that none of the sources states. */
export function findUnsupportedClaims(text: string, sources: string[]): Flag[] {
  const supported = new Set(
    sources
      .flatMap((source) => claimsIn(source, [...CLAIM_PATTERNS, ...LOOSE_PRICES, ...LOOSE_TIMES]))
      .flatMap((claim) => claim.keys.flat()),
  )
  const unsupported = claimsIn(text, CLAIM_PATTERNS).filter(
    ({ keys }) => !keys.every((key) => [key].flat().some((reading) => supported.has(reading))),
  )
  return [...new Map(unsupported.map(({ type, text }) => [text, { type, text }])).values()]
}
