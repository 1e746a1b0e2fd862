import { createTransport } from "nodemailer"
import { MAIL_LIMITS } from "@functions/platform/sendMail"
import type { Settings } from "@functions/platform/settings"
import { broken, type Finding, FINE, unencodedPassword } from "./finding"

/** Signs in at the SMTP server, and sends nothing. */
export async function checkMail(settings: Settings): Promise<Finding> {
  const url = settings.required("SMTP_URL")
  settings.required("MAIL_FROM")
  const malformed = unencodedPassword("SMTP_URL", url)
  if (malformed) return malformed
  if (!/^smtps?:\/\//i.test(url) || !URL.canParse(url)) {
    return broken("SMTP_URL is no SMTP address", "Write it as smtps://name:password@host.")
  }
  const { timeoutMs } = MAIL_LIMITS
  try {
    await createTransport({
      url,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    }).verify()
    return FINE
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    return broken(
      message,
      code === "EAUTH"
        ? "Check the name and the password in SMTP_URL. A % in them needs percent-encoding, as %25."
        : "Check the host and the port in SMTP_URL: smtps:// goes with port 465, smtp:// with 587.",
    )
  }
}
