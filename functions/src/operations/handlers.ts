import type { OperationName } from "@domain/operations"
import type { SecretName } from "../runtime/settings"
import type { Handler } from "./handler"

/** Loaded on first use, so that a function's cold start pays only for its own libraries. */
export const HANDLERS: { [Name in OperationName]: () => Promise<Record<Name, Handler<Name>>> } = {
  requestCode: () => import("../accounts/requestCode"),
  verifyCode: () => import("../accounts/verifyCode"),
  describeServer: () => import("../accounts/describeServer"),
  deleteAccount: () => import("../accounts/deleteAccount"),
  setPassword: () => import("../ownServer/setPassword"),
  saveProject: () => import("../projects/saveProject"),
  setProjectActive: () => import("../projects/setProjectActive"),
  deleteProject: () => import("../projects/deleteProject"),
  saveStrategy: () => import("../agent/saveStrategy"),
  connectChannel: () => import("../channels/connectChannel"),
  removeChannel: () => import("../channels/removeChannel"),
  approveDraft: () => import("../drafts/approveDraft"),
  rewriteDraft: () => import("../drafts/rewriteDraft"),
  dropDraft: () => import("../drafts/dropDraft"),
  stopDraft: () => import("../drafts/stopDraft"),
  confirmPosted: () => import("../drafts/confirmPosted"),
  draftAgain: () => import("../drafts/draftAgain"),
  sendMessage: () => import("../chat/sendMessage"),
  transcribe: () => import("../chat/transcribe"),
}

export const OPERATION_SECRETS: Partial<Record<OperationName, SecretName[]>> = {
  requestCode: ["SERVER_SECRET", "SMTP_URL"],
  verifyCode: ["SERVER_SECRET"],
  describeServer: ["PUSH_URL"],
  deleteAccount: ["SERVER_SECRET"],
  connectChannel: ["SERVER_SECRET"],
  transcribe: ["TRANSCRIBE_KEY"],
}
