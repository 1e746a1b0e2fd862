import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { fitText, splitText, type StoryText } from "@domain/fitText"
import { Refusal } from "@domain/refusal"
import { storyIdOf } from "@domain/story"
import { currentAttachments } from "@functions/drafts/attachments"
import { addStory, composeStory } from "@functions/drafts/createStory"
import { readDraftContext } from "@functions/drafts/draftContext"
import { alreadyHandled } from "@functions/drafts/moveDraft"
import { storyLike } from "@functions/drafts/redraft"
import { stableId } from "@functions/platform/hashing"
import { retryOnConflict, tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Handler } from "./handler"

/** Where the story is on that channel already, it returns that draft. */
export const addStoryChannel: Handler<"addStoryChannel"> = (runtime, { uid }, input) =>
  retryOnConflict(async () => {
    const { store } = runtime
    const [draft, channel] = await Promise.all([
      store.require(uid, "drafts", input.draftId),
      store.require(uid, "channels", input.channelId),
    ])
    requireExtendable(draft, channel)
    const story = [draft, ...(await store.list(uid, "story", { id: storyIdOf(draft) }))]
    const onChannel = story.filter(({ channelId }) => channelId === channel.id)
    const existing = onChannel.find(({ status }) => status !== "dropped" && status !== "failed")
    if (existing) return { draftId: existing.id }

    const [context, attachments] = await Promise.all([
      readDraftContext(runtime, uid, draft.projectId),
      currentAttachments(runtime, uid, draft),
    ])
    const id = stableId(storyIdOf(draft), channel.id, String(onChannel.length))
    const part = { id, channel, text: fitText(wholeText(draft, story), channel) }
    const batch = store.db.batch()
    if (!draft.storyId) batch.update(store.doc(uid, "drafts", draft.id), { storyId: draft.id })
    addStory(
      batch,
      context,
      composeStory(context, { ...storyLike(draft, part, runtime.now()), attachments }),
    )
    return (await tryConditionalWrite(batch.commit())) && { draftId: id }
  })

function requireExtendable(draft: Draft, channel: Channel): void {
  if (channel.projectId !== draft.projectId) {
    throw new Refusal("The channel belongs to another project", {
      reason: "notFound",
      field: "channelId",
    })
  }
  if (draft.kind === "reply")
    throw new Refusal("A reply has one channel", { reason: "invalid", field: "draftId" })
  if (draft.status === "rewriting" || draft.status === "dropped") throw alreadyHandled(draft)
}

/** The draft's text, with the link and the hashtags that only its siblings' places take. */
function wholeText({ text }: Draft, story: Draft[]): StoryText {
  const { body } = splitText(text)
  const alike = story.map((draft) => splitText(draft.text)).filter((other) => other.body === body)
  return {
    body,
    links: alike.find(({ links }) => links.length > 0)?.links ?? [],
    hashtags: [...new Set(alike.flatMap(({ hashtags }) => hashtags))],
  }
}
