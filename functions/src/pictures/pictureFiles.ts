import type { CollectionReference } from "firebase-admin/firestore"
import * as z from "zod"
import { idSchema } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import { activeAccount } from "@functions/platform/store/activeAccount"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"
import type { PictureSize } from "./addresses"

/** Of every stored picture. */
export const PICTURE_MEDIA_TYPE = "image/jpeg"

const COLLECTION = "pictureFiles"
const bytesSchema = z.custom<Buffer>(Buffer.isBuffer)

const pictureFileSchema = z.object({
  projectId: idSchema,
  key: z.string(),
  /** Each copy is removed when it expires. */
  full: bytesSchema.optional(),
  small: bytesSchema.optional(),
})
type PictureFile = z.infer<typeof pictureFileSchema>

/** The bytes, under the picture's id. They are kept apart so that no list reads them. */
export function pictureFiles(store: Store, uid: string): CollectionReference<PictureFile> {
  return privateCollection(store.account(uid), COLLECTION, pictureFileSchema)
}

/** The bytes that the picture's `sha256` is of, unless they have been removed. */
export async function readPictureBytes(
  { store }: Pick<Runtime, "store">,
  uid: string,
  pictureId: string,
): Promise<Buffer | undefined> {
  return (await pictureFiles(store, uid).doc(pictureId).get()).data()?.full
}

/** The file behind an address, with one of its copies. */
export async function findPictureFile(
  store: Store,
  key: string,
  size: PictureSize,
): Promise<PictureFile | undefined> {
  // eslint-disable-next-line no-restricted-properties -- across accounts; see `fieldOverrides`
  const withKey = store.db.collectionGroup(COLLECTION).where("key", "==", key)
  const [found] = (await withKey.select("projectId", "key", size).limit(1).get()).docs
  const account = found?.ref.parent.parent
  if (!found || !account) return undefined

  // A deletion takes effect at once, though its job removes the files later.
  const file = pictureFileSchema.parse(found.data())
  const [owner, project] = await store.db.getAll(
    account,
    store.doc(account.id, "projects", file.projectId),
  )
  return activeAccount(owner) && project?.exists ? file : undefined
}
