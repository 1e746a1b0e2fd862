import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { MOST_NOTES, type Note } from "@domain/note"
import type { Project } from "@domain/project"
import { dayIn } from "@domain/utils/days"
import { NotLoaded, Placeholder, Section } from "@/components"
import { useClock } from "@/hooks/useClock"
import { useList } from "@/hooks/useList"
import { describeNote } from "@/i18n/describeNote"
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
        <ListRow
          key={note.id}
          text={[note.question, note.text].filter(Boolean).join(" ")}
          caption={describeNote(note)}
          onPress={() => setOpen({ note })}
        />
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
      {notes.length === 0 && (
        <Placeholder title={t("notes.none", { ns: "app" })} hint={t("notes.noneHint")} />
      )}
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
