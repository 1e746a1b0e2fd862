import { FieldValue } from "firebase-admin/firestore"
import { wakeAgent } from "@functions/agent/wakeAgent"
import { credentialsOf } from "@functions/channels/credentials"
import { addActivity } from "@functions/feed/activity"
import { taskId } from "@functions/feed/tasks"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { translate } from "@functions/platform/texts"
import { endOpenDrafts } from "@functions/publishing/endOpenDrafts"
import type { Handler } from "./handler"

export const removeChannel: Handler<"removeChannel"> = async (runtime, { uid }, { channelId }) => {
  const { store } = runtime
  const channel = await store.require(uid, "channels", channelId)
  const project = await store.require(uid, "projects", channel.projectId)
  // The drafts come first, so that a call that broke off can be repeated.
  await endOpenDrafts(runtime, uid, project, channel)

  const slots = await store.find(uid, "planItems", {
    filters: [
      ["channelId", "==", channelId],
      ["status", "==", "planned"],
    ],
  })
  const batch = store.db.batch()
  for (const { id, draftId } of slots) if (!draftId) batch.delete(store.doc(uid, "planItems", id))
  batch.delete(store.doc(uid, "channels", channelId))
  batch.delete(credentialsOf(store, uid).doc(channelId))
  batch.delete(store.doc(uid, "tasks", taskId("reconnect", channelId)))
  batch.update(store.doc(uid, "projects", project.id), {
    channelIds: FieldValue.arrayRemove(channelId),
  })
  wakeAgent(batch, runtime, uid, project.id)
  addActivity(batch, runtime, uid, {
    event: `removed ${channelId}`,
    project,
    summary: translate((t) => t.channels.removed(channel.name)),
  })
  await tryConditionalWrite(batch.commit())
  // A draft may have been added until that write.
  await endOpenDrafts(runtime, uid, project, channel)
  return {}
}
