import { FieldValue } from "firebase-admin/firestore"
import { Refusal } from "@domain/refusal"
import { uidOfStopToken } from "@functions/accounts/dailyMail/stopToken"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Handler } from "./handler"

/** The link's page calls this when its button is pressed. Mail scanners open links, but press nothing. */
export const stopDailyMail: Handler<"stopDailyMail"> = async (runtime, _caller, { token }) => {
  const uid = uidOfStopToken(runtime.settings, token)
  if (!uid) throw new Refusal("token: Not from a daily mail", { reason: "invalid", field: "token" })
  await tryConditionalWrite(runtime.store.account(uid).update({ dailyMail: FieldValue.delete() }))
  return {}
}
