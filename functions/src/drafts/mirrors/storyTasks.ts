import { FieldValue } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import { byPlace } from "@domain/place"
import type { Project } from "@domain/project"
import { TASK_MINUTES } from "@domain/task"
import { addTask, type NewTask, taskId } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Writer } from "@functions/platform/store/store"
import { channelNames, describeDraftEvent } from "./describeDraft"
import type { StoryTask } from "./storyTaskKinds"

type Content = Pick<NewTask, "title" | "targetId" | "channelCount" | "minutes">

export function storyTaskId({ kindFor, subjectOf }: StoryTask, draft: Draft): string {
  return taskId(kindFor(draft), subjectOf(draft))
}

/** It opens the channel that the app shows first. Undefined without drafts. */
function contentOf(
  { kindFor, title, isWorkPerChannel }: StoryTask,
  drafts: Draft[],
): Content | undefined {
  const [first] = drafts.toSorted(byPlace)
  if (!first) return undefined

  return {
    title: describeDraftEvent({ ...first, channel: channelNames(drafts) }, title),
    targetId: first.id,
    channelCount: drafts.length > 1 ? drafts.length : undefined,
    minutes: TASK_MINUTES[kindFor(first)] * (isWorkPerChannel ? drafts.length : 1),
  }
}

export function addStoryTask(
  writer: Writer,
  { runtime, uid, project }: { runtime: Runtime; uid: string; project: Project },
  storyTask: StoryTask,
  drafts: Draft[],
): void {
  const [draft] = drafts
  const content = contentOf(storyTask, drafts)
  if (!draft || !content) return
  addTask(writer, runtime, uid, {
    ...content,
    kind: storyTask.kindFor(draft),
    subjectId: storyTask.subjectOf(draft),
    project,
    targetType: "draft",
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
  const open = story.filter(
    (each) => storyTask.isAbout(each) && storyTaskId(storyTask, each) === task.id,
  )
  const isCurrent =
    open.some(({ id }) => id === task.get("targetId")) &&
    open.length === (task.get("channelCount") ?? 1)
  if (isCurrent) return

  const content = contentOf(storyTask, open)
  const language = task.get("title") === task.get("translations.de") ? "de" : "en"
  const fields = content
    ? {
        ...content,
        title: content.title[language],
        translations: content.title,
        channelCount: content.channelCount ?? FieldValue.delete(),
      }
    : { done: true, doneAt: now().toISOString() }
  await tryConditionalWrite(task.ref.update(fields, { lastUpdateTime: task.updateTime }))
  await updateStoryTask(runtime, uid, storyTask, draft)
}
