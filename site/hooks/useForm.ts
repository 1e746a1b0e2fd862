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
import type { ButtonProps, FieldProps } from "@/components"
import { useServer } from "@/hooks/contexts"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { describeFailure } from "@/services/server/describeFailure"
import { type Failure, type Outcome, refusalOf } from "@/services/server/outcome"

interface FormOptions<Name extends OperationName, Values> {
  /** What the form shows until it is edited. It may change while the form is open. */
  stored: Values
  inputOf: (values: Values, edits: Partial<Values>) => OperationInput<Name>
  /** The form's own words for a refusal. */
  explain?: (details: RefusalDetails) => string | undefined
  onDone?: (result: OperationResult<Name>) => void
}

export interface Form<Values> {
  values: Values
  edit: (change: Partial<Values>) => void
  errorAt: (name: keyof Values) => string | undefined
  field: (
    name: keyof Values,
  ) => Pick<FieldProps, "value" | "error"> & { onChangeText: (text: string) => void }
  /** For `<Submit>`. */
  submit: Pick<ButtonProps, "busy"> & { onPress: () => void; error?: string; saved: boolean }
}

/** A form over one operation. It checks by the server's own schema, and keeps what was typed. */
export function useForm<Name extends OperationName, Values extends object>(
  operation: Name,
  { stored, inputOf, explain, onDone }: FormOptions<Name, Values>,
): Form<Values> {
  const server = useServer()
  const [busy, run] = useSingleFlight()
  const [edits, setEdits] = useState<Partial<Values>>({})
  const [outcome, setOutcome] = useState<Outcome>()
  const values = { ...stored, ...edits }

  async function send(): Promise<void> {
    const input = inputOf(values, edits)
    const answer =
      faultIn(OPERATIONS[operation].input, input) ?? (await server.call(operation, input))
    setOutcome(answer)
    if (answer.kind === "ok") onDone?.(answer.value)
  }

  function edit(change: Partial<Values>): void {
    setEdits((before) => ({ ...before, ...change }))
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
    edit,
    errorAt,
    field: (name) => ({
      value: String(values[name]),
      onChangeText: (text) => edit({ [name]: text } as Partial<Values>),
      error: errorAt(name),
    }),
    submit: {
      busy,
      onPress: () => run(send),
      // The field at fault may have scrolled out of sight.
      error: blamed ? t("form.checkAbove", { ns: "site" }) : error,
      saved: outcome?.kind === "ok",
    },
  }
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
