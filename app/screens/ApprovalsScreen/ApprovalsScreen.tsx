import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Segments } from "@/components"
import { useWaiting } from "@/hooks/useWaiting"
import { TabFrame } from "@/navigators/frames"
import type { TabRoutes } from "@/navigators/routes"
import { $page } from "@/theme"
import { OtherLists } from "./OtherLists"
import { PostedList } from "./PostedList"
import { WaitingList } from "./WaitingList"

const SEGMENTS = ["waiting", "posted"] as const

export function ApprovalsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, "Approvals">): ReactNode {
  const { t } = useTranslation()
  const segment = route.params?.segment ?? "waiting"
  const waiting = useWaiting()
  const labels = {
    waiting: waiting.total ? `${t("approvals.waiting")} ${waiting.total}` : t("approvals.waiting"),
    posted: t("approvals.posted"),
  }

  return (
    <TabFrame loadedAt={waiting.loadedAt}>
      <View style={$top}>
        <Segments
          label={t("tabs.Approvals")}
          values={SEGMENTS}
          chosen={segment}
          labelOf={(value) => labels[value]}
          onChoose={(value) => navigation.setParams({ segment: value })}
        />
        <OtherLists />
      </View>
      {segment === "posted" ? <PostedList /> : <WaitingList {...waiting} />}
    </TabFrame>
  )
}

const $top: ViewStyle = { ...$page, flexGrow: 0, gap: 0, paddingBottom: 0 }
