import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { Button, Field } from "@/components"
import { PageTitle } from "../../components/PageTitle"
import { Submit } from "../../components/Submit"
import { type Form, useForm } from "../../hooks/useForm"
import { goTo } from "../../hooks/useRoute"

interface WebsiteStepProps {
  canCancel: boolean
  onDone: (found: Partial<Project>) => void
}

export function WebsiteStep({ canCancel, onDone }: WebsiteStepProps): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const { values, field, errorAt, submit }: Form<{ website: string }> = useForm("previewWebsite", {
    keepAs: "website",
    stored: { website: "" },
    inputOf: (typed) => typed,
    explain: ({ reason, cause }) =>
      reason === "invalid" && !cause ? t("form.notAnAddress") : undefined,
    onDone: (preview) => onDone({ ...values, ...preview }),
  })
  const wasNotRead = submit.error !== undefined && values.website.trim() !== ""

  return (
    <>
      <PageTitle step="website" hint={t("setUp.websiteHint")}>
        {t("setUp.website")}
      </PageTitle>
      <Field
        verbatim
        autoFocus
        label={t("project.website")}
        placeholder="example.com"
        inputMode="url"
        {...field("website")}
      />
      <Submit
        {...submit}
        error={errorAt("website") ? undefined : submit.error}
        label={t("form.continue")}
      />
      {wasNotRead && <Button label={t("setUp.goOnUnread")} onPress={() => onDone(values)} />}
      <Button
        variant="quiet"
        held={submit.busy}
        label={t("setUp.noWebsite")}
        onPress={() => onDone({})}
      />
      {canCancel && (
        <Button variant="quiet" label={t("app:common.cancel")} onPress={() => goTo("start")} />
      )}
    </>
  )
}
