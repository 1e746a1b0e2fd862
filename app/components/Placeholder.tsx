import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, type TextStyle, View, type ViewStyle } from "react-native"
import { useOnline } from "@/hooks/useOnline"
import { colors, spacing } from "@/theme"
import { Text } from "./Text"

interface PlaceholderProps {
  title: string
  hint?: string
  children?: ReactNode
}

/** Shown in the place of missing content, and says what to do next. */
export function Placeholder({ title, hint, children }: PlaceholderProps): ReactNode {
  return (
    <View style={$placeholder}>
      <Text variant="heading" style={$centered}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="secondary" style={$centered}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  )
}

/** For a list that has never been loaded, which must not pass for an empty one. */
export function NotLoaded(): ReactNode {
  const { t } = useTranslation()
  return useOnline() ? (
    <View style={$placeholder}>
      <ActivityIndicator aria-label={t("common.loading")} color={colors.secondaryText} />
    </View>
  ) : (
    <Placeholder title={t("common.notLoaded")} hint={t("common.notLoadedHint")} />
  )
}

const $placeholder: ViewStyle = {
  alignItems: "center",
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.huge,
}

const $centered: TextStyle = { textAlign: "center" }
