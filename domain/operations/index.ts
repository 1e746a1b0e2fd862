import type * as z from "zod"
import { accountOperations, openOperations } from "./accounts"
import { channelOperations } from "./channels"
import { chatOperations } from "./chat"
import { draftOperations } from "./drafts"
import { pictureOperations } from "./pictures"
import { planOperations } from "./plan"
import { projectOperations } from "./projects"
import { strategyOperations } from "./strategy"

export const FUNCTIONS_REGION = "europe-west3"

/** Each is served as the callable of its name, and by the own-server API. */
export const OPERATIONS = {
  ...openOperations,
  ...accountOperations,
  ...projectOperations,
  ...strategyOperations,
  ...channelOperations,
  ...draftOperations,
  ...chatOperations,
  ...planOperations,
  ...pictureOperations,
}

type Operations = typeof OPERATIONS
export type OperationName = keyof Operations
export type OpenOperationName = keyof typeof openOperations
/** What a caller sends. */
export type OperationInput<Name extends OperationName> = z.input<Operations[Name]["input"]>
/** What the handler gets, checked and tidied. */
export type CheckedInput<Name extends OperationName> = z.output<Operations[Name]["input"]>
export type OperationResult<Name extends OperationName> = z.output<Operations[Name]["result"]>

export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[]

export function isOpenOperation(name: OperationName): name is OpenOperationName {
  return name in openOperations
}
