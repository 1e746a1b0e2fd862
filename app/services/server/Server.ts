import { observable, reaction, runInAction } from "mobx"
import type { OperationResult } from "@domain/operations"
import { SECOND_MS } from "@domain/utils/days"
import { isInBackground, onAppState } from "@/utils/foreground"
import { type Stop, stopAll } from "@/utils/stop"
import type { ListCache } from "../lists/ListCache"
import { LiveLists } from "../lists/LiveLists"
import type { WatchNetwork } from "../network/watchNetwork"
import type { Call, Connection } from "./connection"
import { type Outcome, type SessionEnd, sessionEndOf } from "./outcome"

const FIRST_RETRY_MS = 2 * SECOND_MS
const SLOWEST_RETRY_MS = 10 * SECOND_MS

interface ServerStatus {
  hasNetwork: boolean
  callLost: boolean
  listFailed: boolean
  description?: OperationResult<"describeServer">
}

/** One session's server: its lists and calls, whether it can be reached, and the way back to it. */
export class Server {
  readonly lists: LiveLists
  private readonly status = observable<ServerStatus>({
    hasNetwork: true,
    callLost: false,
    listFailed: false,
    description: undefined,
  })
  private readonly stopWatching: Stop
  private retry?: ReturnType<typeof setTimeout>
  private closed = false

  constructor(
    private readonly connection: Connection,
    cache: ListCache,
    watchNetwork: WatchNetwork,
    private readonly onEnded: (end: SessionEnd) => void,
  ) {
    this.lists = new LiveLists(connection, cache, (listFailed) => this.setStatus({ listFailed }))
    this.stopWatching = stopAll(
      reaction(
        () => this.online,
        () => this.scheduleRetry(FIRST_RETRY_MS),
      ),
      watchNetwork((hasNetwork) => {
        if (hasNetwork === this.status.hasNetwork) return
        this.setStatus({ hasNetwork, callLost: true })
        if (hasNetwork) this.scheduleRetry(0)
        else this.lists.suspend()
      }),
      onAppState("active", () => this.scheduleRetry(0)),
      connection.watchSession?.(() => void this.describe()) ?? stopAll(),
    )
    void this.describe()
  }

  get online(): boolean {
    return this.status.hasNetwork && !this.status.callLost && !this.status.listFailed
  }

  get description(): ServerStatus["description"] {
    return this.status.description
  }

  call: Call = async (name, input) => {
    const outcome = await this.request((connection) => connection.call(name, input))
    if (name === "setDailyMail" && outcome.kind === "ok") await this.describe()
    return outcome
  }

  /** Every request goes through here, so that each one tells whether the server is still there. */
  async request<Value>(
    request: (connection: Connection) => Promise<Outcome<Value>>,
  ): Promise<Outcome<Value>> {
    const outcome = await request(this.connection)
    if (this.closed) return outcome
    if (outcome.kind === "unreachable") this.setStatus({ callLost: true })
    const end = sessionEndOf(outcome)
    if (end) this.onEnded(end)
    return outcome
  }

  close(): void {
    this.closed = true
    clearTimeout(this.retry)
    this.stopWatching()
    this.lists.suspend()
  }

  private setStatus(change: Partial<ServerStatus>): void {
    runInAction(() => Object.assign(this.status, change))
  }

  private async describe(): Promise<boolean> {
    const answer = await this.call("describeServer", {})
    if (answer.kind === "ok") this.setStatus({ description: answer.value })
    return answer.kind === "ok"
  }

  private scheduleRetry(delay: number): void {
    clearTimeout(this.retry)
    if (this.closed || this.online || !this.status.hasNetwork) return
    this.retry = setTimeout(async () => {
      if (isInBackground()) return
      await this.reconnect()
      this.scheduleRetry(Math.min(delay + FIRST_RETRY_MS, SLOWEST_RETRY_MS))
    }, delay)
  }

  private async reconnect(): Promise<void> {
    if (!(await this.describe()) || this.closed) return
    await this.connection.reconnect?.()
    if (this.closed || !this.status.hasNetwork) return
    this.lists.resume()
    this.setStatus({ callLost: false })
  }
}
