import * as logger from "firebase-functions/logger"
import * as z from "zod"
import type { Settings } from "../settings"

/** Of a model server's four slots, this leaves two for owners who are waiting. */
const DEFAULT_SLOTS = 2
const MOST_SLOTS = 16

/** How many unattended jobs may use the model at once. */
export function modelSlotCount(settings: Settings): number {
  const typed = settings.optional("UNATTENDED_MODEL_CALLS") ?? DEFAULT_SLOTS
  const count = z.coerce.number().int().min(1).max(MOST_SLOTS).safeParse(typed).data
  // A throw would stop all planning over a typing error.
  if (!count) logger.error(`UNATTENDED_MODEL_CALLS must be a whole number from 1 to ${MOST_SLOTS}`)
  return count ?? DEFAULT_SLOTS
}

interface SlotRequest {
  /** An awaited job goes first, and has one spare slot, so that others' long runs don't hold it up. */
  awaited: boolean
  waitMs: number
}

/** A semaphore. The unattended lane has one instance, so this one counts for the deployment. */
export class ModelSlots {
  private taken = 0
  private readonly waiting = new Map<() => void, SlotRequest>()

  constructor(private readonly count: number) {}

  /** Whether a slot became free in time. If so, the caller must `release` it. */
  acquire(request: SlotRequest): Promise<boolean> {
    return new Promise((resolve) => {
      const end = (granted: boolean): void => {
        clearTimeout(timer)
        this.waiting.delete(grant)
        resolve(granted)
      }
      const grant = (): void => end(true)
      const timer = setTimeout(() => end(false), request.waitMs)
      this.waiting.set(grant, request)
      this.grantFreeSlots()
    })
  }

  release(): void {
    this.taken -= 1
    this.grantFreeSlots()
  }

  private grantFreeSlots(): void {
    const inOrder = [...this.waiting].sort(([, a], [, b]) => Number(b.awaited) - Number(a.awaited))
    for (const [grant, { awaited }] of inOrder) {
      if (this.taken >= this.count + (awaited ? 1 : 0)) return
      this.taken += 1
      grant()
    }
  }
}
