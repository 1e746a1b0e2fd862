import { types } from "mobx-state-tree"
import { CODE_MINUTES } from "@domain/operations/accounts"
import { MINUTE_MS } from "@domain/utils/days"

/** Who is signed in, and where. */
export interface Identity {
  mode: "hosted" | "self"
  serverUrl: string
  userId: string
  email: string
  siteUrl?: string
  /** A hosted session's. It can end the session, and opens nothing. */
  sessionId?: string
}

const IdentityModel = types.model("Identity", {
  mode: types.enumeration(["hosted", "self"]),
  serverUrl: types.string,
  userId: types.string,
  email: types.string,
  siteUrl: types.maybe(types.string),
  sessionId: types.maybe(types.string),
})

/** Who is signed in. The tokens are with Firebase Auth or in the token storage, never here. */
export const SessionStore = types
  .model("Session", {
    /** Outlasts an expired session, so that Sign-in can fill in the address and the e-mail. */
    identity: types.maybe(IdentityModel),
    expired: false,
    /** The last session's, if that was on an own server. It outlasts a sign-out. */
    ownServerUrl: types.maybe(types.string),
    /** The system may end the app while the owner fetches the mail. */
    codeRequest: types.maybe(types.model({ email: types.string, sentAt: types.number })),
  })
  .volatile(() => ({ accountDeleted: false }))
  .views((self) => ({
    /** The address that was sent a code which still works. */
    emailAwaitingCode(): string | undefined {
      const { email, sentAt = 0 } = self.codeRequest ?? {}
      return Date.now() - sentAt < CODE_MINUTES * MINUTE_MS ? email : undefined
    },
  }))
  .actions((self) => ({
    awaitCode(email: string | undefined): void {
      self.codeRequest = email ? { email, sentAt: Date.now() } : undefined
    },
    begin(identity: Identity): void {
      self.identity = IdentityModel.create(identity)
      self.expired = self.accountDeleted = false
      self.codeRequest = undefined
      self.ownServerUrl = identity.mode === "self" ? identity.serverUrl : undefined
    },
    expire(): void {
      self.expired = true
    },
    end({ accountDeleted = false } = {}): void {
      self.identity = undefined
      self.expired = false
      self.accountDeleted = accountDeleted
    },
  }))
