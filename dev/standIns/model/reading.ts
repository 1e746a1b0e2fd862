const WISHES = {
  shorter: /short|brief|concise|too long|k(?:ü|ue?)rz|knapp|zu lang/i,
  longer: /longer|detail|l(?:ä|ae)nger|ausführlich/i,
  friendlier: /friend|warm|casual|freundlich|herzlich|locker/i,
  formal: /\bformal|profession|förmlich|formell|sachlich/i,
  noHashtags: /hashtag/i,
  question: /question|\bfrage/i,
}
export type Wish = keyof typeof WISHES

export function wishesIn(text: string): Wish[] {
  return (Object.keys(WISHES) as Wish[]).filter((wish) => WISHES[wish].test(text))
}

export function lowerCaseWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
}

export function seemsToAsk(text: string): boolean {
  return /\?(?:\s|$)|looking for|\bsuche/i.test(text)
}

export function seemsAnnoyed(text: string): boolean {
  return /disappoint|unhappy|nobody|broken|stale|rude|awful|enttäusch|unzufrieden|kaputt|niemand|schlecht/i.test(
    text,
  )
}

/** Drops the words that begin with one of these, such as `#`, `@` or `http`. */
export function dropWords(text: string, ...prefixes: string[]): string {
  return text.replace(/\S+/g, (word) =>
    prefixes.some((start) => word.startsWith(start)) ? "" : word,
  )
}

export function singleSpaced(text: string): string {
  return text
    .split("\n")
    .map((line) => line.trim().split(/ +/).join(" "))
    .join("\n")
    .trim()
}
