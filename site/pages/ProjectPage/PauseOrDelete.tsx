import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { ErrorLine, Section, Toggle } from "@/components"
import { ConfirmedSubmit } from "../../components/ConfirmedSubmit"
import { useForm } from "../../hooks/useForm"
import { type Kept, useKept } from "../../hooks/useKept"

/** The name of a project that was deleted in this tab, for the page that says so. */
export function useDeletedName(projectId: string): Kept<string> {
  return useKept(`deletedProject/${projectId}`)
}

export function PauseOrDelete({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const { id: projectId, name, active } = project
  const pausing = useForm("setProjectActive", {
    stored: {},
    inputOf: () => ({ projectId, active: !active }),
  })
  const deletedName = useDeletedName(projectId)
  const deletion = useForm("deleteProject", { stored: {}, inputOf: () => ({ projectId }) })

  function deleteProject(): void {
    // The project may leave the list before the answer comes.
    deletedName.set(name)
    deletion.submit.onPress()
  }

  return (
    <Section title={t("project.manage")}>
      <Toggle
        label={t("project.active")}
        note={t("project.activeNote")}
        on={active}
        onChange={pausing.submit.onPress}
      />
      <ErrorLine text={pausing.submit.error} />
      <ConfirmedSubmit
        submit={{ ...deletion.submit, onPress: deleteProject }}
        label={t("project.delete")}
        question={t("project.askDelete", { name })}
        consequence={t("project.askDeleteHint")}
      />
    </Section>
  )
}
