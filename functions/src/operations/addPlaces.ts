import { FieldValue } from "firebase-admin/firestore"
import { later } from "@domain/utils/days"
import { wakeAgent } from "@functions/agent/wakeAgent"
import { driverFor } from "@functions/channels/drivers"
import {
  composeChannel,
  newChannelId,
  readChannels,
  requireRoomForChannels,
} from "@functions/channels/newChannel"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

export const addPlaces: Handler<"addPlaces"> = async (runtime, { uid }, input) => {
  const { store, now } = runtime
  const { projectId } = input
  const identity = await driverFor("manual").identify(runtime, {})
  await store.db.runTransaction(async (transaction) => {
    const project = await transaction.get(store.doc(uid, "projects", projectId))
    requireRow("projects", project)
    const existing = await readChannels(transaction, store, uid, projectId)
    const added = input.channels
      .map(({ id, ...chosen }, index) =>
        // Channels are ordered by their creation, so each is a millisecond younger.
        composeChannel(
          identity,
          { ...chosen, id: newChannelId(projectId, id), projectId, type: "manual" },
          later(now(), index),
        ),
      )
      .filter((channel) => !existing.some(({ id }) => id === channel.id))
    if (added.length === 0) return
    requireRoomForChannels(existing.length + added.length)

    for (const channel of added) transaction.set(store.doc(uid, "channels", channel.id), channel)
    transaction.update(project.ref, {
      channelIds: FieldValue.arrayUnion(...added.map(({ id }) => id)),
    })
    wakeAgent(transaction, runtime, uid, projectId)
  })
  return {}
}
