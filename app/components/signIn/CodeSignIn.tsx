import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { codeSchema } from "@domain/operations/accounts"
import { emailSchema } from "@domain/values"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { currentLanguage } from "@/i18n"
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
  /** On the set-up site, an unknown address gets an account. */
  signUp?: boolean
}

export function CodeSignIn(props: CodeSignInProps): ReactNode {
  const { service, signUp, email, onEmail, onSignedIn } = props
  const { t } = useTranslation()
  const [busy, run] = useSingleFlight()
  const [mailsSent, setMailsSent] = useState(0)
  const [code, setCode] = useState("")
  const [error, setError] = useState<string>()
  const { data: address } = emailSchema.safeParse(email)

  function fail(failure: Failure): void {
    setError(failure.kind === "refused" ? describeFailure(failure) : t("signIn.failed"))
  }

  function startOver(mails: number): void {
    setMailsSent(mails)
    setCode("")
    setError(undefined)
  }

  function sendCode(): void {
    if (!address) return setError(t("signIn.emailInvalid"))
    run(async () => {
      const sent = await service.requestCode({ email: address, locale: currentLanguage(), signUp })
      if (sent.kind === "ok") startOver(mailsSent + 1)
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

  if (mailsSent === 0) {
    return (
      <>
        <EmailField value={email} onChangeText={onEmail} onSubmitEditing={sendCode} error={error} />
        <Button large variant="main" label={t("signIn.sendCode")} busy={busy} onPress={sendCode} />
      </>
    )
  }

  const submit = (): void => signIn(code)
  return (
    <>
      <Text tone="secondary" aria-live="polite">
        {t(mailsSent > 1 ? "signIn.codeSentAgain" : "signIn.codeSent", { email: address })}
      </Text>
      <CodeField value={code} onChangeText={typeCode} onSubmitEditing={submit} error={error} />
      <Button large variant="main" label={t("signIn.submit")} busy={busy} onPress={submit} />
      <View style={$spreadRow}>
        <Button variant="quiet" label={t("signIn.resend")} onPress={sendCode} />
        <Button variant="quiet" label={t("signIn.changeAddress")} onPress={() => startOver(0)} />
      </View>
    </>
  )
}
