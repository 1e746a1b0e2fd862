const SEASONS = ["winter", "spring", "summer", "autumn"]
const SOUTHERN_COUNTRIES = "AR AU BO BR BW CL LS MG MZ NA NZ PE PY SZ UY ZA ZM ZW".split(" ")

export function seasonOn(day: string, country = ""): string {
  const quarter = Math.floor((new Date(day).getUTCMonth() + 1) / 3)
  return SEASONS[(quarter + (SOUTHERN_COUNTRIES.includes(country) ? 2 : 0)) % 4] ?? ""
}
