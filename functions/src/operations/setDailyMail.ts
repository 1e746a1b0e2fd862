import { FieldValue } from "firebase-admin/firestore"
import { nextMailTime } from "@functions/accounts/dailyMail/mailTime"
import { requestJob } from "@functions/platform/jobs/job"
import type { Handler } from "./handler"

export const setDailyMail: Handler<"setDailyMail"> = async ({ store, now }, { uid }, input) => {
  const { enabled, locale: language, timeZone } = input
  const batch = store.db.batch()
  batch.update(store.account(uid), {
    dailyMail: enabled ? { language, timeZone } : FieldValue.delete(),
  })
  if (enabled) {
    requestJob(
      batch,
      store,
      { uid, kind: "dailyMail", targetId: uid },
      nextMailTime(now(), timeZone),
    )
  }
  await batch.commit()
  return {}
}
