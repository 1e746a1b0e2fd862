import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { Button, NotLoaded } from "@/components"
import { PageTitle } from "../../components/PageTitle"
import { ProjectList } from "../../components/ProjectList"
import { Redirect } from "../../components/Redirect"
import { Submit } from "../../components/Submit"
import { useKept } from "../../hooks/useKept"
import { goTo, NEW_PROJECT } from "../../hooks/useRoute"
import { useServerDescription } from "../../hooks/useServerDescription"
import { ProjectFields } from "./ProjectFields"
import { useProjectForm } from "./useProjectForm"
import { WebsiteStep } from "./WebsiteStep"

/** The first two steps of set-up: the website, and then the details that it gave. */
export function NewProjectPage({ projects }: { projects: Project[] }): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const limit = useServerDescription()?.allowances?.projects ?? Infinity
  const found = useKept<Partial<Project>>("websitePreview")
  const [createdId, setCreatedId] = useState<string>()
  const form = useProjectForm(found.value ?? {}, (projectId) => {
    setCreatedId(projectId)
    found.set(undefined)
  })

  if (createdId) {
    const hasArrived = projects.some(({ id }) => id === createdId)
    return hasArrived ? <Redirect page="places" projectId={createdId} /> : <NotLoaded />
  }
  // The project that is being saved may reach the list before the answer does.
  if (projects.length >= limit && !form.submit.busy) {
    return (
      <>
        <PageTitle hint={t("project.limitHint", { count: limit })}>{t("project.limit")}</PageTitle>
        <ProjectList chosenId={NEW_PROJECT} onChoose={(projectId) => goTo("project", projectId)} />
      </>
    )
  }
  if (!found.value) return <WebsiteStep canCancel={projects.length > 0} onDone={found.set} />

  const wasRead = Boolean(found.value.name || found.value.description)
  return (
    <>
      <PageTitle step="details" hint={wasRead ? t("setUp.checkHint") : undefined}>
        {t(wasRead ? "setUp.check" : "setUp.describe")}
      </PageTitle>
      <ProjectFields {...form} />
      <Submit {...form.submit} label={t("form.continue")} />
      <Button variant="quiet" label={t("app:common.back")} onPress={() => found.set(undefined)} />
    </>
  )
}
