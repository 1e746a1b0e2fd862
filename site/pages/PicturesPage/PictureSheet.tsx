import type { CSSProperties, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Picture } from "@domain/picture"
import { Caption, Field, Sheet, Toggle } from "@/components"
import { formatDate } from "@/i18n/format"
import { colors, radii } from "@/theme"
import { SaveOrDiscard } from "../../components/SaveOrDiscard"
import { useForm } from "../../hooks/useForm"

interface PictureSheetProps {
  picture: Picture
  onClose: () => void
}

export function PictureSheet({ picture, onClose }: PictureSheetProps): ReactNode {
  const { t } = useTranslation("site")
  const { id, origin, smallUrl, alt, inLibrary, agentMayUse, createdAt } = picture
  const form = useForm("updatePicture", {
    keepAs: `picture/${id}`,
    stored: { alt, inLibrary, agentMayUse },
    inputOf: (_values, edits) => ({ pictureId: id, ...edits }),
    onDone: onClose,
  })
  const { values, edit, field } = form

  return (
    <Sheet title={t(`pictures.origin.${origin}`)} onClose={onClose}>
      <img src={smallUrl} alt={alt} style={$whole} />
      <Caption
        parts={[formatDate(createdAt, "dateWithYear"), `${picture.width} × ${picture.height}`]}
      />
      <Field multiline label={t("pictures.alt")} hint={t("pictures.altHint")} {...field("alt")} />
      <View>
        <Toggle
          label={t("pictures.inLibrary")}
          note={!values.inLibrary && t("pictures.inLibraryNote")}
          on={values.inLibrary}
          onChange={(on) => edit({ inLibrary: on, agentMayUse: on })}
        />
        <Toggle
          label={t("pictures.agentMayUse")}
          disabled={!values.inLibrary}
          on={values.inLibrary && values.agentMayUse}
          onChange={(on) => edit({ agentMayUse: on })}
        />
      </View>
      <SaveOrDiscard form={form} />
    </Sheet>
  )
}

const $whole: CSSProperties = {
  height: 220,
  objectFit: "contain",
  borderRadius: radii.card,
  backgroundColor: colors.ground,
}
