import { t } from "i18next"
import { type Note, noteKindSchema } from "@domain/note"
import type { OperationInput } from "@domain/operations"

/** A note as it is typed, in the app and on the site. */
export type TypedNote = Record<"kind" | "text" | "from" | "until" | "words", string>

type NoteFields = Omit<OperationInput<"saveNote">, "projectId" | "noteId">

export function typedNote(note?: Note): TypedNote {
  const { kind = "news", text = "", from = "", until = "", words = [] } = note ?? {}
  return { kind, text, from, until, words: words.join(", ") }
}

export function noteFields(typed: TypedNote): NoteFields {
  const kind = noteKindSchema.catch("news").parse(typed.kind)
  return {
    kind,
    text: typed.text,
    // A closure without days would end all planning, so its blank first day stays, to be refused.
    from: kind === "closed" && !typed.until ? typed.from : typed.from || undefined,
    until: typed.until || undefined,
    words:
      kind === "rule"
        ? typed.words.split(/[,;\n]/).flatMap((word) => word.trim() || [])
        : undefined,
  }
}

export function problemWithDays({ from, until }: NoteFields): string | undefined {
  if (from === "") return t("notes.needsDays")
  return from && until && until < from ? t("notes.endsTooEarly") : undefined
}
