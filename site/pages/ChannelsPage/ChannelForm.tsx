import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import {
  audienceSchema,
  type Channel,
  CHANNEL_TYPES,
  type ChannelType,
  needsToken,
} from "@domain/channel"
import type { RefusalDetails } from "@domain/refusal"
import { Field, Text } from "@/components"
import { Choice } from "../../components/Choice"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"

interface ChannelFormProps {
  projectId: string
  type: ChannelType
  /** The one to reconnect. */
  channel?: Channel
  onDone: () => void
}

function newSigningSecret(): string {
  return `whsec_${btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(24))))}`
}

export function ChannelForm({ projectId, type, channel, onDone }: ChannelFormProps): ReactNode {
  const { t } = useTranslation("site")
  const { tokenFrom, suggestedName } = CHANNEL_TYPES[type]
  const [offeredToken] = useState(tokenFrom === "nodpost" && !channel ? newSigningSecret : "")

  function explain({ reason, cause, field, limit }: RefusalDetails): string | undefined {
    if (cause) return t(`channels.cause.${cause}`, cause)
    if (field === "channels") return t("channels.tooMany", { limit })
    if (reason !== "invalid" || !needsToken(type)) return undefined
    return field === "token" ? t(`channels.badToken.${type}`) : t("form.notAnAddress")
  }

  const form = useForm("connectChannel", {
    stored: {
      name: channel?.name ?? suggestedName,
      audience: channel?.audience ?? "social",
      address: channel?.address ?? "",
      token: offeredToken,
    },
    inputOf: ({ address, token, ...typed }) => ({
      ...typed,
      projectId,
      channelId: channel?.id,
      type,
      address: needsToken(type) ? address : channel?.address,
      token: token.trim() || undefined,
    }),
    explain,
    onDone,
  })

  return (
    <>
      <Text>{t(`channels.instructions.${type}`)}</Text>
      <Field
        label={t("channels.name")}
        placeholder={t(`channels.nameExample.${type}`)}
        {...form.field("name")}
      />
      {needsToken(type) && (
        <>
          <Field
            verbatim
            inputMode="url"
            label={t(`channels.address.${type}`)}
            {...form.field("address")}
          />
          <Field
            verbatim
            autoComplete="off"
            label={t(`channels.token.${type}`)}
            hint={channel && t("channels.keepToken")}
            {...form.field("token")}
          />
        </>
      )}
      <Choice
        label={t("channels.audience")}
        values={audienceSchema.options}
        chosen={form.values.audience}
        labelOf={(audience) => t(`channels.audiences.${audience}`)}
        onChoose={(audience) => form.edit({ audience })}
      />
      <Submit {...form.submit} label={t(channel ? "channels.reconnect" : "channels.connect")} />
    </>
  )
}
