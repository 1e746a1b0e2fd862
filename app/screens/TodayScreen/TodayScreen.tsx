import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useCallback, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View, type ViewStyle } from "react-native"
import type { Task } from "@domain/task"
import { minutesLeft } from "@domain/todaysTasks"
import { NotLoaded, Placeholder, Text } from "@/components"
import { PausedBanner } from "@/components/PausedBanner"
import { SetUpNotice } from "@/components/SetUpNotice"
import { TaskRow } from "@/components/TaskRow"
import { useToday } from "@/hooks/useClock"
import { useScope } from "@/hooks/useProjects"
import { useTodaysTasks } from "@/hooks/useTasks"
import { formatDate } from "@/i18n/format"
import { AfterFirstPaint } from "@/navigators/AfterFirstPaint"
import { TabFrame } from "@/navigators/frames"
import { $page, colors, spacing } from "@/theme"
import { onAppState } from "@/utils/foreground"
import { stopAll } from "@/utils/stop"
import { AgentFeed } from "./AgentFeed"
import { WeekStrip } from "./WeekStrip"

/** About as many as fill a screen. */
const FIRST_TASKS = 10
const NONE_HELD: Record<string, boolean> = {}

/** A task that is ticked keeps its place until the owner has left the screen. */
function useHeldPlaces(): [sortedAsDone: Record<string, boolean>, hold: (task: Task) => void] {
  const navigation = useNavigation()
  const [held, setHeld] = useState(NONE_HELD)
  useEffect(() => {
    const release = (): void => setHeld(NONE_HELD)
    return stopAll(navigation.addListener("blur", release), onAppState("background", release))
  }, [navigation])
  return [held, useCallback(({ id, done }) => setHeld((before) => ({ [id]: done, ...before })), [])]
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation()
  const date = formatDate(useToday(), "fullDate")
  const [sortedAsDone, hold] = useHeldPlaces()
  const { rows: tasks, loadedAt } = useTodaysTasks(sortedAsDone)

  return (
    <TabFrame loadedAt={loadedAt}>
      <PausedBanner />
      <FlatList
        key={useScope()}
        data={tasks}
        renderItem={({ item }) => (
          <View style={$ruled}>
            <TaskRow task={item} onTick={hold} />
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
        initialNumToRender={FIRST_TASKS}
        windowSize={3}
        contentContainerStyle={$list}
      />
    </TabFrame>
  )
}

/** One element for good, so that a tick renders neither of them again. */
const BELOW_THE_TASKS = (
  <AfterFirstPaint>
    <AgentFeed />
    <WeekStrip />
  </AfterFirstPaint>
)

const $list: ViewStyle = { ...$page, gap: 0 }

const $head: ViewStyle = { marginBottom: spacing.sm }

const $ruled: ViewStyle = { borderBottomWidth: 1, borderBottomColor: colors.line }

const $foot: ViewStyle = { gap: spacing.md, marginTop: spacing.lg }
