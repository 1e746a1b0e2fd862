import type { DecodedIdToken } from "firebase-admin/auth"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { Account } from "@domain/account"
import type { MigrationContext } from "@functions/platform/migrations/migration"
import { readCurrentAccount } from "@functions/platform/migrations/readCurrentAccount"
import { isLive, signedOut } from "./sessions/sessions"

export interface Caller {
  /** The IP address, for limiting tries. */
  address: string
  uid?: string
  /** A hosted session of format 1 has none. */
  sessionId?: string
}

/** A signed-in caller whose account is active. */
export interface Owner extends Caller {
  uid: string
  account: Account
  /** The draft that the input names, read along with the account to save a round trip. */
  namedDraft?: DocumentSnapshot
}

/** A client can link a password to its Auth user. Only a sign-in with a mailed code counts. */
export function hostedCaller(token: DecodedIdToken | undefined, address: string): Caller {
  if (token?.firebase?.sign_in_provider !== "custom") return { address }
  return { address, uid: token.sub, sessionId: token.sessionId }
}

/** Admits a caller whose session is live, and upgrades their account. */
export async function requireOwner(
  context: MigrationContext,
  caller: Caller,
  draftId?: string,
): Promise<Owner> {
  const { uid, sessionId } = caller
  if (!uid) throw signedOut()
  const drafts = draftId ? [context.store.doc(uid, "drafts", draftId)] : []
  const { account, alongside } = await readCurrentAccount(context, uid, drafts)
  if (!isLive(account, sessionId, context.now())) throw signedOut()
  return { ...caller, uid, account, namedDraft: alongside[0] }
}
