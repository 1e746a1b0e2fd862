import type { Draft, SourcePost } from "@domain/draft"
import type { DraftChanges } from "@functions/drafts/moveDraft"
import { translate } from "@functions/platform/texts"
import type { Texts } from "@functions/platform/texts/en"

export interface Failure {
  reason: keyof Texts["publishing"]["failure"]
  /** The channel's own explanation. */
  words?: string
  /** The post replied to as it reads now, for the owner and for "Draft again". */
  sourcePost?: SourcePost
}

export function describeFailure({ channel }: Draft, { reason, words }: Failure): Draft["failure"] {
  const translations = translate(({ publishing }) => {
    const why = publishing.failure[reason]
    const sentence = typeof why === "string" ? why : why(channel)
    return words ? `${sentence} ${publishing.channelSays(words)}` : sentence
  })
  return { reason, translations }
}

/** What a draft gets when it fails. */
export function failureFields(draft: Draft, failure: Failure): DraftChanges {
  return {
    failure: describeFailure(draft, failure),
    sourcePost: failure.sourcePost,
    dismissed: false,
  }
}
