import { DAY_MS, HOUR_MS, later } from "@domain/utils/days"
import type { Worker } from "@functions/platform/jobs/job"
import { sendMail } from "@functions/platform/sendMail"
import { readActiveAccount } from "@functions/platform/store/activeAccount"
import { composeDailyMail } from "./dailyMail/composeDailyMail"
import { nextMailTime } from "./dailyMail/mailTime"

/** Less than a day, since a job can be late and a day can have 23 hours. */
const SHORTEST_GAP_MS = 16 * HOUR_MS

export const worker: Worker = {
  async run(runtime, { uid }) {
    const { store, settings, now } = runtime
    const account = await readActiveAccount(store, uid)
    if (!account?.dailyMail) return undefined
    const { email, dailyMail, dailyMailSentAt } = account

    const isDue = !dailyMailSentAt || later(dailyMailSentAt, SHORTEST_GAP_MS) <= now()
    const mail = isDue && (await composeDailyMail(runtime, uid, dailyMail.language))
    if (mail) {
      // Recorded first: a mail that seemed to fail may have arrived, and is not sent twice.
      await store.account(uid).update({ dailyMailSentAt: now().toISOString() })
      await sendMail(settings, email, mail)
    }
    return nextMailTime(now(), dailyMail.timeZone)
  },
  giveUp: async ({ now }) => later(now(), DAY_MS),
}
