import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { Runtime } from "@functions/platform/runtime"
import { intactRow, type Store } from "@functions/platform/store/store"
import { type Credentials, credentialsOf, decryptToken } from "./credentials"
import type { ChannelClient } from "./driver/driver"
import { ChannelProblem } from "./driver/problem"
import { driverFor } from "./drivers"
import { addReconnectTask } from "./reconnectTask"

/** A channel's client. When its token is refused, the owner is asked to reconnect it. */
export async function openChannel(
  runtime: Runtime,
  uid: string,
  { id }: Pick<Channel, "id">,
): Promise<ChannelClient> {
  const connection = await readConnection(runtime, uid, id)
  if (!connection) throw new ChannelProblem("channelRemoved")
  return connection.client
}

export interface Connection {
  channel: Channel
  client: ChannelClient
  /** The channel's document as it was read. */
  stored: DocumentSnapshot
}

/** The channel and its token. Read them at one instant, so that no reconnect comes between them. */
export function connectionRefs(store: Store, uid: string, channelId: string): DocumentReference[] {
  return [store.doc(uid, "channels", channelId), credentialsOf(store, uid).doc(channelId)]
}

export async function readConnection(
  runtime: Runtime,
  uid: string,
  channelId: string,
): Promise<Connection | undefined> {
  const { store } = runtime
  const read = await store.db.getAll(...connectionRefs(store, uid, channelId))
  return connectionFrom(runtime, uid, read)
}

export function connectionFrom(
  runtime: Runtime,
  uid: string,
  read: DocumentSnapshot[],
): Connection | undefined {
  const [stored, credentials] = read as [DocumentSnapshot, DocumentSnapshot<Credentials>]
  const channel = intactRow("channels", stored)
  if (!channel) return undefined

  const noteRefusal = async (error: unknown): Promise<never> => {
    if (error instanceof ChannelProblem && error.kind === "token") {
      await addReconnectTask(runtime, uid, stored)
    }
    throw error
  }
  const bare = driverFor(channel.type).open(runtime, channel, decryptToken(runtime, credentials))
  const client: ChannelClient = {
    async prepare(post) {
      const onError = (error: unknown): Promise<never> =>
        noteRefusal(post.sourcePost ? asReplyError(error) : error)
      const send = await bare.prepare(post).catch(onError)
      return send && (() => send().catch(onError))
    },
    findSent: (post, since) => bare.findSent(post, since).catch(noteRefusal),
    mentions: () => bare.mentions().catch(noteRefusal),
    hashtag: (tag) => bare.hashtag(tag).catch(noteRefusal),
    reactions: (remoteId) => bare.reactions(remoteId).catch(noteRefusal),
  }
  return { channel, client, stored }
}

/** Some servers answer 403 where an author forbids replies, which says nothing about the token. */
function asReplyError(error: unknown): unknown {
  const isForbidden = error instanceof ChannelProblem && error.details.status === 403
  return isForbidden ? new ChannelProblem("rejected", error.details) : error
}
