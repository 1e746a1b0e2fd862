import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Image, type ImageSourcePropType, type ImageStyle } from "react-native"
import type { Language } from "@domain/values"
import { currentLanguage } from "@/i18n"
import { colors, spacing } from "@/theme"

/** `npm run screenshots` retakes them. */
const SCREENSHOTS: Record<Language, ImageSourcePropType> = {
  de: require("../../assets/app-de.webp"),
  en: require("../../assets/app-en.webp"),
}

export function AppPicture(): ReactNode {
  const { t } = useTranslation("site")
  return (
    <Image
      source={SCREENSHOTS[currentLanguage()]}
      aria-label={t("welcome.picture")}
      style={$phone}
    />
  )
}

const $phone: ImageStyle = {
  alignSelf: "center",
  width: 330,
  maxWidth: "100%",
  height: "auto",
  aspectRatio: 390 / 720,
  borderWidth: 1,
  borderColor: colors.raised,
  borderRadius: spacing.xl,
}
