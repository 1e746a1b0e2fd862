import type { Instance } from "mobx-state-tree"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { codeSchema } from "@domain/operations/accounts"
import { emailSchema } from "@domain/values"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { currentLanguage } from "@/i18n"
import type { SessionStore } from "@/models/SessionStore"
import type { HostedService } from "@/services/hosted/hostedService"
import { describeFailure } from "@/services/server/describeFailure"
import type { Failure } from "@/services/server/outcome"
import { $spreadRow } from "@/theme"
import { Button, Text } from ".."
import { CodeField } from "./CodeField"
import { EmailField } from "./EmailField"
import type { SignInProps } from "./signInProps"

interface CodeSignInProps extends SignInProps {
  service: HostedService
  session: Instance<typeof SessionStore>
  /** On the set-up site, an unknown address gets an account. */
  signUp?: boolean
}

export function CodeSignIn(props: CodeSignInProps): ReactNode {
  const { service, session, signUp, email, onEmail, onSignedIn } = props
  const { t } = useTranslation()
  const [busy, run] = useSingleFlight()
  const [sentTo, setSentTo] = useState(session.emailAwaitingCode)
  const [sentAgain, setSentAgain] = useState(false)
  const [code, setCode] = useState("")
  const [error, setError] = useState<string>()
  const address = sentTo ?? emailSchema.safeParse(email).data

  function fail(failure: Failure): void {
    setError(failure.kind === "refused" ? describeFailure(failure) : t("signIn.failed"))
  }

  function awaitCode(mailedTo: string | undefined): void {
    session.awaitCode(mailedTo)
    setSentAgain(sentTo !== undefined)
    setSentTo(mailedTo)
    setCode("")
    setError(undefined)
  }

  function sendCode(): void {
    if (!address) return setError(t("signIn.emailInvalid"))
    run(async () => {
      const sent = await service.requestCode({ email: address, locale: currentLanguage(), signUp })
      if (sent.kind === "ok") awaitCode(address)
      else fail(sent)
    })
  }

  function signIn(typed: string): void {
    const { data: digits } = codeSchema.safeParse(typed)
    if (!address || !digits) return setError(t("signIn.codeInvalid"))
    run(async () => {
      const signedIn = await service.signIn(address, digits)
      if (signedIn.kind === "ok") await onSignedIn(signedIn.value)
      else fail(signedIn)
    })
  }

  function typeCode(typed: string): void {
    setCode(typed)
    setError(undefined)
    if (codeSchema.safeParse(typed).success) signIn(typed)
  }

  if (!sentTo) {
    return (
      <>
        <EmailField value={email} onChangeText={onEmail} onSubmitEditing={sendCode} error={error} />
        <Button large variant="main" label={t("signIn.sendCode")} busy={busy} onPress={sendCode} />
      </>
    )
  }

  const submit = (): void => signIn(code)
  const changeAddress = (): void => {
    onEmail(sentTo)
    awaitCode(undefined)
  }
  return (
    <>
      <Text tone="secondary" aria-live="polite">
        {t(sentAgain ? "signIn.codeSentAgain" : "signIn.codeSent", { email: address })}
      </Text>
      <CodeField value={code} onChangeText={typeCode} onSubmitEditing={submit} error={error} />
      <Button large variant="main" label={t("signIn.submit")} busy={busy} onPress={submit} />
      <View style={$spreadRow}>
        <Button variant="quiet" label={t("signIn.resend")} onPress={sendCode} />
        <Button variant="quiet" label={t("signIn.changeAddress")} onPress={changeAddress} />
      </View>
    </>
  )
}
