import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Channel } from "@domain/channel"
import type { SitePage } from "@domain/sitePages"
import { addTask, completeTask, taskId } from "../feed/tasks"
import { wins } from "../runtime/races"
import type { Runtime } from "../runtime/runtime"
import { requireRow } from "../runtime/store"

/** Marks the channel as refused and makes its one task, unless it was reconnected meanwhile. */
export async function askToReconnect(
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
    title: { de: `${name} neu verbinden`, en: `Reconnect ${name}` },
    targetType: "web",
    targetId: "channels" satisfies SitePage,
  })
  await wins(batch.commit())
}

/** For a channel that takes its token again, so that the owner has nothing left to do. */
export async function withdrawReconnect(
  runtime: Runtime,
  uid: string,
  { id, state }: Channel,
): Promise<void> {
  if (state !== "refused") return
  await completeTask(runtime, uid, taskId("reconnect", id))
  await wins(runtime.store.doc(uid, "channels", id).update({ state: "connected" }))
}
