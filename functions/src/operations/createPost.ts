import { LONGEST_MESSAGE } from "@domain/operations/chat"
import { attachmentsOf } from "@domain/picture"
import { Refusal } from "@domain/refusal"
import { dayIn } from "@domain/utils/days"
import { storeRequestedStory } from "@functions/agent/writing/storeRequestedStory"
import { askedForReason } from "@functions/agent/writing/storyOrder"
import { describedBy } from "@functions/agent/writing/storyPictures"
import { nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { draftIdFor } from "@functions/drafts/createStory"
import { readDraftContext } from "@functions/drafts/draftContext"
import { requireUsableText } from "@functions/drafts/draftRefusals"
import { requireSchedulable } from "@functions/drafts/schedulableTime"
import { proseOf } from "@functions/drafts/text/language"
import { splitSentences } from "@functions/drafts/text/sentences"
import { requirePictures } from "@functions/pictures/attachPictures"
import { retryOnConflict } from "@functions/platform/store/conditionalWrite"
import { clip } from "@functions/platform/text"
import type { Handler } from "./handler"

const LONGEST_OWN_TITLE = 40

/** The first sentence, with a capital unless it begins with a name such as "iPhone". */
function titleOf(text: string): string {
  const title = clip(splitSentences(proseOf(text))[0] ?? text, LONGEST_OWN_TITLE)
  return title.replace(/^\p{Ll}(?=\p{Ll}*(?: |$))/u, (first) => first.toUpperCase())
}

export const createPost: Handler<"createPost"> = (runtime, { uid }, input) =>
  retryOnConflict(async () => {
    const { store, now } = runtime
    const { id, projectId, text, scheduledAt, agentWrites = false } = input
    const channelIds = [...new Set(input.channelIds)]
    const draftIds = channelIds.map((channelId) => draftIdFor(id, channelId))

    const earlier = (await store.list(uid, "story", { id })).map((draft) => draft.id)
    if (earlier.length > 0)
      return { draftIds: earlier.sort((a, b) => draftIds.indexOf(a) - draftIds.indexOf(b)) }

    const [context, channels, pictures] = await Promise.all([
      readDraftContext(runtime, uid, projectId),
      Promise.all(channelIds.map((channelId) => store.require(uid, "channels", channelId))),
      requirePictures(store, uid, projectId, input.pictureIds ?? []),
    ])
    if (channels.some((channel) => channel.projectId !== projectId)) {
      throw new Refusal("A channel belongs to another project", {
        reason: "notFound",
        field: "channelIds",
      })
    }
    // A text that is too long for only some channels can be shortened in their drafts.
    const [roomiest] = channels
      .map(({ lengthRule }) => lengthRule)
      .sort((a, b) => b.limit - a.limit)
    requireUsableText(text, agentWrites ? { limit: LONGEST_MESSAGE } : roomiest)
    if (scheduledAt) requireSchedulable(scheduledAt, now())

    const { language, timeZone } = context.project
    const content = agentWrites
      ? {
          writing: true,
          reason: askedForReason(text, language),
          sources: [nameRelativeDays(text, dayIn(now(), timeZone), language)],
        }
      : { ownWords: true }
    const stored = await storeRequestedStory(context, {
      ...content,
      id,
      title: titleOf(text),
      attachments: describedBy(text, attachmentsOf(pictures)),
      parts: channels.map((channel) => ({ channel, text, scheduledAt, timeSetByOwner: true })),
    })
    return stored && { draftIds }
  })
