import type { ReactNode } from "react"
import { useOnline } from "@/hooks/useOnline"
import type { DraftChange } from "@/hooks/useRevision"
import type { Story } from "@/utils/stories"
import { TimeForm } from "../time/TimeForm"
import { type ForAllProps, useForAll } from "./useForAll"

interface MoveFormProps extends ForAllProps {
  onMove: (drafts: Story, change: DraftChange) => void
}

/** A new time for waiting drafts. */
export function MoveForm({ onMove, ...story }: MoveFormProps): ReactNode {
  const [chosen, forAll] = useForAll(story)
  const { projectId, scheduledAt, onApproval } = story.drafts[0]
  return (
    <TimeForm
      projectId={projectId}
      time={onApproval ? undefined : scheduledAt}
      action="move"
      disabled={!useOnline()}
      onChoose={(time) => onMove(chosen, time ? { scheduledAt: time } : { onApproval: true })}
    >
      {forAll}
    </TimeForm>
  )
}
