import { createHash } from "node:crypto"
import { LARGEST_PICTURE_BYTES } from "@domain/picture"
import { FetchFailure, guardedFetch } from "@functions/platform/http/guardedFetch"
import type { Runtime } from "@functions/platform/runtime"

/** What both the phones and Mastodon can show. */
const MEDIA_TYPE = /^image\/(jpeg|png|gif|webp)\b/

export interface LoadedPicture {
  url: string
  alt: string
  mediaType: string
  sha256: string
  content: Buffer
}

export type PictureLink = Pick<LoadedPicture, "url" | "alt">

/** For drafts of format 1, whose pictures lie outside. An `unavailable` picture may load later, a `gone` one won't. */
export async function loadPicture(
  runtime: Runtime,
  { url, alt }: PictureLink,
): Promise<LoadedPicture | "gone" | "unavailable"> {
  const answer = await guardedFetch(runtime, url, { maxBytes: LARGEST_PICTURE_BYTES }).catch(
    (error: unknown) => {
      if (!(error instanceof FetchFailure)) throw error
      return error.kind === "blocked" || error.kind === "tooLarge" ? "gone" : "unavailable"
    },
  )
  if (typeof answer === "string") return answer
  const { ok, status, headers, body } = answer
  if (status === 429 || status >= 500) return "unavailable"
  const mediaType = headers.get("content-type")?.toLowerCase().match(MEDIA_TYPE)?.[0]
  if (!ok || !mediaType) return "gone"
  return loadedPicture({ url, alt }, mediaType, body)
}

export function loadedPicture(
  link: PictureLink,
  mediaType: string,
  content: Buffer,
): LoadedPicture {
  return { ...link, mediaType, content, sha256: createHash("sha256").update(content).digest("hex") }
}
