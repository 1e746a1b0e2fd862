import { createHash } from "node:crypto"
import { de } from "./phrases/de"
import { en } from "./phrases/en"
import type { Phrasebook } from "./phrases/phrasebook"

export function isGerman(language: string): boolean {
  return language === "German"
}

export function phrasesIn(language: string): Phrasebook {
  return isGerman(language) ? de : en
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function asSentence(text: string): string {
  return capitalised(text.trim()).replace(/(?<=[\p{L}\p{N})€])$/u, ".")
}

export function fill(
  template: string,
  values: { business: string; subject?: string; fact?: string },
): string {
  const all: Record<string, string | undefined> = {
    ...values,
    Subject: capitalised(values.subject ?? ""),
  }
  return template.replace(/\{(\w+)\}/g, (_, name: string) => all[name] ?? "").trim()
}

/** Looks random, but the same seed always gives the same order. */
export function shuffled<Item>(items: Item[], seed: string): Item[] {
  const rank = (item: Item): string =>
    createHash("sha256")
      .update(JSON.stringify([seed, JSON.stringify(item)]))
      .digest("hex")
  return [...items].sort((a, b) => rank(a).localeCompare(rank(b)))
}

/** One of the phrases, if possible one that the text doesn't hold yet. */
export function freshPhrase(phrases: string[], text: string): string {
  const order = shuffled(phrases, text)
  return order.find((phrase) => !text.includes(phrase)) ?? order[0] ?? ""
}
