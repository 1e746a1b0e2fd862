import type { Worker } from "@functions/platform/jobs/job"
import type { JobKind } from "@functions/platform/jobs/kinds"

/** Loaded on first use, like the handlers. */
export const WORKERS: Record<JobKind, () => Promise<{ worker: Worker }>> = {
  publish: () => import("@functions/publishing/publishJob"),
  rewrite: () => import("@functions/agent/rewriteJob"),
  plan: () => import("@functions/agent/planJob"),
  replies: () => import("@functions/agent/repliesJob"),
  figures: () => import("@functions/figures/figuresJob"),
  answer: () => import("@functions/agent/chat/answerJob"),
  recheck: () => import("@functions/drafts/recheckJob"),
  write: () => import("@functions/agent/writeJob"),
  writeReply: () => import("@functions/agent/writeReplyJob"),
  expirePictures: () => import("@functions/pictures/expirePicturesJob"),
  dailyMail: () => import("@functions/accounts/dailyMailJob"),
  removeProject: () => import("@functions/accounts/deletion/removeProjectJob"),
  closeAccount: () => import("@functions/accounts/deletion/closeAccountJob"),
}
