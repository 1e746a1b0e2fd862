import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { buffer } from "node:stream/consumers"
import PostalMime from "postal-mime"
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server"
import { LOOPBACK } from "../addresses"

export interface ReceivedMail {
  to: string
  subject: string
  text: string
}

export interface Mailbox {
  /** The value for SMTP_URL. */
  url: string
  /** Newest first. */
  mails: ReceivedMail[]
  close: () => Promise<void>
}

interface MailboxOptions {
  /** Any free one, unless given. */
  port?: number
  onMail?: (mail: ReceivedMail) => void
}

/** An SMTP server that keeps every mail and passes none on. */
export async function startMailbox({ port = 0, onMail }: MailboxOptions = {}): Promise<Mailbox> {
  const mails: ReceivedMail[] = []

  async function keep(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const { subject = "", text = "" } = await PostalMime.parse(await buffer(stream))
    for (const { address } of session.envelope.rcptTo) {
      const mail = { to: address, subject, text: text.trimEnd() }
      mails.unshift(mail)
      onMail?.(mail)
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, answer) => void keep(stream, session).then(() => answer(), answer),
  })
  smtp.on("error", (error) => console.warn(`Mailbox: ${error.message}`))
  const server = smtp.listen(port, LOOPBACK)
  await once(server, "listening")

  return {
    url: `smtp://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((closed) => smtp.close(closed)),
  }
}
