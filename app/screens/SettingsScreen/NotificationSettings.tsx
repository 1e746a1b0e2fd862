import { randomUUID } from "expo-crypto"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Section, Toggle } from "@/components"
import { useNodpost } from "@/hooks/contexts"
import { spacing } from "@/theme"

export const NotificationSettings = observer(function NotificationSettings(): ReactNode {
  const { t } = useTranslation()
  const { services, state } = useNodpost()
  const { notifications } = state
  const denied = notifications.permission === "denied"
  const on = notifications.enabled && !denied

  async function setEnabled(wanted: boolean): Promise<void> {
    if (!wanted) return notifications.disable()
    // The wish is kept even if denied, so that allowing it in the system's settings is enough.
    notifications.enable(randomUUID())
    const access = await services.push.register()
    notifications.setAccess(access)
    if (denied && access.permission === "denied") await services.system.openSettings()
  }

  return (
    <Section title={t("settings.notifications")}>
      <View>
        <Toggle
          label={t("settings.notify")}
          note={denied && t("settings.denied")}
          on={on}
          onChange={setEnabled}
        />
        <Toggle
          label={t("settings.approveInline")}
          on={on && notifications.approveInline}
          onChange={notifications.allowInlineApproval}
          disabled={!on}
          style={$indented}
        />
      </View>
    </Section>
  )
})

const $indented: ViewStyle = { paddingLeft: spacing.lg }
