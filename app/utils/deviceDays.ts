import { lightFormat } from "date-fns/lightFormat"
import { parseISO } from "date-fns/parseISO"
import { getCalendars } from "expo-localization"

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC"
}

/** The calendar day in the device's time zone. */
export function deviceDay(instant: Date | string): string {
  return lightFormat(instant, "yyyy-MM-dd")
}

/** The instant at which that day begins on this device. */
export function deviceMidnight(day: string): string {
  return parseISO(day).toISOString()
}
