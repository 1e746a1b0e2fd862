import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextStyle } from "react-native"
import { isLate } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { previewOf } from "@domain/preview"
import { useClock, useToday } from "@/hooks/useClock"
import { formatMoment } from "@/i18n/format"
import { $shrink, $spreadRow, $stack, $wrappingRow, colors, spacing } from "@/theme"
import { Tag } from "../Tag"
import { Caption, Text } from "../Text"
import { Touchable } from "../Touchable"
import { Thumbnails } from "./Thumbnails"

interface DraftPreviewProps {
  draft: Draft
  /** Shows the whole text and the whole original post, however long. */
  whole?: boolean
  children?: ReactNode
}

/** The part of a card that shows a draft. A tap opens it. */
export function DraftPreview({ draft, whole, children }: DraftPreviewProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const late = useClock((now) => draft.status === "waiting" && isLate(draft, now))
  const when = draft.postedAt ?? draft.scheduledAt

  return (
    <Touchable onPress={() => navigation.navigate("Draft", { draftId: draft.id })} style={$stack}>
      <View style={$spreadRow}>
        <View style={[$wrappingRow, $shrink]}>
          <Tag label={t(`draft.kind.${draft.kind}`)} />
          <Text variant="small" style={$shrink}>
            {draft.channel}
          </Text>
        </View>
        <Caption parts={[late && t("draft.late"), when && formatMoment(when, today)]} />
      </View>
      {draft.sourcePost && (
        <Text variant="small" tone="secondary" numberOfLines={whole ? undefined : 2} style={$quote}>
          {draft.sourcePost.author}: {draft.sourcePost.text}
        </Text>
      )}
      <Text>{whole ? draft.text : previewOf(draft.text)}</Text>
      <Thumbnails draft={draft} />
      {children}
    </Touchable>
  )
}

const $quote: TextStyle = {
  paddingLeft: spacing.sm,
  borderLeftWidth: spacing.hair,
  borderLeftColor: colors.raised,
}
