import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import type { HostedService } from "@/services/hosted/hostedService"
import { describeFailure } from "@/services/server/describeFailure"
import { type Outcome, refusalOf } from "@/services/server/outcome"
import { Button, ErrorLine, Notice, Text } from ".."

interface StopDailyMailProps {
  service: HostedService
  /** From the mail's link. */
  token: string
}

/** Where the daily mail's link leads. It takes a press, since mail scanners open every link. */
export function StopDailyMail({ service, token }: StopDailyMailProps): ReactNode {
  const { t } = useTranslation()
  const [busy, run] = useSingleFlight()
  const [outcome, setOutcome] = useState<Outcome>()
  const stop = (): void => run(async () => setOutcome(await service.stopDailyMail(token)))

  if (outcome?.kind === "ok") return <Notice text={t("signIn.dailyMail.stopped")} />
  const isBadLink = refusalOf(outcome)?.field === "token"
  return (
    <>
      <Text>{t("signIn.dailyMail.question")}</Text>
      <Button large variant="main" label={t("signIn.dailyMail.stop")} busy={busy} onPress={stop} />
      <ErrorLine
        text={isBadLink ? t("signIn.dailyMail.badLink") : outcome && describeFailure(outcome)}
      />
    </>
  )
}
