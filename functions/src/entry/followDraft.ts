import type { Draft } from "@domain/draft"
import { isUndecided } from "@domain/draftStates"
import type { TaskKind } from "@domain/task"
import { completeDraftTasks } from "@functions/drafts/mirrors/draftTasks"
import { mirrorToPlan } from "@functions/drafts/mirrors/mirrorToPlan"
import {
  HAND_OVER_TASK,
  IN_DOUBT_TASK,
  LET_GO_TASK,
  REVIEW_TASK,
} from "@functions/drafts/mirrors/storyTaskKinds"
import { updateStoryTask } from "@functions/drafts/mirrors/storyTasks"
import { countDrafts, countPending } from "@functions/figures/countDrafts"
import type { Runtime } from "@functions/platform/runtime"
import { announceDraft } from "@functions/push/announceDraft"
import type { WriteEvent } from "./triggers"

const TASKS_AFTER_APPROVAL: TaskKind[] = ["postByHand", "postOrLetGo", "confirmSend", "seeFailure"]

/** Brings tasks, plan, counts and phones up to date with a new draft or a new status. */
export async function followDraft(
  runtime: Runtime,
  { before, after, params: { uid, draftId } }: WriteEvent<"uid" | "draftId">,
): Promise<void> {
  const status = after.get("status")
  const moved = before.exists ? status !== before.get("status") : isUndecided(status)
  if (!after.exists || !moved) return

  // Events come in any order, so only the stored draft says how things stand.
  const draft = await runtime.store.read(uid, "drafts", draftId)
  if (!draft) return
  await Promise.all([
    updateStoryTask(runtime, uid, REVIEW_TASK, draft),
    completeSettledTasks(runtime, uid, draft),
    mirrorToPlan(runtime, uid, draft),
    (draft.status === "posted" ? countDrafts : countPending)(runtime, uid, draft.projectId),
  ])
  if (!before.exists && draft.status === "waiting") await announceDraft(runtime, uid, draft)
}

async function completeSettledTasks(runtime: Runtime, uid: string, draft: Draft): Promise<void> {
  const { status } = draft
  if (isUndecided(status)) return
  // Kept even where they can't exist yet: the draft may have moved on since it was read.
  const kept: TaskKind[] = status === "approved" ? TASKS_AFTER_APPROVAL : ["seeFailure"]
  await completeDraftTasks(runtime, uid, draft, kept)
  const shared = [
    ...(draft.flags.length > 0 ? [IN_DOUBT_TASK] : []),
    ...(draft.handedOverAt ? [HAND_OVER_TASK, LET_GO_TASK] : []),
  ]
  await Promise.all(shared.map((task) => updateStoryTask(runtime, uid, task, draft)))
}
