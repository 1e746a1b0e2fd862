import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { spacing } from "@/theme"
import { Mark, Text } from ".."

export function Welcome(): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={$welcome}>
      <Mark size={56} />
      <Text role="heading" variant="display">
        Nodpost
      </Text>
      <Text tone="secondary">{t("signIn.tagline")}</Text>
    </View>
  )
}

const $welcome: ViewStyle = { gap: spacing.md, marginTop: spacing.huge, marginBottom: spacing.xl }
