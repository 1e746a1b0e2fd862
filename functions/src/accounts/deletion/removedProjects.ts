import type { CollectionReference } from "firebase-admin/firestore"
import type * as z from "zod"
import { projectSchema } from "@domain/project"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"

const removedProjectSchema = projectSchema.pick({ siteKey: true })

/** Holds a deleted project's `siteKey` until its visits are erased. */
export function removedProjects(
  store: Store,
  uid: string,
): CollectionReference<z.infer<typeof removedProjectSchema>> {
  return privateCollection(store.account(uid), "removedProjects", removedProjectSchema)
}
