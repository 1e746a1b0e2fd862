import { memo, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Draft } from "@domain/draft"
import { Caption, Link } from "@/components"
import { DraftList } from "@/components/draft/DraftList"
import { DraftPreview } from "@/components/draft/DraftPreview"
import { useLinks } from "@/hooks/useLinks"
import { usePagedList } from "@/hooks/useList"
import { useProjectLabel, useScope } from "@/hooks/useProjects"
import { $card, $spreadRow } from "@/theme"

const PostedCard = memo(function PostedCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation()
  const { openLink } = useLinks()
  const project = useProjectLabel(draft.projectId)
  const { postUrl } = draft
  return (
    <View role="article" style={$card}>
      <DraftPreview draft={draft} />
      <View style={$spreadRow}>
        <Caption parts={[project]} />
        {postUrl !== undefined && (
          <Link label={t("approvals.view")} onPress={() => openLink(postUrl)} />
        )}
      </View>
    </View>
  )
})

export function PostedList(): ReactNode {
  const { t } = useTranslation()
  const { rows, loadMore } = usePagedList("posted", { scope: useScope() })
  return (
    <DraftList
      drafts={rows}
      renderDraft={(draft) => <PostedCard draft={draft} />}
      empty={{ title: t("approvals.nonePosted"), hint: t("approvals.nonePostedHint") }}
      loadMore={loadMore}
    />
  )
}
