import { Refusal } from "@domain/refusal"
import { DAY_MS, later, MINUTE_MS } from "@domain/utils/days"

/** A phone's clock may be a little behind, and choosing takes a moment. */
const TOLERANCE_MS = MINUTE_MS
const FURTHEST_MS = 366 * DAY_MS

export function timeProblem(
  time: Date | string,
  now: Date,
): "timePassed" | "timeTooFar" | undefined {
  if (later(time, TOLERANCE_MS) <= now) return "timePassed"
  return later(time, -FURTHEST_MS) > now ? "timeTooFar" : undefined
}

export function requireSchedulable(scheduledAt: string, now: Date): void {
  const cause = timeProblem(scheduledAt, now)
  if (!cause) return
  const message =
    cause === "timePassed" ? "The time has passed" : "The time is more than a year ahead"
  throw new Refusal(`scheduledAt: ${message}`, { reason: "invalid", field: "scheduledAt", cause })
}
