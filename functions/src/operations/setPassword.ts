import { endPasswordSessions } from "@functions/accounts/sessions/endSessions"
import { storePassword } from "@functions/accounts/sessions/passwords"
import { requireApiOn } from "@functions/platform/ownServerSwitch"
import type { Handler } from "./handler"

/** Ends every session that the earlier password opened. */
export const setPassword: Handler<"setPassword"> = async (runtime, { uid }, { password }) => {
  requireApiOn(runtime.settings)
  await storePassword(runtime.store, uid, password)
  await endPasswordSessions(runtime, uid)
  return {}
}
