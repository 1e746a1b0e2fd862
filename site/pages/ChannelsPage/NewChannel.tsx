import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type Channel, type ChannelType, channelTypeSchema, needsToken } from "@domain/channel"
import { Button, Segments, Text } from "@/components"
import { PageTitle } from "../../components/PageTitle"
import { type Kept, useKept } from "../../hooks/useKept"
import { goTo } from "../../hooks/useRoute"
import { discardKeptInput } from "../../utils/keptInput"
import { ChannelForm } from "./ChannelForm"
import { usePendingPlaces } from "./PlaceDetails"
import { PlacesForm } from "./PlacesForm"

/** The type of the channel that is being added, while one is. */
export function useNewChannelType(projectId: string): Kept<ChannelType> {
  return useKept(`newChannel/${projectId}/type`)
}

interface NewChannelProps {
  projectId: string
  channels: Channel[]
}

export function NewChannel({ projectId, channels }: NewChannelProps): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const { value: type = "manual", set: setType } = useNewChannelType(projectId)
  const pending = usePendingPlaces(projectId)
  const close = (): void => discardKeptInput(`newChannel/${projectId}/`)

  function finish(): void {
    close()
    if (channels.length === 0) goTo(pending.read()?.length ? "places" : "start", projectId)
  }

  return (
    <>
      <PageTitle>{t("channels.add")}</PageTitle>
      <Segments
        label={t("channels.type")}
        values={channelTypeSchema.options}
        chosen={type}
        labelOf={(value) => t(`channels.types.${value}`)}
        onChoose={setType}
      />
      <Text tone="secondary">{t(`channels.instructions.${type}`)}</Text>
      {needsToken(type) ? (
        <ChannelForm key={type} projectId={projectId} type={type} onDone={finish} />
      ) : (
        <PlacesForm
          projectId={projectId}
          takenNames={channels.map(({ name }) => name)}
          withDetails={["forum"]}
          submitLabel={t("form.add")}
          onDone={finish}
        />
      )}
      <Button variant="quiet" label={t("app:common.cancel")} onPress={close} />
    </>
  )
}
