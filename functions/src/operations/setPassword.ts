import { storePassword } from "@functions/accounts/sessions/passwords"
import { requireApiOn } from "@functions/platform/ownServerSwitch"
import type { Handler } from "./handler"

/** Ends every session too, since each holds only for the password that opened it. */
export const setPassword: Handler<"setPassword"> = async (runtime, { uid }, { password }) => {
  requireApiOn(runtime.settings)
  await storePassword(runtime.store, uid, password)
  return {}
}
