import { Socket } from "node:net"
import * as logger from "firebase-functions/logger"
import { createTransport } from "nodemailer"
import { Refusal } from "@domain/refusal"
import { SECOND_MS } from "@domain/utils/days"
import type { Settings } from "./settings"

export interface Mail {
  subject: string
  paragraphs: string[]
  /** The page that ends a recurring mail. */
  unsubscribeUrl?: string
}

/** For the whole mail. Nodemailer's own timeouts begin anew with every byte that arrives. */
export const MAIL_LIMITS = { timeoutMs: 30 * SECOND_MS }

export async function sendMail(settings: Settings, to: string, mail: Mail): Promise<void> {
  const url = settings.required("SMTP_URL")
  const message = {
    from: settings.required("MAIL_FROM"),
    to,
    subject: mail.subject,
    text: mail.paragraphs.join("\n\n"),
    list: mail.unsubscribeUrl ? { unsubscribe: mail.unsubscribeUrl } : undefined,
  }
  const socket = new Socket()
  let timer: NodeJS.Timeout | undefined
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error("It took too long")), MAIL_LIMITS.timeoutMs)
  })
  try {
    const transport = createTransport({ url, socket, connectionTimeout: MAIL_LIMITS.timeoutMs / 2 })
    await Promise.race([transport.sendMail(message), deadline])
  } catch (error) {
    logger.error(`The server at SMTP_URL took no mail: ${String(error)}`)
    throw new Refusal("The mail could not be sent", { reason: "mailFailed" })
  } finally {
    clearTimeout(timer)
    socket.destroy()
  }
}
