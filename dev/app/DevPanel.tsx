import { observer } from "mobx-react-lite"
import { type ReactNode, useEffect, useState } from "react"
import { ScrollView, View, type ViewStyle } from "react-native"
import { SECOND_MS } from "@domain/utils/days"
import { Button, Caption, Link, Section, Text } from "@/components"
import type { Nodpost } from "@/launch"
import { $wrappingRow, spacing } from "@/theme"
import type { ReceivedMail } from "../standIns/mailbox"
import { codeIn, TEST_LOGIN } from "../testLogin"
import type { FakePush } from "./FakePush"
import { ScheduledReminders } from "./NotificationTray"
import { addresses, closeApp, phone, setPhone } from "./simulatedPhone"

function useLatestCode(): string | undefined {
  const [code, setCode] = useState<string>()
  useEffect(() => {
    async function look(): Promise<void> {
      const mails: ReceivedMail[] = await (await fetch(`${addresses.desk}/mail`)).json()
      setCode(mails.map(codeIn).find(Boolean))
    }
    const timer = setInterval(() => look().catch(console.warn), SECOND_MS)
    return () => clearInterval(timer)
  }, [])
  return code
}

export const DevPanel = observer(function DevPanel(props: {
  launching: Promise<Nodpost>
  push: FakePush
}): ReactNode {
  const code = useLatestCode()

  async function askDesk(action: "draft" | "story"): Promise<void> {
    const { session, toast } = (await props.launching).state
    const body = new URLSearchParams({ uid: session.identity?.userId ?? "" })
    const { ok } = await fetch(`${addresses.desk}/${action}`, { method: "POST", body })
    if (!ok) toast.warn("Sign in to an account that has a project and a channel")
  }

  return (
    <ScrollView role="complementary" style={$panel} contentContainerStyle={$content}>
      <Text role="heading" variant="title">
        Development
      </Text>
      <Section title="Test login">
        <Text selectable>{TEST_LOGIN.email}</Text>
      </Section>
      <Section title="Latest code">
        <Text selectable variant={code ? "title" : "body"}>
          {code ?? "None sent yet"}
        </Text>
      </Section>
      <Section title="This phone">
        <View style={$wrappingRow}>
          <Button
            label={phone.offline ? "Go online" : "Go offline"}
            onPress={() => setPhone("offline", !phone.offline)}
          />
          <Button label="Close app" disabled={phone.appClosed} onPress={closeApp} />
          <Button label="New draft now" onPress={() => askDesk("draft")} />
          <Button label="New story now" onPress={() => askDesk("story")} />
        </View>
        <Caption parts={["For a notification, first turn them on in the app's settings."]} />
      </Section>
      <ScheduledReminders push={props.push} />
      <Section title="Own server">
        <View>
          <Text selectable>{addresses.ownServer}</Text>
          <Text selectable>Password: {TEST_LOGIN.password}</Text>
          <Link
            label="Accept its certificate first"
            onPress={() => window.open(`${addresses.ownServer}/health`)}
          />
        </View>
      </Section>
      <Section title="Behind the app">
        <View>
          <Link
            label="Dev desk: mail, channels, reset"
            onPress={() => window.open(addresses.desk)}
          />
          <Link label="Set-up site" onPress={() => window.open(addresses.site)} />
        </View>
        <Caption
          parts={[
            "The agent's words and the dictation are scripted, unless MODEL_URL and TRANSCRIBE_URL name real servers.",
          ]}
        />
      </Section>
    </ScrollView>
  )
})

const $panel: ViewStyle = { position: "absolute", top: 0, bottom: 0, left: "100%", width: 380 }

const $content: ViewStyle = {
  gap: spacing.md,
  paddingVertical: spacing.lg,
  paddingLeft: spacing.xxl,
}
