import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { Section, Text } from "@/components"
import { useList } from "@/hooks/useList"
import { translated } from "@/i18n"
import { AgentProgress } from "../../components/AgentProgress"
import { PageTitle } from "../../components/PageTitle"
import { StrategyForm } from "./StrategyForm"

export function StrategyPage({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const { rows: channels } = useList("channels", { scope: project.id })
  const { strategy, agent } = project
  return (
    <>
      <PageTitle hint={t(strategy ? "strategy.hint" : "strategy.none")}>
        {t("pages.strategy")}
      </PageTitle>
      <AgentProgress project={project} />
      {strategy && channels && (
        <>
          <StrategyForm project={project} strategy={strategy} channels={channels} />
          <Section title={t("strategy.learned")}>
            {agent.lessons.length === 0 && (
              <Text tone="secondary">{t("strategy.nothingLearned")}</Text>
            )}
            {agent.lessons.map((lesson) => (
              <Text key={lesson.en}>{translated(lesson)}</Text>
            ))}
          </Section>
        </>
      )}
    </>
  )
}
