import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View, type TextStyle, type ViewStyle } from "react-native"
import type { Figures } from "@domain/figures"
import { Section, Text } from "@/components"
import { formatNumber } from "@/i18n/format"
import { $fill, $row, colors, spacing } from "@/theme"

const NAME_WIDTH = 76
const COUNT_WIDTH = 44

export function SourceBars({ sources }: { sources: Figures["sources"] }): ReactNode {
  const { t } = useTranslation()
  const scale = Math.min(useWindowDimensions().fontScale, 2)
  const most = Math.max(1, ...sources.map(({ count }) => count))
  return (
    <Section title={t("figures.sources")}>
      {sources.map(({ name, count }) => (
        <View key={name} accessible style={$row}>
          <Text style={{ minWidth: NAME_WIDTH * scale }}>{t(`figures.source.${name}`)}</Text>
          <View style={$fill}>
            <View style={[$bar, { width: `${(count / most) * 100}%` }]} />
          </View>
          <Text style={[$count, { minWidth: COUNT_WIDTH * scale }]}>{formatNumber(count)}</Text>
        </View>
      ))}
    </Section>
  )
}

const $bar: ViewStyle = { height: 10, borderRadius: spacing.hair, backgroundColor: colors.bar }

const $count: TextStyle = { textAlign: "right" }
