import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Card } from "@domain/message"
import { TaskRow } from "@/components/TaskRow"
import { useList } from "@/hooks/useList"
import { useQueuedTicks } from "@/hooks/useTasks"
import { Absent } from "./Absent"

export function TaskInChat({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation()
  const withTick = useQueuedTicks()
  const { rows } = useList("task", { id: card.refId })
  const task = rows?.[0]
  if (task) return <TaskRow task={withTick(task)} />
  return <Absent title={card.title} gone={rows && t("chat.taskGone")} />
}
