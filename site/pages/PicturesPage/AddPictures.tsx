import { type ReactNode, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LARGEST_PICTURE_BYTES } from "@domain/picture"
import { Button, Caption, ErrorLine } from "@/components"
import { Plus } from "@/components/icons"
import { useServer } from "@/hooks/contexts"
import { describeFailure } from "@/services/server/describeFailure"
import type { Failure, Outcome } from "@/services/server/outcome"
import { $spreadRow, $stack } from "@/theme"

const refusal = (cause: "pictureTooLarge" | "notAPicture"): Failure => ({
  kind: "refused",
  details: { reason: "invalid", cause },
})

/** Empty for a file that is empty or can't be read. */
function base64Of(file: File): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader()
    reader.onloadend = () => resolve(String(reader.result).split(",")[1] ?? "")
    reader.readAsDataURL(file)
  })
}

export function AddPictures({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const server = useServer()
  const chooser = useRef<HTMLInputElement>(null)
  const [progress, setProgress] = useState<{ current: number; total: number }>()
  const [failed, setFailed] = useState<{ file: File; failure: Failure }[]>([])
  const worthRetrying = failed.flatMap(({ file, failure }) =>
    failure.kind === "refused" ? [] : file,
  )

  async function upload(file: File): Promise<Outcome> {
    if (file.size > LARGEST_PICTURE_BYTES) return refusal("pictureTooLarge")
    const data = await base64Of(file)
    return data
      ? server.call("addPicture", { projectId, data, inLibrary: true })
      : refusal("notAPicture")
  }

  async function uploadAll(files: File[]): Promise<void> {
    setFailed([])
    for (const [index, file] of files.entries()) {
      setProgress({ current: index + 1, total: files.length })
      const outcome = await upload(file)
      if (outcome.kind !== "ok") setFailed((earlier) => [...earlier, { file, failure: outcome }])
    }
    setProgress(undefined)
  }

  return (
    <View style={$stack}>
      <input
        ref={chooser}
        hidden
        multiple
        type="file"
        accept="image/jpeg,image/png,image/webp,image/gif"
        onChange={({ target }) => {
          void uploadAll(Array.from(target.files ?? []))
          // Choosing the same file again would be no change.
          target.value = ""
        }}
      />
      <View aria-live="polite" style={$spreadRow}>
        <Button
          variant="main"
          icon={Plus}
          label={t("pictures.add")}
          busy={progress !== undefined}
          onPress={() => chooser.current?.click()}
        />
        <Caption parts={[progress ? t("pictures.adding", progress) : t("pictures.formats")]} />
      </View>
      {failed.map(({ file, failure }) => (
        <ErrorLine key={file.name} text={`${file.name}: ${describeFailure(failure)}`} />
      ))}
      {!progress && worthRetrying.length > 0 && (
        <Button label={t("app:common.retry")} onPress={() => uploadAll(worthRetrying)} />
      )}
    </View>
  )
}
