import type { DocumentReference } from "firebase-admin/firestore"
import * as z from "zod"
import { idSchema, instantSchema } from "@domain/values"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store } from "@functions/platform/store/store"

const sendRecordSchema = z.object({
  projectId: idSchema,
  sendingSince: instantSchema.optional(),
  stoppedAt: instantSchema.optional(),
})
export type SendRecord = z.infer<typeof sendRecordSchema>

/**
 * Says that a draft's sending began or was stopped. Importing a backup brings the draft back as it
 * was, but leaves this newer document alone.
 */
export function sendRecordRef(
  store: Store,
  uid: string,
  draftId: string,
): DocumentReference<SendRecord> {
  return privateCollection(store.account(uid), "sendRecords", sendRecordSchema).doc(draftId)
}
