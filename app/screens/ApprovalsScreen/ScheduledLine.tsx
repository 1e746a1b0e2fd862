import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import { Hint, Icon, Touchable } from "@/components"
import { ChevronRight, Clock } from "@/components/icons"
import { useList } from "@/hooks/useList"
import { useScope } from "@/hooks/useProjects"
import { $row, colors } from "@/theme"

export function ScheduledLine(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const total = useList("scheduled", { scope: useScope() }).rows?.length
  if (!total) return null
  return (
    <Touchable onPress={() => navigation.navigate("Scheduled")} style={$line}>
      <Hint icon={Clock} tone="plain" text={t("approvals.scheduledCount", { total })} />
      <Icon glyph={ChevronRight} small />
    </Touchable>
  )
}

const $line: ViewStyle = {
  ...$row,
  justifyContent: "space-between",
  borderBottomWidth: 1,
  borderBottomColor: colors.line,
}
