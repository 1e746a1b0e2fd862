import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { useLinks } from "@/hooks/useLinks"
import { useProjectsInScope } from "@/hooks/useProjects"
import { $row, colors, spacing } from "@/theme"
import { Pause } from "./icons"
import { Link } from "./Link"
import { Hint } from "./Notice"

export function PausedBanner(): ReactNode {
  const { t } = useTranslation()
  const { openSite } = useLinks()
  const paused = useProjectsInScope().filter(({ active }) => !active)
  const [first] = paused
  if (!first) return null
  const names = paused.map(({ name }) => name).join(", ")
  return (
    <View style={$banner}>
      <Hint
        icon={Pause}
        tone="plain"
        text={t("projects.isPaused", { names, count: paused.length })}
      />
      <Link small label={t("projects.resume")} onPress={() => openSite("project", first.id)} />
    </View>
  )
}

const $banner: ViewStyle = {
  ...$row,
  justifyContent: "space-between",
  paddingHorizontal: spacing.lg,
  backgroundColor: colors.field,
}
