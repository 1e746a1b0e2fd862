import type { z } from "zod"
import type { RefusalDetails } from "@domain/refusal"
import { withoutNulls } from "@domain/utils/withoutNulls"

export type Failure =
  /** No answer came. The server may have done the work all the same. */
  | { kind: "unreachable" }
  /** The session is over, and refreshing it didn't help. */
  | { kind: "expired" }
  | { kind: "refused"; details: RefusalDetails }
  /** The server crashed, or answered something else than Nodpost would. */
  | { kind: "faulty" }
  /** An own server lacks the list, the operation or one of the given fields. Nothing was done. */
  | { kind: "unsupported" }

export type Outcome<Value = unknown> = { kind: "ok"; value: Value } | Failure

export function ok<Value>(value: Value): Outcome<Value> {
  return { kind: "ok", value }
}

export function parseOutcome<Value>(schema: z.ZodType<Value>, answer: Outcome): Outcome<Value> {
  if (answer.kind !== "ok") return answer
  const parsed = schema.safeParse(withoutNulls(answer.value))
  return parsed.success ? ok(parsed.data) : { kind: "faulty" }
}

/**
 * What a failed renewal of the token means for the request that waited on it. Only a server that
 * says no ends the session; one that is unreachable, busy or broken signs nobody out and loses no tick.
 */
export function afterFailedRenewal(failure: Failure): Failure {
  const reason = refusalOf(failure)?.reason
  if (reason === "noAccount") return failure
  const saidNo = reason !== undefined && reason !== "tooManyTries" && reason !== "notConfigured"
  return { kind: saidNo || failure.kind === "expired" ? "expired" : "unreachable" }
}

export function refusalOf(outcome: Outcome | undefined): RefusalDetails | undefined {
  return outcome?.kind === "refused" ? outcome.details : undefined
}

export type SessionEnd = "expired" | "deleted"

export function sessionEndOf(outcome: Outcome): SessionEnd | undefined {
  if (refusalOf(outcome)?.reason === "noAccount") return "deleted"
  return outcome.kind === "expired" ? "expired" : undefined
}
