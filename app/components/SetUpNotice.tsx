import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { isInScope } from "@domain/values"
import { useLinks } from "@/hooks/useLinks"
import { useProjects, useScope } from "@/hooks/useProjects"
import { spacing } from "@/theme"
import { Link } from "./Link"
import { Notice } from "./Notice"

/** Names the set-up step that keeps the agent from working, if there is one. */
export function SetUpNotice(): ReactNode {
  const { t } = useTranslation()
  const { openSite } = useLinks()
  const projects = useProjects()
  const scope = useScope()
  const bare = projects?.find(({ id, channelIds }) => isInScope(id, scope) && !channelIds.length)
  if (!bare && projects?.length !== 0) return null

  return (
    <View style={$spaced}>
      {bare ? (
        <Notice text={t("today.noChannel", { project: bare.name })}>
          <Link label={t("today.connectChannel")} onPress={() => openSite("channels", bare.id)} />
        </Notice>
      ) : (
        <Notice text={t("today.noProject")}>
          <Link label={t("today.createProject")} onPress={() => openSite("project")} />
        </Notice>
      )}
    </View>
  )
}

const $spaced: ViewStyle = { marginTop: spacing.lg }
