import type { DocumentSnapshot } from "firebase-admin/firestore"
import { JOB_TIMEOUT_SECONDS, runJob } from "./jobs/runJob"
import { JOB_SECRETS } from "./jobs/workers"
import type { Runtime } from "./runtime/runtime"
import type { SecretName } from "./runtime/settings"

export interface Written<Param extends string = string> {
  before: DocumentSnapshot
  after: DocumentSnapshot
  params: Record<Param, string>
}

/** Reacts to a written document. Events arrive at least once, in any order. */
export interface Trigger {
  document: string
  secrets: SecretName[]
  timeoutSeconds?: number
  react: (runtime: Runtime, written: Written) => Promise<void>
}

export const TRIGGERS = {
  runJob: {
    document: "jobs/{jobId}",
    secrets: JOB_SECRETS,
    timeoutSeconds: JOB_TIMEOUT_SECONDS,
    react: (runtime, { after }) => runJob(runtime, after),
  },
  followDraft: {
    document: "users/{uid}/drafts/{draftId}",
    secrets: ["PUSH_URL"],
    react: async (...event) => (await import("./drafts/followDraft")).followDraft(...event),
  },
  claimDeviceToken: {
    document: "users/{uid}/devices/{deviceId}",
    secrets: [],
    react: async (...event) => (await import("./push/claimDeviceToken")).claimDeviceToken(...event),
  },
  noteChange: {
    document: "users/{uid}/{collection}/{id}",
    secrets: [],
    react: async (...event) => (await import("./ownServer/changes")).noteChange(...event),
  },
} satisfies Record<string, Trigger>
