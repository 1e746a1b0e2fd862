import { type Attachments, type Media, mediaSchema } from "@domain/picture"
import { loadedPicture, type LoadedPicture, loadPicture } from "@functions/pictures/loadPictures"
import { PICTURE_MEDIA_TYPE, readPictureBytes } from "@functions/pictures/pictureFiles"
import type { Runtime } from "@functions/platform/runtime"

export interface Attachment extends Media {
  url: string
}

export function listAttachments({ mediaUrls, media }: Attachments): Attachment[] {
  return mediaUrls.map((url, index) => ({ alt: "", sha256: "", ...media[index], url }))
}

export function joinAttachments(attachments: Attachment[]): Attachments {
  return {
    mediaUrls: attachments.map(({ url }) => url),
    media: attachments.map((attachment) => mediaSchema.parse(attachment)),
  }
}

/** A stored picture's bytes, or for one of format 1 whatever its outside address serves now. */
export async function loadAttachment(
  runtime: Runtime,
  uid: string,
  { pictureId, url, alt }: Attachment,
): Promise<LoadedPicture | "gone" | "unavailable"> {
  if (!pictureId) return loadPicture(runtime, { url, alt })
  const content = await readPictureBytes(runtime, uid, pictureId)
  return content ? loadedPicture({ url, alt }, PICTURE_MEDIA_TYPE, content) : "gone"
}

/** For a new draft that takes over these pictures: those that still exist, as they are now. */
export async function currentAttachments(
  runtime: Runtime,
  uid: string,
  earlier: Attachments,
): Promise<Attachments> {
  const current = listAttachments(earlier).map(async (attachment) => {
    const loaded = await loadAttachment(runtime, uid, attachment)
    if (loaded === "gone") return []
    return loaded === "unavailable" ? attachment : { ...attachment, sha256: loaded.sha256 }
  })
  return joinAttachments((await Promise.all(current)).flat())
}
