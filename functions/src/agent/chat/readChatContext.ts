import type { AgentActivity } from "@domain/activity"
import type { Draft } from "@domain/draft"
import { WEEK } from "@domain/figures"
import { LONGEST_LIST } from "@domain/lists"
import type { ChatMessage } from "@domain/message"
import type { PlanItem } from "@domain/planItem"
import type { Project } from "@domain/project"
import type { Stats } from "@domain/stats"
import type { Task } from "@domain/task"
import { dayIn, dayStart, shiftDay } from "@domain/utils/days"
import { isInScope } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import { messagesBefore, type OwnerMessage } from "./thread"

const MOST_DRAFTS = 12
const MOST_ACTIVITY = 4

/** The owner's data that bears on a message. The maps go by the short ids that the model sees. */
export interface ChatContext {
  now: Date
  projects: Map<string, Project>
  waiting: Map<string, Draft>
  tasks: Map<string, Task>
  plan: PlanItem[]
  stats: Stats[]
  activity: AgentActivity[]
  /** Newest first. */
  earlier: ChatMessage[]
}

export async function readChatContext(
  runtime: Runtime,
  uid: string,
  message: OwnerMessage,
): Promise<ChatContext> {
  const { store } = runtime
  const { projectId: scope, timeZone } = message
  const now = runtime.now()
  const today = dayIn(now, timeZone)
  const startOf = (day: string): string => dayStart(day, timeZone).toISOString()
  const week = { from: startOf(today), until: startOf(shiftDay(today, WEEK)) }
  const [projects, waiting, tasks, plan, stats, activity, earlier] = await Promise.all([
    store.list(uid, "projects", {}),
    store.list(uid, "waiting", { scope, limit: MOST_DRAFTS }),
    store.list(uid, "openTasks", {}),
    store.list(uid, "plan", { limit: LONGEST_LIST, scope, ...week }),
    store.list(uid, "stats", {}),
    store.list(uid, "activity", { scope, limit: MOST_ACTIVITY }),
    messagesBefore(store, uid, message),
  ])
  const chosenProjects = projects.filter((project) => isInScope(project.id, scope))
  const dueTasks = tasks.filter((task) => isInScope(task.projectId, scope) && task.dueDate <= today)
  return {
    now,
    projects: byShortId("p", chosenProjects),
    waiting: byShortId("d", waiting),
    tasks: byShortId("t", dueTasks),
    plan,
    stats,
    activity,
    earlier,
  }
}

function byShortId<Row>(letter: string, rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row, index) => [`${letter}${index + 1}`, row]))
}
