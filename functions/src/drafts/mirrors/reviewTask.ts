import { FieldValue } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import { isUndecided } from "@domain/draftStates"
import type { Project } from "@domain/project"
import { storyIdOf } from "@domain/story"
import type { TaskKind } from "@domain/task"
import { addTask, taskId } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Writer } from "@functions/platform/store/store"
import { describeDraftEvent } from "./describeDraft"

/** A story has one review task, whatever the number of its drafts. */
function reviewKind({ kind }: Draft): TaskKind {
  return kind === "reply" ? "reviewReply" : "reviewPost"
}

export function reviewTaskId(draft: Draft): string {
  return taskId(reviewKind(draft), storyIdOf(draft))
}

export function addReviewTask(
  writer: Writer,
  runtime: Runtime,
  uid: string,
  project: Project,
  drafts: Draft[],
): void {
  const [first] = drafts
  if (!first) return
  addTask(writer, runtime, uid, {
    kind: reviewKind(first),
    subjectId: storyIdOf(first),
    project,
    title: describeDraftEvent(first, "review"),
    targetType: "draft",
    targetId: first.id,
    channelCount: drafts.length > 1 ? drafts.length : undefined,
  })
}

/** Points the task at what still waits of this draft's story, or completes it. */
export async function updateReviewTask(runtime: Runtime, uid: string, draft: Draft): Promise<void> {
  const { store, now } = runtime
  // The task is read first, so that a draft which joins the story meanwhile fails the write.
  const task = await store.doc(uid, "tasks", reviewTaskId(draft)).get()
  if (task.get("done") !== false) return
  const story = draft.storyId ? await store.list(uid, "story", { id: draft.storyId }) : [draft]
  const open = story.filter(({ status }) => isUndecided(status))
  const target = open.find(({ id }) => id === task.get("targetId")) ?? open[0]
  if (target?.id === task.get("targetId") && open.length === (task.get("channelCount") ?? 1)) return

  const fields = target
    ? { targetId: target.id, channelCount: open.length > 1 ? open.length : FieldValue.delete() }
    : { done: true, doneAt: now().toISOString() }
  await tryConditionalWrite(task.ref.update(fields, { lastUpdateTime: task.updateTime }))
  await updateReviewTask(runtime, uid, draft)
}
