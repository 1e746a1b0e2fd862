import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Figures } from "@domain/figures"
import { Caption, Section, Text } from "@/components"
import { useProjectLabel } from "@/hooks/useProjects"
import { formatNumber } from "@/i18n/format"
import { $listRow, $spreadRow } from "@/theme"

function ChannelRow({ projectId, name, posts, visitors }: Figures["channels"][number]): ReactNode {
  const { t } = useTranslation()
  return (
    <View accessible style={[$listRow, $spreadRow]}>
      <View style={$what}>
        <Text>{name}</Text>
        <Caption parts={[t("figures.posts", { count: posts }), useProjectLabel(projectId)]} />
      </View>
      {visitors !== undefined && (
        <Text>{`${formatNumber(visitors)} ${t("figures.visitors", { count: visitors })}`}</Text>
      )}
    </View>
  )
}

export function ByChannel({ figures: { channels, reported } }: { figures: Figures }): ReactNode {
  const { t } = useTranslation()
  if (channels.length === 0) return null
  return (
    <Section title={t("figures.byChannel")}>
      <View>
        {channels.map((channel) => (
          <ChannelRow key={channel.id} {...channel} />
        ))}
      </View>
      {reported && <Caption parts={[t("figures.byChannelHint")]} />}
    </Section>
  )
}

const $what: ViewStyle = { flex: 1, minWidth: "55%" }
