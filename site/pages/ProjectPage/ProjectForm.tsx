import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { LANGUAGES } from "@domain/values"
import { Field } from "@/components"
import { currentLanguage } from "@/i18n"
import { deviceTimeZone } from "@/utils/deviceDays"
import { Choice } from "../../components/Choice"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { goTo } from "../../hooks/useRoute"

export function ProjectForm({ project }: { project?: Project }): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const misspelt: Record<string, string> = {
    website: t("form.notAnAddress"),
    timeZone: t("form.notAZone"),
  }
  const { values, edit, field, submit } = useForm("saveProject", {
    stored: {
      name: project?.name ?? "",
      description: project?.description ?? "",
      website: project?.website ?? "",
      language: project?.language ?? currentLanguage(),
      timeZone: project?.timeZone ?? deviceTimeZone(),
    },
    inputOf: (typed) => ({ ...typed, projectId: project?.id }),
    explain: (details) =>
      details.reason === "invalid" ? misspelt[details.field ?? ""] : undefined,
    onDone: project ? undefined : ({ projectId }) => goTo("channels", projectId),
  })

  return (
    <>
      <Field label={t("project.name")} placeholder={t("project.nameExample")} {...field("name")} />
      <Field
        multiline
        roomy
        label={t("project.description")}
        placeholder={t("project.descriptionExample")}
        hint={t("project.descriptionHint")}
        {...field("description")}
      />
      <Field
        verbatim
        label={t("project.website")}
        aside={t("form.optional")}
        placeholder="example.com"
        inputMode="url"
        {...field("website")}
      />
      <Choice
        label={t("project.language")}
        values={LANGUAGES}
        chosen={values.language}
        labelOf={(language) => t(`app:settings.locale.${language}`)}
        onChoose={(language) => edit({ language })}
      />
      <Field verbatim label={t("project.timeZone")} {...field("timeZone")} />
      <Submit {...submit} label={t(project ? "form.save" : "project.create")} />
    </>
  )
}
