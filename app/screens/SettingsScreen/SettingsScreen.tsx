import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Link, Page, Section, Text } from "@/components"
import { LanguageChoice } from "@/components/LanguageChoice"
import { LegalLinks } from "@/components/signIn/LegalLinks"
import { useNodpost } from "@/hooks/contexts"
import { useLinks } from "@/hooks/useLinks"
import { StackFrame } from "@/navigators/frames"
import { $listRow, $shrink, $spreadRow } from "@/theme"
import { NotificationSettings } from "./NotificationSettings"
import { SignOutButton } from "./SignOutButton"

function Fact({ label, value }: { label: string; value?: string }): ReactNode {
  return (
    <View style={$fact}>
      <Text>{label}</Text>
      <Text selectable tone="secondary" style={$shrink}>
        {value}
      </Text>
    </View>
  )
}

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const { session, language } = useNodpost().state
  const { openLink, openSite } = useLinks()
  const server = session.identity?.serverUrl.replace("https://", "")

  return (
    <StackFrame title={t("settings.title")}>
      <Page>
        <LanguageChoice language={language} />
        <NotificationSettings />
        <Section title={t("settings.account")}>
          <View>
            <Fact label={t("signIn.email")} value={session.identity?.email} />
            <Fact label={t("signIn.server")} value={server} />
            <Link label={t("settings.web")} onPress={() => openSite("account")} style={$fact} />
            <Link
              label={t("settings.deleteAccount")}
              onPress={() => openSite("delete-account")}
              style={$fact}
            />
          </View>
        </Section>
        <SignOutButton />
        <LegalLinks onOpen={openLink} />
      </Page>
    </StackFrame>
  )
})

const $fact: ViewStyle = { ...$listRow, ...$spreadRow, alignContent: "center" }
