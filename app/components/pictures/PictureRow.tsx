import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Attachments } from "@domain/picture"
import { $wrappingRow, sizes } from "@/theme"
import { Touchable } from "../Touchable"
import { PictureView } from "./PictureView"

interface PictureRowProps extends Partial<Attachments> {
  height?: number
  onOpen?: (index: number) => void
  /** Tiles that follow the pictures. */
  children?: ReactNode
}

/** The small copies of a draft's or a message's pictures. */
export function PictureRow(props: PictureRowProps): ReactNode {
  const { mediaUrls = [], media = [], height = sizes.picture, onOpen, children } = props
  const { t } = useTranslation()
  if (mediaUrls.length === 0 && !children) return null
  return (
    <View style={$pictures}>
      {mediaUrls.map((url, index) => {
        const picture = (
          <PictureView
            key={url}
            uri={media[index]?.smallUrl ?? url}
            media={media[index]}
            height={height}
          />
        )
        return onOpen ? (
          <Touchable
            key={url}
            aria-label={t("pictures.open", { number: index + 1 })}
            onPress={() => onOpen(index)}
            style={$bounded}
          >
            {picture}
          </Touchable>
        ) : (
          picture
        )
      })}
      {children}
    </View>
  )
}

const $bounded: ViewStyle = { maxWidth: "100%" }
const $pictures: ViewStyle = { ...$wrappingRow, ...$bounded, alignItems: "flex-start" }
