import { HOUR_MS, later, SECOND_MS } from "@domain/utils/days"
import { translate } from "@functions/platform/texts"
import type { AgentFailure } from "./agentFailure"
import type { AgentRun } from "./AgentRun"

const SHORTEST_PAUSE_MS = 30 * SECOND_MS
const LONGEST_PAUSE_MS = HOUR_MS

/** Tells the owner once, and returns the time to try again. The pauses double. */
export async function postpone(run: AgentRun, { cause, why }: AgentFailure): Promise<Date> {
  const now = run.runtime.now()
  const known = run.memory.setback
  const since = known?.cause === cause ? known.since : now.toISOString()
  const problem = translate((t, language) => `${why[language]} ${t.model.willRetry}`)
  await run.reportProgress("delayed", problem)
  if (known?.cause !== cause) {
    await run.commit((batch) => {
      run.updateMemory(batch, { setback: { cause, since } })
      run.logActivity(batch, `setback ${cause} ${run.today}`, problem)
    })
  }
  const lasted = now.getTime() - Date.parse(since)
  return later(now, Math.min(Math.max(lasted, SHORTEST_PAUSE_MS), LONGEST_PAUSE_MS))
}

export async function clearAgentFailure(run: AgentRun): Promise<void> {
  if (!run.memory.setback) return
  await run.commit((batch) => run.updateMemory(batch, { setback: null }))
  const { step } = run.project.agent
  await run.reportProgress(step === "delayed" ? "idle" : step)
}
