import type { Handler } from "../operations/handler"
import { requireApiOn } from "./apiSwitch"
import { storePassword } from "./passwords"

/** Ends every session too, since each holds only for the password that opened it. */
export const setPassword: Handler<"setPassword"> = async (runtime, { uid }, { password }) => {
  requireApiOn(runtime.settings)
  await storePassword(runtime.store, uid, password)
  return {}
}
