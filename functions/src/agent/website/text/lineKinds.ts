export interface Line {
  text: string
  isHeading: boolean
  /** It stands in a menu, a header or a footer, which other pages may repeat. */
  isFrame: boolean
}

const words = (pattern: string): string => String.raw`(?<!\p{L})(?:${pattern})(?!\p{L})`
const anyCase = (pattern: string, flags = ""): RegExp => new RegExp(pattern, `iu${flags}`)

export const CURRENCY = `(?:[€$£]|${words("euro?|chf|gbp|usd")})`
const WEEKDAY = `${words("(?:mon|diens|donners|frei|sams|sonn|feier)tag[se]?|werktags|mittwochs?|sonnabend|täglich|(?:mon|tues|wednes|thurs|fri|satur|sun|week)days?|daily")}|${words("mo|di|mi|do|fr|sa|so|mon|tues?|wed|thu(?:rs?)?|fri|sat|sun")}(?= ?(?:[-–.,:&+\\d]|bis|to|$))`
const CLOSED = words("geschlossen|ruhetag|closed|nach vereinbarung|by appointment")

const NAMES_A_DAY = anyCase(WEEKDAY)
const PRICE = anyCase(
  String.raw`${CURRENCY} ?\d|\d ?${CURRENCY}|\d[.,][-–]|\d[.,]\d\d(?![.\d])|\dp\b`,
)
const TIME = anyCase(
  String.raw`\d ?${words("uhr|h|[ap]\\.?m")}|\d:\d\d|(?<!\d)\d\d? ?(?:[-–—]|bis|to) ?\d\d?(?!\d)|${CLOSED}`,
)
const PART_OF_VALUE = anyCase(
  `${CURRENCY}|${CLOSED}|${words("uhr|h|[ap]\\.?m|p|ab|von|bis|und|je|pro|nur|ca|from|to|and|each|per|only|stück|kg|std|stunde|hour|monat|month|person")}`,
  "g",
)
const SIZE = anyCase(words("cm|[mc]?l|g|min(?:s|ute[ns])?|klein|gro(?:ß|ss)|small|large"), "g")
const CONTACT = anyCase(
  [
    words("öffnungszeiten|sprechzeiten|geöffnet|opening (?:hours|times)|anschrift|add?resse?(?=:)"),
    String.raw`${words("tel|telefon|fon|phone|telephone|call|mobil|whatsapp")}\D{0,12}\d{2}`,
    String.raw`^[+(0][\d ()/–-]{8,20}$|\w@[\w-]{1,63}\.\p{L}`,
    String.raw`(?:stra(?:ß|ss)e|str\.|weg|platz|gasse|allee|damm|ufer|markt) ?\d{1,3}(?![\d.]|,\d| ?${CURRENCY})`,
    String.raw`\d \p{L}{2,20}(?: \p{L}{2,20})? ${words("street|st|road|rd|lane|avenue|ave|square|drive")}`,
  ].join("|"),
)
const POSTCODE = /(?<!\d)\d{5} \p{Lu}\p{Ll}|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/u

/** A bakery sells cookies too, so the word alone makes no notice. */
const NOTICES: [subject: RegExp, wording: RegExp][] = [
  [
    /cookie/i,
    /\buses? (?:\w+ )?cookies|(?:verwende[nt]|nutz(?:en|t)|setz(?:en|t)) (?:\S{1,20} ){0,3}cookies|consent|\baccept|akzeptier|zustimm|einwillig|einstellung|settings|policy|richtlinie|browser|tracking/i,
  ],
  [/javascript/i, /enable|disabled|turn on|requires|aktivier|einschalt|benötigt/i],
]
const CONTROL =
  /^(?:(?:(?:alle )?(?:akzeptieren|ablehnen)|(?:accept|reject|decline)(?: all)?|ok|got it|i agree|verstanden|einverstanden|zustimmen|einstellungen|settings|(?:learn|read) more|mehr erfahren|weiterlesen|loading|lädt|wird geladen|please wait|bitte warten|skip to (?:main )?content|zum inhalt springen|we value your privacy|privacy(?: policy| settings)?|datenschutz(?:erklärung|einstellungen)?|impressum|imprint)[.…!|· ]{0,4}){1,6}$/i
const LONGEST_VALUE = 60

export const hasPrice = (text: string): boolean => PRICE.test(text)
export const namesDay = (text: string): boolean => NAMES_A_DAY.test(text)

/** Prices, perhaps by size, or opening hours, without a word on what they are for. */
export function isBareValue(text: string): boolean {
  if (text.length > LONGEST_VALUE || !(hasPrice(text) || TIME.test(text))) return false
  return !/\p{L}/u.test(text.replace(PART_OF_VALUE, "").replace(SIZE, ""))
}

/** Opening hours, an address, or a way to get in touch. */
export function isEssential(text: string): boolean {
  return (namesDay(text) && TIME.test(text)) || CONTACT.test(text) || POSTCODE.test(text)
}

/** What a page says about itself: cookies, scripts, and the labels of its controls. */
export function isNotice(text: string): boolean {
  return CONTROL.test(text) || NOTICES.some((notice) => notice.every((part) => part.test(text)))
}
