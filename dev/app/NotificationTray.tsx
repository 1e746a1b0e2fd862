import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Announcement } from "@domain/push"
import { Button, Caption, Link, Section, Text, Touchable } from "@/components"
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
      {[...push.shown].map(([id, each]) => (
        <View key={id} role="group" aria-label="Notification" style={$notification}>
          <Touchable onPress={() => open(each)}>
            <Text variant="smallStrong">{each.heading}</Text>
            <Text variant="small">{each.text}</Text>
          </Touchable>
          <View style={$spreadRow}>
            <Button variant="quiet" label={t("common.close")} onPress={() => push.withdraw(each)} />
            {each.silent && <Text variant="small">Silent</Text>}
            {each.approvable && (
              <Button
                label={t(each.siblings ? "push.approveAll" : "draft.approve")}
                onPress={() => push.press("approve", each)}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  )
})

/** What the app has asked the phone to remind of. */
export const ScheduledReminders = observer(function ScheduledReminders(props: {
  push: FakePush
}): ReactNode {
  const { push } = props
  return (
    <Section title="Reminders on this phone">
      {push.reminders.length === 0 && <Text>None</Text>}
      {push.reminders.map((reminder) => (
        <View key={reminder.id}>
          <Text>{reminder.heading}</Text>
          <Caption parts={[new Date(reminder.at).toLocaleString(), reminder.text]} />
          <Link label="Remind now" onPress={() => push.show(reminder)} />
        </View>
      ))}
    </Section>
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
