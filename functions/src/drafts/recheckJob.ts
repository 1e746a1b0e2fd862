import type { Draft, DraftStatus, Flag } from "@domain/draft"
import { isUndecided, UNDECIDED } from "@domain/draftStates"
import type { Note } from "@domain/note"
import { groupByStory } from "@domain/story"
import { dayIn, dayStart, HOUR_MS, later, shiftDay } from "@domain/utils/days"
import type { Worker } from "@functions/platform/jobs/job"
import { retryOnConflict, tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { rowOf } from "@functions/platform/store/store"
import type { DraftContext } from "./draftContext"
import { findFlags, newFlags } from "./flags/findFlags"
import { IN_DOUBT_TASK } from "./mirrors/storyTaskKinds"
import { addStoryTask, updateStoryTask } from "./mirrors/storyTasks"
import { addDraftChange } from "./moveDraft"
import { reviseContent } from "./reviseContent"

/** After this, every word such as "on Saturday" or "next week" has turned wrong. */
const LONGEST_RELATIVE_DAYS = 31

const OPEN: DraftStatus[] = [...UNDECIDED, "approved"]

/**
 * Checks a project's open drafts against today's facts and notes. It runs again on the next day
 * on which mere waiting can change a draft's flags.
 */
export const worker: Worker = {
  async run(runtime, { uid, targetId: projectId }) {
    const { store } = runtime
    const project = await store.readIntact(uid, "projects", projectId)
    if (!project) return undefined
    const [notes, drafts] = await Promise.all([
      store.list(uid, "notes", { scope: projectId }),
      store.find(uid, "drafts", {
        filters: [
          ["projectId", "==", projectId],
          ["status", "in", OPEN],
        ],
      }),
    ])
    const context = { runtime, uid, project, notes }
    const outdated = drafts.filter((draft) => changedFlags(context, draft))
    for (const story of groupByStory(outdated)) await updateFlags(context, story)

    const day = nextDayToCheck(drafts, notes, dayIn(runtime.now(), project.timeZone))
    return day ? dayStart(day, project.timeZone) : undefined
  },

  giveUp: async ({ now }) => later(now(), HOUR_MS),
}

/** Tomorrow while a draft names a relative day. Otherwise the next day on which a note begins or is over. */
function nextDayToCheck(drafts: Draft[], notes: Note[], today: string): string | undefined {
  const mayTurnWrong = drafts.some(
    ({ relativeTo }) => relativeTo && today <= shiftDay(relativeTo, LONGEST_RELATIVE_DAYS),
  )
  if (mayTurnWrong) return shiftDay(today, 1)
  return notes
    .flatMap(({ from, until }) => [from ?? today, until ? shiftDay(until, 1) : today])
    .filter((day) => day > today)
    .sort()[0]
}

/** The flags that an open draft should have, if those are not the ones that it has. */
function changedFlags(context: DraftContext, draft: Draft): Flag[] | undefined {
  if (!OPEN.includes(draft.status) || draft.sendingSince || draft.writing) return undefined
  const flags = findFlags(draft, context, context.runtime.now())
  const differing = [...newFlags(flags, draft.flags), ...newFlags(draft.flags, flags)]
  return differing.length > 0 ? flags : undefined
}

/** An approval stands until the owner takes it back, so there a new flag only asks them to look. */
async function updateFlags(context: DraftContext, story: Draft[]): Promise<void> {
  const { runtime, uid } = context
  const { store } = runtime
  const refs = story.map(({ id }) => store.doc(uid, "drafts", id))
  const [noLongerInDoubt] = await retryOnConflict(async () => {
    const batch = store.db.batch()
    const inDoubt: Draft[] = []
    const cleared: Draft[] = []
    for (const read of await store.db.getAll(...refs)) {
      const draft = rowOf("drafts", read)
      const flags = draft && changedFlags(context, draft)
      if (!flags) continue
      if (isUndecided(draft.status)) {
        await addDraftChange(batch, runtime, read, () => reviseContent(batch, context, draft))
        continue
      }
      await addDraftChange(batch, runtime, read, () => ({ flags }))
      if (newFlags(flags, draft.flags).length > 0) inDoubt.push(draft)
      if (flags.length === 0) cleared.push({ ...draft, flags })
    }
    addStoryTask(batch, context, IN_DOUBT_TASK, inDoubt)
    return (await tryConditionalWrite(batch.commit())) && cleared
  })
  if (noLongerInDoubt) await updateStoryTask(runtime, uid, IN_DOUBT_TASK, noLongerInDoubt)
}
