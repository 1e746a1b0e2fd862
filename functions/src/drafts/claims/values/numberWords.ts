const counting = (words: string, first: number, step: number): [string, number][] =>
  words.split(" ").map((word, index) => [word, first + index * step])

const ENGLISH = [
  ...counting("zero one two three four five six seven eight nine ten eleven twelve", 0, 1),
  ...counting("thirteen fourteen fifteen sixteen seventeen eighteen nineteen", 13, 1),
  ...counting("twenty thirty forty fifty sixty seventy eighty ninety", 20, 10),
]
/** German joins these into one word: "drei-zehn", "fünf-und-zwanzig". */
const GERMAN = [
  ...counting("null ein zwei drei vier fünf sechs sieben acht neun zehn elf zwölf", 0, 1),
  ...counting("sechzehn siebzehn", 16, 1),
  ...counting("zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig", 20, 10),
  ...Object.entries({ dreissig: 30, einhalb: 0.5, anderthalb: 1.5 }),
]
const SMALL = new Map([...ENGLISH, ...GERMAN])
const FACTORS = new Map(
  Object.entries({
    dozen: 12,
    dutzend: 12,
    hundred: 100,
    hundert: 100,
    thousand: 1e3,
    tausend: 1e3,
    k: 1e3,
    million: 1e6,
    mio: 1e6,
  }),
)

function longestFirst(entries: [string, number][]): string {
  return entries
    .map(([word]) => word)
    .sort((one, other) => other.length - one.length)
    .join("|")
}

const LARGE = "dozen|dutzend|hundred|thousand|million(?:en)?|mio"
const IN_ENGLISH = `(?:${longestFirst(ENGLISH)}|${LARGE})`
const IN_GERMAN = `(?:${longestFirst(GERMAN)}|hundert|tausend)`
const PIECE = new RegExp(`\\d[\\d.,'’]*|${longestFirst([...SMALL, ...FACTORS])}`, "g")

export const DIGITS = "\\d{1,12}(?:[.,'’]\\d{1,6}){0,3}"
/** A number in digits or in words. It captures nothing. */
export const NUMBER = `(?:${DIGITS}(?:k| (?:${LARGE}))?|${IN_ENGLISH}(?:(?:[ -]|(?<=hundred) and )${IN_ENGLISH}){0,5}|${IN_GERMAN}(?:(?:und)?${IN_GERMAN}){0,5}(?: (?:${LARGE}))?)`

/** Three digits after a point or a comma are thousands, in either language. */
function fromDigits(digits: string): number {
  const whole = digits.startsWith("0") ? digits : digits.replace(/[.,'’](?=\d{3}(?!\d))/g, "")
  return Number(whole.replace(",", "."))
}

/** What is no single number, such as the version "1.2.3", stays as it is written. */
export function amountOf(written: string): number | string {
  let total = 0
  let group = 0
  for (const piece of written.toLowerCase().match(PIECE) ?? []) {
    const factor = FACTORS.get(piece)
    group = factor ? (group || 1) * factor : group + (SMALL.get(piece) ?? fromDigits(piece))
    if (factor && factor >= 1000) [total, group] = [total + group, 0]
  }
  return Number.isNaN(total + group) ? written : total + group
}

export function scaled(amount: number | string, factor: number): number | string {
  return typeof amount === "number" ? Number((amount * factor).toFixed(4)) : amount
}

const ORDINALS = new Map([
  ...counting("second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth", 2, 1),
  ...Object.entries({ dritte: 3, siebte: 7 }),
])

/** From "second" on, since "first" is seldom a count. */
export const ORDINAL = `(?:\\d{1,4}(?:st|nd|rd|th)|(?:${longestFirst([...ORDINALS])}|(?!ein)${IN_GERMAN}(?:(?:und)?${IN_GERMAN}){0,2}s?te)[mnrs]?|${IN_ENGLISH}th|(?:twen|thir|for|fif)tieth)`

export function rankOf(ordinal: string): number | string {
  const word = ordinal.toLowerCase()
  return ORDINALS.get(word.replace(/[mnrs]$/, "")) ?? amountOf(word.replace(/ieth$/, "y"))
}
