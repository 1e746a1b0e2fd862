import type { Account, Allowances } from "@domain/account"
import { Refusal, type RefusalDetails } from "@domain/refusal"
import { nextMidnight } from "@domain/utils/days"
import { stableId } from "../hashing"
import type { Runtime } from "../runtime"
import { readActiveAccount } from "../store/activeAccount"
import { countUse, refundUse } from "./counters"

type DailyAllowance = Exclude<keyof Allowances, "projects" | "pictures" | "visitorsPerDay">

/** What a new account gets. The operator changes them in its document. */
export const STARTING_ALLOWANCES: Allowances = {
  projects: 5,
  modelCallsPerDay: 300,
  transcriptionsPerDay: 100,
  pictures: 500,
  outsideCallsPerDay: 200,
  visitorsPerDay: 5000,
}

export function allowanceUsedUp(allowance: RefusalDetails["allowance"], limit: number): Refusal {
  const message = `The allowance ${allowance} of ${limit} is used up`
  return new Refusal(message, { reason: "allowance", allowance, limit })
}

/**
 * Counts one call against a daily allowance. The day turns at midnight UTC. A caller that has read
 * the account passes it, which saves a round trip.
 */
export async function spendAllowance(
  runtime: Runtime,
  uid: string,
  allowance: DailyAllowance,
  read?: Account,
): Promise<void> {
  const account = read ?? (await readActiveAccount(runtime.store, uid))
  const most = account?.allowances[allowance] ?? 0
  await countUse(runtime, stableId(uid, allowance), {
    most,
    until: nextMidnight(runtime.now(), "UTC"),
    refusal: allowanceUsedUp(allowance, most),
  })
}

export function refundAllowance(
  runtime: Runtime,
  uid: string,
  allowance: DailyAllowance,
): Promise<void> {
  return refundUse(runtime, stableId(uid, allowance))
}
