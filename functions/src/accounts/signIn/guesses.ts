import { DAY_MS, later } from "@domain/utils/days"
import { tooManyTries } from "@functions/platform/limits/counters"
import type { Runtime } from "@functions/platform/runtime"
import { callerKey, type Guess, type SignInAttempt, updateSignInRecord } from "./signInRecord"

/**
 * Wrong guesses for one address in any 24 hours. A caller has that many for codes and as many for
 * passwords, so alone it can't use up the owner's.
 */
export const GUESS_LIMITS = { byOneCaller: 20, byAllCallers: 100 }

/** The guesses with `count` more like `guess`. Refuses where those would pass a limit. */
export function addGuesses(earlier: Guess[], guess: Guess, count: number): Guess[] {
  const own = earlier.filter(({ of, by }) => of === guess.of && by === guess.by)
  // For each limit, the guess that has to be a day old before there is room.
  const inTheWay = [
    own[own.length + count - GUESS_LIMITS.byOneCaller - 1],
    earlier[earlier.length + count - GUESS_LIMITS.byAllCallers - 1],
  ]
  const latest = inTheWay
    .flatMap((each) => each?.at ?? [])
    .sort()
    .at(-1)
  if (latest) throw tooManyTries(new Date(guess.at), later(latest, DAY_MS))
  return [...earlier, ...Array<Guess>(count).fill(guess)]
}

/** Counts a password as wrong before it is checked. Returns what takes that back. */
export async function countPasswordGuess(
  runtime: Runtime,
  attempt: SignInAttempt,
): Promise<() => Promise<unknown>> {
  const guess: Guess = {
    of: "password",
    by: callerKey(runtime, attempt),
    at: runtime.now().toISOString(),
  }
  await updateSignInRecord(runtime, attempt.email, ({ codes, guesses }) => ({
    codes,
    guesses: addGuesses(guesses, guess, 1),
  }))
  return () =>
    updateSignInRecord(runtime, attempt.email, ({ codes, guesses }) => {
      const counted = guesses.findIndex(
        ({ of, by, at }) => of === guess.of && by === guess.by && at === guess.at,
      )
      return { codes, guesses: guesses.filter((_, index) => index !== counted) }
    })
}
