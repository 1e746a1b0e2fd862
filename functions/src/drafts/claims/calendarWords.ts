/** Patterns for the names of the months, in both languages. */
export const MONTHS = [
  "jan(?:uary?)?|jänner",
  "feb(?:ruary?)?",
  "mar(?:ch)?|märz?",
  "apr(?:il)?",
  "ma[iy]",
  "jun[ie]?",
  "jul[iy]?",
  "aug(?:ust)?",
  "sep(?:t|tember)?",
  "o[ck]t(?:ober)?",
  "nov(?:ember)?",
  "de[cz](?:ember)?",
]

/** From Monday on. */
export const WEEKDAYS = [
  "monday|montag",
  "tuesday|dienstag",
  "wednesday|mittwoch",
  "thursday|donnerstag",
  "friday|freitag",
  "saturday|samstag|sonnabend",
  "sunday|sonntag",
]
