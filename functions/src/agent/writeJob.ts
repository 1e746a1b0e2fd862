import { dayIn } from "@domain/utils/days"
import { channelNames } from "@functions/drafts/mirrors/describeDraft"
import { translate } from "@functions/platform/texts"
import { awaitedTextsWorker } from "./awaitedTexts"
import { readHistory } from "./learning/history"
import { CRASH, FAULTY } from "./run/agentFailure"
import { writeStory } from "./writing/writeStory"

/** Gives a story that the owner has just asked for its first text. */
export const worker = awaitedTextsWorker(async ({ store, now }, { uid, targetId: id }) => {
  const story = await store.list(uid, "story", { id })
  const drafts = story.filter(({ status, writing }) => status === "rewriting" && writing)
  const [first] = drafts
  const askedAt = first?.createdAt ?? now().toISOString()

  return {
    drafts,
    askedAt,
    summary: translate((t) => t.writing.drafted(first?.title ?? "", channelNames(drafts))),
    async write(run, knowledge, deadline) {
      const targets = drafts.flatMap((draft) =>
        run.channels
          .filter((channel) => channel.id === draft.channelId)
          .map((channel) => ({ ...draft, channel })),
      )
      if (!first || targets.length === 0) return CRASH.why

      // A story from the plan has a topic. Any other holds the owner's words until now.
      const { title, topic, text, sources, mediaUrls, media } = first
      const subject = topic
        ? { topic, occasion: sources[0] }
        : { news: { words: text, saidOn: dayIn(askedAt, run.project.timeZone) } }
      const order = { id, title, ...subject, targets, attachments: { mediaUrls, media } }
      const written = await writeStory(run, knowledge, order, {
        history: await readHistory(run),
        deadline,
      })
      if (!written) return FAULTY.why

      const { texts, ...content } = written
      return new Map(
        [...texts].map(([draftId, writtenText]) => [draftId, { ...content, writtenText }]),
      )
    },
  }
})
