import { FieldValue } from "firebase-admin/firestore"
import type { Project } from "@domain/project"
import { parseOrRefuse, Refusal } from "@domain/refusal"
import { type Strategy, strategySchema } from "@domain/strategy"
import { withEditedFacts } from "@functions/agent/facts/mergeFacts"
import { completeSettledTasks, readFactState, writeFacts } from "@functions/agent/facts/updateFacts"
import { memoryRef } from "@functions/agent/run/memory"
import { wakeAgent } from "@functions/agent/wakeAgent"
import { completeTask } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

/** Stores the owner's edits, marks those parts and facts as theirs, and has the plan follow. */
export const saveStrategy: Handler<"saveStrategy"> = async (runtime, { uid }, input) => {
  const { store, now } = runtime
  const { projectId, facts, factsBefore, ...changes } = input
  const change = await store.db.runTransaction(async (transaction) => {
    const ref = store.doc(uid, "projects", projectId)
    const project = requireRow("projects", await transaction.get(ref))
    const strategy = parseOrRefuse(strategySchema, { facts: [], ...project.strategy, ...changes })
    requireOwnChannels(project, strategy)
    const state = facts && (await readFactState(transaction, store, uid, project))

    transaction.update(ref, { strategy })
    if (Object.keys(changes).length > 0)
      transaction.update(ref, { "agent.ownerSet": FieldValue.arrayUnion(...Object.keys(changes)) })
    wakeAgent(transaction, runtime, uid, projectId)

    const added = subjectsOf(strategy)
      .filter((subject) => !subjectsOf(project.strategy).includes(subject))
      .map((subject) => ({ subject, at: now().toISOString() }))
    if (added.length > 0) {
      const endorsements = FieldValue.arrayUnion(...added)
      transaction.set(
        memoryRef(store, uid, projectId),
        { projectId, endorsements },
        { merge: true },
      )
    }

    if (!state) return undefined
    const edited = withEditedFacts(state, facts, factsBefore ?? strategy.facts)
    return {
      before: project,
      after: writeFacts(transaction, runtime, uid, { ...project, strategy }, edited),
    }
  })
  if (change) await completeSettledTasks(runtime, uid, change)
  await completeReview(runtime, uid, projectId)
  return {}
}

function subjectsOf({ topics = [], hashtags = [] }: Partial<Strategy> = {}): string[] {
  return [...topics, ...hashtags.map((hashtag) => hashtag.toLowerCase())]
}

/** A removed channel's rhythm stays until the next run, so the form may still send it. */
function requireOwnChannels(project: Project, { rhythms }: Strategy): void {
  const earlier = project.strategy?.rhythms.map(({ channelId }) => channelId) ?? []
  const unused = new Set([...project.channelIds, ...earlier])
  if (rhythms.every(({ channelId }) => unused.delete(channelId))) return
  const message = "Each rhythm needs a channel of this project, and each channel has one rhythm"
  throw new Refusal(message, { reason: "invalid", field: "rhythms" })
}

async function completeReview(runtime: Runtime, uid: string, projectId: string): Promise<void> {
  const tasks = await runtime.store.find(uid, "tasks", {
    filters: [
      ["projectId", "==", projectId],
      ["targetId", "==", "strategy"],
    ],
  })
  await Promise.all(tasks.map(({ id }) => completeTask(runtime, uid, id)))
}
