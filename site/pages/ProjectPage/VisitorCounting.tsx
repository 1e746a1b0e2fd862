import { setStringAsync } from "expo-clipboard"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Project } from "@domain/project"
import { Button, Hint, Section, Text } from "@/components"
import { Check, Clock, Copy } from "@/components/icons"
import { useList } from "@/hooks/useList"
import { formatDate } from "@/i18n/format"
import { $card } from "@/theme"
import { hostOf } from "@/utils/links"
import { visitorSnippet } from "../../utils/visitorSnippet"

export function VisitorCounting({
  project,
  visitUrl,
}: {
  project: Project
  visitUrl: string
}): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const [copied, setCopied] = useState(false)
  const since = useList("stats", {}).rows?.find(({ id }) => id === project.id)?.firstVisitAt
  const snippet = visitorSnippet(visitUrl, project.siteKey)

  return (
    <Section title={t("project.counting")}>
      {project.website ? (
        <>
          <Text>{t("project.snippetHint", { website: hostOf(project.website) })}</Text>
          <View style={$card}>
            <Text selectable variant="small" tone="secondary">
              {snippet}
            </Text>
            <Button
              icon={copied ? Check : Copy}
              label={t(copied ? "app:draft.copied" : "app:draft.copy")}
              onPress={() => setStringAsync(snippet).then(setCopied)}
            />
          </View>
          {since ? (
            <Hint
              icon={Check}
              tone="plain"
              text={t("project.reported", { date: formatDate(since, "dateWithYear") })}
            />
          ) : (
            <Hint icon={Clock} text={t("project.silent")} />
          )}
        </>
      ) : (
        <Text>{t("project.noWebsite")}</Text>
      )}
    </Section>
  )
}
