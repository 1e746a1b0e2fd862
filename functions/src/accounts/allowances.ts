import type { Allowances } from "@domain/account"
import { dayIn, shiftDay } from "@domain/days"
import { Refusal } from "@domain/refusal"
import { readActiveAccount } from "../operations/owner"
import { stableId } from "../runtime/keys"
import type { Runtime } from "../runtime/runtime"
import { countUse } from "./counters"

/** What a new account gets. The operator changes them in its document. */
export const STARTING_ALLOWANCES: Allowances = {
  projects: 5,
  modelCallsPerDay: 300,
  transcriptionsPerDay: 100,
}

export function allowanceUsedUp(allowance: keyof Allowances, limit: number): Refusal {
  const message = `The allowance ${allowance} of ${limit} is used up`
  return new Refusal(message, { reason: "allowance", allowance, limit })
}

/** Counts one call against a daily allowance. The day turns at midnight UTC. */
export async function spendAllowance(
  runtime: Runtime,
  uid: string,
  allowance: Exclude<keyof Allowances, "projects">,
): Promise<void> {
  const account = await readActiveAccount(runtime.store, uid)
  const most = account?.allowances[allowance] ?? 0
  await countUse(runtime, stableId(uid, allowance), {
    most,
    until: new Date(shiftDay(dayIn(runtime.now(), "UTC"), 1)),
    refusal: allowanceUsedUp(allowance, most),
  })
}
