import { randomUUID } from "node:crypto"
import { FieldValue } from "firebase-admin/firestore"
import { CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { placeRules } from "@domain/place"
import { later } from "@domain/utils/days"
import { newsChannels } from "@functions/agent/planning/freeTime"
import { fallbackIdea } from "@functions/agent/planning/ideas"
import { NOTICE_MS } from "@functions/agent/planning/slots"
import { AgentRun } from "@functions/agent/run/AgentRun"
import { memoryRef } from "@functions/agent/run/memory"
import { draftStory } from "@functions/agent/writing/draftStory"
import { readKnowledge } from "@functions/agent/writing/readKnowledge"
import { offerPictures, showsTitle } from "@functions/agent/writing/storyPictures"
import { draftIdFor } from "@functions/drafts/createStory"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { clip } from "@functions/platform/text"

const titleOf = (fact: string): string => clip(fact, 40)

/** Has the agent write one more post as if it had planned it: for one channel, or for all social ones. */
export async function draftExtra(
  runtime: Runtime,
  uid: string,
  projectId: string,
  kind: "draft" | "story",
): Promise<Draft[]> {
  const run = await AgentRun.open(runtime, uid, projectId)
  const social = newsChannels(run?.channels ?? [])
  const connected = social.filter(({ type }) => !CHANNEL_TYPES[type].postedByHand)
  const channels =
    kind === "story"
      ? social
      : [
          ...connected,
          ...social.filter((channel) => !placeRules(channel).needsPicture),
          ...social,
        ].slice(0, 1)
  if (!run || channels.length === 0) throw new Error("This project has no channel")

  const { project } = run
  const topics = project.strategy?.topics ?? [project.name]
  const idea = fallbackIdea(
    "social",
    topics[Date.now() % topics.length] ?? project.name,
    project.language,
  )
  const id = randomUUID()
  const scheduledAt = later(runtime.now(), NOTICE_MS).toISOString()
  const targets = channels.map((channel) => ({
    id: draftIdFor(id, channel.id),
    channel,
    scheduledAt,
  }))

  // A plain draft states one fact and has no picture, so that a notification can show all of it.
  const pictures = await offerPictures(run, "")
  const facts = (project.strategy?.facts ?? []).filter(
    (one) => !pictures.some(({ alt }) => showsTitle(alt, titleOf(one))),
  )
  const fact = facts[Date.now() % facts.length] ?? project.description
  const plain = {
    title: titleOf(fact),
    news: { words: fact, saidOn: run.today },
    proposed: { text: fact, poster: "" },
  }

  const order = {
    id,
    title: idea.title,
    reason: idea.reason,
    targets,
    ...(kind === "draft" && plain),
  }
  const drafts = await draftStory(run, await readKnowledge(run), order)
  if (!Array.isArray(drafts)) throw new Error("The model gave no usable text")
  return drafts
}

/** Makes the project's next `plan` job read its website and its feed again. */
export async function forgetTodaysReading(
  { store }: Runtime,
  uid: string,
  projectId: string,
): Promise<void> {
  await tryConditionalWrite(
    memoryRef(store, uid, projectId).update({
      websiteReadOn: FieldValue.delete(),
      "articles.readOn": FieldValue.delete(),
    }),
  )
}
