import type { Language } from "@domain/values"
import type { Briefing } from "@functions/agent/chat/briefing"
import type { ChatAnswer } from "@functions/agent/chat/chatPrompt"

/** All that the stand-in knows: what a real model would read in the prompt. */
export interface Conversation {
  language: Language
  briefing: Briefing
  message: string
}

export type Answer = Partial<ChatAnswer> & Pick<ChatAnswer, "text">

export function readConversation(system: string, prompt: string): Conversation {
  const [, briefing = "", , , ...message] = prompt.split("\n")
  return {
    language: system.includes("Answer in German") ? "de" : "en",
    briefing: JSON.parse(briefing),
    message: message.join("\n"),
  }
}

/** Lower case without accents or apostrophes, which is how every pattern here is spelled. */
export function plain(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\p{M}'’]/gu, "")
    .replaceAll("ß", "ss")
}

/** Matches any of the alternatives, which are split at `|` and line ends, as whole words. */
export function words({ raw }: TemplateStringsArray): RegExp {
  return new RegExp(
    `\\b(?:${raw
      .join("")
      .trim()
      .replace(/\s*\n\s*/g, "|")})\\b`,
  )
}

const FILLER = words`
  about|draft\w*|post\w*|that|this|what|when|with|your|from|have|should|suggest\w*|week|want|write
  beitrag\w*|entw[uü]rf\w*|diese\w*|eine\w*|unser\w*|woche|warum|soll\w*|haben|uber|nicht|sind
`

function keyWords(text: string): string[] {
  const all = plain(text).match(/[a-z\d]{4,}/g) ?? []
  return [
    ...new Set(all.filter((word) => !FILLER.test(word)).map((word) => word.replace(/s$/, ""))),
  ]
}

/** The entries that share the most words with a message; none if none shares any. */
export function matchingEntries<Entry>(
  message: string,
  entries: Entry[],
  describe: (entry: Entry) => string,
): Entry[] {
  const asked = keyWords(message)
  const scores = entries.map((entry) => {
    const known = keyWords(describe(entry))
    return asked.filter((word) => known.some((other) => other.startsWith(word))).length
  })
  const best = Math.max(1, ...scores)
  return entries.filter((_, index) => scores[index] === best)
}

const ORDINALS = [
  words`first|erste\w?|^1$`,
  words`second|zweite\w?|^2$`,
  words`third|dritte\w?|^3$`,
]

/** The entry that "the second one" means. */
export function pickByOrdinal<Entry>(message: string, entries: Entry[]): Entry | undefined {
  return entries[ORDINALS.findIndex((ordinal) => ordinal.test(plain(message)))]
}
