import { setTimeout as pause } from "node:timers/promises"
import * as z from "zod"
import type { Draft, SourcePost } from "@domain/draft"
import { SECOND_MS } from "@domain/utils/days"
import { knownEntries } from "@domain/utils/forwardCompatible"
import type { LoadedPicture } from "@functions/pictures/loadPictures"
import type { OutgoingPost, Receipt } from "../driver/driver"
import { catchChannelProblem, ChannelProblem } from "../driver/problem"
import { isSamePost } from "../driver/samePost"
import type { MastodonApi } from "./api"
import { type Created, createdSchema, plainText, type Status, statusSchema } from "./entities"
import { readOwnAccount, readStatus } from "./reading"

const PAUSES_WHILE_PROCESSING = [0.1, 1, 2, 4, 8].map((seconds) => seconds * SECOND_MS)

const attachmentSchema = z.object({ id: z.string(), url: z.string().nullish() })
const searchSchema = z.object({ statuses: knownEntries(statusSchema) })

export async function preparePost(
  api: MastodonApi,
  post: OutgoingPost,
): Promise<() => Promise<Receipt>> {
  // A read comes first: if it meets a 502 or a timeout, that can be waited out. A post's can't.
  await readOwnAccount(api)
  const source = post.sourcePost && (await readUnchangedSource(api, post.sourcePost))

  const mediaIds = await Promise.all(post.pictures.map((picture) => upload(api, picture)))
  const fields = {
    status: post.text,
    language: post.language,
    visibility: source?.visibility ?? "public",
    in_reply_to_id: source?.id,
    spoiler_text: post.sourcePost?.warning,
    media_ids: mediaIds,
  }

  return async () => {
    const created = await api.post("v1/statuses", createdSchema, fields, post.id)
    // The spam filter answers a reply with a status that it never saved.
    const vanished =
      source && (await catchChannelProblem(readStatus(api, created.id))) === undefined
    if (vanished) throw new ChannelProblem("unclear")
    return receiptFor(created)
  }
}

export async function findSent(
  api: MastodonApi,
  post: Pick<Draft, "text" | "sourcePost">,
  since: string,
): Promise<Receipt[]> {
  const { id } = await readOwnAccount(api)
  const path = `v1/accounts/${encodeURIComponent(id)}/statuses?limit=40`
  const sent = (await api.get(path, knownEntries(statusSchema))).filter(
    (status) =>
      !status.reblog &&
      status.created_at >= new Date(since) &&
      (!post.sourcePost?.id || status.in_reply_to_id === post.sourcePost.id) &&
      isSamePost(plainText(status.content), post.text),
  )
  return sent.map(receiptFor)
}

function receiptFor({ id, url, uri }: Created): Receipt {
  return { remoteId: id, postUrl: url ?? uri }
}

async function readUnchangedSource(api: MastodonApi, shown: SourcePost): Promise<Status> {
  const source = await (shown.id ? readStatus(api, shown.id) : findByUrl(api, shown.url))
  if (!source) throw new ChannelProblem("sourceGone")
  const text = plainText(source.content)
  if (source.edited_at && text !== shown.text) {
    throw new ChannelProblem("sourceChanged", { sourcePost: { ...shown, text } })
  }
  return source
}

async function findByUrl(api: MastodonApi, url: string): Promise<Status | undefined> {
  const query = new URLSearchParams({ q: url, type: "statuses", resolve: "true" })
  const found = await api.find(`v2/search?${query}`, searchSchema)
  return found?.statuses.find((status) => status.url === url || status.uri === url)
}

async function upload(api: MastodonApi, picture: LoadedPicture): Promise<string> {
  let attachment = await api.upload("v2/media", attachmentSchema, picture)
  for (const milliseconds of PAUSES_WHILE_PROCESSING) {
    if (attachment.url) break
    await pause(milliseconds)
    attachment = await api.get(`v1/media/${encodeURIComponent(attachment.id)}`, attachmentSchema)
  }
  if (!attachment.url) throw new ChannelProblem("unavailable")
  return attachment.id
}
