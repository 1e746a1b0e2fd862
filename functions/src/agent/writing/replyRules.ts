import { countGraphemes } from "unicode-segmenter/grapheme"
import { CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import type { TextRules } from "./checkText"

/** E-mail addresses, phone, order and account numbers, and street addresses. */
const PERSONAL_DETAILS = new RegExp(
  [
    String.raw`(?<![@\w.+-])[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,4}`,
    String.raw`\d(?:[ ()/-]{0,2}\d){4,20}`,
    String.raw`(?<=(?:#|nr\.?|no\.|nummer|number|order|invoice|booking|bestellung|rechnung|auftrag):? ?)[a-z-]{0,5}\d{3,4}`,
    String.raw`(?:\p{L}{1,20}er )?\p{L}{0,30}(?:stra(?:ß|ss)e|str\.|weg|gasse|allee|platz) \d{1,3}`,
    String.raw`\d{1,4} (?:\p{L}{2,20} ){1,2}(?:street|road|lane|avenue|close|drive)\b`,
  ].join("|"),
  "giu",
)

const squeezed = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}@]/gu, "")

/** What the stranger wrote of their own details and the reply repeats. The business's own are fine. */
function repeatsDetails(reply: string, original: string, trustedSources: string[]): boolean {
  const [said, own] = [squeezed(reply), trustedSources.map(squeezed)]
  return (original.match(PERSONAL_DETAILS) ?? [])
    .map(squeezed)
    .some((detail) => said.includes(detail) && !own.some((source) => source.includes(detail)))
}

/** What a reply is held to, besides the project's rules. */
export function replyRules(
  { sourcePost, channelType }: Pick<Draft, "sourcePost" | "channelType">,
  usual: TextRules,
): TextRules {
  if (!sourcePost) return usual
  const { lengthRule, trustedSources } = usual
  // The content warning goes out with the reply, and counts toward its length.
  const limit = Math.max(lengthRule.limit - countGraphemes(sourcePost.warning ?? ""), 1)
  return {
    ...usual,
    lengthRule: { ...lengthRule, limit },
    replyTo: CHANNEL_TYPES[channelType].readsMentions ? sourcePost.author : undefined,
    findFault: (text) =>
      repeatsDetails(text, sourcePost.text, trustedSources)
        ? "The text repeated a customer's contact details, address or order number. Leave them out."
        : usual.findFault?.(text),
  }
}
