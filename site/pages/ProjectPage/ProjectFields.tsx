import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { LANGUAGES } from "@domain/values"
import { Field } from "@/components"
import { ColorField } from "../../components/browserFields"
import { Choice } from "../../components/Choice"
import type { ProjectForm } from "./useProjectForm"

export function ProjectFields({ values, edit, field }: ProjectForm): ReactNode {
  const { t } = useTranslation(["site", "app"])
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
      <ColorField
        label={t("project.color")}
        pickerLabel={t("project.pickColor")}
        placeholder={t("form.choose")}
        hint={t("project.colorHint")}
        {...field("color")}
      />
      <Field verbatim label={t("project.timeZone")} {...field("timeZone")} />
    </>
  )
}
