import { type DocumentReference, FieldValue } from "firebase-admin/firestore"
import * as z from "zod"
import { draftSchema } from "@domain/draft"
import { countSchema, daySchema, idSchema, instantSchema, languageSchema } from "@domain/values"
import { validatorsSchema } from "@functions/channels/feeds/validators"
import { requestJob } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store, Writer } from "@functions/platform/store/store"

/** A copy of what a poll needs of the project and its channels, so that it reads none of them. */
const targetsSchema = z.object({
  /** It holds for this day, and until the project is woken again. */
  day: daySchema,
  wakes: countSchema,
  timeZone: z.string(),
  language: languageSchema,
  ownNames: z.array(z.string()),
  hashtags: z.array(z.string()),
  /** Of the channels on which mentions and hashtags are read. */
  channelIds: z.array(idSchema),
  forums: z.array(z.object({ id: idSchema, name: z.string(), feed: z.string() })),
})
export type Targets = z.infer<typeof targetsSchema>

const feedStateSchema = z.object({
  channelId: idSchema,
  url: z.string(),
  readAt: instantSchema,
  validators: validatorsSchema,
  /** The entries of the last reading, as hashes. */
  seen: z.array(z.string()),
  /** Kept for when there is room, since an unchanged feed doesn't bring them again. */
  questions: z.array(draftSchema.shape.sourcePost.unwrap()),
  brokenSince: instantSchema.optional(),
})
export type FeedState = z.infer<typeof feedStateSchema>

const aPost = z.object({ id: z.string(), day: daySchema, direct: z.boolean() })

export const watchStateSchema = z.object({
  projectId: idSchema,
  wakes: countSchema.default(0),
  targets: targetsSchema.optional(),
  feeds: z.array(feedStateSchema).default([]),
  /** The posts that the model has seen lately. `author` is a hash. */
  evaluated: z.array(aPost.extend({ author: z.string().optional() })).default([]),
  /** Those that it was not shown: for that day, or at all. */
  unread: z.array(aPost.extend({ channelId: idSchema, forGood: z.boolean() })).default([]),
  /** Until then, posts that aren't addressed to the business are passed over. */
  noRoomUntil: instantSchema.optional(),
})
export type WatchState = z.infer<typeof watchStateSchema>

export function watchRef(
  store: Store,
  uid: string,
  projectId: string,
): DocumentReference<WatchState> {
  return privateCollection(store.account(uid), "replyWatches", watchStateSchema).doc(projectId)
}

/** Has the project's mentions read now, with its channels and hashtags as they are then. */
export function wakeReplies(
  writer: Writer,
  { store, now }: Pick<Runtime, "store" | "now">,
  uid: string,
  projectId: string,
): void {
  writer.set(
    watchRef(store, uid, projectId),
    { projectId, wakes: FieldValue.increment(1) },
    { merge: true },
  )
  requestJob(writer, store, { uid, kind: "replies", targetId: projectId }, now())
}
