import type { WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import { addStory, composeStory } from "@functions/drafts/createStory"
import { channelNames } from "@functions/drafts/mirrors/describeDraft"
import { translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"
import type { Knowledge } from "./knowledge"
import { currentDraftContext } from "./readKnowledge"
import type { StoryOrder } from "./storyOrder"
import { writeStory, type WritingOptions } from "./writeStory"

/** Writes a story and stores its waiting drafts. */
export async function draftStory(
  run: AgentRun,
  knowledge: Knowledge,
  order: StoryOrder,
  options: WritingOptions & { alongWith?: (batch: WriteBatch, drafts: Draft[]) => void } = {},
): Promise<Draft[] | "unwritten" | "notStored"> {
  const written = await writeStory(run, knowledge, order, options)
  if (!written) return "unwritten"

  const { id, title, reason, topic, askedFor, targets } = order
  const { texts, ...content } = written
  const parts = targets.map((target) => ({ ...target, text: texts.get(target.id) ?? "" }))
  const context = await currentDraftContext(run)
  const drafts = composeStory(context, { id, title, reason, topic, askedFor, parts, ...content })

  const stored = await run.commit((batch) => {
    options.alongWith?.(batch, drafts)
    addStory(batch, context, drafts)

    run.logActivity(
      batch,
      `drafted ${drafts[0]?.id}`,
      translate((t) => t.writing.drafted(title, channelNames(drafts))),
    )
  })
  return stored ? drafts : "notStored"
}
