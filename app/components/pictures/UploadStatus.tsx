import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useOnline } from "@/hooks/useOnline"
import type { Photos } from "@/hooks/usePhotos"
import { $spreadRow } from "@/theme"
import { Button } from "../Button"
import { ArrowUp } from "../icons"
import { ErrorLine, Hint } from "../Notice"

interface UploadStatusProps {
  photos: Photos
  /** Whether the photos have yet to arrive. By default, those that were not uploaded. */
  unsent?: boolean
  onRetry: () => void
}

export function UploadStatus(props: UploadStatusProps): ReactNode {
  const { photos, uploading, problem } = props.photos
  const { unsent = photos.some(({ picture }) => problem || !picture), onRetry } = props
  const { t } = useTranslation()
  const online = useOnline()
  if (uploading) {
    const number = photos.findIndex(({ file }) => file === uploading) + 1
    return <Hint icon={ArrowUp} text={t("pictures.uploading", { number, total: photos.length })} />
  }
  return (
    unsent && (
      <View style={$spreadRow}>
        <ErrorLine text={[t("pictures.unsent"), problem].filter(Boolean).join(". ")} />
        <Button label={t("common.retry")} disabled={!online} onPress={onRetry} />
      </View>
    )
  )
}
