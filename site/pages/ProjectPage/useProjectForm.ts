import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { currentLanguage } from "@/i18n"
import { deviceTimeZone } from "@/utils/deviceDays"
import { type Form, useForm } from "../../hooks/useForm"
import { NEW_PROJECT } from "../../hooks/useRoute"
import { typedColor } from "../../utils/typedColor"

type Details = "name" | "description" | "website" | "language" | "timeZone"
export type ProjectForm = Form<Required<Pick<Project, Details | "color" | "country" | "region">>>

/** `known` is a stored project, or what a website's preview gave for a new one. */
export function useProjectForm(
  known: Partial<Project>,
  onSaved?: (projectId: string) => void,
): ProjectForm {
  const { t } = useTranslation("site")
  const misspelt: Record<string, string> = {
    website: t("form.notAnAddress"),
    timeZone: t("form.notAZone"),
    color: t("form.notAColor"),
  }
  return useForm("saveProject", {
    keepAs: `project/${known.id ?? NEW_PROJECT}`,
    stored: {
      name: known.name ?? "",
      description: known.description ?? "",
      website: known.website ?? "",
      language: known.language ?? currentLanguage(),
      timeZone: known.timeZone ?? deviceTimeZone(),
      color: known.color ?? "",
      country: known.country ?? "",
      region: known.region ?? "",
    },
    inputOf: (values, edits) => ({
      ...values,
      projectId: known.id,
      color: typedColor(values.color) ?? (values.color.trim() || undefined),
      // Left out, they are guessed from the time zone.
      country: edits.country,
      region: edits.region,
    }),
    explain: ({ reason, field = "" }) => (reason === "invalid" ? misspelt[field] : undefined),
    onDone: ({ projectId }) => onSaved?.(projectId),
  })
}
