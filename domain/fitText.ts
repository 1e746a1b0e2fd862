import type { Draft } from "./draft"
import { withLinkTag } from "./linkTag"
import { placeRules } from "./place"
import { postLength } from "./postLength"

/** A story's text: what every channel says, and what is added where the place suits it. */
export interface StoryText {
  body: string
  links: string[]
  /** With their `#`, the most important first. */
  hashtags: string[]
}

const IS_LINK = /^https?:\/\/\S+$/i
const IS_HASHTAG = /^#(?=[\p{N}_]*\p{L})[\p{L}\p{M}\p{N}_]+$/u
/** After a word or a colon on the same line, a link or a hashtag belongs to the sentence. */
const OPEN_SENTENCE = /[\p{L}\p{N}:,]$/u

/** Takes apart a text and the links and hashtags that trail it. */
export function splitText(text: string): StoryText {
  const words = [...text.matchAll(/\S+/g)]
  let first = words.length
  while (first > 1 && [IS_LINK, IS_HASHTAG].some((is) => is.test(words[first - 1]?.[0] ?? "")))
    first--
  const endOf = (at: number): number => (words[at]?.index ?? 0) + (words[at]?.[0].length ?? 0)
  const gap = text.slice(endOf(first - 1), words[first]?.index)
  if (words[first] && !gap.includes("\n") && OPEN_SENTENCE.test(words[first - 1]?.[0] ?? ""))
    first++

  const trailing = words.slice(first).map(([word]) => word)
  return {
    body: text.slice(0, endOf(first - 1)),
    links: trailing.filter((word) => IS_LINK.test(word)),
    hashtags: trailing.filter((word) => IS_HASHTAG.test(word)),
  }
}

/**
 * A story's text for one channel. Hashtags give way where the text would be too long. The body and
 * the link never do, so the result can still be over the limit.
 */
export function fitText(
  { body, links, hashtags }: StoryText,
  target: Pick<Draft, "place" | "lengthRule">,
): string {
  const rules = placeRules(target)
  const withHashtags = (count: number): string => {
    const parts = [body, rules.links ? links.join("\n") : "", hashtags.slice(0, count).join(" ")]
    const text = parts.filter(Boolean).join("\n\n")
    const fits = postLength(text, target.lengthRule) <= target.lengthRule.limit
    return fits || count === 0 ? text : withHashtags(count - 1)
  }
  return withHashtags(rules.hashtags)
}

/** What an edit of one channel's text makes of a sibling's, which keeps its own link and hashtags. */
export function carryEditOver(
  before: string,
  after: string,
  sibling: Pick<Draft, "text" | "place" | "lengthRule" | "linkTag">,
): string {
  const split = (text: string): StoryText => splitText(withLinkTag(text, sibling.linkTag))
  const [old, edited, own] = [split(before), split(after), split(sibling.text)]
  const merged = (part: "links" | "hashtags"): string[] => [
    ...new Set([
      ...own[part].filter((word) => edited[part].includes(word) || !old[part].includes(word)),
      ...edited[part].filter((word) => !old[part].includes(word)),
    ]),
  ]
  return fitText(
    { body: edited.body, links: merged("links"), hashtags: merged("hashtags") },
    sibling,
  )
}
