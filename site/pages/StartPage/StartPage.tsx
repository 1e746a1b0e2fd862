import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { PAGE_SIZE } from "@domain/lists"
import type { Project } from "@domain/project"
import { groupByStory } from "@domain/story"
import { Caption, Notice, NotLoaded } from "@/components"
import { useList } from "@/hooks/useList"
import type { Identity } from "@/models/SessionStore"
import { AgentProgress } from "../../components/AgentProgress"
import { DailyMail } from "../../components/DailyMail"
import { PageTitle } from "../../components/PageTitle"
import { agentStatus, isWorking } from "../../utils/agentStatus"
import { GetTheApp } from "./GetTheApp"
import { WaitingStory } from "./WaitingStory"

const STORIES_SHOWN = 2

interface StartPageProps {
  project: Project
  identity: Identity
}

/** Where set-up ends: the agent's progress, its first drafts, and the way to the app. */
export function StartPage({ project, identity }: StartPageProps): ReactNode {
  const { t } = useTranslation("site")
  const { rows: waiting } = useList("waiting", { scope: project.id, limit: PAGE_SIZE })
  if (!waiting) return <NotLoaded />

  const written = waiting.filter(({ writing }) => !writing)
  const stories = groupByStory(written.filter(({ kind }) => kind !== "reply")).slice(
    0,
    STORIES_SHOWN,
  )
  const withoutDrafts = isWorking(agentStatus(project)) ? "start.coming" : "start.none"
  return (
    <>
      <PageTitle hint={t("start.hint")}>
        {t(written.length > 0 ? "start.waiting" : withoutDrafts)}
      </PageTitle>
      <AgentProgress project={project} />
      {project.agent.websiteUnreadable && <Notice text={t("agent.websiteUnreadable")} />}
      {stories.map((drafts) => (
        <WaitingStory key={drafts[0]?.id} drafts={drafts} />
      ))}
      <Caption
        parts={[stories.length > 0 && stories.flat().length < written.length && t("start.more")]}
      />
      <GetTheApp email={identity.email} />
      <DailyMail />
    </>
  )
}
