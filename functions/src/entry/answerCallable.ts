import { type CallableRequest, HttpsError } from "firebase-functions/https"
import type { OperationName } from "@domain/operations"
import { Refusal, REFUSAL_CODES } from "@domain/refusal"
import { hostedCaller } from "@functions/accounts/owner"
import { callerAddress } from "@functions/platform/http/callerAddress"
import type { ServerDependencies } from "@functions/platform/runtime"
import { runOperation } from "./dispatch/runOperation"

/** A callable would send an absent field as null, which no schema takes. */
const asJson = (value: object): unknown => JSON.parse(JSON.stringify(value))

export async function answerCallable(
  dependencies: ServerDependencies,
  name: OperationName,
  { auth, data, rawRequest }: CallableRequest,
): Promise<unknown> {
  const caller = hostedCaller(auth?.token, callerAddress(rawRequest))
  try {
    return asJson(await runOperation(dependencies, name, caller, data))
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    throw new HttpsError(REFUSAL_CODES[error.details.reason], error.message, asJson(error.details))
  }
}
