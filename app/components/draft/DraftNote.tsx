import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { useProjectLabel } from "@/hooks/useProjects"
import { translated } from "@/i18n"
import { Info } from "../icons"
import { Hint } from "../Notice"
import { Caption } from "../Text"

/** The small print of a card: whose draft it is, and what about it needs a look. */
export function DraftNote({ draft }: { draft: EditedDraft }): ReactNode {
  const { t } = useTranslation()
  const project = useProjectLabel(draft.projectId)
  const waiting = draft.status === "waiting"
  const [flag] = draft.flags
  return (
    <>
      <Caption parts={[project, draft.edited && t("draft.edited")]} />
      {waiting && draft.rewriteFailure && (
        <Hint icon={Info} tone="danger" text={translated(draft.rewriteFailure)} />
      )}
      {waiting && flag && <Hint icon={Info} tone="plain" text={t(`draft.check.${flag.type}`)} />}
    </>
  )
}
