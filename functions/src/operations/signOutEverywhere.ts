import { endAllSessions } from "@functions/accounts/sessions/endSessions"
import type { Handler } from "./handler"

/** Ends the caller's session too. */
export const signOutEverywhere: Handler<"signOutEverywhere"> = async (runtime, { uid }) => {
  await endAllSessions(runtime, uid)
  return {}
}
