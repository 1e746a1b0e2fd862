import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { GlobalOptions } from "firebase-functions/options"
import type { Lane } from "@functions/platform/jobs/kinds"
import { JOB_TIMEOUT_SECONDS, SLOT_WAIT_SECONDS } from "@functions/platform/jobs/timeouts"
import type { Runtime } from "@functions/platform/runtime"
import type { SecretName } from "@functions/platform/settings"

export interface WriteEvent<Param extends string = string> {
  before: DocumentSnapshot
  after: DocumentSnapshot
  params: Record<Param, string>
}

export type Resources = Pick<
  GlobalOptions,
  "timeoutSeconds" | "memory" | "concurrency" | "maxInstances" | "omit"
>

/** Reacts to a written document. Events arrive at least once, in any order. */
export interface Trigger {
  document: string
  secrets: SecretName[]
  resources?: Resources
  handle: (runtime: Runtime, written: WriteEvent) => Promise<void>
}

/** An instance of up to 2 GiB has one CPU, and a new project may have only ten for a function. */
export const LANES: Record<Lane, Trigger> = {
  publishing: {
    document: "lanes/publishing/jobs/{jobId}",
    secrets: ["SERVER_SECRET"],
    // By default 80 jobs share an instance. Each may hold copies of an 8 MB picture, and running
    // out of memory would cut off the others' posts while they are being sent.
    resources: {
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
      memory: "1GiB",
      concurrency: 16,
      maxInstances: 5,
    },
    handle: async (runtime, { after }) =>
      (await import("./dispatch/runJob")).runJob(runtime, after),
  },
  attended: {
    document: "lanes/attended/jobs/{jobId}",
    secrets: ["SERVER_SECRET", "MODEL_KEY"],
    resources: {
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
      memory: "2GiB",
      concurrency: 40,
      maxInstances: 4,
    },
    handle: async (runtime, { after }) =>
      (await import("./dispatch/runJob")).runJob(runtime, after),
  },
  unattended: {
    document: "lanes/unattended/jobs/{jobId}",
    secrets: ["SERVER_SECRET", "MODEL_KEY", "SMTP_URL", "PUSH_URL"],
    // One instance, since it counts the model's slots. Most of its requests only wait for one.
    resources: {
      timeoutSeconds: SLOT_WAIT_SECONDS + JOB_TIMEOUT_SECONDS,
      memory: "2GiB",
      concurrency: 250,
      maxInstances: 1,
    },
    handle: async (runtime, { after }) =>
      (await import("./dispatch/runUnattendedJob")).runUnattendedJob(runtime, after),
  },
}

export const TRIGGERS = {
  runPublishingJob: LANES.publishing,
  runAttendedJob: LANES.attended,
  runUnattendedJob: LANES.unattended,
  followDraft: {
    document: "users/{uid}/drafts/{draftId}",
    secrets: ["PUSH_URL"],
    handle: async (...event) => (await import("./followDraft")).followDraft(...event),
  },
  announceProblem: {
    document: "users/{uid}/tasks/{taskId}",
    secrets: ["PUSH_URL"],
    handle: async (...event) =>
      (await import("@functions/push/announceProblem")).announceProblem(...event),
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
