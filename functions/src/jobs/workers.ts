import type { SecretName } from "../runtime/settings"
import type { JobKind, Worker } from "./job"

export const JOB_SECRETS: SecretName[] = ["SERVER_SECRET", "MODEL_KEY"]

/** Loaded on first use, like the handlers. */
export const WORKERS: Record<JobKind, () => Promise<{ worker: Worker }>> = {
  publish: () => import("../drafts/publishJob"),
  rewrite: () => import("../agent/rewriteJob"),
  plan: () => import("../agent/planJob"),
  replies: () => import("../agent/repliesJob"),
  figures: () => import("../figures/figuresJob"),
  answer: () => import("../chat/answerJob"),
  removeProject: () => import("../projects/removeProjectJob"),
  closeAccount: () => import("../accounts/closeAccountJob"),
}
