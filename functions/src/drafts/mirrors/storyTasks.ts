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
import { describeDraftEvent, type DraftEvent } from "./describeDraft"

/** A task that a story has once, however many of its drafts it is about. */
interface StoryTask {
  kindFor: (draft: Draft) => TaskKind
  title: DraftEvent
  isAbout: (draft: Draft) => boolean
}

export const REVIEW_TASK: StoryTask = {
  kindFor: ({ kind }) => (kind === "reply" ? "reviewReply" : "reviewPost"),
  title: "review",
  isAbout: ({ status }) => isUndecided(status),
}

export const IN_DOUBT_TASK: StoryTask = {
  kindFor: () => "checkApproved",
  title: "inDoubt",
  isAbout: ({ status, flags }) => status === "approved" && flags.length > 0,
}

export function storyTaskId({ kindFor }: StoryTask, draft: Draft): string {
  return taskId(kindFor(draft), storyIdOf(draft))
}

export function addStoryTask(
  writer: Writer,
  { runtime, uid, project }: { runtime: Runtime; uid: string; project: Project },
  { kindFor, title }: StoryTask,
  drafts: Draft[],
): void {
  const [first] = drafts
  if (!first) return
  addTask(writer, runtime, uid, {
    kind: kindFor(first),
    subjectId: storyIdOf(first),
    project,
    title: describeDraftEvent(first, title),
    targetType: "draft",
    targetId: first.id,
    channelCount: drafts.length > 1 ? drafts.length : undefined,
  })
}

/** Points the task at the drafts of this one's story that it is still about, or completes it. */
export async function updateStoryTask(
  runtime: Runtime,
  uid: string,
  storyTask: StoryTask,
  draft: Draft,
): Promise<void> {
  const { store, now } = runtime
  // The task is read first, so that a draft which joins the story meanwhile fails the write.
  const task = await store.doc(uid, "tasks", storyTaskId(storyTask, draft)).get()
  if (task.get("done") !== false) return
  const story = draft.storyId ? await store.list(uid, "story", { id: draft.storyId }) : [draft]
  const open = story.filter(storyTask.isAbout)
  const target = open.find(({ id }) => id === task.get("targetId")) ?? open[0]
  if (target?.id === task.get("targetId") && open.length === (task.get("channelCount") ?? 1)) return

  const fields = target
    ? { targetId: target.id, channelCount: open.length > 1 ? open.length : FieldValue.delete() }
    : { done: true, doneAt: now().toISOString() }
  await tryConditionalWrite(task.ref.update(fields, { lastUpdateTime: task.updateTime }))
  await updateStoryTask(runtime, uid, storyTask, draft)
}
