/** Each lane is a function of its own, so that none can use up another's instances. */
export type Lane = "publishing" | "attended" | "unattended"

interface JobTraits {
  /** `attended` is for work that an owner is waiting for. */
  lane: Lane
  /** It counts against `UNATTENDED_MODEL_CALLS`, so it must make its calls one after another. */
  needsModelSlot?: true
}

const TRAITS = {
  publish: { lane: "publishing" },
  rewrite: { lane: "attended" },
  answer: { lane: "attended" },
  write: { lane: "attended" },
  writeReply: { lane: "attended" },
  recheck: { lane: "attended" },
  plan: { lane: "unattended", needsModelSlot: true },
  replies: { lane: "unattended", needsModelSlot: true },
  figures: { lane: "unattended" },
  expirePictures: { lane: "unattended" },
  dailyMail: { lane: "unattended" },
  removeProject: { lane: "unattended" },
  closeAccount: { lane: "unattended" },
} satisfies Record<string, JobTraits>

export type JobKind = keyof typeof TRAITS
export const JOB_KINDS: Record<JobKind, JobTraits> = TRAITS
