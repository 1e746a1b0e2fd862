import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { approvalProblem } from "@domain/approval"
import { useToday } from "@/hooks/useClock"
import { type DecisionOptions, useDecision } from "@/hooks/useDecision"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { type DraftChange, useRevision } from "@/hooks/useRevision"
import { useSheet } from "@/hooks/useSheet"
import { phraseMoment } from "@/i18n/format"
import type { Decision } from "@/services/drafts/decideDraft"
import type { Story } from "@/utils/stories"
import { Button, type ButtonProps } from "../Button"
import { ConfirmSheet } from "../ConfirmSheet"
import { Clock } from "../icons"
import { Sheet } from "../Sheet"
import { Caption } from "../Text"
import { DropSheet } from "./DropSheet"
import { labelFor } from "./labelFor"
import { MoveForm } from "./MoveForm"
import type { ForAllProps } from "./useForAll"
import { WishSheet } from "./WishSheet"

export interface DraftButtons extends Record<
  "approve" | "postNow" | "move" | "rewrite" | "drop",
  ButtonProps
> {
  /** The question that a button has opened, to be rendered beside them. */
  sheet: ReactNode
}

export interface DraftButtonOptions extends Partial<Omit<DecisionOptions, "onLate">> {
  /** Waiting drafts that aren't showing. They can be moved, rewritten or dropped along with the rest. */
  siblings?: EditedDraft[]
}

/** With the drafts as they were at the tap. They may change behind the sheet, where the owner can't see. */
interface Question extends ForAllProps<EditedDraft> {
  about: "late" | "time" | "wish" | "drop"
}

/** What a story's buttons do and ask, the same on a card, in the chat and in full view. */
export function useDraftButtons(
  drafts: Story<EditedDraft>,
  options: DraftButtonOptions,
): DraftButtons {
  const { siblings = [] } = options
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const [question, ask, close] = useSheet<Question>()
  const revision = useRevision(drafts[0])
  const { decide, pendingMove, buttonState } = useDecision(drafts, {
    position: options.position,
    onDecided:
      options.onDecided ??
      ((_decided, handOver) => handOver && navigation.navigate("Draft", { draftId: handOver.id })),
    onLate: (late) => ask({ about: "late", drafts: late, siblings }),
  })

  const openSheet = (about: Question["about"]): void => ask({ about, drafts, siblings })
  const unfit = drafts.some((draft) => approvalProblem(draft) || draft.hasUnsentPhoto)
  const approving = { ...buttonState, disabled: buttonState.disabled || unfit }

  function answer(seen: Story<EditedDraft>, decision: Decision): void {
    close()
    decide(seen, decision)
  }

  function move(seen: Story, change: DraftChange): void {
    close()
    void revision.revise(seen, change)
  }

  function sheetFor({ about, ...atTheTap }: Question): ReactNode {
    // The story's other channels may load only after the sheet has opened.
    const loadedSince = siblings.filter(({ id }) =>
      atTheTap.siblings.every((other) => other.id !== id),
    )
    const seen = { ...atTheTap, siblings: [...atTheTap.siblings, ...loadedSince] }
    switch (about) {
      case "late":
        return (
          <ConfirmSheet
            variant="main"
            title={t("draft.askLate")}
            text={t("draft.askLateHint", {
              when: phraseMoment(seen.drafts[0].scheduledAt ?? today, today),
            })}
            action={t("draft.postNow")}
            disabled={buttonState.disabled}
            onConfirm={() => decide(seen.drafts, { move: "approve", now: true })}
            onClose={close}
          >
            <Caption parts={seen.drafts.map(({ channel }) => channel)} />
            <Button
              icon={Clock}
              label={t("drop.moveInstead")}
              onPress={() => ask({ ...seen, about: "time" })}
            />
          </ConfirmSheet>
        )
      case "time":
        return (
          <Sheet title={t("time.title")} onClose={close}>
            <MoveForm {...seen} onMove={move} />
          </Sheet>
        )
      case "wish":
        return (
          <WishSheet
            {...seen}
            onWish={(chosen, wish) => answer(chosen, { move: "rewrite", wish })}
            onClose={close}
          />
        )
      case "drop":
        return (
          <DropSheet
            {...seen}
            onDrop={(chosen, reason) => answer(chosen, { move: "drop", reason })}
            onMove={move}
            onClose={close}
          />
        )
    }
  }

  return {
    approve: {
      ...approving,
      variant: "main",
      label: labelFor("approve", drafts.length),
      busy: pendingMove === "approve",
      onPress: () => decide(drafts, { move: "approve" }),
    },
    postNow: {
      ...approving,
      label: t("draft.postNow"),
      onPress: () => decide(drafts, { move: "approve", now: true }),
    },
    move: {
      ...buttonState,
      label: t("time.change"),
      busy: revision.busy,
      onPress: () => openSheet("time"),
    },
    rewrite: {
      ...buttonState,
      label: t("draft.rewrite"),
      busy: pendingMove === "rewrite",
      onPress: () => openSheet("wish"),
    },
    drop: {
      ...buttonState,
      label: t("draft.drop"),
      busy: pendingMove === "drop",
      onPress: () => openSheet("drop"),
    },
    sheet: question && sheetFor(question),
  }
}
