import { namesOf } from "./pattern"

/** Each spelling's unit and its size in that unit, so that "two days" equals "48 hours". */
export const UNITS = namesOf<[unit: string, size: number]>([
  [["minutes", 1 / 60], "seconds?|secs?|sekunden?"],
  [["minutes", 1], "minute[sn]?|mins?|minütige?[mnrs]?"],
  [["minutes", 60], "hours?|hrs?|h|stunden?|std|stündige?[mnrs]?"],
  [["minutes", 1440], "days?|(?:werk)?tag(?:e[ns]?)?|tägige?[mnrs]?"],
  [["minutes", 10_080], "weeks?|wochen?|wöchige?[mnrs]?"],
  [["minutes", 20_160], "fortnights?"],
  [["months", 1], "months?|monat(?:en?|s)?|monatige?[mnrs]?"],
  [["months", 12], "years?|yrs?|jahr(?:e[ns]?)?|jährige?[mnrs]?"],
  [["months", 120], "decades?|jahrzehnt(?:en?)?"],
  [["months", 1200], "century|centuries|jahrhundert(?:en?)?"],
  [["grams", 1], "g|gramm?s?"],
  [["grams", 1000], "kg|kilos?|kilogramm?s?"],
  [["litres", 0.001], "ml"],
  [["litres", 1], "l|lit(?:re|er)[sn]?"],
  [["metres", 0.01], "cm|[cz]entimet(?:re|er)[sn]?"],
  [["metres", 1], "m(?!²)|met(?:re|er)[sn]?"],
  [["metres", 1000], "km|kilomet(?:re|er)[sn]?"],
  [["miles", 1], "miles?|meilen?"],
  [["area", 1], "m²|qm|quadratmetern?|square met(?:re|er)s?"],
  [["degrees", 1], "° ?[cf]?|degrees?|grad"],
  [["percent", 1], "%|per ?cent|prozent"],
  [["times", 1], "times|x|mal|fache?[mnrs]?"],
])
