import { LARGEST_PICTURE_BYTES, LONGEST_ALT, type Picture } from "@domain/picture"
import { Refusal } from "@domain/refusal"
import { FetchFailure, guardedFetch } from "@functions/platform/http/guardedFetch"
import type { Runtime } from "@functions/platform/runtime"
import { clip } from "@functions/platform/text"
import type { PictureCopies } from "./cleanPicture"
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

/** An `unavailable` picture may load later. */
async function loadWebsitePicture(
  runtime: Runtime,
  url: string,
): Promise<PictureCopies | "unsuitable" | "unavailable"> {
  try {
    const options = { maxBytes: LARGEST_PICTURE_BYTES, headers: { accept: ACCEPT } }
    const { ok, status, body } = await guardedFetch(runtime, url, options)
    if (!ok) return status === 429 || status >= 500 ? "unavailable" : "unsuitable"
    // Loaded here, so that a job which meets no picture doesn't load sharp.
    const copies = await (await import("./cleanPicture")).cleanPicture(body)
    return suitsAPost(copies.full) ? copies : "unsuitable"
  } catch (error) {
    if (error instanceof Refusal) return "unsuitable"
    if (!(error instanceof FetchFailure)) throw error
    return error.kind === "tooLarge" || error.kind === "blocked" ? "unsuitable" : "unavailable"
  }
}

/** Whether its real pixels suit a post, or undefined where it can't be loaded just now. */
export async function judgeWebsitePicture(
  runtime: Runtime,
  url: string,
): Promise<boolean | undefined> {
  const loaded = await loadWebsitePicture(runtime, url)
  return loaded === "unavailable" ? undefined : loaded !== "unsuitable"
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
  const copies = await loadWebsitePicture(runtime, url)
  if (typeof copies === "string") return undefined

  const id = idByContent(projectId, copies)
  const entry = { id, projectId, alt: clip(alt, LONGEST_ALT), sourceUrl: url, inLibrary }
  try {
    const picture = await storePicture(runtime, uid, { ...entry, origin: "website" }, copies)
    if (picture.inLibrary) await retireEarlierVersions(runtime, uid, picture)
    return picture.agentMayUse ? picture : undefined
  } catch (error) {
    if (error instanceof Refusal) return undefined
    throw error
  }
}
