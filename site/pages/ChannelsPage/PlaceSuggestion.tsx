import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { OperationInput } from "@domain/operations"
import { type Place, placeNamed } from "@domain/place"
import { Caption, Notice } from "@/components"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { describeRules, placeName } from "./places"

/** A channel without a place keeps its rules until the owner agrees to the one in its name. */
export function PlaceSuggestion({ channel }: { channel: Channel }): ReactNode {
  const { type } = channel
  const place = placeNamed(channel.name)
  if (!place || channel.place || type === "unknown" || CHANNEL_TYPES[type].fixedPlace) return null
  const { id: channelId, projectId, name, address } = channel
  return <Question input={{ projectId, channelId, type, name, address, place }} />
}

function Question({
  input,
}: {
  input: OperationInput<"connectChannel"> & { place: Place }
}): ReactNode {
  const { t } = useTranslation("site")
  const { submit } = useForm("connectChannel", { stored: {}, inputOf: () => input })
  return (
    <Notice text={t("places.suggestion", { place: placeName(input.place) })}>
      <Caption parts={[describeRules(input.place)]} />
      <Submit {...submit} variant="outlined" label={t("places.accept")} />
    </Notice>
  )
}
