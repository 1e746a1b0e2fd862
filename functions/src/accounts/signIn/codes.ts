import { randomInt } from "node:crypto"
import { CODE_LENGTH, CODE_MINUTES } from "@domain/operations/accounts"
import { Refusal } from "@domain/refusal"
import { later, MINUTE_MS } from "@domain/utils/days"
import { keyedHash } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { addGuesses } from "./guesses"
import {
  callerKey,
  type Guess,
  type IssuedCode,
  type SignInAttempt,
  updateSignInRecord,
} from "./signInRecord"

/** For each caller, so that a stranger's tries void no code for its owner. */
const TRIES_PER_CODE = 5
/** A resend leaves the code in a slow mail working, and a stranger replaces only their own. */
const CODES_PER_CALLER = 2
const CODES_PER_ADDRESS = 6

function hashOf({ settings }: Runtime, email: string, code: string): string {
  return keyedHash(settings, "code", `${email} ${code}`)
}

export function wrongCode(): Refusal {
  return new Refusal("The code is wrong or has expired", { reason: "wrongCode", field: "code" })
}

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0")
}

export async function storeCode(
  runtime: Runtime,
  attempt: SignInAttempt,
  code: string,
  use: Pick<IssuedCode, "signUp" | "forDeletion">,
): Promise<void> {
  const askedBy = callerKey(runtime, attempt)
  const issued: IssuedCode = {
    ...use,
    hash: hashOf(runtime, attempt.email, code),
    validUntil: later(runtime.now(), CODE_MINUTES * MINUTE_MS).toISOString(),
    askedBy,
    wrongTriesBy: [],
  }
  await updateSignInRecord(runtime, attempt.email, ({ codes, guesses }) => {
    const replaced = codes.filter((each) => each.askedBy === askedBy).slice(CODES_PER_CALLER - 1)
    const kept = codes.filter((each) => !replaced.includes(each))
    return { codes: [issued, ...kept].slice(0, CODES_PER_ADDRESS), guesses }
  })
}

/** Uses up all of the address's codes and returns the typed one, or counts a wrong try and refuses. */
export async function redeemCode(
  runtime: Runtime,
  attempt: SignInAttempt,
  typed: string,
): Promise<IssuedCode> {
  const hash = hashOf(runtime, attempt.email, typed)
  const guess: Guess = {
    of: "code",
    by: callerKey(runtime, attempt),
    at: runtime.now().toISOString(),
  }
  const hasTriesLeft = ({ wrongTriesBy }: IssuedCode): boolean =>
    wrongTriesBy.filter((by) => by === guess.by).length < TRIES_PER_CODE
  const isTyped = (code: IssuedCode): boolean => code.hash === hash && hasTriesLeft(code)

  const tried = await updateSignInRecord(runtime, attempt.email, ({ codes, guesses }) => {
    const compared = codes.filter(hasTriesLeft)
    // A try that is compared with three codes has the chances of three guesses.
    const counted = addGuesses(guesses, guess, Math.max(compared.length, 1))
    if (compared.length === 0) throw wrongCode()
    if (codes.some(isTyped)) return { codes: [], guesses }
    return {
      codes: codes.map((code) =>
        hasTriesLeft(code) ? { ...code, wrongTriesBy: [...code.wrongTriesBy, guess.by] } : code,
      ),
      guesses: counted,
    }
  })
  const code = tried.codes.find(isTyped)
  if (!code) throw wrongCode()
  return code
}
