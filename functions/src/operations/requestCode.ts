import { siteLink } from "@domain/sitePages"
import { findUid } from "@functions/accounts/addresses"
import { codeMail, deletionMail, noAccountMail, signUpClosedMail } from "@functions/accounts/mails"
import { randomCode, storeCode } from "@functions/accounts/signIn/codes"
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
  const accountPage = siteLink(settings.required("SITE_URL"), "account", undefined, input.locale)

  // The caller's own limits come first, so that its refused calls use up none of the address's.
  const network = networkOf(caller.address)
  await countAttempt(runtime, "mailsByCaller", network)
  await countAttempt(runtime, "mailsByCallerToAddress", network, email)
  await countAttempt(runtime, "dailyMailsByCallerToAddress", network, email)
  await countAttempt(runtime, "mailsToAddress", email)
  await countAttempt(runtime, "dailyMailsToAddress", email)

  const code = randomCode()
  const forDeletion = input.purpose === "deleteAccount"
  const known = (await findUid(store, email)) !== undefined
  const signsUp = !known && signUp && maySignUp(settings, email)
  const withCode = forDeletion ? deletionMail : codeMail
  const withoutCode = signUp ? signUpClosedMail : noAccountMail
  const mail = known || signsUp ? withCode(locale, code) : withoutCode(locale, accountPage)

  // In this order, a mail that fails replaces no code.
  await sendMail(settings, email, mail)
  await storeCode(runtime, { email, callerAddress: caller.address }, code, {
    signUp: signsUp,
    forDeletion,
  })
  return {}
}
