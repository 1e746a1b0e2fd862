import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Card } from "@domain/message"
import { TaskRow } from "@/components/TaskRow"
import { useList } from "@/hooks/useList"
import { useQueuedTicks } from "@/hooks/useTasks"
import { CardPlaceholder } from "./CardPlaceholder"

export function TaskInChat({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation()
  const withTick = useQueuedTicks()
  const { rows } = useList("task", { id: card.refId })
  const task = rows?.[0]
  if (task) return <TaskRow task={withTick(task)} actions={card.actions} />
  return <CardPlaceholder title={card.title} gone={rows && t("chat.taskGone")} />
}
