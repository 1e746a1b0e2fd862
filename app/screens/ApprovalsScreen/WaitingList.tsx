import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { isUndecided } from "@domain/draftStates"
import { Button } from "@/components"
import { StoryCard } from "@/components/draft/StoryCard"
import { StoryList } from "@/components/draft/StoryList"
import { useApprovable } from "@/components/draft/useApprovable"
import { useDraftButtons } from "@/components/draft/useDraftButtons"
import { Check } from "@/components/icons"
import { type EditedDraft, useEditedDrafts } from "@/hooks/useEditedDraft"
import { useStory } from "@/hooks/useStory"
import type { Waiting } from "@/hooks/useWaiting"
import { isStory, reviewScreen, type Story } from "@/utils/stories"

interface WaitingCardProps {
  stored: Story
  position: number
}

function ApproveButton({
  story,
  position,
}: {
  story: Story<EditedDraft>
  position: number
}): ReactNode {
  const { approve, sheet } = useDraftButtons(story, { position })
  return (
    <>
      <Button {...approve} icon={Check} accessibilityHint={story[0].title} />
      {sheet}
    </>
  )
}

function WaitingCard({
  stored,
  position,
  complete,
}: WaitingCardProps & { complete: boolean }): ReactNode {
  const story = useEditedDrafts(stored)
  const approvable = useApprovable(story) && complete
  const approvableOnceRead = useApprovable(story, true) && !approvable
  return (
    <StoryCard
      story={story}
      opens={approvableOnceRead ? reviewScreen(story.length) : "Draft"}
      action={approvable && <ApproveButton story={story} position={position} />}
    />
  )
}

/** The rest of its story may lie beyond the loaded page, so it reads the story for itself. */
function CardOfPartialList({ stored, position }: WaitingCardProps): ReactNode {
  const { story, complete } = useStory(stored[0])
  const undecided = story.filter(({ status }) => isUndecided(status))
  return (
    <WaitingCard
      stored={complete && isStory(undecided) ? undecided : stored}
      position={position}
      complete={complete}
    />
  )
}

export function WaitingList({ rows, partial, loadMore }: Waiting): ReactNode {
  const { t } = useTranslation()
  return (
    <StoryList
      drafts={rows}
      renderStory={(story, position) =>
        partial && story[0].storyId ? (
          <CardOfPartialList stored={story} position={position} />
        ) : (
          <WaitingCard stored={story} position={position} complete />
        )
      }
      empty={{ title: t("approvals.noneWaiting"), hint: t("approvals.noneWaitingHint") }}
      loadMore={loadMore}
    />
  )
}
