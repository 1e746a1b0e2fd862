import {
  collection,
  type Firestore,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  type QuerySnapshot,
  where,
} from "firebase/firestore"
import { describeList, type ListName, type ListParams, type ListRow } from "@domain/lists"
import { SECOND_MS } from "@domain/utils/days"
import { type Connection, parseValidRows } from "../server/connection"
import { ok } from "../server/outcome"
import { firebaseRequest } from "./firebaseRequest"

/** Snapshots also come from the cache for a moment while a healthy listener catches up. */
const CACHE_GRACE_MS = 5 * SECOND_MS

function rowsOf<Name extends ListName>(name: Name, { docs }: QuerySnapshot): ListRow<Name>[] {
  return parseValidRows(
    name,
    docs.map((doc) => ({ ...doc.data(), id: doc.id })),
  )
}

export function firestoreLists(
  firestore: Firestore,
  userId: string,
): Pick<Connection, "watch" | "read"> {
  function queryOf<Name extends ListName>(name: Name, params: ListParams<Name>): Query {
    const list = describeList(name, params)
    return query(
      collection(firestore, "users", userId, list.collection),
      ...(list.filters ?? []).map(([field, operator, value]) => where(field, operator, value)),
      ...(list.order ? [orderBy(...list.order)] : []),
      ...(list.limit ? [limit(list.limit)] : []),
    )
  }

  return {
    read: (name, params) =>
      firebaseRequest(async () => rowsOf(name, await getDocsFromServer(queryOf(name, params)))),

    watch(name, params, report) {
      let grace: ReturnType<typeof setTimeout> | undefined
      const stop = onSnapshot(
        queryOf(name, params),
        { includeMetadataChanges: true },
        (snapshot) => {
          // Offline, Firestore raises no error: it answers from its own cache, even an empty one.
          if (snapshot.metadata.fromCache) {
            grace ??= setTimeout(() => report({ kind: "unreachable" }), CACHE_GRACE_MS)
            return
          }
          clearTimeout(grace)
          grace = undefined
          report(ok(rowsOf(name, snapshot)))
        },
        (error) => {
          console.warn(`The listener of ${name} failed`, error)
          report({ kind: "faulty" })
        },
      )
      return () => {
        clearTimeout(grace)
        stop()
      }
    },
  }
}
