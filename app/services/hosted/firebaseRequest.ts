import { FirebaseError } from "firebase/app"
import { type Functions, httpsCallable } from "firebase/functions"
import { refusalDetailsSchema } from "@domain/refusal"
import { type Call, parseResult, TIMEOUT_MS, timeoutFor } from "../server/connection"
import { type Failure, ok, type Outcome } from "../server/outcome"

const UNREACHABLE = /(^|\/)(unavailable|deadline-exceeded|network-request-failed|timeout)$/
const EXPIRED =
  /(^|\/)(unauthenticated|user-(token-expired|disabled|not-found)|invalid-(user|refresh)-token)$/

function failureOf(error: unknown): Failure {
  const code = error instanceof FirebaseError ? error.code : ""
  if (EXPIRED.test(code)) return { kind: "expired" }
  const { data: details } = refusalDetailsSchema.safeParse((error as { details?: unknown }).details)
  if (details) return { kind: "refused", details }
  // The rules answer alike for a document that is missing and one that is someone else's.
  if (code === "permission-denied" || code === "not-found") {
    return { kind: "refused", details: { reason: "notFound" } }
  }
  // A callable reports a lost connection under the same code as a crash.
  if (UNREACHABLE.test(code) || code === "functions/internal") return { kind: "unreachable" }
  console.warn("Unexpected answer from Firebase", error)
  return { kind: "faulty" }
}

/** Turns what Firebase throws into a failure. Its writes would wait for ever, hence the limit. */
export function firebaseRequest<Value>(
  work: () => Promise<Value>,
  timeoutMs = TIMEOUT_MS,
): Promise<Outcome<Value>> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ kind: "unreachable" }), timeoutMs)
    void work()
      .then(ok, failureOf)
      .then(resolve)
      .finally(() => clearTimeout(timer))
  })
}

export function callables(functions: () => Functions): Call {
  return async (name, input) => {
    const call = async (): Promise<unknown> => (await httpsCallable(functions(), name)(input)).data
    return parseResult(name, await firebaseRequest(call, timeoutFor(name)))
  }
}
