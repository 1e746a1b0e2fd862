import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Draft } from "@domain/draft"
import { useNodpost } from "@/hooks/contexts"
import { useDraftOperation } from "@/hooks/useDraftOperation"
import { useLinks } from "@/hooks/useLinks"
import { $half, $wrappingRow } from "@/theme"
import { isPostedByHand } from "@/utils/stories"
import { Button } from "../Button"
import { Check, X } from "../icons"
import { Link } from "../Link"
import { Text } from "../Text"

interface UnconfirmedActionsProps {
  draft: Draft
  onPosted?: () => void
  onFailed?: () => void
}

/** The answers to "Did it go out?". Neither is the main one: only a look at the channel can tell. */
export function UnconfirmedActions({
  draft,
  onPosted,
  onFailed,
}: UnconfirmedActionsProps): ReactNode {
  const { t } = useTranslation()
  const { toast } = useNodpost().state
  const { openLink } = useLinks()
  const { channel, channelUrl } = draft
  const no = useDraftOperation("confirmNotPosted", [draft], onFailed)
  const yes = useDraftOperation("confirmPosted", [draft], () => {
    toast.say(t("draft.markedPosted"))
    onPosted?.()
  })
  return (
    <>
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
