import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { type Note, noteKindSchema } from "@domain/note"
import { Caption, Field, Segments, Sheet } from "@/components"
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
  const { t } = useTranslation("site")
  const form = useForm("saveNote", {
    keepAs: `note/${note?.id ?? projectId}`,
    stored: {
      kind: noteKindSchema.catch("news").parse(note?.kind),
      text: note?.text ?? "",
      from: note?.from ?? "",
      until: note?.until ?? "",
      words: note?.words.join(", ") ?? "",
    },
    inputOf: ({ kind, text, from, until, words }) => ({
      projectId,
      noteId: note?.id,
      kind,
      text,
      // A closure without days would end all planning, so a blank first day is refused.
      from: kind === "closed" ? from : from || undefined,
      until: until || undefined,
      words: kind === "rule" ? words.split(/[,;]/).flatMap((word) => word.trim() || []) : [],
    }),
    explain({ reason, field: faulty, limit }) {
      if (reason === "invalid" && (faulty === "from" || faulty === "until"))
        return t("notes.badDays")
      const isAList = faulty === "words" || faulty === "notes"
      return reason === "tooLong" && isAList ? t("form.tooMany", { limit }) : undefined
    },
    onDone: onClose,
  })
  const { values, edit, field } = form
  const removal = useForm("deleteNote", {
    stored: {},
    inputOf: () => ({ noteId: note?.id ?? "" }),
    onDone: onClose,
  })

  return (
    <Sheet title={t(note ? "notes.change" : "notes.add")} onClose={onClose}>
      <Segments
        label={t("notes.kind")}
        values={noteKindSchema.options}
        chosen={values.kind}
        labelOf={(kind) => t(`notes.kinds.${kind}`)}
        onChoose={(kind) => edit({ kind })}
      />
      <Field
        multiline
        label={t("notes.text")}
        placeholder={t(`notes.example.${values.kind}`)}
        {...field("text")}
      />
      {values.kind === "rule" && (
        <Field
          verbatim
          label={t("notes.words")}
          aside={t("form.optional")}
          hint={t("notes.wordsHint")}
          {...field("words")}
        />
      )}
      <View style={$days}>
        {(["from", "until"] as const).map((end) => (
          <View key={end} style={$day}>
            <DayField label={t(`notes.${end}`)} {...field(end)} />
          </View>
        ))}
      </View>
      <Caption parts={[t(values.kind === "closed" ? "notes.closedHint" : "notes.daysHint")]} />
      <SaveOrDiscard form={form} />
      {note && <Submit {...removal.submit} variant="danger" label={t("form.remove")} />}
    </Sheet>
  )
}

const $days: ViewStyle = { flexDirection: "row", flexWrap: "wrap", gap: spacing.md }

const $day: ViewStyle = { flexGrow: 1, flexBasis: 160 }
