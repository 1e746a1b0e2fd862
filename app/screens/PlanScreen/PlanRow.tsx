import { useNavigation } from "@react-navigation/native"
import { memo, type ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import type { PlanItem } from "@domain/planItem"
import { Caption, Text, Touchable } from "@/components"
import { StatusTag } from "@/components/draft/StatusTag"
import { useProjectLabel } from "@/hooks/useProjects"
import { formatTime } from "@/i18n/format"
import { $listRow, spacing } from "@/theme"

export const PlanRow = memo(function PlanRow({ item }: { item: PlanItem }): ReactNode {
  const navigation = useNavigation()
  const project = useProjectLabel(item.projectId)
  const { draftId } = item
  const content = (
    <>
      <Text tone="secondary">{formatTime(item.at)}</Text>
      <View style={$what}>
        <Text>{item.title}</Text>
        <Caption parts={[item.channel, project]} />
      </View>
      <StatusTag status={item.draftStatus ?? item.status} />
    </>
  )

  return draftId ? (
    <Touchable onPress={() => navigation.navigate("Draft", { draftId })} style={$item}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={$item}>
      {content}
    </View>
  )
})

const $item: ViewStyle = {
  ...$listRow,
  flexWrap: "wrap",
  alignContent: "center",
  rowGap: spacing.xs,
}

const $what: ViewStyle = { flex: 1, minWidth: "40%" }
