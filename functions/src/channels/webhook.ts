import { randomUUID } from "node:crypto"
import { Webhook } from "standardwebhooks"
import * as z from "zod"
import { PLAIN_LENGTH } from "@domain/lengthRule"
import { Refusal } from "@domain/refusal"
import { stableId } from "@functions/platform/hashing"
import { causeOf, channelRefused, requireAccess } from "./driver/connectRefusals"
import {
  type Access,
  type ChannelDependencies,
  type ChannelDriver,
  NOTHING_TO_READ,
  type OutgoingPost,
} from "./driver/driver"
import { catchChannelProblem, ChannelProblem } from "./driver/problem"
import { pageUrlSchema, requestChannel } from "./driver/requestChannel"

/** Standard Webhooks asks for at least 24 bytes. */
const keySchema = z.base64().min(32)
const answerSchema = z.object({ url: pageUrlSchema }).catch({ url: undefined })

interface WebhookEvent {
  id: string
  type: "channel.test" | "post.approved"
  data: object
}

export const webhook: ChannelDriver = {
  async identify(dependencies, typed) {
    const access = requireAccess(typed)
    if (!keySchema.safeParse(access.token.replace(/^whsec_/, "")).success) {
      throw new Refusal("token: A signing secret is whsec_ and at least 24 bytes in base64", {
        reason: "invalid",
        field: "token",
      })
    }
    const test: WebhookEvent = { id: randomUUID(), type: "channel.test", data: {} }
    const page = await catchChannelProblem(postWebhookEvent(dependencies, access, test))
    if (page instanceof ChannelProblem) throw channelRefused(causeOf(page))

    const { address } = access
    const { host, origin } = new URL(address)
    // A hook's path is often a secret too, so drafts carry only a fingerprint of it.
    const account = `${host} #${stableId(address).slice(0, 8)}`
    return { address, account, url: page ?? origin, lengthRule: PLAIN_LENGTH }
  },

  open: (dependencies, { address }, token) => ({
    ...NOTHING_TO_READ,
    async prepare(post) {
      if (!address || !token) throw new ChannelProblem("token")
      return async () => ({
        postUrl: await postWebhookEvent(dependencies, { address, token }, eventFor(post)),
      })
    },
  }),
}

function eventFor({ id, kind, text, language, pictures, sourcePost }: OutgoingPost): WebhookEvent {
  const listed = pictures.map(({ url, alt, sha256 }) => ({ url, alt, sha256 }))
  return {
    id,
    type: "post.approved",
    data: { id, kind, text, language, pictures: listed, inReplyTo: sourcePost?.url },
  }
}

/** Returns the page that the receiver names, if it names one. */
async function postWebhookEvent(
  dependencies: ChannelDependencies,
  { address, token }: Required<Access>,
  { id, type, data }: WebhookEvent,
): Promise<string | undefined> {
  const now = dependencies.now()
  const body = JSON.stringify({ type, timestamp: now.toISOString(), data })
  const headers = {
    "content-type": "application/json",
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(now.getTime() / 1000)),
    "webhook-signature": new Webhook(token).sign(id, now, body),
  }
  const answer = await requestChannel(dependencies, address, { method: "POST", headers, body })
  return answerSchema.parse(answer).url
}
