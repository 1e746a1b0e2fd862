import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { type Place, PLACES, placeSchema } from "@domain/place"
import { Chip, Field } from "@/components"
import { $wrappingRow } from "@/theme"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { randomGuid } from "../../utils/random"
import { type TickedPlace, usePendingPlaces } from "./PlaceDetails"
import { placeName, unusedName } from "./places"

interface PlacesFormProps {
  projectId: string
  takenNames: string[]
  submitLabel: string
  /** These get a step of their own afterwards, in this order. */
  withDetails: Place[]
  onDone?: () => void
}

export const ticksKey = (projectId: string): string => `newChannel/${projectId}/manual`

/** Makes a by-hand channel of each ticked place. */
export function PlacesForm({
  projectId,
  takenNames,
  submitLabel,
  withDetails,
  onDone,
}: PlacesFormProps): ReactNode {
  const { t } = useTranslation("site")
  const pending = usePendingPlaces(projectId)
  const isComplete = ({ place }: TickedPlace): boolean => !withDetails.includes(place)
  const { values, edit, discard, errorAt, submit } = useForm("addPlaces", {
    keepAs: ticksKey(projectId),
    stored: { channels: [] as TickedPlace[] },
    inputOf: ({ channels }) => ({ projectId, channels: channels.filter(isComplete) }),
    explain({ reason, field, limit }) {
      if (field === "channels") return t("channels.tooMany", { limit })
      return reason === "invalid" ? t("places.nameMissing") : undefined
    },
    onDone: goOn,
  })
  const { channels } = values

  function goOn(): void {
    pending.set(withDetails.flatMap((next) => channels.filter(({ place }) => place === next)))
    discard()
    onDone?.()
  }

  function toggle(place: Place): void {
    const others = channels.filter((channel) => channel.place !== place)
    const name = place === "other" ? "" : unusedName(placeName(place), takenNames)
    const wasTicked = others.length < channels.length
    edit({ channels: wasTicked ? others : [...others, { id: randomGuid(), place, name }] })
  }

  const needsName = (ticked: TickedPlace): boolean =>
    isComplete(ticked) &&
    unusedName(placeName(ticked.place), takenNames) !== PLACES[ticked.place].name

  return (
    <>
      <View role="group" aria-label={t("places.title")} style={$wrappingRow}>
        {placeSchema.options.map((place) => (
          <Chip
            key={place}
            multiple
            label={placeName(place)}
            chosen={channels.some((channel) => channel.place === place)}
            onPress={() => toggle(place)}
            style={$place}
          />
        ))}
      </View>
      {channels.map(
        (channel, index) =>
          needsName(channel) && (
            <Field
              key={channel.id}
              label={t("places.name", { place: placeName(channel.place) })}
              value={channel.name}
              onChangeText={(name) =>
                edit({ channels: channels.with(index, { ...channel, name }) })
              }
              onSubmitEditing={submit.onPress}
            />
          ),
      )}
      <Submit
        {...submit}
        onPress={channels.some(isComplete) ? submit.onPress : goOn}
        error={errorAt("channels") ?? submit.error}
        disabled={channels.length === 0}
        label={submitLabel}
      />
    </>
  )
}

// Even cells, so that a tick moves no other place under the finger. Large text widens them.
const $place: ViewStyle = { flexGrow: 1, flexBasis: 140, minWidth: "auto" }
