import type { OperationName } from "@domain/operations"
import type { Handler } from "@functions/operations/handler"
import type { SecretName } from "@functions/platform/settings"

/** Loaded on first use, so that a function's cold start pays only for its own libraries. */
export const HANDLERS: { [Name in OperationName]: () => Promise<Record<Name, Handler<Name>>> } = {
  requestCode: () => import("@functions/operations/requestCode"),
  verifyCode: () => import("@functions/operations/verifyCode"),
  describeServer: () => import("@functions/operations/describeServer"),
  deleteAccount: () => import("@functions/operations/deleteAccount"),
  setPassword: () => import("@functions/operations/setPassword"),
  saveProject: () => import("@functions/operations/saveProject"),
  setProjectActive: () => import("@functions/operations/setProjectActive"),
  deleteProject: () => import("@functions/operations/deleteProject"),
  saveStrategy: () => import("@functions/operations/saveStrategy"),
  connectChannel: () => import("@functions/operations/connectChannel"),
  removeChannel: () => import("@functions/operations/removeChannel"),
  approveDraft: () => import("@functions/operations/approveDraft"),
  rewriteDraft: () => import("@functions/operations/rewriteDraft"),
  dropDraft: () => import("@functions/operations/dropDraft"),
  stopDraft: () => import("@functions/operations/stopDraft"),
  confirmPosted: () => import("@functions/operations/confirmPosted"),
  draftAgain: () => import("@functions/operations/draftAgain"),
  sendMessage: () => import("@functions/operations/sendMessage"),
  transcribe: () => import("@functions/operations/transcribe"),
}

export const OPERATION_SECRETS: Partial<Record<OperationName, SecretName[]>> = {
  requestCode: ["SERVER_SECRET", "SMTP_URL"],
  verifyCode: ["SERVER_SECRET"],
  describeServer: ["PUSH_URL"],
  deleteAccount: ["SERVER_SECRET"],
  connectChannel: ["SERVER_SECRET"],
  transcribe: ["TRANSCRIBE_KEY"],
}
