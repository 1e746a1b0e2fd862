import type { DocumentReference } from "firebase-admin/firestore"
import type { Picture } from "@domain/picture"
import { Refusal } from "@domain/refusal"
import { isInScope } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import type { Store } from "@functions/platform/store/store"

/** The pictures in the order given, each once. They must be this project's, or with "all" the owner's. */
export function requirePictures(
  store: Store,
  uid: string,
  projectId: string,
  ids: string[],
): Promise<Picture[]> {
  return Promise.all(
    [...new Set(ids)].map(async (id) => {
      const picture = await store.read(uid, "pictures", id)
      if (picture && isInScope(picture.projectId, projectId)) return picture
      const details = { reason: "notFound", field: "pictureIds" } as const
      throw new Refusal(`There is no ${id} among this project's pictures`, details)
    }),
  )
}

/** Keeps the pictures from expiring while they are attached, and fails the batch if one is gone. */
export function markPicturesUsed(
  batch: { update: (ref: DocumentReference, fields: Pick<Picture, "usedAt">) => unknown },
  { store, now }: Pick<Runtime, "store" | "now">,
  uid: string,
  ids: string[],
): void {
  const usedAt = now().toISOString()
  for (const id of new Set(ids)) batch.update(store.doc(uid, "pictures", id), { usedAt })
}

/** What the agent may take, the longest unused first. */
export async function usablePictures(
  store: Store,
  uid: string,
  projectId: string,
): Promise<Picture[]> {
  const pictures = await store.find(uid, "pictures", {
    filters: [
      ["projectId", "==", projectId],
      ["inLibrary", "==", true],
      ["agentMayUse", "==", true],
    ],
  })
  return pictures.sort((one, other) => (one.usedAt ?? "").localeCompare(other.usedAt ?? ""))
}
