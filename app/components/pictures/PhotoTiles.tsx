import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, type TextStyle, View, type ViewStyle } from "react-native"
import { useNodpost } from "@/hooks/contexts"
import type { Photos } from "@/hooks/usePhotos"
import { colors, radii, sizes, spacing } from "@/theme"
import { IconButton } from "../Button"
import { Icon } from "../Icon"
import { Camera, TypeIcon, X } from "../icons"
import { Text } from "../Text"
import { Touchable, type TouchableProps } from "../Touchable"
import { PictureView } from "./PictureView"

/** The photos that are still on the phone, each with a button that removes it. */
export function PhotoTiles({ photos, uploading, remove }: Photos): ReactNode {
  const { t } = useTranslation()
  const { photoFiles } = useNodpost().services.system
  return photos.map(({ file }, index) => (
    <View key={file} style={$tile}>
      <PictureView uri={photoFiles.uriOf(file)} height={sizes.picture} />
      {file === uploading && <ActivityIndicator aria-hidden color={colors.text} style={$veil} />}
      {!uploading && (
        <IconButton
          icon={X}
          tone="plain"
          label={t("pictures.removePhoto", { number: index + 1 })}
          onPress={() => remove(file)}
          style={$corner}
        />
      )}
    </View>
  ))
}

export function AddPhotoTile({
  poster,
  ...props
}: TouchableProps & { poster?: boolean }): ReactNode {
  const { t } = useTranslation()
  return (
    <Touchable {...props} style={$add}>
      <Icon glyph={poster ? TypeIcon : Camera} />
      <Text variant="small" tone="secondary" style={$centered}>
        {t(poster ? "poster.make" : "pictures.add")}
      </Text>
    </Touchable>
  )
}

const $tile: ViewStyle = { minWidth: sizes.touch, maxWidth: "100%" }
const $veil: ViewStyle = {
  position: "absolute",
  width: "100%",
  height: "100%",
  backgroundColor: colors.scrim,
}
const $corner: ViewStyle = {
  position: "absolute",
  right: 0,
  borderBottomLeftRadius: radii.card,
  backgroundColor: colors.scrim,
}
const $add: ViewStyle = {
  alignItems: "center",
  justifyContent: "center",
  gap: spacing.xs,
  minWidth: sizes.picture,
  minHeight: sizes.picture,
  padding: spacing.xs,
  borderWidth: 1,
  borderStyle: "dashed",
  borderColor: colors.outline,
  borderRadius: radii.button,
}
const $centered: TextStyle = { textAlign: "center" }
