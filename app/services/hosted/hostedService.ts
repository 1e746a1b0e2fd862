import { signInWithCustomToken } from "firebase/auth"
import type { OperationInput } from "@domain/operations"
import type { Identity } from "@/models/SessionStore"
import type { Connection } from "../server/connection"
import type { Outcome } from "../server/outcome"
import type { Firebase } from "./firebase"
import { callables, firebaseRequest } from "./firebaseRequest"
import { hostedConnection } from "./hostedConnection"

export interface HostedService {
  siteUrl?: string
  requestCode: (request: OperationInput<"requestCode">) => Promise<Outcome>
  signIn: (email: string, code: string) => Promise<Outcome<Identity>>
  connect: (identity: Identity) => Connection
}

/** Opens Firebase on first use, so that an own-server session never touches it. */
export function hostedService(open: () => Firebase, siteUrl?: string): HostedService {
  let opened: Firebase | undefined
  const firebase = (): Firebase => (opened ??= open())
  const call = callables(() => firebase().functions)

  return {
    siteUrl,
    requestCode: (request) => call("requestCode", request),
    async signIn(email, code) {
      const verified = await call("verifyCode", { email, code })
      if (verified.kind !== "ok") return verified
      const { auth, functionsUrl } = firebase()
      return firebaseRequest(async () => {
        const { user } = await signInWithCustomToken(auth, verified.value.token)
        return { mode: "hosted", serverUrl: functionsUrl, userId: user.uid, email }
      })
    },
    connect: ({ userId }) => hostedConnection(firebase(), userId),
  }
}
