import type { DocumentReference, Firestore } from "firebase-admin/firestore"
import { decodeJwt } from "jose"
import type { Mailbox } from "@dev/standIns/mailbox"
import { codeIn } from "@dev/testLogin"
import type { OperationName } from "@domain/operations"
import { Refusal } from "@domain/refusal"
import { runOperation } from "@functions/entry/dispatch/runOperation"
import { World } from "../support/world"

/** A world whose mail arrives in the given mailbox. */
export class MailWorld extends World {
  constructor(private readonly mailbox: Mailbox) {
    super()
    mailbox.mails.length = 0
    Object.assign(this.settings, {
      SMTP_URL: mailbox.url,
      MAIL_FROM: "Nodpost <hello@nodpost.example>",
      SITE_URL: "https://nodpost.example",
    })
  }

  callFrom<Name extends OperationName>(address: string, name: Name, input: unknown) {
    return runOperation(this.dependencies, name, { address }, input)
  }

  /** Returns the code in the mail, if it holds one. */
  async requestCode(email: string, options = {}, address = "127.0.0.1") {
    await this.callFrom(address, "requestCode", { email, ...options })
    return codeIn(this.mailbox.mails[0]!)
  }

  /** Returns the user that the token is for. */
  async verifyCode(email: string, code?: string, address = "127.0.0.1") {
    const { token } = await this.callFrom(address, "verifyCode", { email, code })
    return decodeJwt<{ uid: string }>(token).uid
  }
}

export const otherThan = (...codes: (string | undefined)[]) =>
  ["000000", "000001", "000002", "000003"].find((guess) => !codes.includes(guess))

/** "ok", or the reason for the refusal. */
export const outcome = (attempt: Promise<unknown>) =>
  attempt.then(
    () => "ok",
    (error) => (error instanceof Refusal ? error.details.reason : Promise.reject(error)),
  )

/** Makes the attempts at once, and counts them by outcome. */
export async function race(count: number, attempt: (index: number) => Promise<unknown>) {
  const tally: Record<string, number> = {}
  const attempts = Array.from({ length: count }, (_, index) => outcome(attempt(index)))
  for (const result of await Promise.all(attempts)) tally[result] = (tally[result] ?? 0) + 1
  return tally
}

/** Every stored document by its path, also those whose parent is gone. */
export async function everything(parent: Firestore | DocumentReference) {
  const found: Record<string, unknown> = {}
  const visit = async (ref: DocumentReference) => {
    const [snapshot, below] = await Promise.all([ref.get(), everything(ref)])
    Object.assign(found, snapshot.exists && { [ref.path]: snapshot.data() }, below)
  }
  const collections = await parent.listCollections()
  const refs = await Promise.all(collections.map((collection) => collection.listDocuments()))
  await Promise.all(refs.flat().map(visit))
  return found
}
