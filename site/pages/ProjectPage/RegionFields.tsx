import { keepPreviousData, useQuery } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button, Caption, Link, Notice } from "@/components"
import { useServer } from "@/hooks/contexts"
import { currentLanguage } from "@/i18n"
import { describeFailure } from "@/services/server/describeFailure"
import { $wrappingRow } from "@/theme"
import { type Option, SelectField } from "../../components/browserFields"
import { openInNewTab } from "../../utils/openInNewTab"
import type { ProjectForm } from "./useProjectForm"

/** The holiday data's licence asks for links to its source and to itself. */
const CREDITS = {
  "date-holidays": "https://github.com/commenthol/date-holidays",
  "CC BY-SA 4.0": "https://creativecommons.org/licenses/by-sa/4.0/",
}

function byName(names: Record<string, string> = {}): Option[] {
  return Object.entries(names).sort(([, a], [, b]) => a.localeCompare(b, currentLanguage()))
}

export function RegionFields({ values: { country }, edit, field }: ProjectForm): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const server = useServer()
  const input = { locale: currentLanguage(), country: country || undefined }
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ["listRegions", input],
    async queryFn() {
      const answer = await server.call("listRegions", input)
      if (answer.kind !== "ok") throw new Error(describeFailure(answer))
      return answer.value
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  })
  if (error) {
    return (
      <Notice isError text={`${t("project.noCountries")} ${error.message}`}>
        <Button label={t("app:common.retry")} onPress={() => refetch()} />
      </Notice>
    )
  }

  const regions = isPlaceholderData ? [] : byName(data?.regions)
  const unlisted: Option = [country, t(data ? "form.choose" : "app:common.loading")]
  return (
    <>
      <SelectField
        {...field("country")}
        label={t("project.country")}
        options={[...(data?.countries[country] ? [] : [unlisted]), ...byName(data?.countries)]}
        onChangeText={(chosen) => edit({ country: chosen, region: "" })}
      />
      {regions.length > 0 && (
        <SelectField
          {...field("region")}
          label={t("project.region")}
          options={[["", t("project.noRegion")], ...regions]}
        />
      )}
      <View>
        <Caption parts={[t("project.holidays")]} />
        <View style={$wrappingRow}>
          {Object.entries(CREDITS).map(([name, url]) => (
            <Link
              key={name}
              small
              tone="secondary"
              label={name}
              onPress={() => openInNewTab(url)}
            />
          ))}
        </View>
      </View>
    </>
  )
}
