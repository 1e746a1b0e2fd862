import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import type { Identity } from "@/models/SessionStore"
import { PageTitle } from "../../components/PageTitle"
import { SaveOrDiscard } from "../../components/SaveOrDiscard"
import { PauseOrDelete } from "./PauseOrDelete"
import { ProjectFields } from "./ProjectFields"
import { RegionFields } from "./RegionFields"
import { useProjectForm } from "./useProjectForm"
import { VisitorCounting } from "./VisitorCounting"

interface ProjectPageProps {
  project: Project
  identity: Identity
}

export function ProjectPage({ project, identity }: ProjectPageProps): ReactNode {
  const { t } = useTranslation("site")
  const form = useProjectForm(project)
  return (
    <>
      <PageTitle>{t("pages.project")}</PageTitle>
      <ProjectFields {...form} />
      <RegionFields {...form} />
      <SaveOrDiscard form={form} />
      <VisitorCounting project={project} visitUrl={`${identity.serverUrl}/visit`} />
      <PauseOrDelete project={project} />
    </>
  )
}
