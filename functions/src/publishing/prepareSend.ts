import type { Draft } from "@domain/draft"
import type { Receipt } from "@functions/channels/driver/driver"
import { catchChannelProblem, ChannelProblem } from "@functions/channels/driver/problem"
import type { Connection } from "@functions/channels/openChannel"
import { listAttachments, loadAttachment } from "@functions/drafts/attachments"
import { isApprovedAccount } from "@functions/drafts/channelFields"
import type { LoadedPicture } from "@functions/pictures/loadPictures"
import type { Runtime } from "@functions/platform/runtime"
import type { PublishContext } from "./publishContext"

type Preparation =
  | { outcome: "ready"; connection: Connection; send: () => Promise<Receipt> }
  | { outcome: "byHand" }
  | { outcome: "problem"; problem: ChannelProblem }

/** Every step before sending. All of them are safe to repeat. */
export async function prepareSend(context: PublishContext): Promise<Preparation> {
  const prepared = await catchChannelProblem(prepareOrThrow(context))
  return prepared instanceof ChannelProblem ? { outcome: "problem", problem: prepared } : prepared
}

async function prepareOrThrow({
  runtime,
  uid,
  draft,
  project,
  connection,
}: PublishContext): Promise<Preparation> {
  if (!connection) throw new ChannelProblem("channelRemoved")
  const { channel, client } = connection
  if (!isApprovedAccount(draft, channel)) throw new ChannelProblem("accountChanged")

  const pictures = await loadApprovedPictures(runtime, uid, draft)
  const send = await client.prepare({ ...draft, language: project.language, pictures })
  return send ? { outcome: "ready", connection, send } : { outcome: "byHand" }
}

/** Each picture must have the content that it had when the draft was made. */
function loadApprovedPictures(
  runtime: Runtime,
  uid: string,
  draft: Draft,
): Promise<LoadedPicture[]> {
  return Promise.all(
    listAttachments(draft).map(async (attachment) => {
      const picture = await loadAttachment(runtime, uid, attachment)
      if (picture === "gone") throw new ChannelProblem("pictureGone")
      if (picture === "unavailable") throw new ChannelProblem("unavailable")
      if (picture.sha256 !== attachment.sha256) throw new ChannelProblem("pictureChanged")
      return picture
    }),
  )
}
