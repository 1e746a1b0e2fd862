import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import type { Project } from "@domain/project"
import { Button, Icon, Notice, Text } from "@/components"
import { Check, Clock } from "@/components/icons"
import { translated } from "@/i18n"
import { $card, $row, $shrink, colors, sizes } from "@/theme"
import { useForm } from "../hooks/useForm"
import { goTo } from "../hooks/useRoute"
import { AGENT_STEPS, agentStatus, isWorking } from "../utils/agentStatus"
import { Submit } from "./Submit"

/** The agent's steps while it works, or what holds it up. */
export function AgentProgress({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const { id: projectId, website, agent } = project
  const status = agentStatus(project)
  const resuming = useForm("setProjectActive", {
    stored: {},
    inputOf: () => ({ projectId, active: true }),
  })

  if (status === "paused") {
    return (
      <Notice text={t("agent.paused")}>
        <Submit {...resuming.submit} saved={false} variant="outlined" label={t("agent.resume")} />
      </Notice>
    )
  }
  if (status === "needsChannel") {
    return (
      <Notice text={t("agent.needsChannel")}>
        <Button
          variant="main"
          label={t("agent.choosePlaces")}
          onPress={() => goTo("places", projectId)}
        />
      </Notice>
    )
  }
  if (status === "delayed")
    return <Notice isError text={translated(agent.problem, t("agent.delayed"))} />
  if (!isWorking(status)) return null

  const skipsWebsite = status !== "readingWebsite" && (!website || agent.websiteUnreadable)
  const steps = AGENT_STEPS.slice(skipsWebsite ? 1 : 0)
  return (
    <View role="status" aria-label={t(`agent.step.${status}`)} style={$card}>
      {steps.map((step, index) => (
        <View key={step} style={$row}>
          {step === status ? (
            <ActivityIndicator aria-hidden size={sizes.smallIcon} color={colors.text} />
          ) : (
            <Icon glyph={index < steps.indexOf(status) ? Check : Clock} small />
          )}
          <Text tone={step === status ? "plain" : "secondary"} style={$shrink}>
            {t(`agent.step.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}
