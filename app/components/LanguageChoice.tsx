import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { DeviceState } from "@/models/DeviceState"
import { LOCALES } from "@/models/LanguageStore"
import { Section, Segments } from "."

export const LanguageChoice = observer(function LanguageChoice({
  language,
}: Pick<DeviceState, "language">): ReactNode {
  const { t } = useTranslation()
  return (
    <Section title={t("settings.language")}>
      <Segments
        label={t("settings.language")}
        values={LOCALES}
        chosen={language.locale}
        labelOf={(locale) => t(`settings.locale.${locale}`)}
        onChoose={language.choose}
      />
    </Section>
  )
})
