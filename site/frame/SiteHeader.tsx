import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Project } from "@domain/project"
import { PROJECT_PAGES } from "@domain/sitePages"
import { Header, Icon, Mark, Sheet, Text, Touchable } from "@/components"
import { ChevronDown } from "@/components/icons"
import { $fill, $row, $shrink, spacing } from "@/theme"
import { UserRound } from "../components/icons"
import { ProjectList } from "../components/ProjectList"
import { goTo, useRoute } from "../hooks/useRoute"
import { useWide, WIDE } from "../hooks/useWide"

export function SiteHeader({ project }: { project?: Project }): ReactNode {
  const { t } = useTranslation("site")
  const { page } = useRoute()
  const isWide = useWide()
  const [choosing, setChoosing] = useState(false)

  function choose(projectId: string): void {
    setChoosing(false)
    goTo(PROJECT_PAGES.find((each) => each === page) ?? "start", projectId)
  }

  return (
    <Header>
      <View style={$bar}>
        <Touchable
          aria-label={project && t("project.switcher", { name: project.name })}
          onPress={() => (project ? setChoosing(true) : goTo("start"))}
          style={[$row, $shrink]}
        >
          <View>
            <Mark size={24} />
          </View>
          <Text variant="heading" numberOfLines={1} style={$shrink}>
            {project?.name ?? "Nodpost"}
          </Text>
          {project && <Icon glyph={ChevronDown} small />}
        </Touchable>
        <Touchable
          aria-label={t("pages.account")}
          onPress={() => goTo("account", project?.id)}
          style={$account}
        >
          {isWide && <Text tone="secondary">{t("pages.account")}</Text>}
          <Icon glyph={UserRound} />
        </Touchable>
      </View>
      {choosing && (
        <Sheet title={t("project.choice")} onClose={() => setChoosing(false)}>
          <ProjectList chosenId={project?.id} onChoose={choose} />
        </Sheet>
      )}
    </Header>
  )
}

const $bar: ViewStyle = {
  ...$row,
  ...$fill,
  justifyContent: "space-between",
  maxWidth: WIDE - 2 * spacing.xs,
  marginHorizontal: "auto",
  paddingHorizontal: spacing.md,
}

const $account: ViewStyle = { ...$row, justifyContent: "flex-end" }
