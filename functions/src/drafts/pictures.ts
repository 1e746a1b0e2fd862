import { createHash } from "node:crypto"
import type { Draft } from "@domain/draft"
import type { Picture } from "../channels/driver"
import { ChannelProblem, orProblem } from "../channels/problem"
import type { Runtime } from "../runtime/runtime"
import { FetchFailure, guardedFetch, MEGABYTE } from "../web/guardedFetch"

const MOST_PICTURES = 4
const LARGEST_PICTURE = 8 * MEGABYTE
/** What both the phones and Mastodon can show. */
const MEDIA_TYPE = /^image\/(jpeg|png|gif|webp)\b/

export type PictureLink = Pick<Picture, "url" | "alt">

export function pictureLinks({ mediaUrls, media }: Draft): PictureLink[] {
  return mediaUrls.map((url, index) => ({ url, alt: media[index]?.alt ?? "" }))
}

/** For a new draft, which does without the pictures that can't be loaded. */
export async function loadAvailablePictures(
  runtime: Runtime,
  links: PictureLink[],
): Promise<Picture[]> {
  const loaded = await Promise.all(
    links.slice(0, MOST_PICTURES).map((link) => orProblem(loadPicture(runtime, link))),
  )
  return loaded.flatMap((picture) => (picture instanceof ChannelProblem ? [] : picture))
}

/** For publishing: every picture, with the content that it had when the draft was made. */
export function loadApprovedPictures(runtime: Runtime, draft: Draft): Promise<Picture[]> {
  return Promise.all(
    pictureLinks(draft).map(async (link, index) => {
      const picture = await loadPicture(runtime, link)
      if (picture.sha256 !== draft.media[index]?.sha256) throw new ChannelProblem("pictureChanged")
      return picture
    }),
  )
}

async function loadPicture(runtime: Runtime, { url, alt }: PictureLink): Promise<Picture> {
  const { ok, status, headers, body } = await guardedFetch(runtime, url, {
    maxBytes: LARGEST_PICTURE,
  }).catch((error: unknown) => {
    if (!(error instanceof FetchFailure)) throw error
    const forGood = error.kind === "blocked" || error.kind === "tooLarge"
    throw new ChannelProblem(forGood ? "pictureGone" : "unavailable")
  })
  if (status === 429 || status >= 500) throw new ChannelProblem("unavailable")

  const mediaType = headers.get("content-type")?.toLowerCase().match(MEDIA_TYPE)?.[0]
  if (!ok || !mediaType) throw new ChannelProblem("pictureGone")
  const sha256 = createHash("sha256").update(body).digest("hex")
  return { url, alt, mediaType, sha256, content: body }
}
