import { FieldValue, type Transaction } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { CheckedInput } from "@domain/operations"
import { Refusal } from "@domain/refusal"
import { wakeAgent } from "@functions/agent/wakeAgent"
import { credentialsOf, decryptToken, saveToken } from "@functions/channels/credentials"
import type { Access, Identity } from "@functions/channels/driver/driver"
import { driverFor } from "@functions/channels/drivers"
import { updateUnapprovedDrafts } from "@functions/drafts/channelDrafts"
import { completeTask, taskId } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import { requireRow, rowOf, type Store } from "@functions/platform/store/store"
import type { Handler } from "./handler"

type Input = CheckedInput<"connectChannel">

/** As many as a strategy has rhythms for. */
const MOST_CHANNELS = 20

export const connectChannel: Handler<"connectChannel"> = async (runtime, { uid }, input) => {
  const { store, now } = runtime
  const { projectId, type, name } = input
  await store.require(uid, "projects", projectId)
  const access = await accessFor(runtime, uid, input)
  const identity = await driverFor(type).identify(runtime, access)

  const channelId = await store.db.runTransaction(async (transaction) => {
    const project = await transaction.get(store.doc(uid, "projects", projectId))
    requireRow("projects", project)
    const earlier = await findEarlier(transaction, store, uid, input, identity)
    const channel: Channel = {
      ...identity,
      id: earlier?.id ?? store.collection(uid, "channels").doc().id,
      projectId,
      type,
      name,
      audience: input.audience ?? earlier?.audience ?? "social",
      state: "connected",
      connectedAt: now().toISOString(),
      createdAt: earlier?.createdAt ?? now().toISOString(),
    }

    if (earlier) await updateUnapprovedDrafts(transaction, runtime, uid, channel)
    transaction.set(store.doc(uid, "channels", channel.id), channel)
    transaction.update(project.ref, { channelIds: FieldValue.arrayUnion(channel.id) })
    if (access.token) saveToken(transaction, runtime, uid, channel, access.token)
    wakeAgent(transaction, runtime, uid, projectId)
    return channel.id
  })
  await completeTask(runtime, uid, taskId("reconnect", channelId))
  return { channelId }
}

/** A reconnect may leave out what stays the same. A stored token never goes to a new address. */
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
  if (!stored.exists || (address && address !== earlier.address)) return { address, token }
  return { address: earlier.address, token: token || decryptToken(runtime, stored) }
}

/** The channel that is being reconnected. The same account under the same name is one too. */
async function findEarlier(
  transaction: Transaction,
  store: Store,
  uid: string,
  { channelId, projectId, type, name }: Input,
  { account }: Identity,
): Promise<Channel | undefined> {
  const channels = store.collection(uid, "channels")
  if (channelId) return requireRow("channels", await transaction.get(channels.doc(channelId)))

  const { docs } = await transaction.get(
    store.query(channels, { filters: [["projectId", "==", projectId]] }),
  )
  const same = docs
    .flatMap((stored) => rowOf("channels", stored) ?? [])
    .filter((channel) => channel.type === type && channel.account === account)
    .find((channel) => channel.name.toLowerCase() === name.toLowerCase())
  if (same || docs.length < MOST_CHANNELS) return same
  throw new Refusal(`A project has at most ${MOST_CHANNELS} channels`, {
    reason: "tooLong",
    field: "channels",
    limit: MOST_CHANNELS,
  })
}
