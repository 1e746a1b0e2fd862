import { z } from "zod"
import {
  isOpenOperation,
  OPERATIONS,
  type CheckedInput,
  type OperationName,
  type OperationResult,
} from "@domain/operations"
import { parseOrRefuse } from "@domain/refusal"
import { idSchema } from "@domain/values"
import { withoutNulls } from "@domain/withoutNulls"
import { runtimeFor, type Surroundings } from "../runtime/runtime"
import type { Caller, Handler } from "./handler"
import { HANDLERS, OPERATION_SECRETS } from "./handlers"
import { requireOwner } from "./owner"

const namesDraft = z.object({ draftId: idSchema })

/** The one way into every operation, for the callables and the own-server API alike. */
export async function perform<Name extends OperationName>(
  surroundings: Surroundings,
  name: Name,
  caller: Caller,
  input: unknown,
): Promise<OperationResult<Name>> {
  const draftId = namesDraft.safeParse(input).data?.draftId
  const admitted = isOpenOperation(name)
    ? caller
    : await requireOwner(surroundings.store, caller, draftId)
  const schema: z.ZodType = OPERATIONS[name].input
  const checked = parseOrRefuse(schema, withoutNulls(input ?? {})) as CheckedInput<Name>
  const handlers: Record<Name, Handler<Name>> = await HANDLERS[name]()
  const runtime = runtimeFor(surroundings, OPERATION_SECRETS[name])
  return handlers[name](runtime, admitted as Parameters<Handler<Name>>[1], checked)
}
