import { AsyncLocalStorage } from "node:async_hooks"
import { WriteBatch, type WriteResult } from "firebase-admin/firestore"

type Commit = () => Promise<WriteResult[]>

export const WRITE_FAULT_KINDS = ["dies", "stalls", "errs"] as const

/**
 * Strikes a worker before or after its nth write. The request to the channel lies between two
 * writes, so this reaches every step at which the world changes.
 */
export interface WriteFault {
  kind: (typeof WRITE_FAULT_KINDS)[number]
  write: number
  landed: boolean
}

export class WriteFaults {
  private readonly current = new AsyncLocalStorage<(commit: Commit) => ReturnType<Commit>>()
  private readonly stalled: (() => Promise<unknown>)[] = []
  private readonly realCommit = WriteBatch.prototype.commit

  constructor() {
    const { current, realCommit } = this
    // Writes to single documents go through a batch too.
    WriteBatch.prototype.commit = function () {
      const commit = () => realCommit.call(this)
      return current.getStore()?.(commit) ?? commit()
    }
  }

  /** Ends when the work has ended, died or stalled. */
  run(writeFault: WriteFault | undefined, work: () => Promise<unknown>) {
    return new Promise<unknown>((leave, fail) => {
      let writes = 0
      const intercept = async (commit: Commit) => {
        if (++writes !== writeFault?.write) return commit()
        const result = writeFault.landed ? await commit() : undefined
        if (writeFault.kind === "errs") throw new WriteFailed()
        await new Promise<void>((resume) => {
          if (writeFault.kind === "stalls") this.stalled.push(() => (resume(), working))
          leave(undefined)
        })
        return result ?? commit()
      }
      const working = this.current.run(intercept, work).catch((error) => {
        if (!(error instanceof WriteFailed)) throw error
      })
      working.then(leave, fail)
    })
  }

  resumeStalled() {
    return Promise.all(this.stalled.splice(0).map((resume) => resume()))
  }

  end() {
    WriteBatch.prototype.commit = this.realCommit
    this.current.disable()
  }
}

export class WriteFailed extends Error {}
