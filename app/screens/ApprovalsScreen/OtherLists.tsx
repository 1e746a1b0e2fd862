import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Button } from "@/components"
import { useList, usePagedList } from "@/hooks/useList"
import { useScope } from "@/hooks/useProjects"
import { $wrappingRow, spacing } from "@/theme"

/** The line that leads to what is approved, and to what did not go out. */
export function OtherLists(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scope = useScope()
  const scheduled = useList("scheduled", { scope }).rows?.length ?? 0
  const { rows: unpublished = [], mayHaveMore } = usePagedList("unpublished", { scope })
  return (
    <View style={$line}>
      {scheduled > 0 && (
        <Button
          variant="quiet"
          label={t("approvals.scheduledCount", { total: scheduled })}
          onPress={() => navigation.navigate("Scheduled")}
        />
      )}
      {unpublished.length > 0 && (
        <Button
          variant="quietDanger"
          label={t("approvals.unpublishedCount", {
            total: `${unpublished.length}${mayHaveMore ? "+" : ""}`,
          })}
          onPress={() => navigation.navigate("Unpublished")}
        />
      )}
    </View>
  )
}

const $line: ViewStyle = { ...$wrappingRow, rowGap: 0, marginLeft: -spacing.xs }
