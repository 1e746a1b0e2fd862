import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"
import type { AgentActivity } from "@domain/activity"
import { PAGE_SIZE } from "@domain/lists"
import { Caption, Section, Text } from "@/components"
import { useToday } from "@/hooks/useClock"
import { useList } from "@/hooks/useList"
import { useProjectLabel, useScope } from "@/hooks/useProjects"
import { translated } from "@/i18n"
import { formatTimeOrDate } from "@/i18n/format"
import { $wrappingRow } from "@/theme"

const LINES = 4

function FeedLine({ activity }: { activity: AgentActivity }): ReactNode {
  const today = useToday()
  const project = useProjectLabel(activity.projectId)
  return (
    <View style={$line}>
      <Text variant="small" tone="secondary" style={$when}>
        {formatTimeOrDate(activity.at, today)}
      </Text>
      <View style={$what}>
        <Text>{translated(activity.translations, activity.summary)}</Text>
        <Caption parts={[project]} />
      </View>
    </View>
  )
}

export function AgentFeed(): ReactNode {
  const { t } = useTranslation()
  const { rows } = useList("activity", { scope: useScope(), limit: PAGE_SIZE })
  if (!rows) return null
  return (
    <Section title={t("today.agentDid")}>
      {rows.length === 0 && <Text tone="secondary">{t("today.noActivity")}</Text>}
      {rows.slice(0, LINES).map((activity) => (
        <FeedLine key={activity.id} activity={activity} />
      ))}
    </Section>
  )
}

const $line: ViewStyle = { ...$wrappingRow, alignItems: "baseline", rowGap: 0 }

const $what: ViewStyle = { flex: 1, minWidth: "75%" }

const $when: TextStyle = { minWidth: 60 }
