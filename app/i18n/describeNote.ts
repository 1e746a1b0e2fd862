import { t } from "i18next"
import type { Note } from "@domain/note"
import { formatDate } from "./format"

/** A note's small print: its kind, its days and the words that it forbids. */
export function describeNote(note: Note): (string | false | undefined)[] {
  const [from, until] = [note.from, note.until].map((day) => day && formatDate(day, "dateWithYear"))
  const span = from && until ? "both" : from ? "from" : "until"
  return [
    t(`notes.kind.${note.kind}`),
    from === until ? from : t(`notes.span.${span}`, { from, until }),
    note.words.length > 0 && t("notes.forbids", { words: note.words.join(", ") }),
  ]
}
