import { signInWithCustomToken } from "firebase/auth"
import { type OperationInput, type OperationResult, OPERATIONS } from "@domain/operations"
import type { Identity } from "@/models/SessionStore"
import type { Connection } from "../server/connection"
import type { Outcome } from "../server/outcome"
import { SignOutQueue, type SignOutStorage } from "../server/SignOutQueue"
import { ScopedStorage } from "../storage/ScopedStorage"
import type { Firebase } from "./firebase"
import { callables, firebaseRequest } from "./firebaseRequest"
import { hostedConnection } from "./hostedConnection"

export interface HostedService {
  siteUrl?: string
  requestCode: (request: OperationInput<"requestCode">) => Promise<Outcome>
  signIn: (email: string, code: string) => Promise<Outcome<Identity>>
  stopDailyMail: (token: string) => Promise<Outcome>
  connect: (identity: Identity) => Connection
}

const storage = new ScopedStorage()

const signOutStorage: SignOutStorage<OperationInput<"endSession">> = {
  read: async () =>
    OPERATIONS.endSession.input
      .array()
      .catch([])
      .parse(await storage.read("signOuts")),
  write: (entries) => storage.write("signOuts", entries),
}

/** Opens Firebase on first use, so that an own-server session never touches it. */
export function hostedService(open: () => Firebase, siteUrl?: string): HostedService {
  let opened: Firebase | undefined
  const firebase = (): Firebase => (opened ??= open())
  const call = callables(() => firebase().functions)
  const signOuts = new SignOutQueue(signOutStorage, (ids) => call("endSession", ids))
  /** A code works once. If the connection is lost after that, the next try needs its token. */
  const unusedTokens = new Map<string, Outcome<OperationResult<"verifyCode">>>()

  return {
    siteUrl,
    requestCode: (request) => call("requestCode", request),
    async signIn(email, code) {
      const typed = `${email} ${code}`
      const verified = unusedTokens.get(typed) ?? (await call("verifyCode", { email, code }))
      if (verified.kind !== "ok") return verified
      unusedTokens.set(typed, verified)
      const { token, sessionId } = verified.value
      const { auth, functionsUrl } = firebase()
      return firebaseRequest(async () => {
        const { user } = await signInWithCustomToken(auth, token)
        unusedTokens.clear()
        return { mode: "hosted", serverUrl: functionsUrl, userId: user.uid, email, sessionId }
      })
    },
    stopDailyMail: (token) => call("stopDailyMail", { token }),
    connect: (identity) => hostedConnection(firebase(), identity, signOuts),
  }
}
