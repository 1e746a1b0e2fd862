import type { Draft } from "@domain/draft"
import { PAGE_SIZE } from "@domain/lists"
import type { Announcement } from "@domain/push"
import {
  type AnnouncementContext,
  announcementFor,
  problemAnnouncement,
  problemOf,
} from "@domain/pushContent"
import { groupByStory, storyIdOf } from "@domain/story"
import { HOUR_MS, later } from "@domain/utils/days"
import { currentLanguage } from "@/i18n"
import { autorunWithCleanup } from "@/utils/autorunWithCleanup"
import { deviceTimeZone } from "@/utils/deviceDays"
import { type Stop, stopAll } from "@/utils/stop"
import { quietAtNight } from "../push/quietAtNight"
import type { Workspace } from "./workspace"

/** Judged by the device's document, as the server judges it, so that only one of them notifies. */
function serverAnnounces({ state, server }: Workspace): boolean {
  const device = server.lists.cache.find("devices", state.notifications.deviceId ?? "")
  return server.description?.pushes !== false && Boolean(device?.enabled && device.deviceToken)
}

function announce(
  workspace: Workspace,
  projectId: string,
  announcementIn: (context: AnnouncementContext) => Announcement,
): void {
  const { identity, state, server, notifier } = workspace
  if (!state.notifications.enabled || serverAnnounces(workspace)) return
  const announcement = announcementIn({
    userId: identity.userId,
    projectName: server.lists.cache.find("projects", projectId)?.name ?? "Nodpost",
    language: currentLanguage(),
    timeZone: deviceTimeZone(),
    approveInline: state.notifications.approveInline,
    now: new Date(),
  })
  notifier.show(quietAtNight(announcement)).catch(console.warn)
}

/** By story, since drafts that are written side by side don't arrive in the order of their times. */
function arrivals(before: Draft[], now: Draft[]): Draft[] {
  // An old draft moves up into a full list when another is deleted.
  const oldest = before[PAGE_SIZE - 1]?.createdAt ?? ""
  const seen = before.map(storyIdOf)
  return now.filter((draft) => (draft.createdAt ?? "") > oldest && !seen.includes(storyIdOf(draft)))
}

function watchForNewStories(workspace: Workspace): Stop {
  const { lists } = workspace.server
  let seen: Draft[] | undefined
  return stopAll(
    lists.follow("devices", {}),
    lists.follow("projects", {}),
    lists.follow("newestDrafts", {}, (drafts) => {
      // The first answer is what was there already.
      const arrived = arrivals(seen ?? drafts, drafts)
      seen = drafts
      const unasked = arrived.filter(({ status, askedFor }) => status === "waiting" && !askedFor)
      for (const [draft, ...siblings] of groupByStory(unasked)) {
        if (draft)
          announce(workspace, draft.projectId, (context) =>
            announcementFor(draft, context, siblings),
          )
      }
    }),
  )
}

/** Runs from before any screen, so that it gets the first answer of the list that Today shares. */
function watchForProblems(workspace: Workspace): Stop {
  let seen: Set<string | undefined> | undefined
  return workspace.server.lists.follow("openTasks", {}, (tasks) => {
    seen ??= new Set(tasks.map((task) => problemOf(task)?.id))
    for (const task of tasks) {
      const problem = problemOf(task)
      // An old one turns up when the owner takes back its tick.
      const isRecent = task.createdAt && later(task.createdAt, HOUR_MS) > new Date()
      if (!problem || !isRecent || seen.has(problem.id)) continue
      seen.add(problem.id)
      announce(workspace, task.projectId, (context) => problemAnnouncement(problem, context))
    }
  })
}

/** Where no push can come, for lack of a gateway or a token, the running app notifies. */
export function announceLocally(workspace: Workspace): Stop {
  return stopAll(
    watchForProblems(workspace),
    autorunWithCleanup(() =>
      workspace.state.notifications.enabled ? watchForNewStories(workspace) : stopAll(),
    ),
  )
}
