import { addYears } from "date-fns/addYears"
import { parseISO } from "date-fns/parseISO"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { daysFrom, shiftDay } from "@domain/utils/days"
import { useNodpost } from "@/hooks/contexts"
import { useClock, useToday } from "@/hooks/useClock"
import { formatDay, formatLongMoment, formatTime } from "@/i18n/format"
import { $wrappingRow, spacing } from "@/theme"
import { deviceDay } from "@/utils/deviceDays"
import { Button } from "../Button"
import { Chip } from "../Chip"
import { ErrorLine } from "../Notice"
import { ProjectTime } from "./ProjectTime"

const DAYS_AT_HAND = 5
const USUAL_CLOCKS = ["09:00", "12:00", "17:30"]

interface TimeFormProps {
  projectId: string
  /** Without one, the post goes out on approval. */
  time: string | undefined
  action: "move" | "set"
  disabled?: boolean
  onChoose: (time: string | undefined) => void
  /** Shown above the button. */
  children?: ReactNode
}

const deviceInstant = (day: string, clock: string): Date => parseISO(`${day}T${clock}`)
const hasPassed = (day: string, clock: string): boolean => deviceInstant(day, clock) <= new Date()

/** The post's own time of day takes the place of the usual one that is nearest to it. */
function clocksAround(own: string): string[] {
  const distance = (clock: string): number => Math.abs(parseInt(clock, 10) - parseInt(own, 10))
  return [
    own,
    ...[...USUAL_CLOCKS].sort((one, other) => distance(one) - distance(other)).slice(1),
  ].sort()
}

/** Chooses a day and a time of day, in the device's time zone. */
export function TimeForm({
  projectId,
  time,
  action,
  disabled,
  onChoose,
  children,
}: TimeFormProps): ReactNode {
  const { t } = useTranslation()
  const { DatePicker } = useNodpost().services.system
  const today = useToday()
  const ownClock = time ? formatTime(time) : "09:00"
  const [day, setDay] = useState(() =>
    time && new Date(time) > new Date() ? deviceDay(time) : undefined,
  )
  const [clock, setClock] = useState(ownClock)
  const [picking, setPicking] = useState<"date" | "time">()

  const days = daysFrom(today, DAYS_AT_HAND)
  const clocks = clocksAround(ownClock)
  const chosen = day && deviceInstant(day, clock).toISOString()
  const problem = useClock((now) => {
    if (chosen && new Date(chosen) <= now) return t("failure.cause.timePassed")
    return chosen && new Date(chosen) > addYears(now, 1) ? t("failure.cause.timeTooFar") : ""
  })
  const otherDay = day !== undefined && !days.includes(day)
  const otherClock = day !== undefined && !clocks.includes(clock)

  function chooseDay(next: string | undefined, picker?: "date"): void {
    setPicking(picker)
    setDay(next)
    if (next && hasPassed(next, clock))
      setClock(clocks.find((later) => !hasPassed(next, later)) ?? clock)
  }

  function chooseClock(next: string, picker?: "time"): void {
    setPicking(picker)
    setClock(next)
    setDay(day ?? (!picker && hasPassed(today, next) ? shiftDay(today, 1) : today))
  }

  return (
    <>
      <View role="radiogroup" aria-label={t("time.date")} style={$choices}>
        <Chip label={t("time.now")} chosen={!day} onPress={() => chooseDay(undefined)} />
        {days.map((each) => (
          <Chip
            key={each}
            label={formatDay(each, today, "weekdayAndDay")}
            chosen={each === day}
            onPress={() => chooseDay(each)}
          />
        ))}
        <Chip
          label={otherDay ? formatDay(day, today, "shortDate") : t("time.otherDay")}
          chosen={otherDay}
          onPress={() => setPicking("date")}
        />
      </View>
      <View role="radiogroup" aria-label={t("time.time")} style={$wrappingRow}>
        {clocks.map((each) => (
          <Chip
            key={each}
            label={each}
            chosen={day !== undefined && each === clock}
            onPress={() => chooseClock(each)}
          />
        ))}
        <Chip
          label={otherClock ? clock : t("time.otherTime")}
          chosen={otherClock}
          onPress={() => setPicking("time")}
        />
      </View>
      {picking && (
        <DatePicker
          key={picking}
          mode={picking}
          label={t(`time.pick.${picking}`)}
          value={deviceInstant(day ?? today, clock)}
          {...(picking === "date" && {
            minimumDate: parseISO(today),
            maximumDate: addYears(parseISO(today), 1),
          })}
          onChange={(value) =>
            picking === "date"
              ? chooseDay(deviceDay(value), picking)
              : chooseClock(formatTime(value.toISOString()), picking)
          }
          onClose={() => setPicking(undefined)}
        />
      )}
      <ProjectTime projectId={projectId} time={chosen} />
      <ErrorLine text={problem} />
      {children}
      <Button
        large
        variant="main"
        label={
          chosen
            ? t(`time.${action}`, { when: formatLongMoment(chosen, today) })
            : t("time.setOnApproval")
        }
        disabled={disabled || problem !== ""}
        onPress={() => onChoose(chosen)}
      />
    </>
  )
}

const $choices: ViewStyle = { ...$wrappingRow, marginBottom: spacing.sm }
