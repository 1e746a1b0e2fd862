import { createHash, randomUUID } from "node:crypto"
import type { Picture } from "@domain/picture"
import { stableId } from "@functions/platform/hashing"
import { allowanceUsedUp } from "@functions/platform/limits/allowances"
import type { Runtime } from "@functions/platform/runtime"
import { readActiveAccount } from "@functions/platform/store/activeAccount"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import type { Store } from "@functions/platform/store/store"
import { newPictureKey, pictureAddresses } from "./addresses"
import type { PictureCopies } from "./cleanPicture"
import { requestExpiry } from "./expirePicturesJob"
import { pictureFiles } from "./pictureFiles"

type Entry = Pick<Picture, "projectId" | "origin" | "alt" | "inLibrary"> &
  Partial<Pick<Picture, "id" | "agentMayUse" | "poster" | "sourceUrl">>

function sha256Of({ full }: PictureCopies): string {
  return createHash("sha256").update(full.bytes).digest("hex")
}

/** The same content gets the same id, so that it is stored and counted once. */
export function idByContent(projectId: string, copies: PictureCopies): string {
  return stableId(projectId, sha256Of(copies))
}

/** Refuses where the account has no room for this many further pictures. */
export async function requireRoom(store: Store, uid: string, further: number): Promise<void> {
  const [account, stored] = await Promise.all([
    readActiveAccount(store, uid),
    store.collection(uid, "pictures").count().get(),
  ])
  const limit = account?.allowances.pictures ?? 0
  if (stored.data().count + further > limit) throw allowanceUsedUp("pictures", limit)
}

/** Where the entry has an id that is taken, the picture that has it is returned instead. */
export async function storePicture(
  runtime: Runtime,
  uid: string,
  entry: Entry,
  copies: PictureCopies,
): Promise<Picture> {
  const { store, now } = runtime
  const { id = randomUUID(), projectId } = entry
  const { full, small } = copies
  const [rowRef, fileRef] = [store.doc(uid, "pictures", id), pictureFiles(store, uid).doc(id)]
  const [existing, earlierFile] = entry.id
    ? await Promise.all([store.read(uid, "pictures", id), fileRef.get()])
    : []
  if (existing) return existing

  // One that had expired gets its addresses back, since old posts still show its small copy.
  const earlier = earlierFile?.data()
  const key = earlier?.key ?? newPictureKey()
  const picture: Picture = {
    agentMayUse: true,
    ...entry,
    id,
    ...pictureAddresses(runtime, key),
    width: full.width,
    height: full.height,
    sha256: sha256Of(copies),
    createdAt: now().toISOString(),
  }
  const batch = store.db.batch()
  batch.create(rowRef, picture)
  batch.set(fileRef, { projectId, key, full: full.bytes, small: small.bytes })
  if (!picture.inLibrary) requestExpiry(batch, runtime, uid, id)
  if (!(await tryConditionalWrite(batch.commit()))) return store.require(uid, "pictures", id)

  // Counted after the write, so that racing calls can't pass the allowance together.
  await requireRoom(store, uid, 0).catch(async (error: unknown) => {
    const undo = store.db.batch().delete(rowRef)
    await (earlier ? undo.set(fileRef, earlier) : undo.delete(fileRef)).commit()
    throw error
  })
  return picture
}
