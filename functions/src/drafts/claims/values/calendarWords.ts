import { LETTER, namesOf } from "./pattern"

/** January is 0. */
export const MONTHS = namesOf(
  [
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
  ].entries(),
)

const LONG_NAMES = [
  "monday|montag",
  "tuesday|dienstag",
  "wednesday|mittwoch",
  "thursday|donnerstag",
  "friday|freitag",
  "saturday|samstag|sonnabend",
  "sunday|sonntag|sonn(?=- )",
].map((names) => `(?:${names})(?:morgen|vormittag|mittag|nachmittag|abend)?s?`)
const SHORT_NAMES = ["mon?", "tues?|di", "weds?|mi", "thu(?:rs?)?|do", "fri?", "sat?", "sun|so"]

/** Monday is 0. */
export const WEEKDAYS = namesOf(
  LONG_NAMES.map((long, day) => `${long}|${SHORT_NAMES[day]}`).entries(),
)
export const LONG_WEEKDAY = `(?:${LONG_NAMES.join("|")})`
/** Most of these are ordinary words too. */
export const SHORT_WEEKDAY = `(?:${SHORT_NAMES.join("|")})`

/** The days on which people ask whether a business is open. */
export const HOLIDAYS = namesOf(
  [
    "good friday|karfreitag",
    "easter sunday|ostersonntag",
    "easter monday|ostermontag",
    `easter|ostern|oster(?:feier)?tagen?|karsamstag`,
    "christmas eve|heiligabend|heiligen abend",
    "boxing day|stefanitag",
    `christmas(?: day)?|weihnachten|weihnachts(?:feier)?tag${LETTER}*`,
    "new year['’]s eve|silvester",
    "new year['’]s day|neujahr(?:stag)?",
    "whitsun|pfingst(?:en|sonntag|montag)",
    "himmelfahrt",
    "fronleichnam",
    "allerheiligen",
    "rosenmontag",
    "reformationstag",
    "tag der deutschen einheit",
    "may day|labou?r day|tag der arbeit",
    "thanksgiving",
    "mother['’]s day|muttertag",
    "father['’]s day|vatertag",
    "valentine['’]s day|valentinstag",
    `(?:bank|public) holidays?(?: monday)?|${LETTER}*feiertag(?:s|en?)?`,
  ].entries(),
)

export const OPEN = `open(?:s|ing)?(?! (?:day|house|mic|source|air))|clos(?:es?|ing)(?! to)|hours|offen|geöffnet|öffne[nt]|schlie(?:ß|ss)(?:en|t)|(?:öffnungs|sprech|geschäfts|büro)zeit(?:en)?`
export const CLOSED = `closed|shut|geschlossen|ruhetage?|(?:betriebs|praxis)(?:urlaub|ferien)`
