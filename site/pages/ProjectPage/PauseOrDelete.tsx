import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { ErrorLine, Section, Toggle } from "@/components"
import { ConfirmedSubmit } from "../../components/ConfirmedSubmit"
import { useForm } from "../../hooks/useForm"
import { goTo } from "../../hooks/useRoute"

export function PauseOrDelete({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const { id: projectId, name, active } = project
  const pausing = useForm("setProjectActive", {
    stored: {},
    inputOf: () => ({ projectId, active: !active }),
  })
  const deletion = useForm("deleteProject", {
    stored: {},
    inputOf: () => ({ projectId }),
    onDone: () => goTo("project"),
  })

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
        submit={deletion.submit}
        label={t("project.delete")}
        question={t("project.askDelete", { name })}
        consequence={t("project.askDeleteHint")}
      />
    </Section>
  )
}
