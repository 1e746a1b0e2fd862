import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { OperationInput } from "@domain/operations"
import { type Place, PLACES, placeSchema } from "@domain/place"
import { Chip, Field } from "@/components"
import { $wrappingRow } from "@/theme"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { randomGuid } from "../../utils/random"
import { placeName, unusedName } from "./places"

interface PlacesFormProps {
  projectId: string
  takenNames: string[]
  submitLabel: string
  onDone?: () => void
}

/** Makes a by-hand channel of each ticked place. */
export function PlacesForm({
  projectId,
  takenNames,
  submitLabel,
  onDone,
}: PlacesFormProps): ReactNode {
  const { t } = useTranslation("site")
  const { values, edit, errorAt, submit } = useForm("addPlaces", {
    keepAs: `newChannel/${projectId}/manual`,
    stored: { channels: [] as OperationInput<"addPlaces">["channels"] },
    inputOf: ({ channels }) => ({ projectId, channels }),
    explain({ reason, field, limit }) {
      if (field === "channels") return t("channels.tooMany", { limit })
      return reason === "invalid" ? t("places.nameMissing") : undefined
    },
    onDone,
  })
  const { channels } = values

  function toggle(place: Place): void {
    const others = channels.filter((channel) => channel.place !== place)
    const name = place === "other" ? "" : unusedName(placeName(place), takenNames)
    const wasTicked = others.length < channels.length
    edit({ channels: wasTicked ? others : [...others, { id: randomGuid(), place, name }] })
  }

  const needsName = (place: Place): boolean =>
    unusedName(placeName(place), takenNames) !== PLACES[place].name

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
          needsName(channel.place) && (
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
        error={errorAt("channels") ?? submit.error}
        disabled={channels.length === 0}
        label={submitLabel}
      />
    </>
  )
}

// Even cells, so that a tick moves no other place under the finger.
const $place: ViewStyle = { flexGrow: 1, flexBasis: 140 }
