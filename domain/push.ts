import * as z from "zod"
import { type Draft, isStopped } from "./draft"
import type { SeenRevision } from "./operations/drafts"
import { idSchema, instantSchema } from "./values"

/** The categories of the notifications that carry Approve, for one draft and for several. */
export const NOTIFICATION_CATEGORY = "approvableDraft"
export const STORY_CATEGORY = "approvableStory"

const QUIET_HOURS = { from: "21:00", until: "07:00" }

const revisionSchema = z.object({ draftId: idSchema, revision: z.int() })

const announcementSchema = revisionSchema.partial().extend({
  /** Random, so it tells servers apart as well as users. */
  userId: idSchema,
  /** A notification takes the place of an earlier one with its id. Without one, that is `draftId`. */
  id: z.string().optional(),
  /** Without one, it is about a draft that waits. */
  kind: z.enum(["problem", "reminder", "notice"]).optional().catch("notice"),
  /** The story's other drafts that it is about. */
  siblings: z.array(revisionSchema).optional(),
  heading: z.string(),
  text: z.string(),
  approvable: z.boolean(),
  /** A notification may be pressed hours later, when its draft has turned late. */
  scheduledAt: instantSchema.optional(),
})
export type Announcement = z.infer<typeof announcementSchema>

export function notificationId({ id, draftId = "" }: Announcement): string {
  return id ?? draftId
}

export function categoryOf({ approvable, siblings }: Announcement): string | undefined {
  if (!approvable) return undefined
  return siblings?.length ? STORY_CATEGORY : NOTIFICATION_CATEGORY
}

/** The fields that name these drafts, as they are now. */
export function aboutDrafts(
  drafts: Pick<Draft, "id" | "revision">[],
): Pick<Announcement, "draftId" | "revision" | "siblings"> {
  const [first, ...siblings] = drafts.map(({ id, revision }) => ({ draftId: id, revision }))
  return { ...first, ...(siblings.length > 0 && { siblings }) }
}

export function announcedDrafts({
  draftId,
  revision = 0,
  siblings = [],
}: Announcement): SeenRevision[] {
  return draftId ? [{ draftId, revision }, ...siblings] : []
}

/** Whether a draft still needs what the notification asks the owner for. */
export function isOutstanding(
  { kind }: Pick<Announcement, "kind">,
  draft: Draft | undefined,
): boolean {
  switch (kind) {
    case undefined:
      return draft?.status === "waiting"
    case "reminder":
      return draft?.status === "approved"
    case "problem":
      return (
        draft?.status === "approved" ||
        (draft?.status === "failed" && !isStopped(draft) && !draft.dismissed && !draft.redraftedAs)
      )
    case "notice":
      return true
  }
}

/** `clock` is the phone's, as `HH:mm`. */
export function isQuietAt(clock: string): boolean {
  return clock >= QUIET_HOURS.from || clock < QUIET_HOURS.until
}

// An app that knows no stories would approve only the first draft. So a story's Approve travels in
// a field, as it does in a category, that such an app ignores.
const travellingSchema = announcementSchema
  .extend({ storyApprovable: z.boolean().optional() })
  .transform(({ storyApprovable = false, ...announcement }) => ({
    ...announcement,
    approvable: announcement.approvable || storyApprovable,
  }))

/** A notification's custom data. It is text, which no platform converts on the way. */
export function announcementData(announcement: Announcement): { announcement: string } {
  const forStory = categoryOf(announcement) === STORY_CATEGORY
  const travelling = {
    ...announcement,
    ...(forStory && { approvable: false, storyApprovable: true }),
  }
  return { announcement: JSON.stringify(travelling) }
}

const customDataSchema = z.object({ announcement: z.string() })

export function readAnnouncement(data: unknown): Announcement | undefined {
  try {
    return travellingSchema.parse(JSON.parse(customDataSchema.parse(data).announcement))
  } catch {
    return undefined
  }
}
