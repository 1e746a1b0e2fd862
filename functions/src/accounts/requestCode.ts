import { siteLink } from "@domain/sitePages"
import type { Handler } from "../operations/handler"
import { findUid } from "./addresses"
import { randomCode, storeCode } from "./codes"
import { countTry, networkOf } from "./limits"
import { codeMail, noAccountMail, signUpClosedMail } from "./mails"
import { sendMail } from "./sendMail"
import { maySignUp } from "./signUp"

/**
 * Every address takes the same steps, so that only its mail tells whether it has an account.
 * One without an account has a code stored too, which it is never told.
 */
export const requestCode: Handler<"requestCode"> = async (runtime, caller, input) => {
  const { settings, store } = runtime
  const { email, locale = "en", signUp = false } = input
  const accountPage = siteLink(settings.required("SITE_URL"), "account")

  await countTry(runtime, "mailsByCaller", networkOf(caller.address))
  await countTry(runtime, "mailsToAddress", email)
  await countTry(runtime, "dailyMailsToAddress", email)

  const code = randomCode()
  const known = (await findUid(store, email)) !== undefined
  const signsUp = !known && signUp && maySignUp(settings, email)
  const explanation = signUp ? signUpClosedMail : noAccountMail
  const mail = known || signsUp ? codeMail(code) : explanation(accountPage)

  // In this order, a resend that fails leaves the earlier code working.
  await sendMail(settings, email, mail[locale])
  await storeCode(runtime, email, { code, signUp: signsUp })
  return {}
}
