import { QueryObserver } from "@tanstack/react-query"
import i18next, { t } from "i18next"
import { untracked } from "mobx"
import { dueTime } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { previewOf } from "@domain/preview"
import { aboutDrafts } from "@domain/push"
import { storyIdOf } from "@domain/story"
import { ALL_PROJECTS } from "@domain/values"
import { autorunWithCleanup } from "@/utils/autorunWithCleanup"
import { onAppState } from "@/utils/foreground"
import { type Stop, stopAll } from "@/utils/stop"
import { inChannelOrder, isHandOver, storiesOf } from "@/utils/stories"
import { listKey } from "../lists/ListCache"
import type { Reminder } from "../push/LocalNotifier"
import { quietAtNight } from "../push/quietAtNight"
import type { Workspace } from "./workspace"

const EVERYWHERE = { scope: ALL_PROJECTS }
const APPROVED_KEY = listKey("scheduled", EVERYWHERE)

/** One for a story's by-hand channels that are due together. */
function remindersFor({ identity }: Workspace, drafts: Draft[]): Reminder[] {
  const byHand = drafts
    .filter(isHandOver)
    .map((draft) => ({ ...draft, storyId: `${storyIdOf(draft)}-${dueTime(draft).getTime()}` }))

  return storiesOf(byHand)
    .map(inChannelOrder)
    .map((together) => {
      const [first] = together
      const channels = together.map(({ channel }) => channel).join(", ")
      return {
        userId: identity.userId,
        kind: "reminder",
        id: `reminder-${first.storyId}`,
        ...aboutDrafts(together),
        heading: t("push.reminder", { channels }),
        text: previewOf(first.text),
        approvable: false,
        at: dueTime(first).toISOString(),
      }
    })
}

/** Otherwise it was due on its approval, and the app led straight to the hand-over. */
function wasApprovedForLater({ scheduledAt = "", approvedAt = "" }: Draft): boolean {
  return scheduledAt > approvedAt
}

function scheduleReminders(workspace: Workspace, approved: Draft[]): Promise<void> {
  return workspace.notifier.setReminders(
    remindersFor(workspace, approved.filter(wasApprovedForLater)),
  )
}

/** For when the app may be suspended before its listener has reported a change. */
async function reloadApproved({ server }: Workspace): Promise<Draft[]> {
  const approved = await server.request((connection) => connection.read("scheduled", EVERYWHERE))
  if (approved.kind !== "ok") return []
  server.lists.cache.client.setQueryData(APPROVED_KEY, approved.value)
  return approved.value
}

function refreshOnLeaving(workspace: Workspace): Stop {
  const { review } = workspace.state
  let known = untracked(() => review.decisions)
  return onAppState("background", () => {
    if (review.decisions !== known) void reloadApproved(workspace)
    known = review.decisions
  })
}

/** Follows the cache, which has the saved list while offline and this phone's changes at once. */
function followApproved(workspace: Workspace): Stop {
  const { lists } = workspace.server
  const cached = new QueryObserver<Draft[]>(lists.cache.client, {
    queryKey: APPROVED_KEY,
    enabled: false,
    notifyOnChangeProps: ["data"],
  })
  function update(): void {
    const { data } = cached.getCurrentResult()
    if (data) void scheduleReminders(workspace, data)
  }
  update()
  i18next.on("languageChanged", update)
  return stopAll(cached.subscribe(update), lists.follow("scheduled", EVERYWHERE), () =>
    i18next.off("languageChanged", update),
  )
}

/** Keeps the phone's own reminders in step with the approved posts and the language. */
export function remindOfHandPosts(workspace: Workspace): Stop {
  return autorunWithCleanup(() => {
    if (workspace.state.notifications.enabled)
      return stopAll(followApproved(workspace), refreshOnLeaving(workspace))
    void workspace.notifier.setReminders([])
    return stopAll()
  })
}

/** No screen leads from a notification's Approve to the hand-over, so what is due reminds now. */
export async function remindOfApproved(workspace: Workspace, draftIds: string[]): Promise<void> {
  const { notifier, state } = workspace
  if (!state.notifications.enabled) return
  const approved = await reloadApproved(workspace)
  // Awaited here, since the system may end the app as soon as the press is handled.
  if (approved.length > 0) await scheduleReminders(workspace, approved)

  const approvedAt = new Date().toISOString()
  const due = approved
    .filter((draft) => draftIds.includes(draft.id) && !wasApprovedForLater(draft))
    .map((draft) => ({ ...draft, scheduledAt: approvedAt, approvedAt }))
  for (const reminder of remindersFor(workspace, due)) await notifier.show(quietAtNight(reminder))
}
