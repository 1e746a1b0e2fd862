import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import type { DraftStatus } from "@domain/draft"
import type { PlanItem } from "@domain/planItem"
import { Caption, Text, Touchable } from "@/components"
import { shownStatus, StatusTag } from "@/components/draft/StatusTag"
import { useDraft } from "@/hooks/useDraft"
import { useProjectLabel } from "@/hooks/useProjects"
import { formatChannels, formatTime } from "@/i18n/format"
import { $listRow, spacing } from "@/theme"
import { isStory, reviewScreen, type Story } from "@/utils/stories"

/** A story's row shows the first of these that one of its channels has. */
const BY_URGENCY = ["waiting", "rewriting", "failed", "planned", "approved", "posted"]

const statusOf = (item: PlanItem): DraftStatus | "planned" => item.draftStatus ?? item.status

/** Only the draft knows whether its owner stopped it. If so, the other channels say more. */
function FailedTag({ draftId, other }: { draftId: string; other?: PlanItem }): ReactNode {
  const draft = useDraft(draftId).rows?.[0]
  const status = draft ? shownStatus(draft) : "failed"
  return <StatusTag status={status === "stopped" && other ? statusOf(other) : status} />
}

interface PlanRowProps {
  items: Story<PlanItem>
  onOpenPlanned: (items: Story<PlanItem>) => void
}

export function PlanRow({ items, onOpenPlanned }: PlanRowProps): ReactNode {
  const navigation = useNavigation()
  const [{ at, title, projectId }] = items
  const project = useProjectLabel(projectId)
  const urgency = (item: PlanItem): number => BY_URGENCY.indexOf(statusOf(item))
  const [shown = items[0], ...others] = [...items].sort((a, b) => urgency(a) - urgency(b))
  const { draftId } = shown

  function open(): void {
    const unwritten = items.filter((item) => !item.draftId)
    const waiting = items.filter((item) => statusOf(item) === "waiting")
    if (draftId) navigation.navigate(reviewScreen(waiting.length), { draftId })
    else if (isStory(unwritten)) onOpenPlanned(unwritten)
  }

  return (
    <Touchable onPress={open} style={$item}>
      <Text tone="secondary">{formatTime(at)}</Text>
      <View style={$what}>
        <Text>{title}</Text>
        <Caption parts={[formatChannels(items), project]} />
      </View>
      {draftId && statusOf(shown) === "failed" ? (
        <FailedTag draftId={draftId} other={others.find((item) => statusOf(item) !== "failed")} />
      ) : (
        <StatusTag status={statusOf(shown)} />
      )}
    </Touchable>
  )
}

const $item: ViewStyle = {
  ...$listRow,
  flexWrap: "wrap",
  alignContent: "center",
  justifyContent: "flex-end",
  rowGap: spacing.xs,
}
const $what: ViewStyle = { flex: 1, minWidth: "50%" }
