import type { Project } from "@domain/project"
import { shiftDay } from "@domain/utils/days"
import type { Language, Translations } from "@domain/values"
import { spokenDay } from "@functions/drafts/text/dayNames"
import { TEXTS } from "@functions/platform/texts"
import { holidaysOf, type Region } from "./regions"

export interface Occasion {
  day: string
  /** In the project's language. */
  name: string
  /** Many businesses close for it. */
  isDayOff: boolean
  isMourning: boolean
}

/** The library lists these beside feasts. They go by its English names. */
const MOURNING =
  /good friday|holy saturday|all saints|all souls|memorial|remembrance|repentance|totensonntag|armistice|anzac|mourning|martyr|victims|holocaust|genocide|yom kippur|ashura/i

/** Shops everywhere mark these, though the library knows them for some countries only. */
const SHOP_DAYS: Record<string, Translations> = {
  "02-14": { de: "Valentinstag", en: "Valentine’s Day" },
  "10-31": { de: "Halloween", en: "Halloween" },
}
/** Days of mourning that the library lacks, by country and in its notation. */
const UNLISTED_MOURNING: Record<string, Record<string, Translations>> = {
  AT: {
    "easter -2": { de: "Karfreitag", en: "Good Friday" },
    "easter -1": { de: "Karsamstag", en: "Holy Saturday" },
    "11-02": { de: "Allerseelen", en: "All Souls’ Day" },
  },
  GB: { "2nd sunday in November": { de: "Remembrance Sunday", en: "Remembrance Sunday" } },
}

async function occasionsOfYear(
  project: Region & Pick<Project, "language">,
  year: number,
): Promise<Occasion[]> {
  const holidays = await holidaysOf(project)
  for (const [rule, name] of Object.entries(UNLISTED_MOURNING[project.country ?? ""] ?? {})) {
    holidays.setHoliday(rule, { name, type: "observance" })
  }
  const inEnglish = holidays.getHolidays(year, "en")
  const listed = holidays
    .getHolidays(year, project.language)
    .map(({ date, name, type }, index) => ({
      day: date.slice(0, 10),
      name,
      isDayOff: type === "public" || type === "bank",
      isMourning: MOURNING.test(inEnglish[index]?.name ?? name),
    }))
  const added = Object.entries(SHOP_DAYS)
    .map(([date, names]) => ({
      day: `${year}-${date}`,
      name: names[project.language],
      isDayOff: false,
      isMourning: false,
    }))
    .filter(({ name }) => !listed.some((occasion) => occasion.name === name))
  return [...listed, ...added].sort((a, b) => a.day.localeCompare(b.day))
}

const years = new Map<string, Promise<Occasion[]>>()

/** The holidays and feasts of the project's region from today to the end of next year, in order. */
export async function occasionsFrom(
  project: Region & Pick<Project, "language">,
  today: string,
): Promise<Occasion[]> {
  const thisYear = new Date(today).getUTCFullYear()
  const lists = [thisYear, thisYear + 1].map((year) => {
    const key = [project.country, project.region, project.language, year].join()
    const list = years.get(key) ?? occasionsOfYear(project, year)
    years.set(key, list)
    return list
  })
  return (await Promise.all(lists)).flat().filter(({ day }) => day >= today)
}

/** Those on `day` and the given number of days after it. */
export function occasionsWithin(occasions: Occasion[], day: string, days: number): Occasion[] {
  return occasions.filter((occasion) => day <= occasion.day && occasion.day <= shiftDay(day, days))
}

/** A statement that supports a post's naming of the day. */
export function describeOccasion(
  { name, day }: Pick<Occasion, "name" | "day">,
  language: Language,
): string {
  return TEXTS[language].planning.occasion(name, spokenDay(day, language))
}
