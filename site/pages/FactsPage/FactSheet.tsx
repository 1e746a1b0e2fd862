import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { OperationInput } from "@domain/operations"
import { STRATEGY_LIMITS } from "@domain/strategy"
import { Field, Sheet } from "@/components"
import { SaveOrDiscard } from "../../components/SaveOrDiscard"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { typedLines } from "../../utils/typedLines"

interface FactSheetProps {
  projectId: string
  facts: string[]
  /** The one to change. Without it, the sheet adds facts. */
  fact?: string
  onClose: () => void
}

export function FactSheet({ projectId, facts, fact = "", onClose }: FactSheetProps): ReactNode {
  const { t } = useTranslation("site")

  /** The server applies only the difference, so changes made elsewhere stay. */
  function replacedBy(lines: string[]): OperationInput<"saveStrategy"> {
    const edited = facts.includes(fact)
      ? facts.flatMap((each) => (each === fact ? lines : each))
      : [...lines, ...facts]
    return { projectId, factsBefore: facts, facts: [...new Set(edited)] }
  }

  const form = useForm("saveStrategy", {
    keepAs: `fact/${projectId}/${fact}`,
    stored: { facts: fact },
    inputOf: (typed) => replacedBy(typedLines(typed.facts)),
    explain: ({ reason, field, limit }) =>
      reason === "tooLong"
        ? t(field === "facts" ? "facts.tooMany" : "facts.tooLong", { limit })
        : undefined,
    onDone: onClose,
  })
  const removal = useForm("saveStrategy", {
    stored: {},
    inputOf: () => replacedBy([]),
    onDone: onClose,
  })

  return (
    <Sheet title={t(fact ? "facts.change" : "facts.add")} onClose={onClose}>
      <Field
        multiline
        roomy
        autoFocus
        label={t(fact ? "facts.fact" : "facts.lines")}
        placeholder={t("facts.example")}
        hint={t(fact ? "facts.changeHint" : "facts.addHint", {
          limit: STRATEGY_LIMITS.facts.length,
        })}
        {...form.field("facts")}
      />
      <SaveOrDiscard form={form} disabled={typedLines(form.values.facts).length === 0} />
      {fact !== "" && <Submit {...removal.submit} variant="danger" label={t("form.remove")} />}
    </Sheet>
  )
}
