import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View, type ViewStyle } from "react-native"
import { minutesLeft } from "@domain/todaysTasks"
import { NotLoaded, Placeholder, Text } from "@/components"
import { TaskRow } from "@/components/TaskRow"
import { useToday } from "@/hooks/useClock"
import { useTodaysTasks } from "@/hooks/useTasks"
import { formatDate } from "@/i18n/format"
import { TabFrame } from "@/navigators/frames"
import { $page, colors, spacing } from "@/theme"
import { AgentFeed } from "./AgentFeed"
import { SetUpNotice } from "./SetUpNotice"
import { WeekStrip } from "./WeekStrip"

export function TodayScreen(): ReactNode {
  const { t } = useTranslation()
  const date = formatDate(useToday(), "fullDate")
  const { rows: tasks, loadedAt } = useTodaysTasks()

  return (
    <TabFrame loadedAt={loadedAt}>
      <FlatList
        data={tasks}
        renderItem={({ item }) => (
          <View style={$ruled}>
            <TaskRow task={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={$head}>
            <Text role="heading" variant="title">
              {t("today.title")}
            </Text>
            <Text tone="secondary">
              {tasks?.length
                ? `${date} · ${t("today.minutes", { count: minutesLeft(tasks) })}`
                : date}
            </Text>
            <SetUpNotice />
          </View>
        }
        ListEmptyComponent={tasks ? <Placeholder title={t("today.empty")} /> : <NotLoaded />}
        ListFooterComponent={BELOW_THE_TASKS}
        ListFooterComponentStyle={$foot}
        windowSize={3}
        contentContainerStyle={$list}
      />
    </TabFrame>
  )
}

/** One element for good, so that a tick renders neither of them again. */
const BELOW_THE_TASKS = (
  <>
    <AgentFeed />
    <WeekStrip />
  </>
)

const $list: ViewStyle = { ...$page, gap: 0 }

const $head: ViewStyle = { marginBottom: spacing.sm }

const $ruled: ViewStyle = { borderBottomWidth: 1, borderBottomColor: colors.line }

const $foot: ViewStyle = { gap: spacing.md, marginTop: spacing.lg }
