import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { PageTitle } from "../../components/PageTitle"
import { PauseOrDelete } from "./PauseOrDelete"
import { ProjectForm } from "./ProjectForm"
import { VisitorCounting } from "./VisitorCounting"

interface ProjectPageProps {
  /** Without one, the page creates one. */
  project?: Project
  functionsUrl: string
}

export function ProjectPage({ project, functionsUrl }: ProjectPageProps): ReactNode {
  const { t } = useTranslation("site")
  return (
    <>
      <PageTitle>{project?.name ?? t("project.first")}</PageTitle>
      <ProjectForm project={project} />
      {project && <VisitorCounting project={project} visitUrl={`${functionsUrl}/visit`} />}
      {project && <PauseOrDelete project={project} />}
    </>
  )
}
