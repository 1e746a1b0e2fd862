import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Announcement } from "@domain/push"
import { Button, Text, Touchable } from "@/components"
import { $card, $spreadRow, colors, spacing } from "@/theme"
import type { FakePush } from "./FakePush"
import { setPhone } from "./simulatedPhone"

export const NotificationTray = observer(function NotificationTray(props: {
  push: FakePush
}): ReactNode {
  const { push } = props
  const { t } = useTranslation()

  function open(announcement: Announcement): void {
    setPhone("appClosed", false)
    void push.press("open", announcement)
  }

  return (
    <View style={$tray}>
      {[...push.shown.values()].map((each) => (
        <View key={each.draftId} role="group" aria-label="Notification" style={$notification}>
          <Touchable onPress={() => open(each)}>
            <Text variant="smallStrong">{each.heading}</Text>
            <Text variant="small">{each.text}</Text>
          </Touchable>
          <View style={$spreadRow}>
            <Button variant="quiet" label={t("common.close")} onPress={() => push.dismiss(each)} />
            {each.approvable && (
              <Button label={t("draft.approve")} onPress={() => push.press("approve", each)} />
            )}
          </View>
        </View>
      ))}
    </View>
  )
})

const $tray: ViewStyle = {
  position: "absolute",
  top: spacing.sm,
  right: spacing.sm,
  left: spacing.sm,
  gap: spacing.sm,
}

const $notification: ViewStyle = {
  ...$card,
  borderColor: colors.outline,
  backgroundColor: colors.line,
}
