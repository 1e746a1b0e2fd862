import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import { taggedLink } from "@domain/linkTag"
import { Button, Caption, Sheet, Tag, Text } from "@/components"
import { $card, $shrink, $spreadRow, $wrappingRow, colors, spacing } from "@/theme"
import { hostOf } from "@/utils/links"
import { ConfirmedSubmit } from "../../components/ConfirmedSubmit"
import { CopyButton } from "../../components/CopyButton"
import { useForm } from "../../hooks/useForm"
import { ChannelForm } from "./ChannelForm"
import { placeName } from "./places"
import { PlaceSuggestion } from "./PlaceSuggestion"

interface ChannelCardProps {
  channel: Channel
  website?: string
}

export function ChannelCard({ channel, website }: ChannelCardProps): ReactNode {
  const { t } = useTranslation("site")
  const { id, projectId, name, type, state, audience, place, feed, linkTag } = channel
  const { postedByHand, hasHandle } = CHANNEL_TYPES[type]
  const [editing, setEditing] = useState(false)
  const removal = useForm("removeChannel", { stored: {}, inputOf: () => ({ channelId: id }) })
  const close = (): void => setEditing(false)
  const isRefused = state === "refused"
  const account = hasHandle ? channel.account : hostOf(channel.address ?? "")

  return (
    <View role="article" style={$card}>
      <View style={$spreadRow}>
        <Text variant="heading" style={$shrink}>
          {name}
        </Text>
        <View style={$shrink}>
          <Tag label={t(`channels.state.${postedByHand ? "byHand" : state}`)} filled={isRefused} />
        </View>
      </View>
      <Caption
        parts={[
          ...new Set([
            type !== "unknown" && !postedByHand && t(`channels.types.${type}`),
            place && place !== "unknown" && placeName(place),
            t(`channels.audiences.${audience}`),
            feed ? t("channels.watching", { host: hostOf(feed) }) : account,
          ]),
        ].filter((part) => part !== name)}
      />
      <PlaceSuggestion channel={channel} />
      {website && linkTag && <ProfileLink link={taggedLink(website, linkTag)} />}
      <View style={$wrappingRow}>
        <Button
          variant={isRefused ? "main" : "outlined"}
          label={t(isRefused ? "channels.reconnect" : "form.edit")}
          disabled={type === "unknown"}
          onPress={() => setEditing(true)}
        />
        <ConfirmedSubmit
          submit={removal.submit}
          label={t("form.remove")}
          question={t("channels.askRemove", { name })}
          consequence={t("channels.askRemoveHint")}
        />
      </View>
      {editing && type !== "unknown" && (
        <Sheet title={name} onClose={close}>
          {!postedByHand && <Text tone="secondary">{t("channels.reconnectHint")}</Text>}
          {isRefused && <Text>{t(`channels.instructions.${type}`)}</Text>}
          <ChannelForm projectId={projectId} type={type} channel={channel} onDone={close} />
        </Sheet>
      )}
    </View>
  )
}

function ProfileLink({ link }: { link: string }): ReactNode {
  const { t } = useTranslation("site")
  return (
    <View style={$profileLink}>
      <View style={$link}>
        <Caption parts={[t("channels.profileLink")]} />
        <Text selectable variant="small">
          {link}
        </Text>
      </View>
      <CopyButton variant="quiet" text={link} />
    </View>
  )
}

const $link: ViewStyle = { flex: 1, minWidth: "55%" }

const $profileLink: ViewStyle = {
  ...$wrappingRow,
  paddingTop: spacing.sm,
  borderTopWidth: 1,
  borderTopColor: colors.line,
}
