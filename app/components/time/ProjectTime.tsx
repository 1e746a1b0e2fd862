import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { clockIn, dayIn } from "@domain/utils/days"
import { useProject } from "@/hooks/useProjects"
import { formatDate, formatTime } from "@/i18n/format"
import { Caption } from "../Text"

/** Names the project's time zone, where its clocks differ from the device's. */
export function ProjectTime({ projectId, time }: { projectId: string; time?: string }): ReactNode {
  const { t } = useTranslation()
  const zone = useProject(projectId)?.timeZone
  if (!time || !zone || clockIn(time, zone) === formatTime(time)) return null
  const when = `${formatDate(dayIn(time, zone), "shortWeekday")} ${clockIn(time, zone)}`
  return <Caption parts={[t("time.inProjectZone", { when, zone: zone.replaceAll("_", " ") })]} />
}
