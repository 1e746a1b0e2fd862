import type { Channel } from "@domain/channel"
import type { Draft, SourcePost } from "@domain/draft"
import { composeStory } from "@functions/drafts/createStory"
import type { DraftContext } from "@functions/drafts/draftContext"
import { LONGEST_TITLE } from "@functions/drafts/text/words"
import { clip } from "@functions/platform/text"
import { TEXTS } from "@functions/platform/texts"

interface NewReply extends Pick<Draft, "id" | "text" | "reason" | "askedFor" | "writing"> {
  channel: Channel
  sourcePost: SourcePost
}

/** A reply is a story of one draft, which goes out on approval. */
export function composeReplyDraft(
  context: DraftContext,
  { channel, text, ...reply }: NewReply,
): Draft {
  const title = clip(
    TEXTS[context.project.language].replies.title(reply.sourcePost.author),
    LONGEST_TITLE,
  )
  const [draft] = composeStory(context, {
    ...reply,
    title,
    parts: [{ id: reply.id, channel, text }],
  })
  return draft as Draft
}
