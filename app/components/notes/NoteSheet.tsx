import { parseISO } from "date-fns/parseISO"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LONGEST_NOTE, type Note, noteKindSchema } from "@domain/note"
import { useNodpost } from "@/hooks/contexts"
import { useToday } from "@/hooks/useClock"
import { useSheetOperation } from "@/hooks/useSheetOperation"
import { useTapGuard } from "@/hooks/useTapGuard"
import { type Typed, useTyped } from "@/hooks/useTyped"
import { formatDate } from "@/i18n/format"
import { $grow, $row, $wrappingRow } from "@/theme"
import { deviceDay } from "@/utils/deviceDays"
import { Button, IconButton } from "../Button"
import { DictatedField } from "../dictation/DictatedField"
import { Field } from "../Field"
import { X } from "../icons"
import { ErrorLine } from "../Notice"
import { Segments } from "../Segments"
import { Sheet } from "../Sheet"
import { Text } from "../Text"
import { noteFields, problemWithDays, typedNote } from "./noteForm"

function DayField({ label, day }: { label: string; day: Typed }): ReactNode {
  const { t } = useTranslation()
  const { DatePicker } = useNodpost().services.system
  const today = useToday()
  const [picking, setPicking] = useState(false)
  const shown = day.value ? formatDate(day.value, "dateWithYear") : t("notes.noDay")
  return (
    <>
      <View style={$wrappingRow}>
        <Text variant="small" tone="secondary" style={$grow}>
          {label}
        </Text>
        <View style={$row}>
          <Button
            label={shown}
            aria-label={`${label}: ${shown}`}
            onPress={() => setPicking(!picking)}
          />
          <IconButton
            icon={X}
            label={t("notes.clearDay", { label })}
            disabled={!day.value}
            onPress={() => day.write("")}
          />
        </View>
      </View>
      {picking && (
        <DatePicker
          mode="date"
          label={label}
          value={parseISO(day.value || today)}
          onChange={(value) => day.write(deviceDay(value))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  )
}

export function NoteSheet({ note, onClose }: { note: Note; onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { forms } = useNodpost().state
  const saving = useSheetOperation("saveNote")
  const removing = useSheetOperation("deleteNote")
  const held = !useTapGuard(note.id)
  const form = `note-${note.id}`
  const stored = typedNote(note)
  const text = useTyped(`${form}.text`, stored.text)
  const kind = useTyped(`${form}.kind`, stored.kind)
  const from = useTyped(`${form}.from`, stored.from)
  const until = useTyped(`${form}.until`, stored.until)
  const words = useTyped(`${form}.words`, stored.words)

  const fields = noteFields({
    kind: kind.value,
    text: text.value,
    from: from.value,
    until: until.value,
    words: words.value,
  })
  const { length } = text.value.trim()
  const badDays = problemWithDays(fields)

  function closeIfDone(result: object | undefined): void {
    if (!result) return
    forms.clear(form)
    onClose()
  }

  const save = (): Promise<void> =>
    saving.run({ projectId: note.projectId, noteId: note.id, ...fields }).then(closeIfDone)

  return (
    <Sheet title={t("notes.kind.unknown")} onClose={onClose}>
      <Segments
        label={t("notes.kindLabel")}
        values={noteKindSchema.options}
        chosen={fields.kind}
        labelOf={(each) => t(`notes.kind.${each}`)}
        onChoose={kind.write}
      />
      <DictatedField
        typed={text}
        limit={LONGEST_NOTE}
        label={t("notes.text")}
        error={length === 0 ? t("failure.emptyText") : undefined}
      />
      {fields.kind === "rule" && (
        <Field
          verbatim
          label={t("notes.words")}
          hint={t("notes.wordsHint")}
          value={words.value}
          onChangeText={words.write}
        />
      )}
      <DayField label={t("notes.from")} day={from} />
      <DayField label={t("notes.until")} day={until} />
      <ErrorLine text={badDays ?? saving.problem ?? removing.problem} />
      <Button
        large
        variant="main"
        label={t("common.save")}
        busy={saving.buttonState.busy}
        disabled={
          saving.buttonState.disabled ||
          length === 0 ||
          length > LONGEST_NOTE ||
          badDays !== undefined
        }
        onPress={save}
      />
      <Button
        {...removing.buttonState}
        held={held}
        variant="quietDanger"
        label={t("notes.remove")}
        onPress={() => removing.run({ noteId: note.id }).then(closeIfDone)}
      />
    </Sheet>
  )
}
