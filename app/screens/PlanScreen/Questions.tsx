import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Task } from "@domain/task"
import { Composer } from "@/chat/Composer"
import { Button, Caption, Text } from "@/components"
import { useNodpost } from "@/hooks/contexts"
import { useProjectLabel, useScope } from "@/hooks/useProjects"
import { useTodaysTasks } from "@/hooks/useTasks"
import { translated } from "@/i18n"
import { $card } from "@/theme"

function Question({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation()
  const { ticks } = useNodpost().state
  const navigation = useNavigation()
  return (
    <View role="article" style={$card}>
      <Caption parts={[useProjectLabel(task.projectId)]} />
      <Text>{translated(task.question)}</Text>
      <Composer
        thread={useScope()}
        question={task}
        onSent={() => navigation.navigate("Tabs", { screen: "Chat" })}
      >
        <Button label={t("plan.nothing")} onPress={() => ticks.tick(task.id, true)} />
      </Composer>
    </View>
  )
}

/** The agent's question of the week. Those of several projects come one after another. */
export function Questions(): ReactNode {
  const task = useTodaysTasks().rows?.find(({ question, done }) => question && !done)
  return task && <Question key={task.id} task={task} />
}
