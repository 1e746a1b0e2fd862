import { endHostedSession } from "@functions/accounts/sessions/endSessions"
import type { Handler } from "./handler"

/** Refuses with `noAccount` after a deletion, which a phone without tokens can't learn otherwise. */
export const endSession: Handler<"endSession"> = async (runtime, _caller, { userId, ...ids }) => {
  await endHostedSession(runtime, userId, ids)
  return {}
}
