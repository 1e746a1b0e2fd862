import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { isLate } from "@domain/approval"
import { textProblem } from "@domain/postLength"
import { useToday } from "@/hooks/useClock"
import { type DecisionOptions, useDecision } from "@/hooks/useDecision"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { phraseMoment } from "@/i18n/format"
import type { ButtonProps } from "../Button"
import { ConfirmSheet } from "../ConfirmSheet"
import { WishSheet } from "./WishSheet"

export interface DraftButtons extends Record<
  "approve" | "postNow" | "rewrite" | "drop",
  ButtonProps
> {
  /** The question that a button has opened, to be rendered beside them. */
  sheet: ReactNode
}

interface Question {
  about: "late" | "wish" | "drop"
  /** The draft as it was at the tap. It may change behind the sheet, where the owner can't see. */
  seen: EditedDraft
}

/** What a draft's buttons do and ask, the same on a card, in the chat and in full view. */
export function useDraftButtons(draft: EditedDraft, options?: DecisionOptions): DraftButtons {
  const { t } = useTranslation()
  const today = useToday()
  const { decide, pendingMove, buttonState } = useDecision(draft, options)
  const [question, setQuestion] = useState<Question>()
  const navigation = useNavigation()
  // A notification can open another draft underneath, which the question would seem to be about.
  useEffect(() => navigation.addListener("blur", () => setQuestion(undefined)), [navigation])

  const openSheet = (about: Question["about"]): void => setQuestion({ about, seen: draft })
  const seen = question?.seen ?? draft
  const closing = { disabled: buttonState.disabled, onClose: () => setQuestion(undefined) }
  const unfit = textProblem(draft.text, draft.lengthRule) !== undefined
  const approving = { ...buttonState, disabled: buttonState.disabled || unfit }

  const sheets: Record<Question["about"], () => ReactNode> = {
    late: () => (
      <ConfirmSheet
        {...closing}
        variant="main"
        title={t("draft.askLate")}
        text={t("draft.askLateHint", { when: phraseMoment(draft.scheduledAt ?? today, today) })}
        action={t("draft.postNow")}
        onConfirm={() => decide(seen, { move: "approve", now: true })}
      />
    ),
    wish: () => (
      <WishSheet
        draftId={draft.id}
        onClose={closing.onClose}
        onWish={(wish) => decide(seen, { move: "rewrite", wish })}
      />
    ),
    drop: () => (
      <ConfirmSheet
        {...closing}
        title={t("draft.askDrop")}
        text={t("draft.askDropHint")}
        action={t("draft.drop")}
        onConfirm={() => decide(seen, { move: "drop" })}
      />
    ),
  }

  return {
    approve: {
      ...approving,
      variant: "main",
      label: t("draft.approve"),
      busy: pendingMove === "approve",
      onPress: () =>
        isLate(draft, new Date()) ? openSheet("late") : decide(seen, { move: "approve" }),
    },
    postNow: {
      ...approving,
      label: t("draft.postNow"),
      onPress: () => decide(seen, { move: "approve", now: true }),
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
    sheet: question && sheets[question.about](),
  }
}
