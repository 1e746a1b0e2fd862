import type { CollectionName } from "@domain/collections"
import type { Changes } from "@domain/ownServer"
import { SECOND_MS } from "@domain/utils/days"
import { isInBackground, onAppState } from "@/utils/foreground"
import type { Stop } from "@/utils/stop"
import type { Outcome } from "../server/outcome"

const USUAL_PAUSE_MS = 3 * SECOND_MS
/** After the owner acts, the consequences come soon. The pause then doubles back to the usual. */
const SHORTEST_PAUSE_MS = 250

interface Watcher<Rows = unknown> {
  collection: CollectionName
  read: () => Promise<Outcome<Rows>>
  report(rows: Outcome<Rows>): void
}

/** Asks which collections changed, in one small request, and reloads only the lists on those. */
export class ChangePoller {
  /** Each watcher with the version that it last loaded. */
  private readonly watchers = new Map<Watcher, string | undefined>()
  private timer?: ReturnType<typeof setTimeout>
  private pause = 0
  private polling = false
  private stopResuming?: Stop

  constructor(private readonly readChanges: () => Promise<Outcome<Changes>>) {}

  watch<Rows>(watcher: Watcher<Rows>): Stop {
    if (this.watchers.size === 0) this.stopResuming = onAppState("active", () => this.pollSoon())
    this.watchers.set(watcher, undefined)
    this.pollSoon()
    return () => {
      if (!this.watchers.delete(watcher) || this.watchers.size > 0) return
      clearTimeout(this.timer)
      this.stopResuming?.()
    }
  }

  pollSoon(): void {
    this.pause = 0
    this.planPoll()
  }

  private planPoll(): void {
    clearTimeout(this.timer)
    if (this.polling || this.watchers.size === 0) return
    this.timer = setTimeout(async () => {
      if (isInBackground()) return
      this.pause = Math.min(this.pause * 2 || SHORTEST_PAUSE_MS, USUAL_PAUSE_MS)
      this.polling = true
      await this.poll().finally(() => (this.polling = false))
      this.planPoll()
    }, this.pause)
  }

  private async poll(): Promise<void> {
    const watching = [...this.watchers]
    // Versions first: a write between the two requests then causes a reload, never a miss.
    const changes = await this.readChanges()
    const reloads = watching.map(async ([watcher, loaded]) => {
      if (changes.kind !== "ok") return { watcher, rows: changes }
      const version = changes.value.versions[watcher.collection] ?? ""
      return version === loaded ? undefined : { watcher, version, rows: await watcher.read() }
    })
    // Reported together, so that a row which moves from one list to another is never in neither.
    for (const reload of await Promise.all(reloads)) {
      if (!reload || !this.watchers.has(reload.watcher)) continue
      this.watchers.set(reload.watcher, reload.version)
      reload.watcher.report(reload.rows)
    }
  }
}
