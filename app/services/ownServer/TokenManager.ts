import { type Tokens, tokensSchema } from "@domain/ownServer"
import type { Identity } from "@/models/SessionStore"
import { afterFailedRenewal, type Outcome, parseOutcome } from "../server/outcome"
import type { ApiRequest, Send } from "./http"
import type { SavedTokens } from "./SavedTokens"

/** Signs one session's requests, and renews its token once when the server answers 401. */
export class TokenManager {
  private tokens?: Tokens
  private refreshing?: Promise<Outcome<Tokens>>
  private signedOut = false

  constructor(
    private readonly send: Send,
    private readonly saved: SavedTokens,
    private readonly identity: Identity,
  ) {}

  async sendSigned(request: ApiRequest): Promise<Outcome> {
    const used = await this.load()
    if (!used) return { kind: "expired" }
    const first = await this.send(request, used.accessToken)
    if (first.kind !== "expired" || this.signedOut) return first
    // Another request may have renewed the token while this one was under way.
    if (this.tokens?.accessToken === used.accessToken) {
      this.refreshing ??= this.refresh(used).finally(() => (this.refreshing = undefined))
      const renewed = await this.refreshing
      if (renewed.kind !== "ok") return afterFailedRenewal(renewed)
    }
    return this.send(request, this.tokens?.accessToken)
  }

  /** Hands the refresh token over to be revoked, and then drops both. */
  async signOut(revoke: (refreshToken: string) => Promise<void>): Promise<void> {
    const tokens = await this.load()
    this.signedOut = true
    this.tokens = undefined
    if (tokens) await revoke(tokens.refreshToken)
    await this.saved.update({ session: undefined })
  }

  /** Tokens in the token storage can outlive a reinstall, and go to no server but their own. */
  private async load(): Promise<Tokens | undefined> {
    if (this.tokens || this.signedOut) return this.tokens
    const { session: kept } = await this.saved.read()
    const { serverUrl, userId } = this.identity
    if (kept?.serverUrl === serverUrl && kept.userId === userId) this.tokens ??= kept
    return this.tokens
  }

  private async refresh({ refreshToken }: Tokens): Promise<Outcome<Tokens>> {
    const answer = await this.send({ method: "POST", url: "/token", data: { refreshToken } })
    const renewed = parseOutcome(tokensSchema, answer)
    if (renewed.kind !== "ok" || this.signedOut) return renewed
    this.tokens = renewed.value
    await this.saved.update({ session: { ...renewed.value, serverUrl: this.identity.serverUrl } })
    return renewed
  }
}
