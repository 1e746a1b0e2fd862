import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button, Link, Text } from "@/components"
import { Check, X } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useDraftOperation } from "@/hooks/useDraftOperation"
import { useLinks } from "@/hooks/useLinks"
import { $half, $wrappingRow } from "@/theme"
import { isPostedByHand } from "@/utils/stories"
import type { FooterProps } from "./footerParts"

/** Neither answer is the main one: only a look at the channel can tell. */
export function UnconfirmedActions({ draft, onDone }: FooterProps): ReactNode {
  const { t } = useTranslation()
  const { toast } = useNodpost().state
  const { openLink } = useLinks()
  const { channel, channelUrl } = draft
  const no = useDraftOperation("confirmNotPosted", [draft])
  const yes = useDraftOperation("confirmPosted", [draft], () => {
    toast.say(t("draft.markedPosted"))
    onDone([draft])
  })
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {t("unconfirmed.title")}
      </Text>
      <Text tone="secondary">
        {t(isPostedByHand(draft) ? "unconfirmed.byHandHint" : "unconfirmed.hint", { channel })}
      </Text>
      {channelUrl !== undefined && (
        <Link label={t("draft.lookOnChannel", { channel })} onPress={() => openLink(channelUrl)} />
      )}
      <View style={$wrappingRow}>
        <Button {...yes} icon={Check} label={t("unconfirmed.yes")} style={$half} />
        <Button {...no} icon={X} label={t("unconfirmed.no")} style={$half} />
      </View>
    </>
  )
}
