import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, type TextStyle, View, type ViewStyle } from "react-native"
import type { Note } from "@domain/note"
import type { PlanItem } from "@domain/planItem"
import { Button, NotLoaded, Text } from "@/components"
import { NoteRow } from "@/components/notes/NoteRow"
import { NoteSheet } from "@/components/notes/NoteSheet"
import { PausedBanner } from "@/components/PausedBanner"
import { useToday } from "@/hooks/useClock"
import { useList } from "@/hooks/useList"
import { useOnline } from "@/hooks/useOnline"
import { useScope } from "@/hooks/useProjects"
import { useSheet } from "@/hooks/useSheet"
import { formatDate } from "@/i18n/format"
import { TabFrame } from "@/navigators/frames"
import { $listRow, $page, $shrink, $spreadRow, $stack, spacing } from "@/theme"
import type { Story } from "@/utils/stories"
import { lastKnownDay, planDays, type PlanLine, usePlan } from "./planDays"
import { PlannedSheet } from "./PlannedSheet"
import { PlanRow } from "./PlanRow"
import { Questions } from "./Questions"

export function PlanScreen(): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const navigation = useNavigation()
  const scope = useScope()
  const list = usePlan()
  const { rows: notes = [] } = useList("notes", { scope })
  const [note, openNote, closeNote] = useSheet<Note>()
  const [planned, openPlanned, closePlanned] = useSheet<Story<PlanItem>>()
  const { rows, loadedAt, loadMore } = list
  const unknown = t(useOnline() ? "common.loading" : "common.notLoaded")

  function renderLine(line: PlanLine): ReactElement {
    const { day } = line
    switch (line.kind) {
      case "heading":
        return (
          <Text role="heading" aria-level={2} variant="caps" tone="secondary" style={$day}>
            {day === today ? t("dates.today") : formatDate(day, "weekday")} ·{" "}
            {formatDate(day, "date")}
          </Text>
        )
      case "note":
        return <NoteRow note={line.note} onOpen={openNote} />
      case "story":
        return <PlanRow items={line.items} onOpenPlanned={openPlanned} />
      case "empty":
        return (
          <View style={$listRow}>
            <Text tone="secondary">{day > lastKnownDay(list) ? unknown : t("plan.empty")}</Text>
          </View>
        )
    }
  }

  return (
    <TabFrame loadedAt={loadedAt}>
      <PausedBanner />
      <FlatList
        key={scope}
        data={rows && planDays(rows, notes, today)}
        renderItem={({ item }) => renderLine(item)}
        ListHeaderComponent={
          <View style={$stack}>
            <View style={$spreadRow}>
              <Text role="heading" variant="title" style={$shrink}>
                {t("plan.title")}
              </Text>
              <Button
                variant="quiet"
                label={t("notes.title")}
                onPress={() => navigation.navigate("Notes")}
              />
            </View>
            <Questions />
          </View>
        }
        ListEmptyComponent={NotLoaded}
        initialNumToRender={16}
        windowSize={5}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={$list}
      />
      {note && <NoteSheet note={note} onClose={closeNote} />}
      {planned && <PlannedSheet items={planned} onClose={closePlanned} />}
    </TabFrame>
  )
}

const $list: ViewStyle = { ...$page, gap: 0 }

const $day: TextStyle = { marginTop: spacing.xl }
