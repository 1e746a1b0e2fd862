import type { Draft, DraftFailure, SourcePost } from "@domain/draft"
import { translate } from "@functions/platform/texts"
import type { Texts } from "@functions/platform/texts/en"

export type FailureReason = keyof Texts["publishing"]["failure"]

export interface Failure {
  reason: FailureReason
  /** The channel's own explanation. */
  words?: string
  url?: string
  /** The post replied to as it reads now, for the owner and for "Draft again". */
  sourcePost?: SourcePost
}

export function describeFailure({ channel }: Draft, { reason, words, url }: Failure): DraftFailure {
  const translations = translate(({ publishing }) => {
    const why = publishing.failure[reason]
    const sentence = typeof why === "string" ? why : why(channel)
    return words ? `${sentence} ${publishing.channelSays(words)}` : sentence
  })
  return { reason, translations, url }
}
