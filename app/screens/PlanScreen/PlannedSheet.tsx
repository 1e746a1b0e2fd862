import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { PlanItem } from "@domain/planItem"
import { Button, Caption, ErrorLine, Sheet, Text } from "@/components"
import { Pencil } from "@/components/icons"
import { useToday } from "@/hooks/useClock"
import { useSheetOperation } from "@/hooks/useSheetOperation"
import { useTapGuard } from "@/hooks/useTapGuard"
import { formatMoment } from "@/i18n/format"
import type { Story } from "@/utils/stories"

/** A story that is planned and not yet written. */
export function PlannedSheet({
  items,
  onClose,
}: {
  items: Story<PlanItem>
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const write = useSheetOperation("writePlanItem")
  const skip = useSheetOperation("skipPlanItem")
  const [{ id: planItemId, title, reason, at }] = items
  const held = !useTapGuard(planItemId) || write.buttonState.busy || skip.buttonState.busy

  async function writeNow(): Promise<void> {
    const written = await write.run({ planItemId })
    const draftId = written?.draftIds[0]
    if (written) onClose()
    if (draftId) navigation.navigate("Story", { draftId })
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Caption parts={[formatMoment(at, useToday()), ...items.map(({ channel }) => channel)]} />
      {Boolean(reason) && <Text>{reason}</Text>}
      <ErrorLine text={write.problem ?? skip.problem} />
      <Button
        {...write.buttonState}
        held={held}
        large
        variant="main"
        icon={Pencil}
        label={t("plan.writeNow")}
        onPress={writeNow}
      />
      <Button
        {...skip.buttonState}
        held={held}
        label={t("plan.skip")}
        onPress={async () => (await skip.run({ planItemId })) && onClose()}
      />
    </Sheet>
  )
}
