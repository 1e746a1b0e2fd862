import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { WEEK } from "@domain/figures"
import { type Card, FIGURE_NAMES } from "@domain/message"
import { Button, Caption, Text } from "@/components"
import { useFigures } from "@/hooks/useFigures"
import { formatFigure, formatNumber } from "@/i18n/format"
import { $fill, $row } from "@/theme"
import { CardPlaceholder } from "./CardPlaceholder"

export function FigureInChat({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { figures } = useFigures(WEEK)
  const name = FIGURE_NAMES.find((known) => known === card.refId)
  if (!figures || !name)
    return <CardPlaceholder title={card.title} gone={figures && t("failure.notFound")} />

  const figure = t(`figures.name.${name}`)
  const [value, caption] =
    card.value === undefined
      ? [
          formatFigure(figures, name),
          name === "pendingApprovals" ? figure : t("chat.figureOfWeek", { figure }),
        ]
      : [formatNumber(card.value), card.title]
  return (
    <View style={$row}>
      <View accessible style={$fill}>
        <Text variant="figure">{value}</Text>
        <Caption parts={[caption]} />
      </View>
      {card.actions.includes("open") && (
        <Button
          label={t("common.open")}
          onPress={() =>
            name === "visitors"
              ? navigation.navigate("Figures")
              : navigation.navigate("Tabs", {
                  screen: "Approvals",
                  params: { segment: name === "pendingApprovals" ? "waiting" : "posted" },
                })
          }
        />
      )}
    </View>
  )
}
