export const JOB_TIMEOUT_SECONDS = 300
/** For a model slot: almost until the schedule's next mark, and within a claim's spare minute. */
export const SLOT_WAIT_SECONDS = 55
