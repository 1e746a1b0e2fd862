import type { DraftContext } from "@functions/drafts/draftContext"
import { occasionsFrom } from "../calendar/occasions"
import { preferencesOf } from "../learning/preferences"
import type { AgentRun } from "../run/AgentRun"
import type { Knowledge } from "./knowledge"

/** Of the store it reads only the notes. */
export async function readKnowledge(run: AgentRun): Promise<Knowledge> {
  const { runtime, uid, project, memory, today } = run
  const [notes, occasions] = await Promise.all([
    runtime.store.list(uid, "notes", { scope: project.id }),
    occasionsFrom(project, today),
  ])
  return { project, notes, occasions, town: memory.town, preferences: preferencesOf(memory) }
}

/** The model is slow, and its text must be judged by the facts and the notes as they are by then. */
export async function currentDraftContext({
  runtime,
  uid,
  project,
}: AgentRun): Promise<DraftContext> {
  const [current, notes] = await Promise.all([
    runtime.store.read(uid, "projects", project.id),
    runtime.store.list(uid, "notes", { scope: project.id }),
  ])
  return { runtime, uid, project: current ?? project, notes }
}
