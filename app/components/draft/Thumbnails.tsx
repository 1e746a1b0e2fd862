import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Image, View, type ImageStyle } from "react-native"
import type { Draft } from "@domain/draft"
import { $wrappingRow, colors, radii } from "@/theme"
import { Touchable } from "../Touchable"

interface ThumbnailsProps {
  draft: Draft
  onOpen?: (url: string) => void
}

export function Thumbnails({ draft, onOpen }: ThumbnailsProps): ReactNode {
  const { t } = useTranslation()
  if (draft.mediaUrls.length === 0) return null
  return (
    <View style={$wrappingRow}>
      {draft.mediaUrls.map((uri, index) => {
        const alt = draft.media[index]?.alt || t("draft.picture")
        // Uncropped, since the whole picture goes out.
        const picture = (
          <Image
            key={uri}
            source={{ uri }}
            aria-label={alt}
            resizeMode="contain"
            style={$picture}
          />
        )
        return onOpen ? (
          <Touchable key={uri} role="link" aria-label={alt} onPress={() => onOpen(uri)}>
            {picture}
          </Touchable>
        ) : (
          picture
        )
      })}
    </View>
  )
}

const $picture: ImageStyle = {
  width: 120,
  height: 80,
  borderRadius: radii.button,
  backgroundColor: colors.field,
}
