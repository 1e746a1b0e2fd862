import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type DropReason, dropReasonSchema } from "@domain/draft"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { useOnline } from "@/hooks/useOnline"
import type { DraftChange } from "@/hooks/useRevision"
import { useTapGuard } from "@/hooks/useTapGuard"
import { $wrappingRow } from "@/theme"
import type { Story } from "@/utils/stories"
import { Button } from "../Button"
import { Chip } from "../Chip"
import { Clock } from "../icons"
import { Sheet } from "../Sheet"
import { Caption, Text } from "../Text"
import { labelFor } from "./labelFor"
import { MoveForm } from "./MoveForm"
import { type ForAllProps, useForAll } from "./useForAll"

interface DropSheetProps extends ForAllProps<EditedDraft> {
  onDrop: (drafts: Story<EditedDraft>, reason?: DropReason) => void
  onMove: (drafts: Story, change: DraftChange) => void
  onClose: () => void
}

export function DropSheet({ onDrop, onMove, onClose, ...story }: DropSheetProps): ReactNode {
  const { t } = useTranslation()
  const [chosen, forAll] = useForAll(story)
  const [reason, setReason] = useState<DropReason>()
  const [moving, setMoving] = useState(false)
  // The second tap of a double tap lands where this button has just appeared.
  const gate = { disabled: !useOnline(), held: !useTapGuard("drop") }
  const count = chosen.length

  return (
    <Sheet title={moving ? t("time.title") : t("draft.askDrop")} onClose={onClose}>
      {moving ? (
        <MoveForm {...story} onMove={onMove} />
      ) : (
        <>
          <Text tone="secondary">{t("draft.askDropHint")}</Text>
          <Caption parts={[t(reason === "topic" ? "drop.topicHint" : "drop.why")]} />
          <View role="radiogroup" aria-label={t("drop.why")} style={$wrappingRow}>
            {dropReasonSchema.options.map((each) => (
              <Chip
                key={each}
                label={t(`drop.reason.${each}`)}
                chosen={each === reason}
                onPress={() => setReason(each === reason ? undefined : each)}
              />
            ))}
          </View>
          {reason === "wrongTime" && (
            <Button
              large
              variant="main"
              icon={Clock}
              label={t("drop.moveInstead")}
              onPress={() => setMoving(true)}
            />
          )}
          {forAll}
          <Button
            {...gate}
            large
            variant="danger"
            label={labelFor("drop", count)}
            onPress={() => onDrop(chosen, reason)}
          />
          <Button variant="quiet" label={t("common.cancel")} onPress={onClose} />
        </>
      )}
    </Sheet>
  )
}
