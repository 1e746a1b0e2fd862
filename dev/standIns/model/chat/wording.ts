import type { Language, Translations } from "@domain/values"
import type { Conversation } from "./conversation"

const NOUNS = {
  visitor: { de: ["Besucher", "Besucher"], en: ["visitor", "visitors"] },
  post: { de: ["Beitrag", "Beiträge"], en: ["post", "posts"] },
  reply: { de: ["Antwort", "Antworten"], en: ["reply", "replies"] },
  draft: { de: ["Entwurf", "Entwürfe"], en: ["draft", "drafts"] },
  task: { de: ["Aufgabe", "Aufgaben"], en: ["task", "tasks"] },
  minute: { de: ["Minute", "Minuten"], en: ["minute", "minutes"] },
}

export function counted(count: number, noun: keyof typeof NOUNS, language: Language): string {
  const number = count === 0 ? { de: "keine", en: "no" }[language] : count.toLocaleString(language)
  return `${number} ${NOUNS[noun][language][count === 1 ? 0 : 1]}`
}

export function listed(items: string[], language: Language, type?: Intl.ListFormatType): string {
  return new Intl.ListFormat(language, { type }).format(items)
}

/** Joins the sentences that apply, in the conversation's language. */
export function sentences(
  { language }: Conversation,
  ...parts: (Translations | false | undefined)[]
): string {
  return parts.flatMap((part) => (part ? part[language] : [])).join(" ")
}

export function withBullets(lead: string, lines: string[]): string {
  return `${lead}\n\n${lines.map((line) => `- ${line}`).join("\n")}`
}
