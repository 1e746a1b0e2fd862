import { z } from "zod"
import { tokensSchema } from "@domain/ownServer"
import type { TokenStorage } from "../storage/tokenStorage"

const sessionTokensSchema = tokensSchema.extend({ serverUrl: z.string() })

const signOutSchema = sessionTokensSchema
  .pick({ serverUrl: true, refreshToken: true })
  .extend({ deviceId: z.string().optional() })
export type OwnServerSignOut = z.infer<typeof signOutSchema>

interface Saved {
  session?: z.infer<typeof sessionTokensSchema>
  /** Those that their servers have yet to hear of. */
  signOuts: OwnServerSignOut[]
}

/** What the token storage's one value holds. */
export class SavedTokens {
  private lastUpdate: Promise<unknown> = Promise.resolve()

  constructor(private readonly storage: TokenStorage) {}

  /** Android's keystore can lose its key. The owner then signs in again. */
  async read(): Promise<Saved> {
    try {
      const { signOuts, ...session } = JSON.parse((await this.storage.read()) ?? "{}")
      return {
        session: sessionTokensSchema.safeParse(session).data,
        signOuts: z.array(signOutSchema).catch([]).parse(signOuts),
      }
    } catch (error) {
      console.warn("Could not read the tokens", error)
      return { signOuts: [] }
    }
  }

  /** One at a time, so that no change is written over by one that read earlier. */
  update(change: Partial<Saved>): Promise<void> {
    const update = Promise.allSettled([this.lastUpdate]).then(async () => {
      const { session, signOuts } = { ...(await this.read()), ...change }
      if (!session && signOuts.length === 0) return this.storage.erase()
      return this.storage.write(JSON.stringify({ ...session, signOuts }))
    })
    this.lastUpdate = update
    return update
  }
}
