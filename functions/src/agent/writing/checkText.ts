import type { Flag } from "@domain/draft"
import type { LengthRule } from "@domain/lengthRule"
import { postLength } from "@domain/postLength"
import type { Language } from "@domain/values"
import { findUnsupportedClaims } from "@functions/drafts/claims/findUnsupportedClaims"
import { findOtherDays, findWrongDays } from "@functions/drafts/claims/relativeDays"
import { findDebris } from "@functions/drafts/text/debris"
import { findForbiddenWords } from "@functions/drafts/text/forbiddenWords"
import { withoutHashtags } from "@functions/drafts/text/hashtags"
import { certainLanguage, LANGUAGE_NAMES, proseOf } from "@functions/drafts/text/language"
import { tagLinks } from "@functions/drafts/text/links"
import { addressTo } from "@functions/drafts/text/mentions"
import { repairText, tidySpaces } from "@functions/drafts/text/repairText"
import { isNearDuplicate, wordsOf } from "@functions/drafts/text/words"
import type { CheckResult } from "../run/askWithRetry"

/** What one draft's text is held to. */
export interface TextRules {
  businessName: string
  /** Unset where the owner asked for another language. */
  language?: Language
  lengthRule: LengthRule
  /** The facts and the owner's words. */
  trustedSources: string[]
  website?: string
  linkTag: string
  /** The author of the post that this answers. */
  replyTo?: string
  isUnwantedHashtag: (hashtag: string) => boolean
  /** What it must not repeat. */
  earlierTexts?: string[]
  /** The words that the owner's rules forbid. */
  forbiddenWords?: string[]
  /** Set where the owner said it on another day than it goes out, so that "today" would be wrong. */
  days?: { relativeTo: string; goesOutOn: string }
  /** A last check of the finished text. */
  findFault?: (text: string) => string | undefined
}

export interface CheckedText {
  text: string
  flags: Flag[]
  linkTag: string
}

function faultInWording(text: string, rules: TextRules): string | undefined {
  const prose = proseOf(text)

  if (wordsOf(prose).length === 0) return "The text was empty."
  const debris = findDebris(text, rules.trustedSources)
  if (debris) return debris

  const found = certainLanguage(text.replaceAll(rules.businessName, ""))
  if (rules.language && found && found !== rules.language) {
    return `The text was in the wrong language. Write it in ${LANGUAGE_NAMES[rules.language]}.`
  }
  if (rules.earlierTexts?.some((earlier) => isNearDuplicate(prose, proseOf(earlier)))) {
    return "The text repeated an earlier post. Say something else, in other words."
  }
  return undefined
}

function faultInContent(
  text: string,
  { forbiddenWords = [], days }: TextRules,
): string | undefined {
  const [forbidden] = findForbiddenWords(text, forbiddenWords)
  if (forbidden)
    return `The text said ${JSON.stringify(forbidden)}, which the owner forbids. Leave it out.`
  const wrongDays = days ? findWrongDays(text, days.relativeTo, days.goesOutOn) : []
  const relative = findOtherDays(text)[0] ?? wrongDays[0]?.text
  return (
    relative &&
    `The text said "${relative}", but may be read on another day. Name the weekday and date instead.`
  )
}

function faultInLength(text: string, rule: LengthRule): string | undefined {
  const length = postLength(text, rule)
  if (length <= rule.limit) return undefined
  return `The text had ${length} characters, and the channel allows ${rule.limit}. Write a much shorter one.`
}

/** The one check of every draft and rewrite: repairs what is safe, then accepts or names a fault. */
export function checkText(written: string, rules: TextRules): CheckResult<CheckedText> {
  const { website, linkTag, replyTo } = rules
  const repaired = tidySpaces(withoutHashtags(repairText(written), rules.isUnwantedHashtag))
  const addressed = replyTo ? addressTo(replyTo, repaired) : repaired
  const text = website ? tagLinks(addressed, website, linkTag) : addressed

  const fault =
    faultInWording(repaired, rules) ??
    faultInContent(repaired, rules) ??
    faultInLength(text, rules.lengthRule) ??
    rules.findFault?.(text)
  if (fault) return { fault }

  const trustedSources = [...rules.trustedSources, website ?? "", replyTo ?? ""]
  return {
    accepted: {
      text,
      linkTag,
      flags: findUnsupportedClaims(text, trustedSources, rules.days?.goesOutOn),
    },
  }
}
