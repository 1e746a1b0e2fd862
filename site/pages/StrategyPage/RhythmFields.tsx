import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Rhythm } from "@domain/strategy"
import { daysFrom } from "@domain/utils/days"
import { Button, Field, Text } from "@/components"
import { formatDate } from "@/i18n/format"
import { $card, $wrappingRow, spacing } from "@/theme"

/** Any week from Monday to Sunday, for its days' names. */
const A_WEEK = daysFrom("2024-01-01", 7)

interface RhythmFieldsProps {
  channel: string
  rhythm: Rhythm
  onChange: (rhythm: Rhythm) => void
  onSubmit: () => void
}

export function RhythmFields({
  channel,
  rhythm,
  onChange,
  onSubmit,
}: RhythmFieldsProps): ReactNode {
  const { t } = useTranslation("site")
  return (
    <View role="group" aria-label={channel} style={$card}>
      <Text variant="strong">{channel}</Text>
      <View style={$week}>
        {A_WEEK.map((day) => {
          const weekday = new Date(day).getUTCDay()
          const others = rhythm.weekdays.filter((each) => each !== weekday)
          const chosen = rhythm.weekdays.includes(weekday)
          return (
            <Button
              key={day}
              role="checkbox"
              aria-checked={chosen}
              aria-label={formatDate(day, "weekday")}
              variant={chosen ? "main" : "outlined"}
              label={formatDate(day, "shortWeekday")}
              style={$day}
              onPress={() =>
                onChange({ ...rhythm, weekdays: chosen ? others : [...others, weekday] })
              }
            />
          )
        })}
      </View>
      <Field
        verbatim
        label={t("strategy.time", { channel })}
        value={rhythm.time}
        onSubmitEditing={onSubmit}
        onChangeText={(time) => onChange({ ...rhythm, time })}
      />
    </View>
  )
}

const $week: ViewStyle = { ...$wrappingRow, gap: spacing.xs }

const $day: ViewStyle = { paddingHorizontal: spacing.xs }
