import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Project } from "@domain/project"
import { STRATEGY_LIMITS } from "@domain/strategy"
import { Field, Notice, Placeholder } from "@/components"
import { AddButton } from "../../components/AddButton"
import { AgentProgress } from "../../components/AgentProgress"
import { ListRow } from "../../components/ListRow"
import { PageTitle } from "../../components/PageTitle"
import { ConflictCard } from "./ConflictCard"
import { describeOrigin } from "./describeOrigin"
import { FactSheet } from "./FactSheet"

/** From this many facts on, the list can be searched. */
const MANY = 10

export function FactsPage({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const { strategy, agent } = project
  return (
    <>
      <PageTitle hint={t("facts.hint")}>{t("pages.facts")}</PageTitle>
      {agent.websiteUnreadable && <Notice text={t("agent.websiteUnreadable")} />}
      {agent.factConflicts.map((conflict) => (
        <ConflictCard key={conflict.id} projectId={project.id} conflict={conflict} />
      ))}
      {strategy ? (
        <FactList project={project} facts={strategy.facts} />
      ) : (
        <AgentProgress project={project} />
      )}
    </>
  )
}

function FactList({ project, facts }: { project: Project; facts: string[] }): ReactNode {
  const { t } = useTranslation("site")
  const [search, setSearch] = useState("")
  const [open, setOpen] = useState<{ fact?: string }>()
  const found = facts
    .map((fact, index) => ({ fact, origin: project.agent.factOrigins[index] }))
    .filter(({ fact }) => fact.toLowerCase().includes(search.trim().toLowerCase()))

  return (
    <>
      <AddButton
        label={t("facts.add")}
        count={facts.length}
        limit={STRATEGY_LIMITS.facts.count}
        onPress={() => setOpen({})}
      />
      {(facts.length >= MANY || search !== "") && (
        <Field
          label={t("facts.search")}
          inputMode="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View>
        {found.map(({ fact, origin }) => (
          <ListRow
            key={fact}
            text={fact}
            caption={origin && describeOrigin(origin)}
            onPress={() => setOpen({ fact })}
          />
        ))}
      </View>
      {facts.length === 0 && <Placeholder title={t("facts.none")} hint={t("facts.noneHint")} />}
      {facts.length > 0 && found.length === 0 && <Placeholder title={t("facts.noMatch")} />}
      {open && (
        <FactSheet
          projectId={project.id}
          facts={facts}
          fact={open.fact}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  )
}
