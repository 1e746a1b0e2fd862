import { useNavigation } from "@react-navigation/native"
import { useEffect, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { isLate } from "@domain/approval"
import { textProblem } from "@domain/postLength"
import { useToday } from "@/hooks/useClock"
import { useDecision, type DecisionOptions } from "@/hooks/useDecision"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { phraseMoment } from "@/i18n/format"
import type { Decision } from "@/services/drafts/decide"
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
  const { carryOut, underWay, gate } = useDecision(draft, options)
  const [question, setQuestion] = useState<Question>()
  const navigation = useNavigation()
  // A notification can open another draft underneath, which the question would seem to be about.
  useEffect(() => navigation.addListener("blur", () => setQuestion(undefined)), [navigation])

  const ask = (about: Question["about"]): void => setQuestion({ about, seen: draft })
  const answer = (decision: Decision): void => carryOut(question?.seen ?? draft, decision)
  const closing = { disabled: gate.disabled, onClose: () => setQuestion(undefined) }
  const unfit = textProblem(draft.text, draft.lengthRule) !== undefined
  const approving = { ...gate, disabled: gate.disabled || unfit }

  const sheets: Record<Question["about"], () => ReactNode> = {
    late: () => (
      <ConfirmSheet
        {...closing}
        variant="main"
        title={t("draft.askLate")}
        text={t("draft.askLateHint", { when: phraseMoment(draft.scheduledAt ?? today, today) })}
        action={t("draft.postNow")}
        onConfirm={() => answer({ move: "approve", now: true })}
      />
    ),
    wish: () => (
      <WishSheet
        draftId={draft.id}
        onClose={closing.onClose}
        onWish={(wish) => answer({ move: "rewrite", wish })}
      />
    ),
    drop: () => (
      <ConfirmSheet
        {...closing}
        title={t("draft.askDrop")}
        text={t("draft.askDropHint")}
        action={t("draft.drop")}
        onConfirm={() => answer({ move: "drop" })}
      />
    ),
  }

  return {
    approve: {
      ...approving,
      variant: "main",
      label: t("draft.approve"),
      busy: underWay === "approve",
      onPress: () => (isLate(draft, new Date()) ? ask("late") : answer({ move: "approve" })),
    },
    postNow: {
      ...approving,
      label: t("draft.postNow"),
      onPress: () => answer({ move: "approve", now: true }),
    },
    rewrite: {
      ...gate,
      label: t("draft.rewrite"),
      busy: underWay === "rewrite",
      onPress: () => ask("wish"),
    },
    drop: {
      ...gate,
      label: t("draft.drop"),
      busy: underWay === "drop",
      onPress: () => ask("drop"),
    },
    sheet: question && sheets[question.about](),
  }
}
