import { randomUUID } from "node:crypto"
import { addressesAt, LOOPBACK, STAND_IN_PORTS } from "../addresses"
import { type MastodonStandIn, startMastodon } from "../standIns/channels/startMastodon"
import {
  startWebhookReceiver,
  type WebhookStandIn,
} from "../standIns/channels/startWebhookReceiver"
import { type ForumStandIn, startForum } from "../standIns/forum"
import { type Mailbox, type ReceivedMail, startMailbox } from "../standIns/mailbox"
import { type StandInModel, startModel } from "../standIns/model/startModel"
import { type PushGateway, startPushGateway } from "../standIns/pushGateway"
import { startTranscriber, type Transcriber } from "../standIns/transcriber"
import { startWebsites, type WebsitesStandIn } from "../standIns/websites"

export interface StandIns {
  mailbox: Mailbox
  model: StandInModel
  transcriber: Transcriber
  gateway: PushGateway
  mastodon: MastodonStandIn
  webhooks: WebhookStandIn
  websites: WebsitesStandIn
  forum: ForumStandIn
  /** The server's settings that lead to them. */
  settings: Record<string, string | undefined>
}

const KEPT = ["mastodon", "webhooks", "websites", "forum"] as const

/** What the stored data depends on. */
export interface SavedStandIns extends Partial<Record<(typeof KEPT)[number], unknown>> {
  serverSecret?: string
}

export function saveStandIns(standIns: StandIns): SavedStandIns {
  const contents = Object.fromEntries(KEPT.map((name) => [name, standIns[name].save()]))
  return { ...contents, serverSecret: standIns.settings.SERVER_SECRET }
}

export async function startStandIns(
  lanHost: string | undefined,
  onMail?: (mail: ReceivedMail) => void,
  saved?: SavedStandIns,
): Promise<StandIns> {
  const standIns = {
    mailbox: await startMailbox({ onMail }),
    model: await startModel(),
    transcriber: await startTranscriber(),
    gateway: await startPushGateway(),
    mastodon: await startMastodon({ lanHost, port: STAND_IN_PORTS.mastodon }),
    webhooks: await startWebhookReceiver({ lanHost, port: STAND_IN_PORTS.webhooks }),
    websites: await startWebsites({ lanHost, port: STAND_IN_PORTS.websites }),
    forum: await startForum({ lanHost, port: STAND_IN_PORTS.forum }),
  }
  for (const name of KEPT) if (saved?.[name]) standIns[name].restore(saved[name] as never)
  // Long enough to see "Rewriting" and the typing indicator.
  standIns.model.thinkingMs = 1500
  const { MODEL_URL, MODEL_NAME, MODEL_KEY } = process.env
  const { TRANSCRIBE_URL, TRANSCRIBE_MODEL, TRANSCRIBE_KEY } = process.env
  const settings = {
    LAN_HOST: lanHost,
    SERVER_SECRET: saved?.serverSecret ?? randomUUID(),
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
