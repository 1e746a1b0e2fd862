import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Segments } from "@/components"
import { DraftCard } from "@/components/draft/DraftCard"
import { DraftList } from "@/components/draft/DraftList"
import { useWaiting } from "@/hooks/useWaiting"
import { TabFrame } from "@/navigators/frames"
import { $page } from "@/theme"
import { PostedList } from "./PostedList"
import { ScheduledLine } from "./ScheduledLine"

const SEGMENTS = ["waiting", "posted"] as const

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation()
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("waiting")
  const { rows, total, loadedAt, loadMore } = useWaiting()
  const labels = {
    waiting: total ? `${t("approvals.waiting")} ${total}` : t("approvals.waiting"),
    posted: t("approvals.posted"),
  }

  return (
    <TabFrame loadedAt={loadedAt}>
      <View style={$top}>
        <Segments
          label={t("tabs.Approvals")}
          values={SEGMENTS}
          chosen={segment}
          labelOf={(value) => labels[value]}
          onChoose={setSegment}
        />
        <ScheduledLine />
      </View>
      {segment === "posted" ? (
        <PostedList />
      ) : (
        <DraftList
          drafts={rows}
          renderDraft={(draft, place) => <DraftCard stored={draft} place={place} />}
          empty={{ title: t("approvals.noneWaiting"), hint: t("approvals.noneWaitingHint") }}
          loadMore={loadMore}
        />
      )}
    </TabFrame>
  )
}

const $top: ViewStyle = { ...$page, flexGrow: 0, gap: 0, paddingBottom: 0 }
