import { Image, type ImageStyle } from "expo-image"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"
import type { Media } from "@domain/picture"
import { useOnline } from "@/hooks/useOnline"
import { colors, radii } from "@/theme"
import { Icon } from "../Icon"
import { ImageOff } from "../icons"
import { Text } from "../Text"

const USUAL_ASPECT = 4 / 3

interface PictureViewProps {
  uri: string
  /** Its description and its size, where those are known. */
  media?: Partial<Pick<Media, "alt" | "width" | "height">>
  /** It is less where the picture would be too wide. */
  height: number
}

/** A whole picture, since all of it goes out. One that can't be loaded is plainly missing. */
export function PictureView({ uri, media, height }: PictureViewProps): ReactNode {
  const { t } = useTranslation()
  const online = useOnline()
  const [state, setState] = useState<"loading" | "failed" | { width: number; height: number }>(
    "loading",
  )
  const loaded = typeof state === "object" ? state : undefined
  const size = media?.width ? media : loaded
  const aspectRatio = size?.width && size.height ? size.width / size.height : USUAL_ASPECT
  return (
    <View style={[$frame, { aspectRatio, width: height * aspectRatio }, !loaded && $missing]}>
      {state === "failed" && <Icon glyph={ImageOff} small />}
      {!loaded && (
        <Text variant="small" tone="secondary" maxFontSizeMultiplier={1} style={$centered}>
          {t(state === "failed" ? "pictures.missing" : "common.loading")}
        </Text>
      )}
      <Image
        // Tries again when the connection is back.
        key={String(online)}
        source={{ uri }}
        accessible
        accessibilityLabel={media?.alt || t("pictures.picture")}
        contentFit="contain"
        cachePolicy="memory-disk"
        onLoad={({ source }) => setState(source)}
        onError={() => setState("failed")}
        style={$image}
      />
    </View>
  )
}

const $frame: ViewStyle = {
  alignItems: "center",
  justifyContent: "center",
  maxWidth: "100%",
  overflow: "hidden",
  borderRadius: radii.button,
}
const $missing: ViewStyle = {
  borderWidth: 1,
  borderColor: colors.raised,
  backgroundColor: colors.field,
}
const $centered: TextStyle = { textAlign: "center" }
const $image: ImageStyle = { position: "absolute", width: "100%", height: "100%" }
