import { randomUUID } from "node:crypto"
import { addressesAt, LOOPBACK } from "../addresses"
import { startMastodon, type MastodonStandIn } from "../standIns/channels/startMastodon"
import {
  startWebhookReceiver,
  type WebhookStandIn,
} from "../standIns/channels/startWebhookReceiver"
import type { Running } from "../standIns/listen"
import { startMailbox, type Mailbox, type ReceivedMail } from "../standIns/mailbox"
import { startModel, type StandInModel } from "../standIns/model/startModel"
import { startPushGateway, type PushGateway } from "../standIns/pushGateway"
import { startTranscriber, type Transcriber } from "../standIns/transcriber"
import { startWebsites } from "../standIns/websites"

export interface StandIns {
  mailbox: Mailbox
  model: StandInModel
  transcriber: Transcriber
  gateway: PushGateway
  mastodon: MastodonStandIn
  webhooks: WebhookStandIn
  websites: Running
  /** The server's settings that lead to them. */
  settings: Record<string, string | undefined>
}

export async function startStandIns(
  lanHost: string | undefined,
  onMail?: (mail: ReceivedMail) => void,
): Promise<StandIns> {
  const standIns = {
    mailbox: await startMailbox({ onMail }),
    model: await startModel(),
    transcriber: await startTranscriber(),
    gateway: await startPushGateway(),
    mastodon: await startMastodon({ lanHost }),
    webhooks: await startWebhookReceiver({ lanHost }),
    websites: await startWebsites({ lanHost }),
  }
  // Long enough to see "Rewriting" and the typing indicator.
  standIns.model.thinkingMs = 1500
  const { MODEL_URL, MODEL_NAME, MODEL_KEY } = process.env
  const { TRANSCRIBE_URL, TRANSCRIBE_MODEL, TRANSCRIBE_KEY } = process.env
  const settings = {
    LAN_HOST: lanHost,
    SERVER_SECRET: randomUUID(),
    SITE_URL: addressesAt(lanHost ?? LOOPBACK).site,
    SIGN_UP: "all",
    OWN_SERVER: "on",
    SMTP_URL: standIns.mailbox.url,
    MAIL_FROM: "Nodpost <nodpost@example.com>",
    PUSH_URL: standIns.gateway.url,
    PUSH_TOPIC: "app.nodpost",
    ...(MODEL_URL ? { MODEL_URL, MODEL_NAME, MODEL_KEY } : standIns.model.settings),
    ...(TRANSCRIBE_URL
      ? { TRANSCRIBE_URL, TRANSCRIBE_MODEL, TRANSCRIBE_KEY }
      : standIns.transcriber.settings),
  }
  return { ...standIns, settings }
}
