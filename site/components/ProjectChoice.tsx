import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Project } from "@domain/project"
import type { SitePage } from "@domain/sitePages"
import { Button, Placeholder } from "@/components"
import { Check } from "@/components/icons"
import { $wrappingRow } from "@/theme"
import { goTo, NEW_PROJECT } from "../hooks/useRoute"

interface ProjectChoiceProps {
  page: SitePage
  projects: Project[]
  chosen?: Project
}

const createProject = (): void => goTo("project", NEW_PROJECT)

export function ProjectChoice({ page, projects, chosen }: ProjectChoiceProps): ReactNode {
  const { t } = useTranslation("site")
  const offersNew = page === "project" && chosen !== undefined
  if (!offersNew && projects.every((project) => project === chosen)) return null
  return (
    <View role="navigation" aria-label={t("project.choice")} style={$wrappingRow}>
      {projects.map((project) => (
        <Button
          key={project.id}
          label={project.name}
          icon={project === chosen ? Check : undefined}
          onPress={() => goTo(page, project.id)}
        />
      ))}
      {offersNew && <Button variant="quiet" label={t("project.new")} onPress={createProject} />}
    </View>
  )
}

export function NeedsProject(): ReactNode {
  const { t } = useTranslation("site")
  return (
    <Placeholder title={t("project.needed")}>
      <Button variant="main" label={t("project.new")} onPress={createProject} />
    </Placeholder>
  )
}
