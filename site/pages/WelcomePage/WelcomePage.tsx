import { observer } from "mobx-react-lite"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Button, Caption, Mark, Notice, Page, Text } from "@/components"
import { CodeSignIn } from "@/components/signIn/CodeSignIn"
import { LegalLinks } from "@/components/signIn/LegalLinks"
import { currentLanguage } from "@/i18n"
import { $fill, $form, $row, $spreadRow, spacing } from "@/theme"
import { Steps } from "../../components/Steps"
import { useRoute } from "../../hooks/useRoute"
import { useWide, WIDE } from "../../hooks/useWide"
import type { Site } from "../../launchSite"
import { openInNewTab } from "../../utils/openInNewTab"
import { AppPicture } from "./AppPicture"

/** The first page: what Nodpost does, and the way in. */
export const WelcomePage = observer(function WelcomePage({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const [email, setEmail] = useState("")
  const isWide = useWide()
  const cameToDelete = useRoute().page === "delete-account"
  const lastEnd = site.lastEnd.get()
  const otherLanguage = currentLanguage() === "de" ? "en" : "de"

  return (
    <Page style={isWide && $wide}>
      <View style={$spreadRow}>
        <View style={$row}>
          <Mark size={24} />
          <Text variant="heading">Nodpost</Text>
        </View>
        <Button
          variant="quiet"
          label={t(`app:settings.locale.${otherLanguage}`)}
          onPress={() => site.language.choose(otherLanguage)}
        />
      </View>
      <View role="main" style={[$hero, isWide && $sideBySide]}>
        <View style={[$pitch, isWide && $fill]}>
          {lastEnd && <Notice text={t(`welcome.ended.${lastEnd}`)} />}
          <Text role="heading" variant={isWide ? "display" : "title"}>
            {t(cameToDelete ? "welcome.toDelete" : "welcome.title")}
          </Text>
          {!cameToDelete && <Steps steps={t("welcome.steps", { returnObjects: true })} />}
          <View style={$form}>
            <CodeSignIn
              signUp={!cameToDelete}
              service={site.hosted}
              session={site.session}
              email={email}
              onEmail={setEmail}
              onSignedIn={(identity) => site.enter(identity)}
            />
            <Caption parts={[!cameToDelete && t("welcome.signInHint")]} />
          </View>
        </View>
        <AppPicture />
      </View>
      <LegalLinks onOpen={openInNewTab} />
    </Page>
  )
})

const $wide: ViewStyle = { maxWidth: WIDE + 2 * spacing.huge }

const $hero: ViewStyle = { flexGrow: 1, gap: spacing.huge, paddingVertical: spacing.lg }

const $sideBySide: ViewStyle = { flexDirection: "row", alignItems: "center", gap: 2 * spacing.huge }

const $pitch: ViewStyle = { gap: spacing.xl }
