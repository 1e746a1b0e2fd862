import { observable, reaction, runInAction } from "mobx"
import { SECOND_MS } from "@domain/days"
import type { OperationResult } from "@domain/operations"
import { isInBackground, whenAppTurns } from "@/utils/foreground"
import { stopAll, type Stop } from "@/utils/stop"
import type { ListCache } from "../lists/ListCache"
import { LiveLists } from "../lists/LiveLists"
import type { WatchNetwork } from "../network/watchNetwork"
import type { Call, Connection } from "./connection"
import { refusalOf, type Outcome } from "./outcome"

const FIRST_RETRY_MS = 2 * SECOND_MS
const SLOWEST_RETRY_MS = 10 * SECOND_MS

interface Reach {
  hasNetwork: boolean
  callLost: boolean
  listFailed: boolean
  description?: OperationResult<"describeServer">
}

/** One session's server: its lists and calls, whether it can be reached, and the way back to it. */
export class Server {
  readonly lists: LiveLists
  private readonly reach = observable<Reach>({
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
    private readonly onExpired: () => void,
  ) {
    this.lists = new LiveLists(connection, cache, (listFailed) => this.note({ listFailed }))
    this.stopWatching = stopAll(
      reaction(
        () => this.online,
        () => this.planRetry(FIRST_RETRY_MS),
      ),
      watchNetwork((hasNetwork) => {
        if (hasNetwork === this.reach.hasNetwork) return
        this.note({ hasNetwork, callLost: true })
        if (hasNetwork) this.planRetry(0)
        else this.lists.suspend()
      }),
      whenAppTurns("active", () => this.planRetry(0)),
    )
    void this.describe()
  }

  get online(): boolean {
    return this.reach.hasNetwork && !this.reach.callLost && !this.reach.listFailed
  }

  get description(): Reach["description"] {
    return this.reach.description
  }

  call: Call = (name, input) => this.ask((connection) => connection.call(name, input))

  /** Every request goes through here, so that each one tells whether the server is still there. */
  async ask<Value>(
    request: (connection: Connection) => Promise<Outcome<Value>>,
  ): Promise<Outcome<Value>> {
    const outcome = await request(this.connection)
    if (this.closed) return outcome
    if (outcome.kind === "unreachable") this.note({ callLost: true })
    if (outcome.kind === "expired" || refusalOf(outcome)?.reason === "noAccount") this.onExpired()
    return outcome
  }

  close(): void {
    this.closed = true
    clearTimeout(this.retry)
    this.stopWatching()
    this.lists.suspend()
  }

  private note(change: Partial<Reach>): void {
    runInAction(() => Object.assign(this.reach, change))
  }

  private async describe(): Promise<boolean> {
    const answer = await this.call("describeServer", {})
    if (answer.kind === "ok") this.note({ description: answer.value })
    return answer.kind === "ok"
  }

  private planRetry(delay: number): void {
    clearTimeout(this.retry)
    if (this.closed || this.online || !this.reach.hasNetwork) return
    this.retry = setTimeout(async () => {
      if (isInBackground()) return
      await this.reconnect()
      this.planRetry(Math.min(delay + FIRST_RETRY_MS, SLOWEST_RETRY_MS))
    }, delay)
  }

  private async reconnect(): Promise<void> {
    if (!(await this.describe()) || this.closed) return
    await this.connection.wake?.()
    if (this.closed || !this.reach.hasNetwork) return
    this.lists.resume()
    this.note({ callLost: false })
  }
}
