import type { CollectionReference } from "firebase-admin/firestore"
import * as z from "zod"
import type { QueryShape } from "@domain/utils/query"
import { idSchema, instantSchema } from "@domain/values"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store, Writer } from "@functions/platform/store/store"

const rewriteRequestSchema = z.object({
  draftId: idSchema,
  projectId: idSchema,
  wish: z.string(),
  /** The story's other drafts that wait for the same rewrite. */
  siblingIds: z.array(idSchema).optional(),
  createdAt: instantSchema,
})
export type RewriteRequest = z.infer<typeof rewriteRequestSchema>

/** No client can read these. They outlast their rewrite, since the agent learns from them. */
function rewriteRequestsOf(store: Store, uid: string): CollectionReference<RewriteRequest> {
  return privateCollection(store.account(uid), "rewriteRequests", rewriteRequestSchema)
}

export function addRewriteRequest(
  writer: Writer,
  store: Store,
  uid: string,
  request: RewriteRequest,
): void {
  writer.set(rewriteRequestsOf(store, uid).doc(), request, {})
}

/** The request that a rewriting draft is waiting on. */
export async function latestRewriteRequest(
  store: Store,
  uid: string,
  draftId: string,
): Promise<RewriteRequest | undefined> {
  const shape: QueryShape = { filters: [["draftId", "==", draftId]] }
  const { docs } = await store.query(rewriteRequestsOf(store, uid), shape).get()
  const [latest] = docs.sort((a, b) => b.createTime.toMillis() - a.createTime.toMillis())
  return latest?.data()
}

/** A project's latest requests, newest first. */
export async function recentRewriteRequests(
  store: Store,
  uid: string,
  projectId: string,
  limit: number,
): Promise<RewriteRequest[]> {
  const { docs } = await store
    .query(rewriteRequestsOf(store, uid), {
      filters: [["projectId", "==", projectId]],
      order: ["createdAt", "desc"],
      limit,
    })
    .get()
  return docs.map((request) => request.data())
}
