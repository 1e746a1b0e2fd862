import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Figures } from "@domain/figures"
import { Caption, Section, Text, Touchable } from "@/components"
import { useToday } from "@/hooks/useClock"
import { formatDay, formatNumber } from "@/i18n/format"
import { $fill, $listRow } from "@/theme"

export function WhatWorked({ posts }: { posts: Figures["posts"] }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  return (
    <Section title={t("figures.whatWorked")}>
      {posts.length === 0 && <Text tone="secondary">{t("figures.nothingWorked")}</Text>}
      <View>
        {posts.map(({ id, title, channel, at, visitors }) => (
          <Touchable
            key={id}
            onPress={() => navigation.navigate("Draft", { draftId: id })}
            style={$listRow}
          >
            <View style={$fill}>
              <Text>{title}</Text>
              <Caption parts={[channel, formatDay(at, today, "date")]} />
            </View>
            <Text>{formatNumber(visitors)}</Text>
          </Touchable>
        ))}
      </View>
    </Section>
  )
}
