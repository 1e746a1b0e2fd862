import { z } from "zod"
import { tokensSchema, type Tokens } from "@domain/ownServer"
import type { Identity } from "../server/connection"
import { afterFailedRenewal, checked, type Outcome } from "../server/outcome"
import type { Vault } from "../storage/vault"
import type { ApiRequest, Send } from "./http"

const keptSchema = tokensSchema.extend({ serverUrl: z.string() })

export function keepTokens(vault: Vault, serverUrl: string, tokens: Tokens): Promise<void> {
  return vault.write(JSON.stringify({ ...tokens, serverUrl }))
}

/** Android's keystore can lose its key. The owner then signs in again. */
async function readTokens(vault: Vault): Promise<z.infer<typeof keptSchema> | undefined> {
  try {
    return keptSchema.safeParse(JSON.parse((await vault.read()) ?? "null")).data
  } catch (error) {
    console.warn("Could not read the tokens", error)
    return undefined
  }
}

/** Signs one session's requests, and renews its token once when the server answers 401. */
export class TokenKeeper {
  private tokens?: Tokens
  private refreshing?: Promise<Outcome<Tokens>>
  private signedOut = false

  constructor(
    private readonly send: Send,
    private readonly vault: Vault,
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
    await this.vault.erase()
    // Signing out doesn't wait for a server that may be away.
    if (refreshToken) void this.send({ method: "POST", url: "/revoke", data: { refreshToken } })
  }

  /** Tokens in the vault can outlive a reinstall, and go to no server but their own. */
  private async load(): Promise<Tokens | undefined> {
    if (this.tokens) return this.tokens
    const kept = await readTokens(this.vault)
    const { serverUrl, userId } = this.identity
    if (kept?.serverUrl === serverUrl && kept.userId === userId) this.tokens ??= kept
    return this.tokens
  }

  private async refresh({ refreshToken }: Tokens): Promise<Outcome<Tokens>> {
    const answer = await this.send({ method: "POST", url: "/token", data: { refreshToken } })
    const renewed = checked(tokensSchema, answer)
    if (renewed.kind !== "ok" || this.signedOut) return renewed
    this.tokens = renewed.value
    await keepTokens(this.vault, this.identity.serverUrl, renewed.value)
    return renewed
  }
}
