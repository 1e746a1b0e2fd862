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
import { useEditedDraft, type EditedDraft } from "@/hooks/useEditedDraft"
import { $grow, $spreadRow, $wrappingRow } from "@/theme"
import { Absent } from "./Absent"

function Buttons({ draft }: { draft: EditedDraft }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { drop, rewrite, approve, sheet } = useDraftButtons(draft)
  const needsFullView = draft.flags.length > 0 || draft.outdatedEdit !== undefined
  const open = {
    label: t("common.open"),
    onPress: () => navigation.navigate("Draft", { draftId: draft.id }),
  }
  return (
    <View style={$wrappingRow}>
      <Button {...drop} style={$grow} />
      <Button {...rewrite} style={$grow} />
      <Button {...(needsFullView ? open : approve)} style={$grow} />
      {sheet}
    </View>
  )
}

function LiveDraft({ stored }: { stored: Draft }): ReactNode {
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
      {waiting && <Buttons draft={draft} />}
    </>
  )
}

export function DraftInChat({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation()
  const { rows } = useDraft(card.refId)
  const draft = rows?.[0]
  if (draft) return <LiveDraft stored={draft} />
  return <Absent title={card.title} gone={rows && t("draft.gone")} />
}
