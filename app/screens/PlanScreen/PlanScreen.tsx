import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { SectionList, View, type TextStyle, type ViewStyle } from "react-native"
import { NotLoaded, Text } from "@/components"
import { useToday } from "@/hooks/useClock"
import { usePagedList } from "@/hooks/useList"
import { useOnline } from "@/hooks/useOnline"
import { useScope } from "@/hooks/useProjects"
import { formatDate } from "@/i18n/format"
import { TabFrame } from "@/navigators/frames"
import { $listRow, $page, spacing } from "@/theme"
import { lastKnownDay, planDays, planRange } from "./planDays"
import { PlanRow } from "./PlanRow"

export function PlanScreen(): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const list = usePagedList("plan", { scope: useScope(), ...planRange(today) })
  const { rows, loadedAt, loadMore } = list
  const unknown = t(useOnline() ? "common.loading" : "common.notLoaded")

  return (
    <TabFrame loadedAt={loadedAt}>
      <SectionList
        sections={rows ? planDays(rows, today) : []}
        renderItem={({ item }) => <PlanRow item={item} />}
        renderSectionHeader={({ section: { day } }) => (
          <Text role="heading" aria-level={2} variant="caps" tone="secondary" style={$day}>
            {day === today ? t("dates.today") : formatDate(day, "weekday")} ·{" "}
            {formatDate(day, "date")}
          </Text>
        )}
        renderSectionFooter={({ section }) =>
          section.data.length > 0 ? null : (
            <View style={$listRow}>
              <Text tone="secondary">
                {section.day > lastKnownDay(list) ? unknown : t("plan.empty")}
              </Text>
            </View>
          )
        }
        ListHeaderComponent={
          <Text role="heading" variant="title">
            {t("plan.title")}
          </Text>
        }
        ListEmptyComponent={NotLoaded}
        initialNumToRender={16}
        windowSize={5}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={$list}
      />
    </TabFrame>
  )
}

const $list: ViewStyle = { ...$page, gap: 0 }

const $day: TextStyle = { marginTop: spacing.xl }
