import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { useToday } from "@/hooks/useClock"
import { useOnline } from "@/hooks/useOnline"
import { formatRecent } from "@/i18n/format"
import { colors, spacing } from "@/theme"
import { WifiOff } from "./icons"
import { Hint } from "./Notice"

export function OfflineBanner({ loadedAt }: { loadedAt?: number }): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  if (useOnline()) return null
  const text = loadedAt
    ? t("common.offlineSince", { when: formatRecent(new Date(loadedAt).toISOString(), today) })
    : t("common.offline")
  return (
    <View role="status" aria-live="polite" style={$banner}>
      <Hint icon={WifiOff} text={text} tone="plain" />
    </View>
  )
}

const $banner: ViewStyle = {
  alignItems: "center",
  padding: spacing.sm,
  backgroundColor: colors.line,
}
