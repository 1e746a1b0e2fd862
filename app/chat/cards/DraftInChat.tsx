import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Draft } from "@domain/draft"
import type { Card } from "@domain/message"
import { Button } from "@/components"
import { DraftNote } from "@/components/draft/DraftNote"
import { DraftPreview } from "@/components/draft/DraftPreview"
import { StatusTag } from "@/components/draft/StatusTag"
import { useDraftButtons } from "@/components/draft/useDraftButtons"
import { useDraft } from "@/hooks/useDraft"
import { type EditedDraft, useEditedDraft } from "@/hooks/useEditedDraft"
import { $grow, $spreadRow, $wrappingRow } from "@/theme"
import { CardPlaceholder } from "./CardPlaceholder"

function Buttons({ draft, actions }: { draft: EditedDraft; actions: Card["actions"] }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { drop, rewrite, approve, sheet } = useDraftButtons(draft)
  const needsFullView = draft.flags.length > 0 || draft.outdatedEdit !== undefined
  const offersApprove = actions.includes("approve") && !needsFullView
  const open = {
    label: t("common.open"),
    onPress: () => navigation.navigate("Draft", { draftId: draft.id }),
  }
  return (
    <View style={$wrappingRow}>
      {actions.includes("drop") && <Button {...drop} style={$grow} />}
      {actions.includes("rewrite") && <Button {...rewrite} style={$grow} />}
      {offersApprove && <Button {...approve} style={$grow} />}
      {!offersApprove && actions.includes("open") && <Button {...open} style={$grow} />}
      {sheet}
    </View>
  )
}

function LiveDraft({ stored, card }: { stored: Draft; card: Card }): ReactNode {
  const draft = useEditedDraft(stored)
  const waiting = draft.status === "waiting"
  return (
    <>
      <DraftPreview whole draft={draft}>
        <View style={$spreadRow}>
          <DraftNote draft={draft} />
          {!waiting && <StatusTag status={draft.status} />}
        </View>
      </DraftPreview>
      {waiting && <Buttons draft={draft} actions={card.actions} />}
    </>
  )
}

export function DraftInChat({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation()
  const { rows } = useDraft(card.refId)
  const draft = rows?.[0]
  if (draft) return <LiveDraft stored={draft} card={card} />
  return <CardPlaceholder title={card.title} gone={rows && t("draft.gone")} />
}
