import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { dueTime } from "@domain/approval"
import { DAY_MS, later } from "@domain/utils/days"
import { Button, ConfirmSheet, Notice } from "@/components"
import { PostedSheet } from "@/components/draft/PostedSheet"
import { useForAll } from "@/components/draft/useForAll"
import { Check, Clock, Pencil } from "@/components/icons"
import { StatusLine } from "@/components/StatusLine"
import { useNodpost } from "@/hooks/contexts"
import { useClock, useToday } from "@/hooks/useClock"
import { useConfirmPosted } from "@/hooks/useConfirmPosted"
import { useDraftOperation } from "@/hooks/useDraftOperation"
import { useObserved } from "@/hooks/useObserved"
import { useOperation } from "@/hooks/useOperation"
import { useSheet } from "@/hooks/useSheet"
import { useIsInDoubt } from "@/hooks/useTasks"
import { describeTiming } from "@/i18n/describeTiming"
import { phraseMoment } from "@/i18n/format"
import { $half, $wrappingRow } from "@/theme"
import { canBeStopped, isPostedByHand } from "@/utils/stories"
import type { FooterProps } from "./footerParts"
import { HandOverButton } from "./HandOverButton"

const LET_GO_AFTER_MS = 3 * DAY_MS

export function ApprovedActions({ draft, siblings, onDone }: FooterProps): ReactNode {
  const { t } = useTranslation()
  const { toast, handOvers } = useNodpost().state
  const navigation = useNavigation()
  const today = useToday()
  const byHand = isPostedByHand(draft)
  const inDoubt = useIsInDoubt()(draft)
  const timing = useClock((now) => describeTiming(draft, now))
  const ahead = useClock((now) => dueTime(draft) > now)
  const longOverdue = useClock((now) => byHand && later(dueTime(draft), LET_GO_AFTER_MS) <= now)
  const shared = useObserved(() => Boolean(handOvers.shares.get(draft.id)))
  const [asking, ask, close] = useSheet<"edit" | "stop">()
  const others = siblings.filter((other) => canBeStopped(other) && !handOvers.shares.get(other.id))
  const [chosen, forAll] = useForAll({ drafts: [draft], siblings: others })

  const confirm = useConfirmPosted(draft)
  const dismiss = useOperation("dismissDraft")
  const edit = useDraftOperation("editApproved", chosen, ({ draftId }) =>
    navigation.navigate("Draft", { draftId, editing: true }),
  )
  const stop = useDraftOperation("stopDraft", chosen, () => {
    if (longOverdue) chosen.forEach(({ id }) => void dismiss.run({ draftId: id }))
    toast.say(t("draft.stopped"))
    onDone(chosen)
  })
  const stopLabel = t(longOverdue ? "handOver.letGo" : "draft.stop")

  return (
    <>
      {longOverdue && (
        <Notice
          text={t("handOver.postOrLetGo", {
            when: phraseMoment(dueTime(draft).toISOString(), today),
          })}
        />
      )}
      {(ahead || !byHand) && <StatusLine icon={Clock} text={timing} />}
      {byHand && <HandOverButton draft={draft} variant={inDoubt ? "outlined" : "main"} />}
      <View style={$wrappingRow}>
        {byHand && (
          <Button {...confirm} icon={Check} label={t("draft.confirmPosted")} style={$half} />
        )}
        <Button
          {...edit}
          variant={inDoubt ? "main" : "outlined"}
          icon={Pencil}
          label={t("draft.edit")}
          onPress={shared || others.length > 0 ? () => ask("edit") : edit.onPress}
          style={$half}
        />
      </View>
      <Button {...stop} variant="quietDanger" label={stopLabel} onPress={() => ask("stop")} />
      {asking && shared && (
        <PostedSheet
          draft={draft}
          no={t(`handOver.no.${asking}`)}
          onNo={{ edit, stop }[asking].onPress}
          onClose={close}
        >
          {forAll}
        </PostedSheet>
      )}
      {asking && !shared && (
        <ConfirmSheet
          {...(asking === "stop"
            ? { title: t("draft.askStop"), text: t("draft.askStopHint"), action: stopLabel }
            : {
                title: t("draft.askEdit"),
                text: t("draft.askEditHint"),
                action: t("draft.edit"),
                variant: "main",
              })}
          disabled={stop.disabled}
          onConfirm={{ edit, stop }[asking].onPress}
          onClose={close}
        >
          {forAll}
        </ConfirmSheet>
      )}
    </>
  )
}
