import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { GlobalOptions } from "firebase-functions/options"
import type { Runtime } from "@functions/platform/runtime"
import type { SecretName } from "@functions/platform/settings"
import { JOB_TIMEOUT_SECONDS, runJob } from "./dispatch/runJob"
import { JOB_SECRETS } from "./dispatch/workers"

export interface WriteEvent<Param extends string = string> {
  before: DocumentSnapshot
  after: DocumentSnapshot
  params: Record<Param, string>
}

/** Reacts to a written document. Events arrive at least once, in any order. */
export interface Trigger {
  document: string
  secrets: SecretName[]
  resources?: Pick<GlobalOptions, "timeoutSeconds" | "memory" | "concurrency" | "maxInstances">
  handle: (runtime: Runtime, written: WriteEvent) => Promise<void>
}

export const TRIGGERS = {
  runJob: {
    document: "jobs/{jobId}",
    secrets: JOB_SECRETS,
    // By default 80 jobs share an instance. Each may hold copies of an 8 MB picture, and running
    // out of memory would cut off the others' posts while they are being sent.
    resources: {
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
      memory: "1GiB",
      concurrency: 16,
      maxInstances: 50,
    },
    handle: (runtime, { after }) => runJob(runtime, after),
  },
  followDraft: {
    document: "users/{uid}/drafts/{draftId}",
    secrets: ["PUSH_URL"],
    handle: async (...event) => (await import("./followDraft")).followDraft(...event),
  },
  claimDeviceToken: {
    document: "users/{uid}/devices/{deviceId}",
    secrets: [],
    handle: async (...event) =>
      (await import("@functions/push/claimDeviceToken")).claimDeviceToken(...event),
  },
  noteChange: {
    document: "users/{uid}/{collection}/{id}",
    secrets: [],
    handle: async (...event) =>
      (await import("@functions/accounts/changeVersions")).noteChange(...event),
  },
} satisfies Record<string, Trigger>
