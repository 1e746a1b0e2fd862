import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { de } from "date-fns/locale/de"
import { enUS } from "date-fns/locale/en-US"
import { parseISO } from "date-fns/parseISO"
import { t } from "i18next"
import { type Figures, figureValue } from "@domain/figures"
import type { FigureName } from "@domain/message"
import { currentLanguage } from "."
import type { en } from "./en"

type Pattern = keyof typeof en.dates.patterns

const DATE_LOCALES = { de, en: enUS }
const NEAR_DAYS = ["yesterday", "today", "tomorrow"] as const

// `when` is an instant or a calendar day, and `today` the device's day. All show in its time zone.

export function formatDate(when: string, pattern: Pattern): string {
  const locale = DATE_LOCALES[currentLanguage()]
  return format(parseISO(when), t(`dates.patterns.${pattern}`), { locale })
}

export function formatTime(when: string): string {
  return format(parseISO(when), "HH:mm")
}

function daysAhead(when: string, today: string): number {
  return differenceInCalendarDays(parseISO(when), parseISO(today))
}

function nearDay(when: string, today: string): (typeof NEAR_DAYS)[number] | undefined {
  return NEAR_DAYS[daysAhead(when, today) + 1]
}

function isInComingWeek(when: string, today: string): boolean {
  return daysAhead(when, today) > 0 && daysAhead(when, today) < 7
}

/** "Today", "Tomorrow" or "Yesterday"; else the pattern, or a date with its year if far away. */
export function formatDay(when: string, today: string, pattern: Pattern): string {
  const near = nearDay(when, today)
  if (near) return t(`dates.${near}`)
  return formatDate(when, Math.abs(daysAhead(when, today)) > 180 ? "dateWithYear" : pattern)
}

/** "Today 11:00", "Sat 10:00", "3 Jan 09:00". */
export function formatMoment(when: string, today: string): string {
  const pattern = isInComingWeek(when, today) ? "shortWeekday" : "shortDate"
  return `${formatDay(when, today, pattern)} ${formatTime(when)}`
}

/** For the end of a label: "tomorrow, 11:00", "Sunday, 07:30", "7 February, 09:00". */
export function formatLongMoment(when: string, today: string): string {
  const day = formatDay(when, today, isInComingWeek(when, today) ? "weekday" : "date")
  return `${nearDay(when, today) ? day.toLowerCase() : day}, ${formatTime(when)}`
}

/** "Instagram, Facebook", or "3 channels". */
export function formatChannels(rows: { channel: string }[]): string {
  return rows.length > 2
    ? t("story.channels", { count: rows.length })
    : rows.map(({ channel }) => channel).join(", ")
}

/** The time alone for today, else the day too. */
export function formatRecent(when: string, today: string): string {
  return daysAhead(when, today) === 0 ? formatTime(when) : formatMoment(when, today)
}

/** The time alone for today, else the date alone. */
export function formatTimeOrDate(when: string, today: string): string {
  return daysAhead(when, today) === 0 ? formatTime(when) : formatDate(when, "shortDate")
}

/** For the middle of a sentence: "today at 11:00", "on Saturday at 10:00". */
export function phraseMoment(when: string, today: string): string {
  return t(`dates.at.${nearDay(when, today) ?? "day"}`, {
    day: formatDay(when, today, isInComingWeek(when, today) ? "weekday" : "date"),
    time: formatTime(when),
  })
}

export function formatNumber(value: number): string {
  return value.toLocaleString(currentLanguage())
}

/** A website that has never reported has no count of visitors, which is not the same as none. */
export function formatFigure(figures: Figures, name: FigureName): string {
  return name === "visitors" && !figures.reported ? "–" : formatNumber(figureValue(figures, name))
}
