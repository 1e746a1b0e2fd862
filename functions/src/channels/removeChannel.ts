import { FieldValue } from "firebase-admin/firestore"
import { endOpenDrafts } from "../drafts/channelDrafts"
import { addActivity } from "../feed/activity"
import { taskId } from "../feed/tasks"
import type { Handler } from "../operations/handler"
import { wins } from "../runtime/races"
import { credentialsOf } from "./credentials"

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
  addActivity(batch, runtime, uid, {
    event: `removed ${channelId}`,
    project,
    summary: {
      de: `Kanal ${channel.name} entfernt. Seine offenen Entwürfe werden nicht veröffentlicht.`,
      en: `Removed the channel ${channel.name}. Its open drafts won't be published.`,
    },
  })
  await wins(batch.commit())
  return {}
}
