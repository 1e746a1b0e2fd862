import { FieldValue, type Transaction } from "firebase-admin/firestore"
import { holdsOn } from "@domain/note"
import type { Project } from "@domain/project"
import type { SitePage } from "@domain/sitePages"
import type { FactConflict } from "@domain/strategy"
import { dayIn } from "@domain/utils/days"
import { requestRecheck } from "@functions/drafts/requestRecheck"
import { addTask, completeTask, taskId } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import { rowOf, type Store } from "@functions/platform/store/store"
import { clip } from "@functions/platform/text"
import { translate } from "@functions/platform/texts"
import { factRecordRef, factsOf, recordOf, updateFactRecord } from "./factRecord"
import { type FactState, mergeFacts } from "./mergeFacts"
import { reportFactChanges } from "./reportFactChanges"

const QUOTED_LENGTH = 60

const subjectOf = (project: Project, conflict: FactConflict): string =>
  `${project.id}-${conflict.id}`

export async function readFactState(
  transaction: Transaction,
  store: Store,
  uid: string,
  project: Project,
): Promise<FactState> {
  const [snapshot, notes] = await Promise.all([
    transaction.get(factRecordRef(store, uid, project.id)),
    store.find(uid, "notes", {
      filters: [
        ["projectId", "==", project.id],
        ["kind", "==", "news"],
      ],
    }),
  ])
  const stored = snapshot.data()
  return { facts: factsOf(project, stored), record: recordOf(project, stored), notes }
}

/** Stores the facts that follow from a state, with their origins, conflicts and tasks. */
export function writeFacts(
  transaction: Transaction,
  runtime: Runtime,
  uid: string,
  project: Project,
  state: FactState,
): Project {
  const { id, strategy, agent, timeZone } = project
  if (!strategy) return project
  const notes = state.notes.filter((note) => holdsOn(note, dayIn(runtime.now(), timeZone)))
  const merged = mergeFacts(project, { ...state, notes })
  const facts = merged.facts.map(({ text }) => text)
  const factOrigins = merged.facts.map(({ origin, url }) => ({ origin, url }))
  transaction.update(runtime.store.doc(uid, "projects", id), {
    "strategy.facts": facts,
    "agent.factOrigins": factOrigins,
    "agent.factConflicts": merged.conflicts,
    "agent.ownerSet": FieldValue.arrayRemove("facts"),
  })
  updateFactRecord(transaction, { runtime, uid, project }, state.record)
  if (facts.join("\n") !== strategy.facts.join("\n")) requestRecheck(transaction, runtime, uid, id)

  for (const conflict of merged.conflicts) {
    if (agent.factConflicts.some((known) => known.id === conflict.id)) continue
    const [own, stated] = [
      clip(conflict.ownText, QUOTED_LENGTH),
      clip(conflict.sourceText, QUOTED_LENGTH),
    ]
    addTask(transaction, runtime, uid, {
      kind: "settleFact",
      subjectId: subjectOf(project, conflict),
      project,
      title: translate((t) => t.strategy.settleFact(own, stated)),
      targetType: "web",
      targetId: "facts" satisfies SitePage,
    })
  }
  return {
    ...project,
    strategy: { ...strategy, facts },
    agent: { ...agent, factOrigins, factConflicts: merged.conflicts },
  }
}

/** Ticks the tasks of the conflicts that are over. */
export async function completeSettledTasks(
  runtime: Runtime,
  uid: string,
  { before, after }: { before: Project; after: Project },
): Promise<void> {
  const open = after.agent.factConflicts.map(({ id }) => id)
  const settled = before.agent.factConflicts.filter(({ id }) => !open.includes(id))
  await Promise.all(
    settled.map((conflict) =>
      completeTask(runtime, uid, taskId("settleFact", subjectOf(before, conflict))),
    ),
  )
}

/** Has a project's facts follow their sources and its notes, and says in the feed what changed. */
export async function updateFacts(
  runtime: Runtime,
  uid: string,
  projectId: string,
): Promise<Project | undefined> {
  const { store } = runtime
  const change = await store.db.runTransaction(async (transaction) => {
    const before = rowOf("projects", await transaction.get(store.doc(uid, "projects", projectId)))
    if (!before) return undefined
    const after = writeFacts(
      transaction,
      runtime,
      uid,
      before,
      await readFactState(transaction, store, uid, before),
    )
    reportFactChanges(transaction, runtime, uid, before, after)
    return { before, after }
  })
  if (change) await completeSettledTasks(runtime, uid, change)
  return change?.after
}
