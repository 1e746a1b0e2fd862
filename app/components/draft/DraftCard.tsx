import { memo, type ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { approvableAtAGlance } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { Button } from "../Button"
import { Icon } from "../Icon"
import { DraftNote } from "./DraftNote"
import { DraftPreview } from "./DraftPreview"
import { StatusTag } from "./StatusTag"
import { useDraftButtons } from "./useDraftButtons"
import { Check, ChevronRight } from "../icons"
import { useClock } from "@/hooks/useClock"
import { useEditedDraft, type EditedDraft } from "@/hooks/useEditedDraft"
import { $card, $spreadRow } from "@/theme"

interface DraftCardProps {
  stored: Draft
  place: number
}

function ApproveButton({ draft, place }: { draft: EditedDraft; place: number }): ReactNode {
  const { approve, sheet } = useDraftButtons(draft, { place })
  return (
    <>
      <Button {...approve} icon={Check} accessibilityHint={draft.title} style={$atTheEnd} />
      {sheet}
    </>
  )
}

export const DraftCard = memo(function DraftCard(props: DraftCardProps): ReactNode {
  const draft = useEditedDraft(props.stored)
  const atAGlance = useClock((now) => approvableAtAGlance(draft, now))

  return atAGlance && draft.outdatedEdit === undefined ? (
    <View role="article" style={$card}>
      <DraftPreview draft={draft} />
      <View style={$spreadRow}>
        <DraftNote draft={draft} />
        <ApproveButton draft={draft} place={props.place} />
      </View>
    </View>
  ) : (
    <View role="article" style={$card}>
      <DraftPreview draft={draft}>
        <View style={$spreadRow}>
          <DraftNote draft={draft} />
          {draft.status !== "waiting" && <StatusTag status={draft.status} />}
          {draft.status === "waiting" && draft.flags.length === 0 && (
            <View style={$atTheEnd}>
              <Icon glyph={ChevronRight} small />
            </View>
          )}
        </View>
      </DraftPreview>
    </View>
  )
})

const $atTheEnd: ViewStyle = { marginLeft: "auto" }
