import { z } from "zod"
import { approvableAtAGlance } from "./approval"
import type { Draft, DraftKind } from "./draft"
import { previewOf } from "./preview"
import { idSchema, instantSchema, type Language, type Translations } from "./values"

/** The category of the notifications that carry the Approve action. */
export const NOTIFICATION_CATEGORY = "approvableDraft"

const announcementSchema = z.object({
  /** Random, so it tells servers apart as well as users. */
  userId: idSchema,
  draftId: idSchema,
  revision: z.int(),
  heading: z.string(),
  text: z.string(),
  approvable: z.boolean(),
  /** A notification may be pressed hours later, when its draft has turned late. */
  scheduledAt: instantSchema.optional(),
})
export type Announcement = z.infer<typeof announcementSchema>

export interface AnnouncementContext {
  userId: string
  projectName: string
  language: Language
  approveInline: boolean
  now: Date
}

const HEADINGS: Record<DraftKind, Translations> = {
  post: { de: "Neuer Entwurf", en: "New draft" },
  community: { de: "Neuer Entwurf", en: "New draft" },
  reply: { de: "Neuer Antwortentwurf", en: "New reply draft" },
}

/**
 * A push holds 4,096 bytes. Ids and keys take up to 600, and on iOS the heading and the text
 * travel twice: in the alert and in the custom data.
 */
const BYTES_FOR_WORDS = (4096 - 600) / 2

/** The size inside JSON inside JSON, with the characters that the gateway writes as `\uXXXX`. */
function bytesInTransit(words: string): number {
  const escaped = JSON.stringify(JSON.stringify(words)).slice(3, -3)
  return new TextEncoder().encode(escaped.replace(/[<>&\u2028\u2029]/g, "\\u0000")).length
}

function previewWithin(text: string, bytes: number): string {
  let room = bytes - bytesInTransit("…")
  return previewOf(text, (character) => (room -= bytesInTransit(character)) >= 0)
}

/** What a notification says about a new draft, whether the server or the app raises it. */
export function announcementFor(draft: Draft, context: AnnouncementContext): Announcement {
  const { userId, projectName, language, approveInline, now } = context
  const heading = [HEADINGS[draft.kind][language], projectName, draft.channel].join(" · ")
  const text = previewWithin(draft.text, BYTES_FOR_WORDS - bytesInTransit(heading))
  const showsAll = text === draft.text && draft.mediaUrls.length === 0
  return {
    userId,
    draftId: draft.id,
    revision: draft.revision,
    heading,
    text,
    approvable: approveInline && showsAll && approvableAtAGlance(draft, now),
    scheduledAt: draft.scheduledAt,
  }
}

/** A notification's custom data. It is text, which no platform converts on the way. */
export function announcementData(announcement: Announcement): { announcement: string } {
  return { announcement: JSON.stringify(announcement) }
}

const customDataSchema = z.object({ announcement: z.string() })

export function readAnnouncement(data: unknown): Announcement | undefined {
  try {
    return announcementSchema.parse(JSON.parse(customDataSchema.parse(data).announcement))
  } catch {
    return undefined
  }
}
