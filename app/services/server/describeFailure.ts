import { t } from "i18next"
import type { Failure } from "./outcome"

/** Rounded up, so that whoever waits that long is let in. */
function describeWait(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60))
  return minutes <= 90
    ? t("failure.waitMinutes", { count: minutes })
    : t("failure.waitHours", { hours: Math.ceil(minutes / 60) })
}

export function describeFailure(failure: Failure): string {
  if (failure.kind !== "refused") return t(`failure.${failure.kind}`)
  const { reason, status, allowance, limit, setting, cause, waitSeconds } = failure.details
  if (cause) return t(`failure.cause.${cause}`)
  if (reason === "allowance") return t(`failure.allowance.${allowance ?? "other"}`, { limit })
  if (waitSeconds !== undefined) return describeWait(waitSeconds)
  if (reason === "handled" && status) {
    return `${t("failure.handled")}. ${t(`draft.became.${status}`)}`
  }
  return t(`failure.${reason}`, { limit, setting })
}
