import { observer } from "mobx-react-lite"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Link, Notice, Page, Screen, Segments } from "@/components"
import { CodeSignIn } from "@/components/signIn/CodeSignIn"
import { LegalLinks } from "@/components/signIn/LegalLinks"
import { Welcome } from "@/components/signIn/Welcome"
import { Toast } from "@/components/Toast"
import { useNodpost } from "@/hooks/contexts"
import { useLinks } from "@/hooks/useLinks"
import type { Identity } from "@/models/SessionStore"
import { $form } from "@/theme"
import { OwnServerSignIn } from "./OwnServerSignIn"

const MODES: Identity["mode"][] = ["hosted", "self"]

export const SignInScreen = observer(function SignInScreen(): ReactNode {
  const { t } = useTranslation()
  const { services, sessions, state } = useNodpost()
  const { session } = state
  const { identity: last, expired, accountDeleted } = session
  const ownServerUrl = last?.mode === "self" ? last.serverUrl : session.ownServerUrl
  const { openLink, openSite } = useLinks()
  const [mode, setMode] = useState<Identity["mode"]>(
    ownServerUrl && !session.emailAwaitingCode() ? "self" : "hosted",
  )
  const [email, setEmail] = useState(session.codeRequest?.email ?? last?.email ?? "")
  const [address, setAddress] = useState(ownServerUrl ?? "")
  const shared = {
    email,
    onEmail: setEmail,
    onSignedIn: (identity: Identity) => sessions.enter(identity),
  }

  return (
    <Screen>
      <Page style={$form}>
        <Welcome />
        {expired && <Notice text={t("failure.expired")} />}
        {accountDeleted && <Notice text={t("signIn.accountDeleted")} />}
        <Segments
          label={t("signIn.server")}
          values={MODES}
          chosen={mode}
          labelOf={(value) => t(`signIn.${value}`)}
          onChoose={setMode}
        />
        {mode === "hosted" ? (
          <CodeSignIn {...shared} service={services.hosted} session={session} />
        ) : (
          <OwnServerSignIn {...shared} address={address} onAddress={setAddress} />
        )}
        <View style={$foot}>
          <Link
            tone="secondary"
            label={t("signIn.createAccount")}
            onPress={() => openSite("start")}
          />
          <LegalLinks onOpen={openLink} />
        </View>
      </Page>
      <Toast />
    </Screen>
  )
})

const $foot: ViewStyle = { alignItems: "center", marginTop: "auto" }
