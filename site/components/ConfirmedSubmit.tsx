import { useState, type ReactNode } from "react"
import { ConfirmSheet } from "@/components"
import type { Form } from "../hooks/useForm"
import { Submit } from "./Submit"

interface ConfirmedSubmitProps {
  submit: Form<object>["submit"]
  label: string
  question: string
  consequence: string
}

/** A step that can't be undone, behind a question. */
export function ConfirmedSubmit({
  submit,
  label,
  question,
  consequence,
}: ConfirmedSubmitProps): ReactNode {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Submit
        {...submit}
        saved={false}
        variant="danger"
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={question}
          text={consequence}
          action={label}
          onConfirm={submit.onPress}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
