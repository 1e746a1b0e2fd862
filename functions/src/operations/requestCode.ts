import { siteLink } from "@domain/sitePages"
import { findUid } from "@functions/accounts/addresses"
import { randomCode, storeCode } from "@functions/accounts/codes"
import { codeMail, noAccountMail, signUpClosedMail } from "@functions/accounts/mails"
import { maySignUp } from "@functions/accounts/signUp"
import { countAttempt, networkOf } from "@functions/platform/limits/rateLimits"
import { sendMail } from "@functions/platform/sendMail"
import type { Handler } from "./handler"

/**
 * Every address takes the same steps, so that only its mail tells whether it has an account.
 * One without an account has a code stored too, which it is never told.
 */
export const requestCode: Handler<"requestCode"> = async (runtime, caller, input) => {
  const { settings, store } = runtime
  const { email, locale = "en", signUp = false } = input
  const accountPage = siteLink(settings.required("SITE_URL"), "account")

  await countAttempt(runtime, "mailsByCaller", networkOf(caller.address))
  await countAttempt(runtime, "mailsToAddress", email)
  await countAttempt(runtime, "dailyMailsToAddress", email)

  const code = randomCode()
  const known = (await findUid(store, email)) !== undefined
  const signsUp = !known && signUp && maySignUp(settings, email)
  const explanation = signUp ? signUpClosedMail : noAccountMail
  const mail = known || signsUp ? codeMail(locale, code) : explanation(locale, accountPage)

  // In this order, a resend that fails leaves the earlier code working.
  await sendMail(settings, email, mail)
  await storeCode(runtime, email, { code, signUp: signsUp })
  return {}
}
