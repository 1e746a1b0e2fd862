import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { SitePage } from "@domain/sitePages"
import { addTask, completeTask, taskId } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { requireRow } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"

/** Marks the channel as refused and makes its one task, unless it was reconnected meanwhile. */
export async function addReconnectTask(
  runtime: Runtime,
  uid: string,
  stored: DocumentSnapshot,
): Promise<void> {
  const { id, name, projectId, state } = requireRow("channels", stored)
  if (state === "refused") return
  const project = await runtime.store.read(uid, "projects", projectId)
  if (!project) return

  const batch = runtime.store.db.batch()
  batch.update(stored.ref, { state: "refused" }, { lastUpdateTime: stored.updateTime })
  addTask(batch, runtime, uid, {
    kind: "reconnect",
    subjectId: id,
    project,
    title: translate((t) => t.channels.reconnectTask(name)),
    targetType: "web",
    targetId: "channels" satisfies SitePage,
  })
  await tryConditionalWrite(batch.commit())
}

/** For a channel that takes its token again, so that the owner has nothing left to do. */
export async function clearReconnectTask(
  runtime: Runtime,
  uid: string,
  { id, state }: Channel,
): Promise<void> {
  if (state !== "refused") return
  await completeTask(runtime, uid, taskId("reconnect", id))
  await tryConditionalWrite(runtime.store.doc(uid, "channels", id).update({ state: "connected" }))
}
