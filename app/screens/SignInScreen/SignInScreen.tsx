import { observer } from "mobx-react-lite"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import { Link, Notice, Page, Screen, Segments } from "@/components"
import { CodeSignIn } from "@/components/signIn/CodeSignIn"
import { Welcome } from "@/components/signIn/Welcome"
import { useNodpost } from "@/hooks/contexts"
import { useLinks } from "@/hooks/useLinks"
import type { Identity } from "@/models/SessionStore"
import { $form } from "@/theme"
import { OwnServerSignIn } from "./OwnServerSignIn"

const MODES: Identity["mode"][] = ["hosted", "self"]

export const SignInScreen = observer(function SignInScreen(): ReactNode {
  const { t } = useTranslation()
  const { services, sessions, state } = useNodpost()
  const { identity: last, expired } = state.session
  const { openSite } = useLinks()
  const [mode, setMode] = useState(last?.mode ?? "hosted")
  const [email, setEmail] = useState(last?.email ?? "")
  const [address, setAddress] = useState(last?.mode === "self" ? last.serverUrl : "")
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
        <Segments
          label={t("signIn.server")}
          values={MODES}
          chosen={mode}
          labelOf={(value) => t(`signIn.${value}`)}
          onChoose={setMode}
        />
        {mode === "hosted" ? (
          <CodeSignIn {...shared} service={services.hosted} />
        ) : (
          <OwnServerSignIn {...shared} address={address} onAddress={setAddress} />
        )}
        <Link
          tone="secondary"
          label={t("signIn.createAccount")}
          onPress={() => openSite("account")}
          style={$foot}
        />
      </Page>
    </Screen>
  )
})

const $foot: ViewStyle = { alignSelf: "center", marginTop: "auto" }
