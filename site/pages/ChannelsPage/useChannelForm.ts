import { useTranslation } from "react-i18next"
import { type Channel, CHANNEL_TYPES, type ChannelType, needsToken } from "@domain/channel"
import { type Place, placeNamed, placeSchema } from "@domain/place"
import type { RefusalDetails } from "@domain/refusal"
import { type Form, useForm } from "../../hooks/useForm"
import { useKeptOnce } from "../../hooks/useKept"
import { randomGuid, randomSigningSecret } from "../../utils/random"

export interface ChannelFormProps {
  projectId: string
  type: ChannelType
  /** The one to edit or reconnect. */
  channel?: Channel
  onDone: () => void
}

interface ChannelValues extends Record<"name" | "address" | "token" | "feed", string> {
  audience: Channel["audience"]
  /** Until the owner chooses one for a new channel, it follows the name. */
  place: string | undefined
}

function placeOf({ place, name }: ChannelValues): Place | undefined {
  return place === undefined ? placeNamed(name) : placeSchema.safeParse(place).data
}

export function useChannelForm(props: ChannelFormProps): Form<ChannelValues> & { place?: Place } {
  const { projectId, type, channel, onDone } = props
  const { t } = useTranslation("site")
  const { tokenFrom, suggestedName, fixedPlace } = CHANNEL_TYPES[type]
  const keepAs = channel ? `channel/${channel.id}` : `newChannel/${projectId}/${type}`
  // The owner may have given the secret to their automation before a reload.
  const fresh = useKeptOnce(`${keepAs}/fresh`, () => ({
    id: randomGuid(),
    secret: randomSigningSecret(),
  }))

  function explain({ reason, cause, field, limit }: RefusalDetails): string | undefined {
    if (field === "channels") return t("channels.tooMany", { limit })
    if (reason !== "invalid" || cause) return undefined
    if (field === "address" || field === "feed") return t("form.notAnAddress")
    return field === "token" && needsToken(type) ? t(`channels.badToken.${type}`) : undefined
  }

  const form = useForm<"connectChannel", ChannelValues>("connectChannel", {
    keepAs,
    stored: {
      name: channel?.name ?? suggestedName,
      place: channel && (channel.place ?? ""),
      audience: channel?.audience ?? "social",
      address: channel?.address ?? "",
      feed: channel?.feed ?? "",
      token: tokenFrom === "nodpost" && !channel ? fresh.secret : "",
    },
    inputOf: (values, edits) => ({
      ...values,
      ...(channel ? { channelId: channel.id } : { id: fresh.id }),
      projectId,
      type,
      place: fixedPlace ? undefined : placeOf(values),
      feed: edits.feed?.trim(),
      token: values.token.trim() || undefined,
    }),
    explain,
    onDone,
  })
  return { ...form, place: placeOf(form.values) }
}
