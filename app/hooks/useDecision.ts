import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { t } from "i18next"
import { useState } from "react"
import { dueTime, isLate } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { describeTiming } from "@/i18n/describeTiming"
import type { Decision } from "@/services/drafts/decideDraft"
import { decideStory, type StoryDecision } from "@/services/drafts/decideStory"
import { describeFailure } from "@/services/server/describeFailure"
import { refusalOf } from "@/services/server/outcome"
import { isPostedByHand, isStory, mapStory, type Story } from "@/utils/stories"
import { useNodpost, useServer } from "./contexts"
import type { EditedDraft } from "./useEditedDraft"
import { useEnableNotifications } from "./useEnableNotifications"
import { useObserved } from "./useObserved"
import { useOnline } from "./useOnline"
import { useStoryMutation } from "./useStoryMutation"
import { useTapGuard } from "./useTapGuard"

export interface DraftDecision {
  decide: (seen: Story<EditedDraft>, decision: Decision) => void
  pendingMove: Decision["move"] | undefined
  /** For each button that decides. */
  buttonState: { disabled: boolean; held: boolean }
}

export interface DecisionOptions {
  /** The card's position in its list. */
  position?: number
  /** Called when all took effect. `handOver` is an approved draft that is now the owner's to post. */
  onDecided: (decided: Story, handOver?: Draft) => void
  /** These were not approved, since they are late by the phone's clock or the server's. */
  onLate: (late: Story<EditedDraft>) => void
}

function confirmation(decided: Story, decision: Decision): string {
  const count = decided.length
  if (decision.move === "drop") return t("draft.dropped", { count })
  if (decision.move === "rewrite") return t("draft.rewriting")
  const timings = new Set(
    decided.map(({ scheduledAt, ...draft }) =>
      describeTiming(
        { ...draft, status: "approved", scheduledAt: decision.now ? undefined : scheduledAt },
        new Date(),
      ),
    ),
  )
  return timings.size === 1
    ? t("draft.approved", { timing: [...timings][0] })
    : t("story.approved", { count })
}

/** The ids of the drafts that need “Post it now?” before this decision. */
function lateOnes(seen: Story, decision: Decision): string[] {
  if (decision.move !== "approve" || decision.now) return []
  return seen.filter((draft) => isLate(draft, new Date())).map(({ id }) => id)
}

function complaint(seen: Story, { decided, refused }: StoryDecision, { move }: Decision): string {
  const why = [...new Set(refused.map(({ failure }) => describeFailure(failure)))].join(" ")
  if (decided.length === 0) return why
  const channels = seen.filter(({ id }) => !decided.includes(id)).map(({ channel }) => channel)
  return t(`story.partly.${move}`, {
    done: decided.length,
    total: seen.length,
    channels: channels.join(", "),
    why,
  })
}

/** Approve, Rewrite and Drop for the drafts on screen, with their revisions and the owner's edits. */
export function useDecision(drafts: Story<EditedDraft>, options: DecisionOptions): DraftDecision {
  const { edits, review, toast, handOvers } = useNodpost().state
  const server = useServer()
  const online = useOnline()
  const { takeOffer } = useEnableNotifications()
  const { run, busy, locked } = useStoryMutation(drafts[0])
  const [move, setMove] = useState<Decision["move"]>()

  // A button that has just appeared, changed or moved ignores taps for a moment.
  const decisions = useObserved(() => review.decisions)
  const revisions = drafts.map(({ id, revision }) => [id, revision])
  const takesTaps = useTapGuard([revisions, options.position, decisions].join())

  async function send(seen: Story<EditedDraft>, decision: Decision): Promise<void> {
    setMove(decision.move)
    const story = mapStory(seen, ({ id, revision, edited, text }) => ({
      draftId: id,
      revision,
      text: edited ? text : undefined,
    }))
    const result = await decideStory(server, story, decision, lateOnes(seen, decision))
    const decided = seen.filter(({ id }) => result.decided.includes(id))
    // A rewrite carries only the first draft's edit.
    for (const { id } of decision.move === "rewrite" ? decided.slice(0, 1) : decided)
      edits.forget(id)
    const byHand = decision.move === "approve" ? decided.filter(isPostedByHand) : []
    if (byHand.length > 0 && takeOffer()) handOvers.offerReminders(true)

    const late = seen.filter(({ id }) =>
      result.refused.some(
        ({ draftId, failure }) => draftId === id && refusalOf(failure)?.reason === "late",
      ),
    )
    if (result.refused.length > late.length || (isStory(late) && isStory(decided)))
      toast.warn(complaint(seen, result, decision))
    if (isStory(late)) options.onLate(late)
    if (result.refused.length > 0) return

    toast.say(confirmation(seen, decision))
    void notificationAsync(NotificationFeedbackType.Success)
    const postsNow = decision.move === "approve" && decision.now
    options.onDecided(
      seen,
      byHand.find((draft) => postsNow || draft.onApproval || dueTime(draft) <= new Date()),
    )
  }

  return {
    decide: (seen, decision) => void run(() => send(seen, decision)),
    pendingMove: busy ? move : undefined,
    buttonState: { disabled: !online, held: locked || !takesTaps },
  }
}
