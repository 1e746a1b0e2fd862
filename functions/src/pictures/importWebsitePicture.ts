import { LARGEST_PICTURE_BYTES, LONGEST_ALT, type Picture } from "@domain/picture"
import { Refusal } from "@domain/refusal"
import { FetchFailure, guardedFetch } from "@functions/platform/http/guardedFetch"
import type { Runtime } from "@functions/platform/runtime"
import { clip } from "@functions/platform/text"
import { declinedPicture } from "./declinedPictures"
import { requestExpiry } from "./expirePicturesJob"
import { idByContent, storePicture } from "./storePicture"

/** Icons and blurred placeholders are smaller, and banners and dividers more oblong. */
const SHORTEST_SIDE = 300
const WIDEST_RATIO = 3
/** Without it, an image CDN may answer with AVIF. */
const ACCEPT = "image/jpeg, image/png, image/webp, image/gif"

interface WebsitePicture {
  url: string
  alt: string
  /** False for one that belongs to a single post, as an article's does. */
  inLibrary?: boolean
}

function suitsAPost({ width, height }: Pick<Picture, "width" | "height">): boolean {
  const shorter = Math.min(width, height)
  return shorter >= SHORTEST_SIDE && Math.max(width, height) <= shorter * WIDEST_RATIO
}

/** An address that now gives other bytes keeps one place in the library. */
async function retireEarlierVersions(
  runtime: Runtime,
  uid: string,
  picture: Picture,
): Promise<void> {
  const { store } = runtime
  const versions = await store.find(uid, "pictures", {
    filters: [
      ["projectId", "==", picture.projectId],
      ["sourceUrl", "==", picture.sourceUrl ?? ""],
      ["inLibrary", "==", true],
    ],
  })
  for (const { id } of versions.filter(({ id }) => id !== picture.id)) {
    const batch = store.db.batch().update(store.doc(uid, "pictures", id), { inLibrary: false })
    requestExpiry(batch, runtime, uid, id)
    await batch.commit()
  }
}

/**
 * Stores a picture of the owner's website. There is none where it can't be loaded, doesn't suit a
 * post, has no room in the allowance, or is one that the owner doesn't want used.
 */
export async function importWebsitePicture(
  runtime: Runtime,
  uid: string,
  projectId: string,
  { url, alt, inLibrary = true }: WebsitePicture,
): Promise<Picture | undefined> {
  if ((await declinedPicture(runtime.store, uid, projectId, url).get()).exists) return undefined
  try {
    const options = { maxBytes: LARGEST_PICTURE_BYTES, headers: { accept: ACCEPT } }
    const { ok, body } = await guardedFetch(runtime, url, options)
    if (!ok) return undefined
    const copies = await (await import("./cleanPicture")).cleanPicture(body)
    if (!suitsAPost(copies.full)) return undefined

    const id = idByContent(projectId, copies)
    const entry = { id, projectId, alt: clip(alt, LONGEST_ALT), sourceUrl: url, inLibrary }
    const picture = await storePicture(runtime, uid, { ...entry, origin: "website" }, copies)
    if (picture.inLibrary) await retireEarlierVersions(runtime, uid, picture)
    return picture.agentMayUse ? picture : undefined
  } catch (error) {
    if (error instanceof FetchFailure || error instanceof Refusal) return undefined
    throw error
  }
}
