import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { type Note, noteKindSchema } from "@domain/note"
import { Caption, Field, Segments, Sheet } from "@/components"
import { noteFields, typedNote } from "@/components/notes/noteForm"
import { spacing } from "@/theme"
import { DayField } from "../../components/browserFields"
import { SaveOrDiscard } from "../../components/SaveOrDiscard"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"

interface NoteSheetProps {
  projectId: string
  /** The one to change. Without it, the sheet adds a note. */
  note?: Note
  onClose: () => void
}

export function NoteSheet({ projectId, note, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation(["site", "app"])
  const form = useForm("saveNote", {
    keepAs: `note/${note?.id ?? projectId}`,
    stored: typedNote(note),
    inputOf: (typed) => ({ projectId, noteId: note?.id, ...noteFields(typed) }),
    explain({ reason, field: faulty, limit }) {
      if (reason === "invalid" && (faulty === "from" || faulty === "until"))
        return t("notes.badDays")
      const isAList = faulty === "words" || faulty === "notes"
      return reason === "tooLong" && isAList ? t("form.tooMany", { limit }) : undefined
    },
    onDone: onClose,
  })
  const { edit, field } = form
  const { kind } = noteFields(form.values)
  const removal = useForm("deleteNote", {
    stored: {},
    inputOf: () => ({ noteId: note?.id ?? "" }),
    onDone: onClose,
  })

  return (
    <Sheet title={t(note ? "notes.change" : "notes.add")} onClose={onClose}>
      <Segments
        label={t("app:notes.kindLabel")}
        values={noteKindSchema.options}
        chosen={kind}
        labelOf={(each) => t(`app:notes.kind.${each}`)}
        onChoose={(chosen) => edit({ kind: chosen })}
      />
      <Field
        multiline
        label={t("app:notes.text")}
        placeholder={t(`notes.example.${kind}`)}
        {...field("text")}
      />
      {kind === "rule" && (
        <Field
          verbatim
          label={t("app:notes.words")}
          aside={t("form.optional")}
          hint={t("app:notes.wordsHint")}
          {...field("words")}
        />
      )}
      <View style={$days}>
        {(["from", "until"] as const).map((end) => (
          <View key={end} style={$day}>
            <DayField label={t(`app:notes.${end}`)} {...field(end)} />
          </View>
        ))}
      </View>
      <Caption parts={[t(kind === "closed" ? "notes.closedHint" : "notes.daysHint")]} />
      <SaveOrDiscard form={form} />
      {note && <Submit {...removal.submit} variant="danger" label={t("form.remove")} />}
    </Sheet>
  )
}

const $days: ViewStyle = { flexDirection: "row", flexWrap: "wrap", gap: spacing.md }

const $day: ViewStyle = { flexGrow: 1, flexBasis: 160 }
