import { useNavigation } from "@react-navigation/native"
import { t } from "i18next"
import { dueTime } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { backToList } from "@/navigators/backToList"
import { deviceDay } from "@/utils/deviceDays"
import { isHandOver } from "@/utils/stories"
import { useNodpost } from "./contexts"
import { useToday } from "./useClock"
import { type OperationButton, useDraftOperation } from "./useDraftOperation"
import { useStory } from "./useStory"

const dayOf = (draft: Draft): string => deviceDay(dueTime(draft))

/** "I posted it". It leads on to the story's next by-hand channel, unless that is for a later day. */
export function useConfirmPosted(draft: Draft): OperationButton {
  const { handOvers, review, toast } = useNodpost().state
  const navigation = useNavigation()
  const today = useToday()
  const next = useStory(draft).story.find(
    (other) =>
      other.id !== draft.id &&
      isHandOver(other) &&
      [today, dayOf(draft)].some((day) => dayOf(other) <= day),
  )

  return useDraftOperation("confirmPosted", [draft], () => {
    handOvers.forget(draft.id)
    toast.say(next ? t("handOver.next", { channel: next.channel }) : t("draft.markedPosted"))
    review.offerNext(true)
    const showing = navigation.getState()?.routes.at(-1)?.params
    if (next) navigation.navigate("Draft", { draftId: next.id })
    else if (showing && "draftId" in showing && showing.draftId === draft.id)
      navigation.dispatch(backToList)
  })
}
