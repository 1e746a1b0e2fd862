import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Caption, Section, Toggle } from "@/components"
import { useNodpost } from "@/hooks/contexts"
import { useEnableNotifications } from "@/hooks/useEnableNotifications"
import { spacing } from "@/theme"

export const NotificationSettings = observer(function NotificationSettings(): ReactNode {
  const { t } = useTranslation()
  const { notifications } = useNodpost().state
  const { on, denied, enable } = useEnableNotifications()

  return (
    <Section title={t("settings.notifications")}>
      <View>
        <Toggle
          label={t("settings.notify")}
          note={denied && t("settings.denied")}
          on={on}
          onChange={(wanted) => (wanted ? enable() : notifications.disable())}
        />
        <Toggle
          label={t("settings.approveInline")}
          on={on && notifications.approveInline}
          onChange={notifications.allowInlineApproval}
          disabled={!on}
          style={$indented}
        />
      </View>
      <Caption parts={[t("push.hint")]} />
    </Section>
  )
})

const $indented: ViewStyle = { paddingLeft: spacing.lg }
