import { useNavigation } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Draft } from "@domain/draft"
import { Icon, IconButton, Text, Touchable } from "@/components"
import { ChevronRight, X } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { $fill, $row, colors, spacing } from "@/theme"

/** Offers the next waiting draft without opening it. */
export const NextDraftOffer = observer(function NextDraftOffer(props: {
  draft?: Draft
}): ReactNode {
  const { draft } = props
  const { t } = useTranslation()
  const { review } = useNodpost().state
  const navigation = useNavigation()
  if (!review.offersNext || !draft) return null

  return (
    <View style={$offer}>
      <IconButton icon={X} label={t("common.close")} onPress={() => review.offerNext(false)} />
      <Touchable onPress={() => navigation.navigate("Draft", { draftId: draft.id })} style={$open}>
        <View style={$fill}>
          <Text variant="strong">{t("approvals.next")}</Text>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {draft.title || draft.channel}
          </Text>
        </View>
        <Icon glyph={ChevronRight} tone="plain" />
      </Touchable>
    </View>
  )
})

const $offer: ViewStyle = {
  flexDirection: "row",
  paddingLeft: spacing.xs,
  backgroundColor: colors.field,
}

const $open: ViewStyle = { ...$row, flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.lg }
