import { holidaysOf } from "@functions/agent/calendar/regions"
import type { Handler } from "./handler"

export const listRegions: Handler<"listRegions"> = async (
  _runtime,
  _owner,
  { locale, country },
) => {
  const holidays = await holidaysOf()
  const regions = country ? holidays.getStates(country.toUpperCase(), locale) : undefined
  return { countries: holidays.getCountries(locale), regions: regions ?? {} }
}
