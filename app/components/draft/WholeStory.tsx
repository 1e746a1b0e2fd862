import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Draft } from "@domain/draft"
import type { Card } from "@domain/message"
import { type EditedDraft, useEditedDrafts } from "@/hooks/useEditedDraft"
import { useStory } from "@/hooks/useStory"
import { $half, $spreadRow, $wrappingRow } from "@/theme"
import { isStory, isWaiting, type Story } from "@/utils/stories"
import { Button } from "../Button"
import { Check } from "../icons"
import { StoryHints } from "./StoryHints"
import { StoryPreview } from "./StoryPreview"
import { useApprovable } from "./useApprovable"
import { type DraftButtonOptions, useDraftButtons } from "./useDraftButtons"

interface WholeStoryProps extends Pick<DraftButtonOptions, "onDecided"> {
  /** Any draft of the story. */
  draft: Draft
  actions: Card["actions"]
  /** It has the screen to itself, so it is read and not just glanced at. */
  alone?: boolean
}

interface ButtonsProps extends Omit<WholeStoryProps, "draft"> {
  waiting: Story<EditedDraft>
  approvable: boolean
  /** Whether all of the story has loaded. */
  complete: boolean
}

function Buttons({
  waiting,
  approvable,
  complete,
  actions,
  alone,
  onDecided,
}: ButtonsProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { drop, rewrite, approve, sheet } = useDraftButtons(waiting, { onDecided })
  const offersApprove = actions.includes("approve") && approvable
  const open = (): void => navigation.navigate("Draft", { draftId: waiting[0].id })
  return (
    <>
      <View style={$wrappingRow}>
        {actions.includes("drop") && <Button {...drop} style={$half} />}
        {actions.includes("rewrite") && <Button {...rewrite} style={$half} />}
      </View>
      {offersApprove && (
        <Button {...approve} disabled={approve.disabled || !complete} large={alone} icon={Check} />
      )}
      {!offersApprove && actions.includes("open") && (
        <Button large={alone} variant="main" label={t("common.open")} onPress={open} />
      )}
      {sheet}
    </>
  )
}

/** The inside of a card that shows a story uncut, with all its buttons. */
export function WholeStory({ draft, ...props }: WholeStoryProps): ReactNode {
  const loaded = useStory(draft)
  const current = loaded.story.filter(
    ({ status, redraftedAs }) => status !== "dropped" && !redraftedAs,
  )
  const story = useEditedDrafts(isStory(current) ? current : loaded.story)
  const approvable = useApprovable(story, props.alone || story.length === 1)
  const waiting = story.filter(isWaiting)
  return (
    <>
      <StoryPreview whole story={story}>
        <View style={$spreadRow}>
          <StoryHints story={story} />
        </View>
      </StoryPreview>
      {isStory(waiting) && (
        // The key holds taps back for a moment when Open turns into Approve.
        <Buttons
          key={String(approvable)}
          {...props}
          waiting={waiting}
          approvable={approvable}
          complete={loaded.complete}
        />
      )}
    </>
  )
}
