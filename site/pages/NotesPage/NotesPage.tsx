import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MOST_NOTES, type Note } from "@domain/note"
import type { Project } from "@domain/project"
import { dayIn } from "@domain/utils/days"
import { NotLoaded, Placeholder, Section } from "@/components"
import { useClock } from "@/hooks/useClock"
import { useList } from "@/hooks/useList"
import { formatDate } from "@/i18n/format"
import { AddButton } from "../../components/AddButton"
import { ListRow } from "../../components/ListRow"
import { PageTitle } from "../../components/PageTitle"
import { NoteSheet } from "./NoteSheet"

export function NotesPage({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const { rows } = useList("notes", { scope: project.id })
  const today = useClock((now) => dayIn(now, project.timeZone))
  const [open, setOpen] = useState<{ note?: Note }>()
  if (!rows) return <NotLoaded />

  const notes = [...rows].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
  const ended = notes.filter(({ until = today }) => until < today)
  const rowsOf = (some: Note[]): ReactNode => (
    <View>
      {some.map((note) => (
        <NoteRow key={note.id} note={note} onPress={() => setOpen({ note })} />
      ))}
    </View>
  )

  return (
    <>
      <PageTitle hint={t("notes.hint")}>{t("pages.notes")}</PageTitle>
      <AddButton
        label={t("notes.add")}
        count={notes.length}
        limit={MOST_NOTES}
        onPress={() => setOpen({})}
      />
      {rowsOf(notes.filter((note) => !ended.includes(note)))}
      {ended.length > 0 && <Section title={t("notes.ended")}>{rowsOf(ended)}</Section>}
      {notes.length === 0 && <Placeholder title={t("notes.none")} hint={t("notes.noneHint")} />}
      {open && (
        <NoteSheet
          projectId={project.id}
          note={notes.find(({ id }) => id === open.note?.id) ?? open.note}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  )
}

function NoteRow({ note, onPress }: { note: Note; onPress: () => void }): ReactNode {
  const { t } = useTranslation("site")
  const { kind, text, words } = note
  const [from, until] = [note.from, note.until].map((day) => day && formatDate(day, "dateWithYear"))
  const days = [
    from && t("notes.since", { day: from }),
    until && t("notes.through", { day: until }),
  ]
  const caption = [
    kind !== "unknown" && t(`notes.kinds.${kind}`),
    from === until ? from : days.filter(Boolean).join(" "),
    words.length > 0 && t("notes.forbids", { words: words.join(", ") }),
  ]
  return <ListRow text={text} caption={caption} onPress={onPress} />
}
