import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import { Button, Caption, Sheet, Tag, Text } from "@/components"
import { $card, $shrink, $spreadRow, $wrappingRow } from "@/theme"
import { hostOf } from "@/utils/links"
import { ConfirmedSubmit } from "../../components/ConfirmedSubmit"
import { useForm } from "../../hooks/useForm"
import { ChannelForm } from "./ChannelForm"

export function ChannelCard({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation("site")
  const { id, projectId, name, type, state, audience } = channel
  const [reconnecting, setReconnecting] = useState(false)
  const removal = useForm("removeChannel", { stored: {}, inputOf: () => ({ channelId: id }) })
  const close = (): void => setReconnecting(false)
  const place = CHANNEL_TYPES[type].hasHandle ? channel.account : hostOf(channel.address ?? "")

  return (
    <View role="article" style={$card}>
      <View style={$spreadRow}>
        <Text variant="heading" style={$shrink}>
          {name}
        </Text>
        <Tag label={t(`channels.state.${state}`)} filled={state === "refused"} />
      </View>
      <Caption
        parts={[
          type !== "unknown" && t(`channels.types.${type}`),
          t(`channels.audiences.${audience}`),
          place,
        ]}
      />
      <View style={$wrappingRow}>
        <Button
          label={t("channels.reconnect")}
          disabled={type === "unknown"}
          onPress={() => setReconnecting(true)}
        />
        <ConfirmedSubmit
          submit={removal.submit}
          label={t("channels.remove")}
          question={t("channels.askRemove", { name })}
          consequence={t("channels.askRemoveHint")}
        />
      </View>
      {reconnecting && type !== "unknown" && (
        <Sheet title={name} onClose={close}>
          <Text tone="secondary">{t("channels.reconnectHint")}</Text>
          <ChannelForm projectId={projectId} type={type} channel={channel} onDone={close} />
        </Sheet>
      )}
    </View>
  )
}
