import type { Worker } from "@functions/platform/jobs/job"

// UNBUILT
export const worker: Worker = { run: async () => {}, giveUp: async () => {} }
