import type { ReactNode } from "react"
import { View } from "react-native"
import { dueTime } from "@domain/approval"
import { Button } from "@/components"
import { useDraftButtons } from "@/components/draft/useDraftButtons"
import { Check, Clock, RefreshCw, X } from "@/components/icons"
import { useClock } from "@/hooks/useClock"
import { describeTiming } from "@/i18n/describeTiming"
import { $wrappingRow } from "@/theme"
import { $half, StatusLine, type FooterProps } from "./footerParts"

export function WaitingActions({ draft, onDone }: FooterProps): ReactNode {
  const buttons = useDraftButtons(draft, { onDecided: onDone })
  const timing = useClock((now) => describeTiming(draft, now))
  const ahead = useClock((now) => dueTime(draft) > now)
  return (
    <>
      <StatusLine icon={Clock} text={timing}>
        {ahead && <Button {...buttons.postNow} variant="quiet" />}
      </StatusLine>
      <Button {...buttons.approve} large icon={Check} />
      <View style={$wrappingRow}>
        <Button {...buttons.rewrite} icon={RefreshCw} style={$half} />
        <Button {...buttons.drop} icon={X} style={$half} />
      </View>
      {buttons.sheet}
    </>
  )
}
