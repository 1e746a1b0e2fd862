import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { dueTime } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { splitText } from "@domain/fitText"
import { textProblem } from "@domain/postLength"
import { Button } from "@/components"
import { labelFor } from "@/components/draft/labelFor"
import { useDraftButtons } from "@/components/draft/useDraftButtons"
import { useForAll } from "@/components/draft/useForAll"
import { Check, Clock, RefreshCw, X } from "@/components/icons"
import { StatusLine } from "@/components/StatusLine"
import { ProjectTime } from "@/components/time/ProjectTime"
import { useNodpost } from "@/hooks/contexts"
import { useClock } from "@/hooks/useClock"
import { useRevision } from "@/hooks/useRevision"
import { describeTiming } from "@/i18n/describeTiming"
import { $footer, $half, $wrappingRow } from "@/theme"
import { isWaiting } from "@/utils/stories"
import { AlsoPostOn } from "./AlsoPostOn"
import { DraftPictures } from "./DraftPictures"
import { DraftText } from "./DraftText"
import type { FooterProps } from "./footerParts"

interface WaitingDraftProps extends FooterProps {
  stored: Draft
  autoFocus?: boolean
}

/** The text, pictures, time and buttons of a draft that waits for the owner. */
export function WaitingDraft({
  draft,
  stored,
  siblings,
  autoFocus,
  onDone,
}: WaitingDraftProps): ReactNode {
  const { edits } = useNodpost().state
  const navigation = useNavigation()
  const waiting = siblings.filter(isWaiting)
  const buttons = useDraftButtons([draft], { siblings: waiting, onDecided: onDone })
  const { revise, busy } = useRevision(draft)
  const timing = useClock((now) => describeTiming(draft, now))
  const ahead = useClock((now) => !draft.onApproval && dueTime(draft) > now)

  // A channel that was given words of its own keeps them, unless the owner says otherwise.
  const sayTheSame = waiting.every(
    ({ text }) => splitText(text).body === splitText(stored.text).body,
  )
  const [editFor, forAll] = useForAll({ drafts: [draft], siblings: waiting }, sayTheSame)
  const carriesOver = draft.edited && editFor.length > 1

  /** The story's card then shows what each channel made of the edit. */
  async function applyToAll(): Promise<void> {
    if (!(await revise(editFor, { text: draft.text }))) return
    edits.forget(draft.id)
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo("Story", { draftId: draft.id }))
  }

  return (
    <>
      <DraftText draft={draft} stored={stored} autoFocus={autoFocus} />
      {draft.edited && forAll}
      <DraftPictures draft={draft} siblings={waiting}>
        <AlsoPostOn draft={draft} siblings={siblings} />
      </DraftPictures>
      <View style={$footer}>
        <StatusLine icon={Clock} text={timing}>
          <View style={$wrappingRow}>
            {ahead && !carriesOver && <Button {...buttons.postNow} variant="quiet" />}
            <Button {...buttons.move} variant="quiet" />
          </View>
        </StatusLine>
        {ahead && <ProjectTime projectId={draft.projectId} time={draft.scheduledAt} />}
        {carriesOver ? (
          <Button
            large
            variant="main"
            label={labelFor("apply", editFor.length)}
            busy={busy}
            held={buttons.approve.held}
            disabled={
              buttons.move.disabled || textProblem(draft.text, draft.lengthRule) !== undefined
            }
            onPress={applyToAll}
          />
        ) : (
          <Button {...buttons.approve} large icon={Check} />
        )}
        <View style={$wrappingRow}>
          <Button {...buttons.rewrite} icon={RefreshCw} style={$half} />
          <Button {...buttons.drop} icon={X} style={$half} />
        </View>
      </View>
      {buttons.sheet}
    </>
  )
}
