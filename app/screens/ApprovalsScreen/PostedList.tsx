import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Draft } from "@domain/draft"
import { postVisitors } from "@domain/figures"
import type { Stats } from "@domain/stats"
import { Caption, Link } from "@/components"
import { StoryList } from "@/components/draft/StoryList"
import { StoryPreview } from "@/components/draft/StoryPreview"
import { useLinks } from "@/hooks/useLinks"
import { useList, usePagedList } from "@/hooks/useList"
import { useProjectLabel, useScope } from "@/hooks/useProjects"
import { $card, $spreadRow } from "@/theme"
import type { Story } from "@/utils/stories"

interface ResultProps {
  draft: Draft
  stats: Stats[]
  /** What stands before the figures. */
  label?: string
}

/** What a post brought, as far as that can be known, and its link. */
function Result({ draft, stats, label }: ResultProps): ReactNode {
  const { t } = useTranslation()
  const { openLink } = useLinks()
  const { postUrl, reactions } = draft
  const visitors = postVisitors(stats, draft)
  if ([postUrl, reactions, visitors].every((known) => known === undefined)) return null
  return (
    <View style={$spreadRow}>
      <View style={$figures}>
        <Caption
          parts={[
            label,
            visitors !== undefined && t("approvals.visitors", { count: visitors }),
            reactions !== undefined && t("approvals.reactions", { count: reactions }),
          ]}
        />
      </View>
      {postUrl !== undefined && (
        <Link
          label={t("approvals.view")}
          accessibilityHint={draft.channel}
          onPress={() => openLink(postUrl)}
        />
      )}
    </View>
  )
}

function PostedCard({ story, stats }: { story: Story; stats: Stats[] }): ReactNode {
  return (
    <View role="article" style={$card}>
      <StoryPreview story={story}>
        <Caption parts={[useProjectLabel(story[0].projectId)]} />
      </StoryPreview>
      {story.map((draft) => (
        <Result
          key={draft.id}
          draft={draft}
          stats={stats}
          label={story.length > 1 ? draft.channel : undefined}
        />
      ))}
    </View>
  )
}

export function PostedList(): ReactNode {
  const { t } = useTranslation()
  const { rows, loadMore } = usePagedList("posted", { scope: useScope() })
  const { rows: stats = [] } = useList("stats", {})
  return (
    <StoryList
      drafts={rows}
      renderStory={(story) => <PostedCard story={story} stats={stats} />}
      empty={{ title: t("approvals.nonePosted"), hint: t("approvals.nonePostedHint") }}
      loadMore={loadMore}
    />
  )
}

const $figures: ViewStyle = { flex: 1, minWidth: "60%" }
