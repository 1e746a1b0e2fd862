import type { SourcePost } from "@domain/draft"
import { HOUR_MS } from "@domain/utils/days"
import { proseOf } from "@functions/drafts/text/language"

const OLDEST_MS = 48 * HOUR_MS

const ASKING =
  /\?|looking for|any(?:one|body) know|recommend|any (?:tips|advice|ideas)|need (?:an?|some|help)\b|\bsuchen?\b|gesucht|(?:kennt|weiß|hat) (?:hier )?(?:jemand|wer)|empfehl|\bbrauchen?\b/i
const COMPLAINING =
  /disappoint|complain|unhappy|rude|refund|broken|stale|terrible|awful|worst|wrong|too late|never (?:came|arrived|showed)|no(?:body| one) (?:came|answer|called)|still (?:waiting|leak|not)|not (?:happy|working|ok)|enttäusch|beschwer|unzufrieden|unfreundlich|reklam|kaputt|ärger|schlecht|falsch|zu spät|immer noch|niemand/i

// These only sort and sift, so that no call is spent on chatter. The model decides.
export function asksSomething(text: string): boolean {
  return ASKING.test(proseOf(text))
}

export function complains(text: string): boolean {
  return COMPLAINING.test(text)
}

export function isRecentPost({ postedAt }: SourcePost, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(postedAt)) <= OLDEST_MS
}
