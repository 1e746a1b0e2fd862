import type { Runtime } from "../runtime"
import { tryConditionalWrite } from "../store/conditionalWrite"
import { jobsOf } from "./job"

const MOST_PER_RUN = 2000

/** The schedule: touches each job that is due, and the trigger on that write does the work. */
export async function markDueJobs({ store, now }: Pick<Runtime, "store" | "now">): Promise<void> {
  const markedAt = now().toISOString()
  const due = await store
    .query(jobsOf(store), {
      filters: [["dueAt", "<=", markedAt]],
      order: ["dueAt", "asc"],
      limit: MOST_PER_RUN,
    })
    .get()
  await Promise.all(
    due.docs.map((job) =>
      tryConditionalWrite(job.ref.update({ markedAt }, { lastUpdateTime: job.updateTime })),
    ),
  )
}
