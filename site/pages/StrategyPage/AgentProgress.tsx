import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import type { Project } from "@domain/project"
import { Button, Notice, Placeholder, Text } from "@/components"
import { translated } from "@/i18n"
import { $card, $row, $shrink, colors } from "@/theme"
import { goTo } from "../../hooks/useRoute"

export function AgentProgress({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const { id, strategy, active, channelIds } = project
  const { step, problem, websiteUnreadable } = project.agent

  if (!strategy && !active) return <Placeholder title={t("strategy.paused")} />
  if (!strategy && channelIds.length === 0) {
    return (
      <Placeholder title={t("strategy.needsChannel")}>
        <Button
          variant="main"
          label={t("app:today.connectChannel")}
          onPress={() => goTo("channels", id)}
        />
      </Placeholder>
    )
  }

  const working = step !== "delayed" && (step !== "idle" || !strategy)
  return (
    <>
      {working && (
        <View role="status" style={[$card, $row]}>
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
          <Text style={$shrink}>
            {t(step === "idle" ? "strategy.coming" : `strategy.step.${step}`)}
          </Text>
        </View>
      )}
      {problem && <Notice isError text={translated(problem)} />}
      {websiteUnreadable && <Notice text={t("strategy.websiteUnreadable")} />}
    </>
  )
}
