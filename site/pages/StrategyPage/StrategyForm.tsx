import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Channel } from "@domain/channel"
import type { Project } from "@domain/project"
import type { RefusalDetails } from "@domain/refusal"
import type { Strategy } from "@domain/strategy"
import { Caption, ErrorLine, Field, Section, Text } from "@/components"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { RhythmFields } from "./RhythmFields"
import { strategyChanges, typedStrategy } from "./typedStrategy"

const TEXT_PARTS = ["audience", "tone", "topics", "facts", "hashtags"] as const
const LIST_PARTS = ["topics", "facts", "hashtags"]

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

  const { values, edit, field, errorAt, submit } = useForm("saveStrategy", {
    stored: typedStrategy(strategy, project.channelIds),
    inputOf: (_values, edits) => ({ projectId: project.id, ...strategyChanges(edits) }),
    explain,
  })

  return (
    <>
      <Text tone="secondary">{t("strategy.hint")}</Text>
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
        {values.rhythms.map((rhythm, index) => (
          <RhythmFields
            key={rhythm.channelId}
            channel={channels.find(({ id }) => id === rhythm.channelId)?.name ?? ""}
            rhythm={rhythm}
            onChange={(changed) => edit({ rhythms: values.rhythms.with(index, changed) })}
          />
        ))}
        <ErrorLine text={errorAt("rhythms")} />
      </Section>
      <Submit {...submit} label={t("form.save")} />
    </>
  )
}
