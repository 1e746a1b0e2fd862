import type { Timestamp } from "firebase-admin/firestore"
import { DAY_MS, later } from "@domain/utils/days"
import { migrateDocument, type Migration } from "./migration"

const LIFETIME_MS = 90 * DAY_MS

/** Each own-server session was a document. The account now lists them, and the documents expire. */
export const moveSessions: Migration = async ({ store }, uid) => {
  const ref = store.account(uid)
  const [account, password, documents] = await Promise.all([
    ref.get(),
    ref.collection("passwords").doc("current").get(),
    ref.collection("sessions").get(),
  ])
  const sessions = documents.docs
    .filter((session) => session.get("passwordSalt") === password.get("salt"))
    .map((session) => {
      const expiresAt: Timestamp = session.get("expiresAt")
      const renewedAt = later(expiresAt.toDate(), -LIFETIME_MS).toISOString()
      return [session.id, { openedWith: "password", renewedAt }]
    })
  await migrateDocument(account, (stored) =>
    stored.sessions ? undefined : { sessions: Object.fromEntries(sessions) },
  )
}
