import { types } from "mobx-state-tree"

/** Who is signed in, and where. */
export interface Identity {
  mode: "hosted" | "self"
  serverUrl: string
  userId: string
  email: string
  siteUrl?: string
}

const IdentityModel = types.model("Identity", {
  mode: types.enumeration(["hosted", "self"]),
  serverUrl: types.string,
  userId: types.string,
  email: types.string,
  siteUrl: types.maybe(types.string),
})

/** Who is signed in. The tokens are with Firebase Auth or in the token storage, never here. */
export const SessionStore = types
  .model("Session", {
    /** Outlasts an expired session, so that Sign-in can fill in the address and the e-mail. */
    identity: types.maybe(IdentityModel),
    expired: false,
  })
  .actions((self) => ({
    begin(identity: Identity): void {
      self.identity = IdentityModel.create(identity)
      self.expired = false
    },
    expire(): void {
      self.expired = true
    },
    end(): void {
      self.identity = undefined
      self.expired = false
    },
  }))
