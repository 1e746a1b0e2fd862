import type { Channel } from "@domain/channel"
import type { Draft } from "@domain/draft"
import type { Receipt } from "@functions/channels/driver/driver"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import { type LoadedPicture, loadPicture, pictureLinks } from "@functions/pictures/loadPictures"
import type { Runtime } from "@functions/platform/runtime"
import type { PublishContext } from "./publishContext"

export type Preparation =
  | { outcome: "ready"; channel: Channel; send: () => Promise<Receipt> }
  | { outcome: "alreadyPosted"; receipt: Receipt }
  | { outcome: "byHand" }
  | { outcome: "problem"; problem: ChannelProblem }

/** Every step before sending. All of them are safe to repeat. */
export async function prepareSend(context: PublishContext): Promise<Preparation> {
  const prepared = await catchChannelProblem(prepareOrThrow(context))
  return prepared instanceof ChannelProblem ? { outcome: "problem", problem: prepared } : prepared
}

async function prepareOrThrow({
  runtime,
  draft,
  project,
  connection,
}: PublishContext): Promise<Preparation> {
  if (!connection) throw new ChannelProblem("channelRemoved")
  const { channel, client } = connection
  if (channel.account !== (draft.channelAccount ?? channel.account)) {
    throw new ChannelProblem("accountChanged")
  }
  // Some proxies answer 503 although the server behind them took the post.
  const receipt = draft.delayedSince && (await client.findSent(draft, draft.delayedSince))
  if (receipt) return { outcome: "alreadyPosted", receipt }

  const pictures = await loadApprovedPictures(runtime, draft)
  const send = await client.prepare({ ...draft, language: project.language, pictures })
  return send ? { outcome: "ready", channel, send } : { outcome: "byHand" }
}

/** Each picture must have the content that it had when the draft was made. */
function loadApprovedPictures(runtime: Runtime, draft: Draft): Promise<LoadedPicture[]> {
  return Promise.all(
    pictureLinks(draft).map(async (link, index) => {
      const picture = await loadPicture(runtime, link)
      if (picture === "gone") throw new ChannelProblem("pictureGone")
      if (picture === "unavailable") throw new ChannelProblem("unavailable")
      if (picture.sha256 !== draft.media[index]?.sha256) throw new ChannelProblem("pictureChanged")
      return picture
    }),
  )
}
