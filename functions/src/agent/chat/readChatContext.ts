import type { AgentActivity } from "@domain/activity"
import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { WEEK } from "@domain/figures"
import type { ChatMessage } from "@domain/message"
import type { Note } from "@domain/note"
import type { PlanItem } from "@domain/planItem"
import type { Project } from "@domain/project"
import type { Stats } from "@domain/stats"
import { groupByStory } from "@domain/story"
import type { Task } from "@domain/task"
import { dayIn, dayStart, shiftDay } from "@domain/utils/days"
import { ALL_PROJECTS, isInScope } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import { readChannels } from "../run/readChannels"
import { messagesBefore, type OwnerMessage } from "./thread"

const MOST_DRAFTS = 36
const MOST_STORIES = 12
const MOST_PLAN_ITEMS = 40
const MOST_ACTIVITY = 4

/** The owner's data that bears on a message. The maps go by the short ids that the model sees. */
export interface ChatContext {
  now: Date
  projects: Map<string, Project>
  /** Oldest first. */
  channels: Channel[]
  notes: Note[]
  /** Each story's waiting drafts. */
  waiting: Map<string, Draft[]>
  tasks: Map<string, Task>
  plan: PlanItem[]
  stats: Stats[]
  activity: AgentActivity[]
  /** Newest first. */
  earlier: ChatMessage[]
  /** The task whose question the message answers. */
  question?: Task
}

export async function readChatContext(
  runtime: Runtime,
  uid: string,
  message: OwnerMessage,
): Promise<ChatContext> {
  const { store } = runtime
  const { projectId: scope, timeZone } = message
  const pictureId = message.media?.[0]?.pictureId
  const now = runtime.now()
  const today = dayIn(now, timeZone)
  const startOf = (day: string): string => dayStart(day, timeZone).toISOString()
  const week = { from: startOf(today), until: startOf(shiftDay(today, WEEK)) }
  const [
    projects,
    channels,
    notes,
    waiting,
    tasks,
    plan,
    stats,
    activity,
    earlier,
    question,
    picture,
  ] = await Promise.all([
    store.list(uid, "projects", {}),
    readChannels(store, uid, scope),
    store.list(uid, "notes", { scope }),
    store.list(uid, "waiting", { scope, limit: MOST_DRAFTS }),
    store.list(uid, "openTasks", {}),
    store.list(uid, "plan", { limit: MOST_PLAN_ITEMS, scope, ...week }),
    store.list(uid, "stats", {}),
    store.list(uid, "activity", { scope, limit: MOST_ACTIVITY }),
    messagesBefore(store, uid, message),
    message.questionId ? store.read(uid, "tasks", message.questionId) : undefined,
    pictureId ? store.read(uid, "pictures", pictureId) : undefined,
  ])
  // In the "all" thread, a picture or the question of the week says which project is meant.
  const meant = scope === ALL_PROJECTS ? ((picture ?? question)?.projectId ?? scope) : scope
  const chosenProjects = projects.filter((project) => isInScope(project.id, meant))
  const dueTasks = tasks.filter((task) => isInScope(task.projectId, scope) && task.dueDate <= today)
  return {
    now,
    projects: byShortId("p", chosenProjects),
    channels,
    notes,
    waiting: byShortId("d", groupByStory(waiting).slice(0, MOST_STORIES)),
    tasks: byShortId("t", dueTasks),
    plan,
    stats,
    activity,
    earlier,
    question,
  }
}

function byShortId<Row>(letter: string, rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row, index) => [`${letter}${index + 1}`, row]))
}
