import { t } from "i18next"
import { autorun } from "mobx"
import type { Stop } from "@/utils/stop"
import type { Workspace } from "./workspace"

/** Sends the queued ticks, one at a time, whenever the server can be reached. */
export function sendTicks({ state: { ticks, toast }, server }: Workspace): Stop {
  let sending = false
  let stopped = false

  async function sendNext(): Promise<void> {
    const [next] = Object.entries(ticks.pending)
    if (!server.online || !next || sending) return
    const [taskId, tick] = next

    sending = true
    ticks.markTried(taskId)
    const outcome = await server.request((connection) => connection.tick(taskId, tick))
    sending = false
    if (stopped || outcome.kind === "unreachable" || outcome.kind === "expired") return

    if (outcome.kind === "ok") {
      server.lists.cache.updateRow("tasks", taskId, (task) => ({ ...task, ...tick }))
    } else {
      toast.warn(t("today.tickRefused"))
    }
    ticks.settle(taskId, tick)
    await sendNext()
  }

  const stopWatching = autorun(() => void sendNext())
  return () => {
    stopped = true
    stopWatching()
  }
}
