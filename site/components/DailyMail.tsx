import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ErrorLine, Section, Toggle } from "@/components"
import { currentLanguage } from "@/i18n"
import { deviceTimeZone } from "@/utils/deviceDays"
import { useForm } from "../hooks/useForm"
import { useServerDescription } from "../hooks/useServerDescription"

/** Offered where the server can't push. */
export function DailyMail(): ReactNode {
  const { t } = useTranslation("site")
  const { pushes = true, dailyMail = false } = useServerDescription() ?? {}
  const { submit } = useForm("setDailyMail", {
    stored: {},
    inputOf: () => ({ enabled: !dailyMail, locale: currentLanguage(), timeZone: deviceTimeZone() }),
  })
  if (pushes) return null

  return (
    <Section title={t("dailyMail.title")}>
      <Toggle
        label={t("dailyMail.offer")}
        note={t("dailyMail.note")}
        on={dailyMail}
        onChange={submit.onPress}
      />
      <ErrorLine text={submit.error} />
    </Section>
  )
}
