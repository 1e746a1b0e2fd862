import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { MINUTE_MS } from "@domain/utils/days"
import { Caption, Section, Text } from "@/components"
import { useServer } from "@/hooks/contexts"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { currentLanguage } from "@/i18n"
import { describeFailure } from "@/services/server/describeFailure"
import { deviceDay } from "@/utils/deviceDays"
import { Download } from "../../components/icons"
import { Submit } from "../../components/Submit"
import { buildArchive, type ExportProgress } from "../../export/buildArchive"

function download(zip: Uint8Array<ArrayBuffer>): void {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(new Blob([zip], { type: "application/zip" }))
  link.download = `nodpost-${deviceDay(new Date())}.zip`
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS)
}

export function ExportData(): ReactNode {
  const { t } = useTranslation("site")
  const server = useServer()
  const [busy, run] = useSingleFlight()
  const [progress, setProgress] = useState<ExportProgress>()
  const [error, setError] = useState<string>()

  async function exportAll(): Promise<void> {
    setError(undefined)
    const archive = await buildArchive(
      (cursor) => server.call("exportAccount", { cursor }),
      currentLanguage(),
      setProgress,
    )
    setProgress(undefined)
    if (archive.kind === "ok") download(archive.value)
    else setError(`${t("export.failed")} ${describeFailure(archive)}`)
  }

  return (
    <Section title={t("export.title")}>
      <Text>{t("export.hint")}</Text>
      <Submit
        variant="outlined"
        icon={Download}
        label={t("export.download")}
        busy={busy}
        error={error}
        onPress={() => run(exportAll)}
      />
      <Caption parts={[progress && t("export.progress", { ...progress })]} />
    </Section>
  )
}
