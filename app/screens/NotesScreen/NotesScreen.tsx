import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, type ViewStyle } from "react-native"
import type { Note } from "@domain/note"
import { NotLoaded, Placeholder } from "@/components"
import { NoteRow } from "@/components/notes/NoteRow"
import { NoteSheet } from "@/components/notes/NoteSheet"
import { useList } from "@/hooks/useList"
import { useScope } from "@/hooks/useProjects"
import { useSheet } from "@/hooks/useSheet"
import { StackFrame } from "@/navigators/frames"
import { describeFailure } from "@/services/server/describeFailure"
import { $page } from "@/theme"

export function NotesScreen(): ReactNode {
  const { t } = useTranslation()
  const { rows, loadedAt, unsupported } = useList("notes", { scope: useScope() })
  const [note, open, close] = useSheet<Note>()
  const hint = unsupported ? describeFailure({ kind: "unsupported" }) : t("notes.noneHint")
  return (
    <StackFrame title={t("notes.title")} loadedAt={loadedAt}>
      <FlatList
        data={rows && [...rows].sort((one, other) => other.updatedAt.localeCompare(one.updatedAt))}
        renderItem={({ item }) => <NoteRow whole note={item} onOpen={open} />}
        ListEmptyComponent={
          rows ? <Placeholder title={t("notes.none")} hint={hint} /> : <NotLoaded />
        }
        contentContainerStyle={$list}
      />
      {note && <NoteSheet note={note} onClose={close} />}
    </StackFrame>
  )
}

const $list: ViewStyle = { ...$page, gap: 0 }
