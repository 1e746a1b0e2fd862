import { FieldValue } from "firebase-admin/firestore"
import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { CheckedInput } from "@domain/operations"
import { Refusal } from "@domain/refusal"
import { wakeAgent } from "@functions/agent/wakeAgent"
import { credentialsOf, decryptToken, saveToken } from "@functions/channels/credentials"
import { channelRefused } from "@functions/channels/driver/connectRefusals"
import type { Access, Identity } from "@functions/channels/driver/driver"
import { driverFor } from "@functions/channels/drivers"
import {
  composeChannel,
  newChannelId,
  readChannels,
  requireRoomForChannels,
} from "@functions/channels/newChannel"
import { updateUnapprovedDrafts } from "@functions/drafts/channelDrafts"
import { readDraftContext } from "@functions/drafts/draftContext"
import { completeTask, taskId } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

type Input = CheckedInput<"connectChannel">

export const connectChannel: Handler<"connectChannel"> = async (runtime, { uid }, input) => {
  const { store, now } = runtime
  const { projectId, type, name } = input
  const context = await readDraftContext(runtime, uid, projectId)
  const access = await accessFor(runtime, uid, input)
  const feed = await feedFor(runtime, input)
  const identity = await driverFor(type).identify(runtime, access)

  const channelId = await store.db.runTransaction(async (transaction) => {
    const project = await transaction.get(store.doc(uid, "projects", projectId))
    requireRow("projects", project)
    const channels = await readChannels(transaction, store, uid, projectId)
    const earlier = findEarlier(channels, input, identity)
    if (!earlier) requireRoomForChannels(channels.length + 1)
    const chosen = {
      id: earlier?.id ?? newChannelId(projectId, input.id),
      projectId,
      type,
      name,
      audience: input.audience ?? earlier?.audience,
      place: input.place ?? earlier?.place,
      feed: input.feed === undefined ? earlier?.feed : feed,
      createdAt: earlier?.createdAt,
    }
    const channel = composeChannel(identity, chosen, now())
    if (earlier) await updateUnapprovedDrafts(transaction, context, channel)
    transaction.set(store.doc(uid, "channels", channel.id), channel)
    transaction.update(project.ref, { channelIds: FieldValue.arrayUnion(channel.id) })
    if (access.token) saveToken(transaction, runtime, uid, channel, access.token)
    wakeAgent(transaction, runtime, uid, projectId)
    return channel.id
  })
  await completeTask(runtime, uid, taskId("reconnect", channelId))
  return { channelId }
}

/** A reconnect may leave out what stays the same. A channel's own token never goes to a new address. */
async function accessFor(runtime: Runtime, uid: string, input: Input): Promise<Access> {
  const { channelId, projectId, type, address, token } = input
  if (!channelId) return { address, token }

  const earlier = await runtime.store.require(uid, "channels", channelId)
  if (earlier.projectId !== projectId || earlier.type !== type) {
    const field = earlier.type === type ? "projectId" : "type"
    throw new Refusal(`${field}: A channel keeps it`, { reason: "invalid", field })
  }
  const stored = await credentialsOf(runtime.store, uid).doc(channelId).get()
  // A manual channel has none, and leaving out its address removes that link.
  if (!stored.exists) return { address, token }
  // A signing secret is never sent, so it can stay.
  const keepsToken =
    CHANNEL_TYPES[type].tokenFrom === "nodpost" || (address ?? earlier.address) === earlier.address
  return {
    address: address ?? earlier.address,
    token: token || (keepsToken ? decryptToken(runtime, stored) : undefined),
  }
}

async function feedFor(runtime: Runtime, { type, feed }: Input): Promise<string | undefined> {
  if (!feed) return undefined
  if (!CHANNEL_TYPES[type].postedByHand) {
    throw new Refusal("feed: Only a by-hand channel watches one", {
      reason: "invalid",
      field: "feed",
    })
  }
  const { findFeed } = await import("@functions/channels/feeds/findFeed")
  const found = await findFeed(runtime, feed)
  if (!found) throw channelRefused("noFeed")
  return found
}

/** The channel that is being reconnected. A repeated call counts, and so does the same account under the same name. */
function findEarlier(
  channels: Channel[],
  input: Input,
  { account }: Identity,
): Channel | undefined {
  const { channelId, projectId, type, name } = input
  const named = channels.find(({ id }) => id === (channelId ?? newChannelId(projectId, input.id)))
  if (channelId && !named) throw new Refusal("The channel was removed", { reason: "notFound" })
  if (named || CHANNEL_TYPES[type].postedByHand) return named
  return channels
    .filter((channel) => channel.type === type && channel.account === account)
    .find((channel) => channel.name.toLowerCase() === name.toLowerCase())
}
