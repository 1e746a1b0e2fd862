import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Note } from "@domain/note"
import { useProjectLabel } from "@/hooks/useProjects"
import { formatDate } from "@/i18n/format"
import { $fill, $listRow, sizes, spacing } from "@/theme"
import { Icon } from "../Icon"
import { ChevronRight, StickyNote } from "../icons"
import { Caption, Text } from "../Text"
import { Touchable } from "../Touchable"

interface NoteRowProps {
  note: Note
  /** Also shows its kind and its days, and cuts nothing. */
  whole?: boolean
  onOpen: (note: Note) => void
}

export function NoteRow({ note, whole, onOpen }: NoteRowProps): ReactNode {
  const { t } = useTranslation()
  const project = useProjectLabel(note.projectId)
  const { kind, text, from, until } = note
  const days = {
    from: from && formatDate(from, "shortDate"),
    until: until && formatDate(until, "shortDate"),
  }
  const span =
    from === until
      ? days.from
      : t(`notes.span.${from && until ? "both" : from ? "from" : "until"}`, days)
  return (
    <Touchable onPress={() => onOpen(note)} style={$note}>
      <Icon glyph={StickyNote} small />
      <View style={$fill}>
        <Text tone={whole ? "plain" : "secondary"} numberOfLines={whole ? undefined : 2}>
          {t("notes.quoted", { text })}
        </Text>
        <Caption parts={[whole && t(`notes.kind.${kind}`), whole && span, project]} />
      </View>
      <Icon glyph={ChevronRight} small />
    </Touchable>
  )
}

const $note: ViewStyle = { ...$listRow, gap: spacing.sm, minHeight: sizes.touch }
