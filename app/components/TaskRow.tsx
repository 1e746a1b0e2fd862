import { useNavigation } from "@react-navigation/native"
import { selectionAsync } from "expo-haptics"
import { memo, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"
import type { Card } from "@domain/message"
import { SITE_PAGES } from "@domain/sitePages"
import type { Task } from "@domain/task"
import { hasKind } from "@domain/todaysTasks"
import { useNodpost } from "@/hooks/contexts"
import { useLinks } from "@/hooks/useLinks"
import { useProjectLabel } from "@/hooks/useProjects"
import { translated } from "@/i18n"
import { $spreadRow, sizes, spacing } from "@/theme"
import { reviewScreen } from "@/utils/stories"
import { CheckMark } from "./Checkbox"
import { Caption, Text } from "./Text"
import { Touchable } from "./Touchable"

interface TaskRowProps {
  task: Task
  /** What a chat card allows. Elsewhere a task can be both ticked and opened. */
  actions?: Card["actions"]
  /** Gets the task as it was before. */
  onTick?: (task: Task) => void
}

/** The box only ticks the task. The rest of the row opens what the task is about. */
export const TaskRow = memo(function TaskRow({
  task,
  actions = ["done", "open"],
  onTick,
}: TaskRowProps): ReactNode {
  const { t } = useTranslation()
  const { ticks, handOvers } = useNodpost().state
  const navigation = useNavigation()
  const { openSite } = useLinks()
  const project = useProjectLabel(task.projectId)
  const title = translated(task.translations, task.title)
  const isByHand = hasKind(task, "postByHand", "postOrLetGo")

  function toggle(): void {
    onTick?.(task)
    ticks.tick(task.id, !task.done)
    // A tick doesn't say whether the post is out, and only that settles its draft.
    if (task.targetId && (isByHand || hasKind(task, "confirmSend")))
      handOvers.setQuestion(task.targetId, !task.done)
    void selectionAsync()
  }

  function open(): void {
    const { targetType, targetId, projectId, channelCount = 1 } = task
    if (targetType === "web") {
      openSite(SITE_PAGES.find((page) => page === targetId) ?? "project", projectId)
    } else if (targetType === "draft" && targetId) {
      const screen = hasKind(task, "reviewPost") ? reviewScreen(channelCount) : "Draft"
      navigation.navigate(screen, { draftId: targetId })
    } else {
      navigation.navigate("Tabs", { screen: targetType === "plan" ? "Plan" : "Approvals" })
    }
  }

  return (
    <View style={$task}>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        aria-label={title}
        disabled={!actions.includes("done")}
        onPress={toggle}
        style={$boxTarget}
      >
        <CheckMark checked={task.done} />
      </Touchable>
      <Touchable disabled={!actions.includes("open")} onPress={open} style={$body}>
        <View style={$what}>
          <Text tone={task.done ? "secondary" : "plain"} style={task.done && $struck}>
            {title}
          </Text>
          <Caption
            parts={[
              !task.done && hasKind(task, "postByHand") && t("today.dueNow"),
              (task.channelCount ?? 0) > 1 &&
                !isByHand &&
                t("story.channels", { count: task.channelCount }),
              project,
            ]}
          />
        </View>
        <Caption parts={[t("today.shortMinutes", { minutes: task.minutes })]} />
      </Touchable>
    </View>
  )
})

// The box lines up with the text above it; its larger target reaches into the margin.
const $task: ViewStyle = { flexDirection: "row", marginLeft: (sizes.icon - sizes.touch) / 2 }

const $boxTarget: ViewStyle = { alignItems: "center", justifyContent: "center" }

const $body: ViewStyle = {
  ...$spreadRow,
  alignContent: "center",
  flex: 1,
  minHeight: sizes.bar,
  paddingVertical: spacing.sm,
}

const $what: ViewStyle = { flex: 1, minWidth: "70%" }

const $struck: TextStyle = { textDecorationLine: "line-through" }
