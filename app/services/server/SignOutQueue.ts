import { MINUTE_MS, SECOND_MS } from "@domain/utils/days"
import { isInBackground, onAppState } from "@/utils/foreground"
import { afterFailedRenewal, type Outcome } from "./outcome"

const FIRST_RETRY_MS = 2 * SECOND_MS
/** An own server may be gone for good. */
const SLOWEST_RETRY_MS = MINUTE_MS

export interface SignOutStorage<Entry> {
  read: () => Promise<Entry[]>
  write: (entries: Entry[]) => Promise<void> | void
}

/** Tells servers of sign-outs. It keeps each until its server has answered, also over a restart. */
export class SignOutQueue<Entry> {
  private readonly entries: Promise<Set<Entry>>
  private retry?: ReturnType<typeof setTimeout>

  constructor(
    private readonly storage: SignOutStorage<Entry>,
    private readonly send: (entry: Entry) => Promise<Outcome>,
  ) {
    this.entries = storage.read().then((saved) => new Set(saved))
    onAppState("active", () => void this.sendAll())
    void this.sendAll()
  }

  /** Doesn't wait for the server, which may be unreachable. */
  async add(entry: Entry): Promise<void> {
    const entries = await this.entries
    await this.storage.write([...entries.add(entry)])
    void this.sendAll()
  }

  private async sendAll(retryMs = FIRST_RETRY_MS): Promise<void> {
    const entries = await this.entries
    const sending = [...entries].map(async (entry) => {
      const outcome = await this.send(entry)
      const isOver = outcome.kind === "ok" || afterFailedRenewal(outcome).kind !== "unreachable"
      if (isOver && entries.delete(entry)) await this.storage.write([...entries])
    })
    await Promise.all(sending)
    clearTimeout(this.retry)
    if (entries.size === 0 || isInBackground()) return
    const slower = Math.min(2 * retryMs, SLOWEST_RETRY_MS)
    this.retry = setTimeout(() => void this.sendAll(slower), retryMs)
  }
}
