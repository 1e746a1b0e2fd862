import { HOUR_MS, later, SECOND_MS } from "@domain/days"
import type { Setback } from "../model/setback"
import type { Assignment } from "./assignment"

const SHORTEST_PAUSE_MS = 30 * SECOND_MS
const LONGEST_PAUSE_MS = HOUR_MS

/** Tells the owner once, and answers with the time to try again. The pauses double. */
export async function postpone(assignment: Assignment, { cause, why }: Setback): Promise<Date> {
  const now = assignment.runtime.now()
  const known = assignment.memory.setback
  const since = known?.cause === cause ? known.since : now.toISOString()
  const problem = {
    de: `${why.de} Ich versuche es später wieder.`,
    en: `${why.en} I'll try again later.`,
  }
  await assignment.show("delayed", problem)
  if (known?.cause !== cause) {
    await assignment.commit((batch) => {
      assignment.remember(batch, { setback: { cause, since } })
      assignment.tell(batch, `setback ${cause} ${assignment.today}`, problem)
    })
  }
  const lasted = now.getTime() - Date.parse(since)
  return later(now, Math.min(Math.max(lasted, SHORTEST_PAUSE_MS), LONGEST_PAUSE_MS))
}

export async function endSetback(assignment: Assignment): Promise<void> {
  if (!assignment.memory.setback) return
  await assignment.commit((batch) => assignment.remember(batch, { setback: null }))
  if (assignment.project.agent.step === "delayed") await assignment.show("idle")
}
