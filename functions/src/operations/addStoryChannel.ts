import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { fitText, splitText, type StoryText } from "@domain/fitText"
import { Refusal } from "@domain/refusal"
import { storyIdOf } from "@domain/story"
import { addCopy, currentDraftOn } from "@functions/drafts/copyDraft"
import { alreadyHandled } from "@functions/drafts/draftRefusals"
import { redraftFailed } from "@functions/drafts/redraft"
import { stableId } from "@functions/platform/hashing"
import { retryOnConflict, tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Handler } from "./handler"

/** Where the story is on that channel already, it returns that draft, or drafts a failed one again. */
export const addStoryChannel: Handler<"addStoryChannel"> = (runtime, { uid }, input) =>
  retryOnConflict(async () => {
    const { store } = runtime
    const [draft, channel] = await Promise.all([
      store.require(uid, "drafts", input.draftId),
      store.require(uid, "channels", input.channelId),
    ])
    requireExtendable(draft, channel)
    const listed = await store.list(uid, "story", { id: storyIdOf(draft) })
    const story = [draft, ...listed.filter(({ id }) => id !== draft.id)]
    const existing = currentDraftOn(story, channel.id)
    if (existing?.status === "failed") {
      return { draftId: await redraftFailed(runtime, { uid }, existing.id) }
    }
    if (existing) return { draftId: existing.id }

    const earlier = story.filter(({ channelId }) => channelId === channel.id)
    const id = stableId(storyIdOf(draft), channel.id, String(earlier.length))
    const text = fitText(wholeText(draft, story), channel)
    const batch = store.db.batch()
    if (!draft.storyId) batch.update(store.doc(uid, "drafts", draft.id), { storyId: draft.id })
    await addCopy(batch, runtime, uid, draft, { id, channel, text })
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
