import { t } from "i18next"
import { useState } from "react"
import type { z } from "zod"
import {
  type OperationInput,
  type OperationName,
  type OperationResult,
  OPERATIONS,
} from "@domain/operations"
import { parseOrRefuse, Refusal, type RefusalDetails } from "@domain/refusal"
import type { ButtonProps } from "@/components"
import { useServer } from "@/hooks/contexts"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { describeFailure } from "@/services/server/describeFailure"
import { type Failure, type Outcome, refusalOf } from "@/services/server/outcome"
import { useKept } from "./useKept"

interface FormOptions<Name extends OperationName, Values> {
  /** What the form shows until it is edited. It may change while the form is open. */
  stored: Values
  /** Under this name, unsaved edits outlast a change of page and a reload. */
  keepAs?: string
  inputOf: (values: Values, edits: Partial<Values>) => OperationInput<Name>
  /** The form's own words for a refusal. */
  explain?: (details: RefusalDetails) => string | undefined
  onDone?: (result: OperationResult<Name>) => void
}

export interface FormField {
  value: string
  error?: string
  onChangeText: (text: string) => void
  onSubmitEditing: () => void
}

export interface Form<Values> {
  values: Values
  isEdited: boolean
  edit: (change: Partial<Values>) => void
  discard: () => void
  errorAt: (name: keyof Values) => string | undefined
  field: (name: keyof Values) => FormField
  /** For `<Submit>`. */
  submit: Pick<ButtonProps, "busy"> & { onPress: () => void; error?: string; saved: boolean }
}

/** A form over one operation. It checks by the server's own schema, and keeps what was typed. */
export function useForm<Name extends OperationName, Values extends object>(
  operation: Name,
  { stored, keepAs, inputOf, explain, onDone }: FormOptions<Name, Values>,
): Form<Values> {
  const server = useServer()
  const [busy, run] = useSingleFlight()
  const kept = useKept<Partial<Values>>(keepAs)
  const edits: Partial<Values> = kept.value ?? {}
  const [outcome, setOutcome] = useState<Outcome>()
  const values = { ...stored, ...edits }

  async function send(): Promise<void> {
    const input = inputOf(values, edits)
    const answer =
      faultIn(OPERATIONS[operation].input, input) ?? (await server.call(operation, input))
    setOutcome(answer)
    if (answer.kind !== "ok") return
    // A saved edit that stayed would be sent again, over whatever has changed elsewhere since.
    kept.set(changedSince(edits, kept.read()))
    onDone?.(answer.value)
  }

  function edit(change: Partial<Values>): void {
    kept.set({ ...kept.read(), ...change })
    setOutcome(undefined)
  }

  const details = refusalOf(outcome)
  const blamed = Object.entries(values).find(([name]) => name === details?.field?.split(".")[0])
  const isBlank = details?.reason === "invalid" && String(blamed?.[1]).trim() === ""
  const ownWords = isBlank ? t("form.required", { ns: "site" }) : details && explain?.(details)
  const error =
    outcome && outcome.kind !== "ok" ? (ownWords ?? describeFailure(outcome)) : undefined
  const errorAt = (name: keyof Values): string | undefined =>
    name === blamed?.[0] ? error : undefined

  return {
    values,
    isEdited: kept.value !== undefined,
    edit,
    discard() {
      kept.set(undefined)
      setOutcome(undefined)
    },
    errorAt,
    field: (name) => ({
      value: String(values[name]),
      onChangeText: (text) => edit({ [name]: text } as Partial<Values>),
      onSubmitEditing: () => run(send),
      error: errorAt(name),
    }),
    submit: {
      busy,
      onPress: () => run(send),
      // The field at fault may have scrolled out of sight.
      error: blamed ? t("form.checkAbove", { ns: "site" }) : error,
      saved: outcome?.kind === "ok" && !kept.value,
    },
  }
}

/** What was typed while the form was being sent. */
function changedSince<Edits extends object>(sent: Edits, now?: Edits): Edits | undefined {
  const changed = Object.entries(now ?? {}).filter(
    ([name, value]) => value !== sent[name as keyof Edits],
  )
  return changed.length > 0 ? (Object.fromEntries(changed) as Edits) : undefined
}

function faultIn(schema: z.ZodType, input: unknown): Failure | undefined {
  try {
    parseOrRefuse(schema, input)
    return undefined
  } catch (error) {
    if (error instanceof Refusal) return { kind: "refused", details: error.details }
    throw error
  }
}
