import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { DraftCard } from "@/components/draft/DraftCard"
import { DraftList } from "@/components/draft/DraftList"
import { useList } from "@/hooks/useList"
import { useScope } from "@/hooks/useProjects"
import { StackFrame } from "@/navigators/frames"

export function ScheduledScreen(): ReactNode {
  const { t } = useTranslation()
  const { rows, loadedAt } = useList("scheduled", { scope: useScope() })
  return (
    <StackFrame title={t("approvals.scheduled")} loadedAt={loadedAt}>
      <DraftList
        drafts={rows}
        renderDraft={(draft, place) => <DraftCard stored={draft} place={place} />}
        empty={{ title: t("approvals.noneScheduled"), hint: t("approvals.noneScheduledHint") }}
      />
    </StackFrame>
  )
}
