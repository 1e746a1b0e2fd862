import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Account } from "@domain/account"
import type {
  CheckedInput,
  OpenOperationName,
  OperationName,
  OperationResult,
} from "@domain/operations"
import type { Runtime } from "../runtime/runtime"

export interface Caller {
  /** The IP address, for limiting tries. */
  address: string
  uid?: string
}

/** A signed-in caller whose account is active. */
export interface Owner extends Caller {
  uid: string
  account: Account
  /** The draft that the input names, read along with the account to save a round trip. */
  namedDraft?: DocumentSnapshot
}

export type Handler<Name extends OperationName> = (
  runtime: Runtime,
  caller: Name extends OpenOperationName ? Caller : Owner,
  input: CheckedInput<Name>,
) => Promise<OperationResult<Name>>
