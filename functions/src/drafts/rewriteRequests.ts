import type { CollectionReference } from "firebase-admin/firestore"
import type { QueryShape } from "@domain/query"
import type { Store, Writer } from "../runtime/store"

export interface RewriteRequest {
  draftId: string
  projectId: string
  wish: string
  createdAt: string
}

/** No client can read these. They outlast their rewrite, since the agent learns from them. */
function rewriteRequestsOf(store: Store, uid: string): CollectionReference {
  return store.account(uid).collection("rewriteRequests")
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
  return latest?.data() as RewriteRequest | undefined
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
  return docs.map((request) => request.data() as RewriteRequest)
}
