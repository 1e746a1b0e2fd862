import { type Stop, stopAll } from "@/utils/stop"
import { withdrawHandled } from "../push/withdrawHandled"
import { announceLocally } from "./announceLocally"
import { remindOfHandPosts } from "./remindOfHandPosts"
import type { Workspace } from "./workspace"

/** Keeps the phone's notifications and reminders in step with the server, for one session. */
export function runNotifications(workspace: Workspace): Stop {
  return stopAll(
    announceLocally(workspace),
    remindOfHandPosts(workspace),
    withdrawHandled(workspace.server.lists, workspace.notifier),
  )
}
