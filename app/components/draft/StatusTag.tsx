import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { DraftStatus } from "@domain/draft"
import { Tag } from "../Tag"

export function StatusTag({ status }: { status: DraftStatus | "planned" }): ReactNode {
  const { t } = useTranslation()
  return <Tag label={t(`draft.status.${status}`)} filled={status === "waiting"} />
}
