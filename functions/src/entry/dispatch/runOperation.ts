import * as z from "zod"
import {
  type CheckedInput,
  isOpenOperation,
  type OperationName,
  type OperationResult,
  OPERATIONS,
} from "@domain/operations"
import { parseOrRefuse } from "@domain/refusal"
import { withoutNulls } from "@domain/utils/withoutNulls"
import { idSchema } from "@domain/values"
import { type Caller, requireOwner } from "@functions/accounts/owner"
import type { Handler } from "@functions/operations/handler"
import { spendAllowance } from "@functions/platform/limits/allowances"
import { runtimeFor, type ServerDependencies } from "@functions/platform/runtime"
import { HANDLERS, OPERATION_SECRETS } from "./handlers"
import { callsOut } from "./outsideCalls"

const namesDraft = z.object({ draftId: idSchema })

/** The one way into every operation, for the callables and the own-server API alike. */
export async function runOperation<Name extends OperationName>(
  dependencies: ServerDependencies,
  name: Name,
  caller: Caller,
  input: unknown,
): Promise<OperationResult<Name>> {
  const draftId = namesDraft.safeParse(input).data?.draftId
  const owner = isOpenOperation(name)
    ? undefined
    : await requireOwner(dependencies, caller, draftId)
  const schema: z.ZodType = OPERATIONS[name].input
  const checked = parseOrRefuse(schema, withoutNulls(input ?? {})) as CheckedInput<Name>
  const handlers: Record<Name, Handler<Name>> = await HANDLERS[name]()
  const runtime = runtimeFor(dependencies, OPERATION_SECRETS[name])
  if (owner && callsOut(name, checked)) {
    await spendAllowance(runtime, owner.uid, "outsideCallsPerDay", owner.account)
  }
  return handlers[name](runtime, (owner ?? caller) as Parameters<Handler<Name>>[1], checked)
}
