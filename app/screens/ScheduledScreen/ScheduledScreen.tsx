import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components"
import { StoryCard } from "@/components/draft/StoryCard"
import { StoryList } from "@/components/draft/StoryList"
import { Pencil } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useDraftOperation } from "@/hooks/useDraftOperation"
import { useEditedDrafts } from "@/hooks/useEditedDraft"
import { useList } from "@/hooks/useList"
import { useObserved } from "@/hooks/useObserved"
import { useScope } from "@/hooks/useProjects"
import { StackFrame } from "@/navigators/frames"
import { canBeStopped, type Story } from "@/utils/stories"

function ScheduledCard({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation()
  const { handOvers } = useNodpost().state
  const navigation = useNavigation()
  const edit = useDraftOperation("editApproved", story, ({ draftId }) =>
    navigation.navigate("Draft", { draftId, editing: true }),
  )
  // One that may be out already is edited from its own screen, which asks about that first.
  const shared = useObserved(() => story.some(({ id }) => handOvers.shares.get(id)))
  const editable = story.every(canBeStopped) && !shared
  return (
    <StoryCard
      story={useEditedDrafts(story)}
      action={
        editable && (
          <Button
            {...edit}
            icon={Pencil}
            label={t("draft.edit")}
            accessibilityHint={t("draft.askEditHint")}
          />
        )
      }
    />
  )
}

export function ScheduledScreen(): ReactNode {
  const { t } = useTranslation()
  const { rows, loadedAt } = useList("scheduled", { scope: useScope() })
  return (
    <StackFrame title={t("approvals.scheduled")} loadedAt={loadedAt}>
      <StoryList
        drafts={rows}
        renderStory={(story) => <ScheduledCard story={story} />}
        empty={{ title: t("approvals.noneScheduled"), hint: t("approvals.noneScheduledHint") }}
      />
    </StackFrame>
  )
}
