import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { Button, Notice, NotLoaded } from "@/components"
import { useList } from "@/hooks/useList"
import { PageTitle } from "../../components/PageTitle"
import { goTo } from "../../hooks/useRoute"
import { ChannelCard } from "./ChannelCard"
import { NewChannel } from "./NewChannel"

export function ChannelsPage({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const [adding, setAdding] = useState(false)
  const { rows: channels } = useList("channels", { scope: project.id })
  if (!channels) return <NotLoaded />

  const isFirst = channels.length === 0
  return (
    <>
      <PageTitle>
        {isFirst ? t("channels.first") : t("channels.title", { name: project.name })}
      </PageTitle>
      {!isFirst && channels.every(({ state }) => state === "connected") && (
        <Notice text={t("channels.done")}>
          <Button label={t("channels.seeStrategy")} onPress={() => goTo("strategy", project.id)} />
        </Notice>
      )}
      {channels.map((channel) => (
        <ChannelCard key={channel.id} channel={channel} />
      ))}
      {isFirst || adding ? (
        <NewChannel projectId={project.id} onDone={() => setAdding(false)} />
      ) : (
        <Button label={t("channels.add")} onPress={() => setAdding(true)} />
      )}
    </>
  )
}
