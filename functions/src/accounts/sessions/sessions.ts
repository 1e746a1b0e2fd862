import { isDeepStrictEqual } from "node:util"
import type { Account, SessionRecord } from "@domain/account"
import { Refusal } from "@domain/refusal"
import { DAY_MS, later } from "@domain/utils/days"
import { readCurrentAccount } from "@functions/platform/migrations/readCurrentAccount"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { changeMarksRef } from "./changeMarks"

const LONGEST_IDLE_MS = 90 * DAY_MS
/** A further sign-in ends the one that was renewed longest ago. */
export const MOST_SESSIONS = 100

export interface Session {
  uid: string
  sessionId: string
}

type Entry = [sessionId: string, record: SessionRecord]

interface ChangedSessions {
  account: Account
  anyEnded: boolean
}

export function signedOut(): Refusal {
  return new Refusal("The token is missing, wrong or no longer valid", { reason: "signedOut" })
}

export function isLive(account: Account, sessionId: string | undefined, now: Date): boolean {
  if (sessionId === undefined) return account.signedOutEverywhereAt === undefined
  const session = account.sessions[sessionId]
  if (!session) return false
  // Firebase renews a hosted token without the server, so only the own server sees idleness.
  return session.openedWith === "code" || later(session.renewedAt, LONGEST_IDLE_MS) > now
}

/** Replaces the account's live sessions. No racing write can bring an ended one back. */
export async function changeSessions(
  runtime: Runtime,
  uid: string,
  change: (live: Entry[]) => Entry[],
  fields: Pick<Account, "signedOutEverywhereAt"> = {},
): Promise<ChangedSessions> {
  const { store, now } = runtime
  const { account, updateTime } = await readCurrentAccount(runtime, uid)
  const before = Object.entries(account.sessions)
  const sessions = Object.fromEntries(change(before.filter(([id]) => isLive(account, id, now()))))

  const changed = { ...account, ...fields, sessions }
  // A write of the account makes every open listener check the rules again.
  if (isDeepStrictEqual(changed, account)) return { account, anyEnded: false }

  const anyEnded = before.some(([id]) => !sessions[id])
  const batch = store.db.batch()
  batch.update(store.account(uid), { ...fields, sessions }, { lastUpdateTime: updateTime })
  if (anyEnded) batch.delete(changeMarksRef(store, uid))
  return (await tryConditionalWrite(batch.commit()))
    ? { account: changed, anyEnded }
    : changeSessions(runtime, uid, change, fields)
}

export function openSession(
  runtime: Runtime,
  { uid, sessionId }: Session,
  openedWith: SessionRecord["openedWith"],
): Promise<ChangedSessions> {
  return changeSessions(runtime, uid, (live) => [
    ...live
      .sort(([, a], [, b]) => b.renewedAt.localeCompare(a.renewedAt))
      .slice(0, MOST_SESSIONS - 1),
    [sessionId, { openedWith, renewedAt: runtime.now().toISOString() }],
  ])
}

/** Refuses a session that was ended, or lay idle for too long. */
export function renewSession(
  runtime: Runtime,
  { uid, sessionId }: Session,
): Promise<ChangedSessions> {
  const renewedAt = runtime.now().toISOString()
  return changeSessions(runtime, uid, (live) => {
    if (!live.some(([id]) => id === sessionId)) throw signedOut()
    return live.map(([id, record]) => [id, id === sessionId ? { ...record, renewedAt } : record])
  })
}
