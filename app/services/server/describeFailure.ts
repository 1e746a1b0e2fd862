import { t } from "i18next"
import type { Failure } from "./outcome"

export function describeFailure(failure: Failure): string {
  if (failure.kind !== "refused") return t(`failure.${failure.kind}`)
  const { reason, status, allowance = "modelCallsPerDay", limit, setting } = failure.details
  if (reason === "allowance") return t(`failure.allowance.${allowance}`, { limit })
  if (reason === "handled" && status) {
    return `${t("failure.handled")}. ${t(`draft.became.${status}`)}`
  }
  return t(`failure.${reason}`, { limit, setting })
}
