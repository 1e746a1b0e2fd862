import { t } from "i18next"
import { type ReactNode, useState } from "react"
import { emailSchema } from "@domain/values"
import { Button, Field } from "@/components"
import { EmailField } from "@/components/signIn/EmailField"
import type { SignInProps } from "@/components/signIn/signInProps"
import { useNodpost } from "@/hooks/contexts"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import type { SignInFailure } from "@/services/ownServer/ownServerService"
import { describeFailure } from "@/services/server/describeFailure"
import { readServerAddress } from "@/utils/serverAddress"

type Errors = Partial<Record<"address" | "email" | "password", string>>

interface OwnServerSignInProps extends SignInProps {
  address: string
  onAddress: (address: string) => void
}

function errorsFor(failure: SignInFailure): Errors {
  if (failure.kind === "notNodpost") return { address: t("signIn.notNodpost") }
  if (failure.kind === "wrongPassword") return { password: t("failure.wrongPassword") }
  const aboutPassword = failure.kind === "refused" && failure.details.reason !== "notConfigured"
  return { [aboutPassword ? "password" : "address"]: describeFailure(failure) }
}

export function OwnServerSignIn(props: OwnServerSignInProps): ReactNode {
  const { address, onAddress, email, onEmail, onSignedIn } = props
  const { ownServer } = useNodpost().services
  const [busy, run] = useSingleFlight()
  const [password, setPassword] = useState("")
  const [errors, setErrors] = useState<Errors>({})

  function submit(): void {
    const server = readServerAddress(address)
    const { data: cleanEmail } = emailSchema.safeParse(email)
    if ("problem" in server) return setErrors({ address: t(`signIn.${server.problem}`) })
    if (!cleanEmail) return setErrors({ email: t("signIn.emailInvalid") })
    if (!password) return setErrors({ password: t("signIn.passwordMissing") })
    setErrors({})
    run(async () => {
      const signedIn = await ownServer.signIn(server.url, cleanEmail, password)
      if (signedIn.kind === "ok") await onSignedIn(signedIn.value)
      else setErrors(errorsFor(signedIn))
    })
  }

  return (
    <>
      <Field
        verbatim
        label={t("signIn.address")}
        placeholder={t("signIn.addressExample")}
        inputMode="url"
        value={address}
        onChangeText={onAddress}
        onSubmitEditing={submit}
        error={errors.address}
      />
      <EmailField
        value={email}
        onChangeText={onEmail}
        onSubmitEditing={submit}
        error={errors.email}
      />
      <Field
        verbatim
        secureTextEntry
        label={t("signIn.password")}
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={errors.password}
      />
      <Button large variant="main" label={t("signIn.submit")} busy={busy} onPress={submit} />
    </>
  )
}
