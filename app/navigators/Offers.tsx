import { useNavigation } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Draft } from "@domain/draft"
import { Icon, IconButton, Text, Touchable } from "@/components"
import { ChevronRight, X } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useEnableNotifications } from "@/hooks/useEnableNotifications"
import { $fill, $row, colors, spacing } from "@/theme"
import { isWaiting, reviewScreen, storiesOf } from "@/utils/stories"

interface OfferProps {
  title: string
  text: string
  /** Cuts a longer text. */
  lines?: number
  onTake: () => void
  onClose: () => void
}

function Offer({ title, text, lines, onTake, onClose }: OfferProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={$offer}>
      <IconButton icon={X} label={t("common.close")} onPress={onClose} />
      <Touchable onPress={onTake} style={$open}>
        <View style={$fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="secondary" numberOfLines={lines}>
            {text}
          </Text>
        </View>
        <Icon glyph={ChevronRight} tone="plain" />
      </Touchable>
    </View>
  )
}

/** A bar above the tabs, which offers reminders or the next draft without standing in the way. */
export const Offers = observer(function Offers({ drafts = [] }: { drafts?: Draft[] }): ReactNode {
  const { t } = useTranslation()
  const { review, handOvers } = useNodpost().state
  const navigation = useNavigation()
  const { on, enable } = useEnableNotifications()
  const roundIsOver = review.offersNext && drafts.length === 0
  useEffect(() => {
    if (roundIsOver) review.offerNext(false)
  }, [roundIsOver, review])

  if (handOvers.offersReminders && !on) {
    const close = (): void => handOvers.offerReminders(false)
    return (
      <Offer
        title={t("handOver.remind")}
        text={t("handOver.remindHint")}
        onTake={() => void enable().finally(close)}
        onClose={close}
      />
    )
  }
  const [story] = review.offersNext ? storiesOf(drafts.filter(isWaiting)) : []
  if (!story) return null
  const [next] = story
  return (
    <Offer
      title={t("approvals.next")}
      text={next.title || next.channel}
      lines={1}
      onTake={() => navigation.navigate(reviewScreen(story.length), { draftId: next.id })}
      onClose={() => review.offerNext(false)}
    />
  )
})

const $offer: ViewStyle = {
  flexDirection: "row",
  paddingLeft: spacing.xs,
  backgroundColor: colors.field,
}
const $open: ViewStyle = { ...$row, flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.lg }
