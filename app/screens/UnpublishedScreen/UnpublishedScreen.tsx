import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components"
import { StoryCard } from "@/components/draft/StoryCard"
import { StoryList } from "@/components/draft/StoryList"
import { X } from "@/components/icons"
import { useDraftOperation } from "@/hooks/useDraftOperation"
import { useEditedDrafts } from "@/hooks/useEditedDraft"
import { usePagedList } from "@/hooks/useList"
import { useScope } from "@/hooks/useProjects"
import { StackFrame } from "@/navigators/frames"
import type { Story } from "@/utils/stories"

function UnpublishedCard({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation()
  const button = useDraftOperation("dismissDraft", story)
  return (
    <StoryCard
      story={useEditedDrafts(story)}
      action={<Button {...button} icon={X} label={t("draft.dismiss")} />}
    />
  )
}

/** Stopped and failed posts, until they are drafted again or dismissed. */
export function UnpublishedScreen(): ReactNode {
  const { t } = useTranslation()
  const { rows, loadedAt, loadMore } = usePagedList("unpublished", { scope: useScope() })
  return (
    <StackFrame title={t("approvals.unpublished")} loadedAt={loadedAt}>
      <StoryList
        drafts={rows}
        renderStory={(story) => <UnpublishedCard story={story} />}
        empty={{ title: t("approvals.noneUnpublished"), hint: t("approvals.noneUnpublishedHint") }}
        loadMore={loadMore}
      />
    </StackFrame>
  )
}
