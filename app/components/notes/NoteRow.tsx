import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Note } from "@domain/note"
import { useProjectLabel } from "@/hooks/useProjects"
import { describeNote } from "@/i18n/describeNote"
import { $fill, $listRow, sizes, spacing } from "@/theme"
import { Icon } from "../Icon"
import { ChevronRight, StickyNote } from "../icons"
import { Caption, Text } from "../Text"
import { Touchable } from "../Touchable"

interface NoteRowProps {
  note: Note
  /** Cuts nothing, and names a closure's days too. */
  whole?: boolean
  onOpen: (note: Note) => void
}

export function NoteRow({ note, whole, onOpen }: NoteRowProps): ReactNode {
  const { t } = useTranslation()
  const project = useProjectLabel(note.projectId)
  return (
    <Touchable onPress={() => onOpen(note)} style={$note}>
      <Icon glyph={StickyNote} small />
      <View style={$fill}>
        <Text tone={whole ? "plain" : "secondary"} numberOfLines={whole ? undefined : 2}>
          {note.question !== undefined && `${note.question} `}
          {t("notes.quoted", { text: note.text })}
        </Text>
        <Caption
          parts={[...(whole || note.kind !== "closed" ? describeNote(note) : []), project]}
        />
      </View>
      <Icon glyph={ChevronRight} small />
    </Touchable>
  )
}

const $note: ViewStyle = { ...$listRow, gap: spacing.sm, minHeight: sizes.touch }
