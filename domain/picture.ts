import * as z from "zod"
import { orUnknown } from "./utils/forwardCompatible"
import { countSchema, idSchema, instantSchema } from "./values"

export const MOST_PICTURES = 4
export const LARGEST_PICTURE_BYTES = 8 * 1024 * 1024
export const MOST_PIXELS = 50_000_000
/** The longer side of a stored picture, and of what a phone sends. */
export const PICTURE_SIDE = 1440
export const LONGEST_ALT = 500
export const LONGEST_POSTER_WORDS = 120

export const posterLayoutSchema = z.enum(["plain", "centered", "band"])
export type PosterLayout = z.infer<typeof posterLayoutSchema>

/** What lists show of a picture. Its bytes are stored apart, and never change. */
export const pictureSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  origin: orUnknown(z.enum(["photo", "website", "poster"])),
  url: z.string(),
  smallUrl: z.string(),
  width: countSchema,
  height: countSchema,
  /** Of the bytes at `url`. */
  sha256: z.string(),
  /** Its description. A poster's is its words. */
  alt: z.string(),
  poster: z.object({ words: z.string(), layout: posterLayoutSchema.catch("plain") }).optional(),
  inLibrary: z.boolean(),
  /** The agent takes only a picture that is in the library and has this set. */
  agentMayUse: z.boolean(),
  /** Where on the website it was found. */
  sourceUrl: z.string().optional(),
  /** When a draft or a message last took it. */
  usedAt: instantSchema.optional(),
  createdAt: instantSchema,
})
export type Picture = z.infer<typeof pictureSchema>

/** A picture on a draft or a message. One of format 1 lies outside, and has no `pictureId`. */
export const mediaSchema = pictureSchema
  .pick({ smallUrl: true, width: true, height: true, poster: true })
  .partial()
  .extend({ pictureId: idSchema.optional(), alt: z.string(), sha256: z.string() })
export type Media = z.infer<typeof mediaSchema>

export interface Attachments {
  mediaUrls: string[]
  media: Media[]
}

export function attachmentsOf(pictures: Picture[]): Attachments {
  return {
    mediaUrls: pictures.map(({ url }) => url),
    media: pictures.map((picture) => mediaSchema.parse({ ...picture, pictureId: picture.id })),
  }
}

/** What `reviseDraft` takes in `pictureIds` to keep a picture that the draft already has. */
export function mediaId({ pictureId, sha256 }: Media): string {
  return pictureId ?? sha256
}
