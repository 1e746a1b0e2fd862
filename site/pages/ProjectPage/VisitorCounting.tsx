import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { Caption, Hint, Section, Segments, Text } from "@/components"
import { Check, Clock } from "@/components/icons"
import { useList } from "@/hooks/useList"
import { formatDate } from "@/i18n/format"
import { hostOf } from "@/utils/links"
import { TextToCopy } from "../../components/CopyButton"
import { Steps } from "../../components/Steps"
import { visitorSnippet } from "../../utils/visitorSnippet"

const BUILDERS = ["WordPress", "Wix", "Jimdo", "Squarespace"] as const

interface VisitorCountingProps {
  project: Project
  visitUrl: string
}

export function VisitorCounting({ project, visitUrl }: VisitorCountingProps): ReactNode {
  const { t } = useTranslation("site")
  const [builder, setBuilder] = useState<(typeof BUILDERS)[number]>("WordPress")
  const since = useList("stats", {}).rows?.find(({ id }) => id === project.id)?.firstVisitAt
  if (!project.website) {
    return (
      <Section title={t("visitors.title")}>
        <Text>{t("visitors.noWebsite")}</Text>
      </Section>
    )
  }

  return (
    <>
      <Section title={t("visitors.title")}>
        {since ? (
          <Hint
            icon={Check}
            tone="plain"
            text={t("visitors.reported", { date: formatDate(since, "dateWithYear") })}
          />
        ) : (
          <Hint icon={Clock} text={t("visitors.silent")} />
        )}
        <Text>{t("visitors.snippetHint", { website: hostOf(project.website) })}</Text>
        <TextToCopy text={visitorSnippet(visitUrl, project.siteKey)} />
      </Section>
      <Section title={t("visitors.where")}>
        <Segments
          label={t("visitors.where")}
          values={BUILDERS}
          chosen={builder}
          labelOf={(name) => name}
          onChoose={setBuilder}
        />
        <Steps steps={t(`visitors.${builder}.steps`, { returnObjects: true })} />
        <Caption parts={[t(`visitors.${builder}.note`)]} />
      </Section>
      <Section title={t("visitors.privacy")}>
        <TextToCopy text={t("visitors.privacySentence", { lng: project.language })} />
      </Section>
    </>
  )
}
