import { t } from "i18next"
import { isLate } from "@domain/approval"
import { CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { deviceDay } from "@/utils/deviceDays"
import { phraseMoment } from "./format"

/** When a waiting or an approved draft goes out, as a short sentence. */
export function describeTiming(draft: Draft, now: Date): string {
  const { scheduledAt = now.toISOString(), channelType, status } = draft
  const moment = phraseMoment(scheduledAt, deviceDay(now))
  if (status === "waiting" && isLate(draft, now)) return t("draft.wasDue", { when: moment })
  if (draft.delayedSince) return t("draft.goesOutOnceTaken", { channel: draft.channel })
  const atOnce = t(status === "waiting" ? "draft.onApproval" : "draft.rightAway")
  const when = !draft.onApproval && new Date(scheduledAt) > now ? moment : atOnce
  return t(CHANNEL_TYPES[channelType].postedByHand ? "draft.dueByHand" : "draft.goesOut", { when })
}
