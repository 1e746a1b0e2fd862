import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button, ConfirmSheet } from "@/components"
import { Check, Clock, Info, Share } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useClock } from "@/hooks/useClock"
import { describeTiming } from "@/i18n/describeTiming"
import { $wrappingRow } from "@/theme"
import { $half, CopyButton, StatusLine, type FooterProps } from "./footerParts"
import { useDraftOperation } from "./useDraftOperation"

function PostByHand({ draft, onDone }: FooterProps): ReactNode {
  const { t } = useTranslation()
  const { services, state } = useNodpost()
  const confirm = useDraftOperation("confirmPosted", draft.id, () => {
    state.toast.say(t("draft.markedPosted"))
    onDone()
  })
  const share = (): void => void services.system.share(draft.text).catch(console.warn)
  return (
    <>
      <StatusLine icon={Info} text={t("draft.byHand", { channel: draft.channel })} />
      <View style={$wrappingRow}>
        <CopyButton text={draft.text} />
        <Button icon={Share} label={t("draft.share")} onPress={share} style={$half} />
      </View>
      <Button {...confirm} large variant="main" icon={Check} label={t("draft.confirmPosted")} />
    </>
  )
}

export function ApprovedActions({ draft, onDone }: FooterProps): ReactNode {
  const { t } = useTranslation()
  const { toast } = useNodpost().state
  const timing = useClock((now) => describeTiming(draft, now))
  const [asking, setAsking] = useState(false)
  const stop = useDraftOperation("stopDraft", draft.id, () => {
    toast.say(t("draft.stopped"))
    onDone()
  })

  if (draft.sendingSince) return <StatusLine icon={Clock} text={t("draft.sending")} />
  return (
    <>
      {draft.handedOverAt ? (
        <PostByHand draft={draft} onDone={onDone} />
      ) : (
        <StatusLine icon={Clock} text={timing} />
      )}
      <Button {...stop} variant="danger" label={t("draft.stop")} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t("draft.askStop")}
          text={t("draft.askStopHint")}
          action={t("draft.stop")}
          disabled={stop.disabled}
          onConfirm={stop.onPress}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
