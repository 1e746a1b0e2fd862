import Holidays from "date-holidays"
import type { Project } from "@domain/project"
import { timeZoneSchema } from "@domain/values"

export type Region = Pick<Project, "country" | "region">

/** The library holds every country's rules, so it loads on first use. */
export async function holidaysOf({ country, region }: Region = {}): Promise<Holidays> {
  const { default: Calendar } = await import("date-holidays")
  return country ? new Calendar({ country, state: region }) : new Calendar()
}

async function codesInZone(
  codes: string[],
  regionOf: (code: string) => Region,
  timeZone: string,
): Promise<string[]> {
  const found: string[] = []
  for (const code of codes) {
    const zones = (await holidaysOf(regionOf(code))).getTimezones()
    // A project's zone has the spelling that `Intl` gives it, such as Asia/Calcutta for Asia/Kolkata.
    if (zones.some((zone) => timeZoneSchema.safeParse(zone).data === timeZone)) found.push(code)
  }
  return found
}

/** The library gives these countries' zones to their neighbours too, such as Helsinki to Åland. */
const SHARING_THEIR_ZONE = "CH CI CW ES FI IT KE MZ NG NO PA RS TH TT ZA".split(" ")

const guesses = new Map<string, Region>()

/** The zone's country, and its region where only one lies in that zone. */
export async function guessRegion(timeZone: string): Promise<Region> {
  const known = guesses.get(timeZone)
  if (known) return known

  const all = await holidaysOf()
  const [country] = await codesInZone(
    [...SHARING_THEIR_ZONE, ...Object.keys(all.getCountries())],
    (code) => ({ country: code }),
    timeZone,
  )
  if (!country) return {}
  const regions = await codesInZone(
    Object.keys(all.getStates(country) ?? {}),
    (region) => ({ country, region }),
    timeZone,
  )
  const guess = { country, region: regions.length === 1 ? regions[0] : undefined }
  guesses.set(timeZone, guess)
  return guess
}
