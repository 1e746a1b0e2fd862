import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { MOST_CHANNELS } from "@domain/channel"
import type { Project } from "@domain/project"
import { NotLoaded, Placeholder } from "@/components"
import { useList } from "@/hooks/useList"
import { AddButton } from "../../components/AddButton"
import { PageTitle } from "../../components/PageTitle"
import { ChannelCard } from "./ChannelCard"
import { NewChannel, useNewChannelType } from "./NewChannel"
import { PlaceDetails, usePendingPlaces } from "./PlaceDetails"

export function ChannelsPage({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const newType = useNewChannelType(project.id)
  const pending = usePendingPlaces(project.id)
  const { rows: channels } = useList("channels", { scope: project.id })
  if (!channels) return <NotLoaded />
  if (pending.value?.length) return <PlaceDetails projectId={project.id} />
  if (newType.value) return <NewChannel projectId={project.id} channels={channels} />

  return (
    <>
      <PageTitle hint={t(project.website ? "channels.hint" : "channels.hintWithoutWebsite")}>
        {t("pages.channels")}
      </PageTitle>
      <AddButton
        label={t("channels.add")}
        count={channels.length}
        limit={MOST_CHANNELS}
        onPress={() => newType.set("manual")}
      />
      {[...channels]
        .sort((a, b) => a.name.localeCompare(b.name))
        .map((channel) => (
          <ChannelCard key={channel.id} channel={channel} website={project.website} />
        ))}
      {channels.length === 0 && (
        <Placeholder title={t("channels.none")} hint={t("agent.needsChannel")} />
      )}
    </>
  )
}
