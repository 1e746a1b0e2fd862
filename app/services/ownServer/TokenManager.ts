import { z } from "zod"
import { type Tokens, tokensSchema } from "@domain/ownServer"
import type { Identity } from "@/models/SessionStore"
import { afterFailedRenewal, type Outcome, parseOutcome } from "../server/outcome"
import type { TokenStorage } from "../storage/tokenStorage"
import type { ApiRequest, Send } from "./http"

const savedTokensSchema = tokensSchema.extend({ serverUrl: z.string() })

export function saveTokens(
  tokenStorage: TokenStorage,
  serverUrl: string,
  tokens: Tokens,
): Promise<void> {
  return tokenStorage.write(JSON.stringify({ ...tokens, serverUrl }))
}

/** Android's keystore can lose its key. The owner then signs in again. */
async function readTokens(
  tokenStorage: TokenStorage,
): Promise<z.infer<typeof savedTokensSchema> | undefined> {
  try {
    return savedTokensSchema.safeParse(JSON.parse((await tokenStorage.read()) ?? "null")).data
  } catch (error) {
    console.warn("Could not read the tokens", error)
    return undefined
  }
}

/** Signs one session's requests, and renews its token once when the server answers 401. */
export class TokenManager {
  private tokens?: Tokens
  private refreshing?: Promise<Outcome<Tokens>>
  private signedOut = false

  constructor(
    private readonly send: Send,
    private readonly tokenStorage: TokenStorage,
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

  async signOut(): Promise<void> {
    const refreshToken = (await this.load())?.refreshToken
    this.signedOut = true
    this.tokens = undefined
    await this.tokenStorage.erase()
    // Signing out doesn't wait for a server that may be unreachable.
    if (refreshToken) void this.send({ method: "POST", url: "/revoke", data: { refreshToken } })
  }

  /** Tokens in the token storage can outlive a reinstall, and go to no server but their own. */
  private async load(): Promise<Tokens | undefined> {
    if (this.tokens) return this.tokens
    const kept = await readTokens(this.tokenStorage)
    const { serverUrl, userId } = this.identity
    if (kept?.serverUrl === serverUrl && kept.userId === userId) this.tokens ??= kept
    return this.tokens
  }

  private async refresh({ refreshToken }: Tokens): Promise<Outcome<Tokens>> {
    const answer = await this.send({ method: "POST", url: "/token", data: { refreshToken } })
    const renewed = parseOutcome(tokensSchema, answer)
    if (renewed.kind !== "ok" || this.signedOut) return renewed
    this.tokens = renewed.value
    await saveTokens(this.tokenStorage, this.identity.serverUrl, renewed.value)
    return renewed
  }
}
