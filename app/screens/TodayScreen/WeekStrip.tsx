import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { WEEK } from "@domain/figures"
import { FIGURE_NAMES } from "@domain/message"
import { Icon, Text, Touchable } from "@/components"
import { ChevronRight } from "@/components/icons"
import { useFigures } from "@/hooks/useFigures"
import { formatFigure } from "@/i18n/format"
import { $card, $spreadRow, $stack, spacing } from "@/theme"

export function WeekStrip(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { figures } = useFigures(WEEK)
  if (!figures) return null

  return (
    <Touchable
      accessibilityHint={t("today.openFigures")}
      onPress={() => navigation.navigate("Figures")}
      style={[$stack, $spaced]}
    >
      <View style={$spreadRow}>
        <Text variant="caps" tone="secondary">
          {t("today.week")}
        </Text>
        <Icon glyph={ChevronRight} small />
      </View>
      <View style={$strip}>
        {FIGURE_NAMES.map((name) => (
          <View key={name} style={$figure}>
            <Text variant="figure">{formatFigure(figures, name)}</Text>
            <Text variant="small" tone="secondary">
              {t(`figures.name.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  )
}

const $spaced: ViewStyle = { marginTop: spacing.md }

const $strip: ViewStyle = {
  ...$card,
  flexDirection: "row",
  flexWrap: "wrap",
  paddingVertical: spacing.lg,
}

const $figure: ViewStyle = { flexGrow: 1, alignItems: "center" }
