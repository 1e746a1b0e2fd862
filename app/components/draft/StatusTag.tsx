import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type Draft, type DraftStatus, isStopped } from "@domain/draft"
import { Tag } from "../Tag"

type ShownStatus = DraftStatus | "planned" | "writing" | "stopped" | "delayed" | "unconfirmed"

/** The status as the owner thinks of it. */
export function shownStatus(draft: Draft): ShownStatus {
  if (draft.status === "rewriting" && draft.writing) return "writing"
  if (draft.status === "failed" && isStopped(draft)) return "stopped"
  if (draft.status === "approved" && draft.unconfirmedAt) return "unconfirmed"
  return draft.status === "approved" && draft.delayedSince ? "delayed" : draft.status
}

export function StatusTag({ status }: { status: ShownStatus }): ReactNode {
  const { t } = useTranslation()
  return (
    <Tag
      label={t(`draft.status.${status}`)}
      filled={status === "waiting" || status === "unconfirmed"}
    />
  )
}
