import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Channel } from "@domain/channel"
import type { Project } from "@domain/project"
import type { RefusalDetails } from "@domain/refusal"
import type { Rhythm, Strategy } from "@domain/strategy"
import { Caption, ErrorLine, Field, Section } from "@/components"
import { SaveOrDiscard } from "../../components/SaveOrDiscard"
import { useForm } from "../../hooks/useForm"
import { RhythmFields } from "./RhythmFields"
import { strategyChanges, typedStrategy } from "./typedStrategy"

const TEXT_PARTS = ["audience", "tone", "topics", "hashtags"] as const
const LIST_PARTS = ["topics", "hashtags"]

interface StrategyFormProps {
  project: Project
  strategy: Strategy
  channels: Channel[]
}

export function StrategyForm({ project, strategy, channels }: StrategyFormProps): ReactNode {
  const { t } = useTranslation("site")
  const whose = (part: keyof Strategy): string | undefined =>
    project.agent.ownerSet.includes(part) ? t("strategy.yours") : undefined

  function explain({ reason, field = "", limit }: RefusalDetails): string | undefined {
    if (reason === "tooLong" && LIST_PARTS.includes(field)) return t("form.tooMany", { limit })
    if (reason === "invalid" && field.startsWith("hashtags")) return t("form.notAHashtag")
    return field.endsWith(".time") ? t("form.notATime") : undefined
  }

  const { rhythms: storedRhythms, ...storedTexts } = typedStrategy(strategy, project.channelIds)
  // The form holds only the edited rhythms, so that the others follow changes made elsewhere.
  const allRhythms = (edited: Rhythm[]): Rhythm[] =>
    storedRhythms.map(
      (stored) => edited.find(({ channelId }) => channelId === stored.channelId) ?? stored,
    )

  const form = useForm("saveStrategy", {
    keepAs: `strategy/${project.id}`,
    stored: { ...storedTexts, rhythms: [] as Rhythm[] },
    inputOf: (_values, { rhythms, ...texts }) => ({
      projectId: project.id,
      ...strategyChanges({ ...texts, rhythms: rhythms && allRhythms(rhythms) }),
    }),
    explain,
  })
  const { values, edit, field, errorAt } = form

  function editRhythm(rhythm: Rhythm): void {
    const others = values.rhythms.filter(({ channelId }) => channelId !== rhythm.channelId)
    edit({ rhythms: [...others, rhythm] })
  }

  return (
    <>
      {TEXT_PARTS.map((part) => (
        <Field
          key={part}
          multiline
          label={t(`strategy.${part}`)}
          aside={whose(part)}
          {...field(part)}
        />
      ))}
      <Section title={t("strategy.rhythms")}>
        <Caption parts={[project.timeZone, whose("rhythms")]} />
        {allRhythms(values.rhythms).map((rhythm) => (
          <RhythmFields
            key={rhythm.channelId}
            channel={channels.find(({ id }) => id === rhythm.channelId)?.name ?? ""}
            rhythm={rhythm}
            onChange={editRhythm}
            onSubmit={form.submit.onPress}
          />
        ))}
        <ErrorLine text={errorAt("rhythms")} />
      </Section>
      <SaveOrDiscard form={form} />
    </>
  )
}
