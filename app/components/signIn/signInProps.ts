import type { Identity } from "@/models/SessionStore"

/** What both ways of signing in are given. The address is kept above, to survive a switch. */
export interface SignInProps {
  email: string
  onEmail: (email: string) => void
  onSignedIn: (identity: Identity) => Promise<void> | void
}
