import { countGraphemes } from "unicode-segmenter/grapheme"
import type { LengthRule } from "./channel"

const LINK = /\bhttps?:\/\/[^\s<>"]*[^\s<>".,;:!?)]/gi
const REMOTE_MENTION = /(^|[^\w/=])(@\w[\w.-]*)@[\w.-]*\w/g

/** The length as the channel counts it. */
export function postLength(text: string, { linkLength }: LengthRule): number {
  if (linkLength === undefined) return countGraphemes(text)
  return countGraphemes(text.replace(LINK, "x".repeat(linkLength)).replace(REMOTE_MENTION, "$1$2"))
}

export function textProblem(text: string, rule: LengthRule): "emptyText" | "tooLong" | undefined {
  if (!text.trim()) return "emptyText"
  return postLength(text, rule) > rule.limit ? "tooLong" : undefined
}
