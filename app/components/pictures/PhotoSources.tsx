import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { MOST_PICTURES } from "@domain/picture"
import type { Photos } from "@/hooks/usePhotos"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import type { PhotoSource } from "@/services/system/system"
import { Button, type ButtonProps } from "../Button"
import { Camera, ImageIcon } from "../icons"
import { ErrorLine } from "../Notice"
import { PermissionDenied } from "../PermissionDenied"

interface PhotoSourcesProps {
  photos: Photos
  /** How many pictures there are besides these photos. */
  others?: number
  onAdded: () => void
}

/** For a sheet, which stays open meanwhile: iOS opens no picker while a sheet is closing. */
export function PhotoSources({ photos, others = 0, onAdded }: PhotoSourcesProps): ReactNode {
  const { t } = useTranslation()
  const [busy, run] = useSingleFlight()
  const [last, setLast] = useState<{ source: PhotoSource; result?: string }>()

  async function pick(source: PhotoSource): Promise<void> {
    setLast({ source })
    const result = await photos.pick(source, MOST_PICTURES - others - photos.photos.length)
    setLast({ source, result })
    if (result === "added") onAdded()
  }

  const button = (source: PhotoSource): ButtonProps => ({
    label: t(`pictures.${source}`),
    large: true,
    held: busy,
    busy: busy && last?.source === source,
    onPress: () => run(() => pick(source)),
  })

  return (
    <>
      {last?.result === "denied" && <PermissionDenied text={t("pictures.denied")} />}
      {last?.result === "failed" && <ErrorLine text={t("pictures.unreadable")} />}
      <Button {...button("camera")} variant="main" icon={Camera} />
      <Button {...button("library")} icon={ImageIcon} />
    </>
  )
}
