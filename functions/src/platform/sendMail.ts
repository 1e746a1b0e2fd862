import * as logger from "firebase-functions/logger"
import { createTransport } from "nodemailer"
import { Refusal } from "@domain/refusal"
import { SECOND_MS } from "@domain/utils/days"
import type { Settings } from "./settings"

export interface Mail {
  subject: string
  paragraphs: string[]
}

/** Nodemailer would wait for minutes, longer than the function lives. */
const TIMEOUT_MS = 15 * SECOND_MS

export async function sendMail(settings: Settings, to: string, mail: Mail): Promise<void> {
  const url = settings.required("SMTP_URL")
  const from = settings.required("MAIL_FROM")
  try {
    await createTransport({
      url,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    }).sendMail({ from, to, subject: mail.subject, text: mail.paragraphs.join("\n\n") })
  } catch (error) {
    logger.error(`The server at SMTP_URL took no mail: ${String(error)}`)
    throw new Refusal("The mail could not be sent", { reason: "mailFailed" })
  }
}
