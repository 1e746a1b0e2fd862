import type {
  CheckedInput,
  OpenOperationName,
  OperationName,
  OperationResult,
} from "@domain/operations"
import type { Caller, Owner } from "@functions/accounts/owner"
import type { Runtime } from "@functions/platform/runtime"

export type Handler<Name extends OperationName> = (
  runtime: Runtime,
  caller: Name extends OpenOperationName ? Caller : Owner,
  input: CheckedInput<Name>,
) => Promise<OperationResult<Name>>
