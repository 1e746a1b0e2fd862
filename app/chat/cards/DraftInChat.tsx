import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Card } from "@domain/message"
import { WholeStory } from "@/components/draft/WholeStory"
import { useDraft } from "@/hooks/useDraft"
import { CardPlaceholder } from "./CardPlaceholder"

/** The card names one draft, and shows that draft's story. */
export function DraftInChat({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation()
  const { rows } = useDraft(card.refId)
  const draft = rows?.[0]
  if (draft) return <WholeStory draft={draft} actions={card.actions} />
  return <CardPlaceholder title={card.title} gone={rows && t("draft.gone")} />
}
