import type { Project } from "@domain/project"
import { STRATEGY_LIMITS } from "@domain/strategy"
import { findUnsupportedClaims } from "@functions/drafts/claims/findUnsupportedClaims"
import { findDebris } from "@functions/drafts/text/debris"
import { repairText } from "@functions/drafts/text/repairText"
import { clip } from "@functions/platform/text"
import { hasPrice } from "../website/text/lineKinds"
import type { Passage } from "../website/text/passages"
import { coverage, distinct } from "./compareFacts"

/** From this share of its words on, a text is taken to state a fact. */
export const STATED_FROM = 0.6
/** Only the passages that are worded most like a fact are asked to support it. */
const LIKELY_PASSAGES = 3

/** The model's facts, tidied, without those that can't be stored or read. */
export function usableFacts(written: string[], sources: string[]): string[] {
  const { count, length } = STRATEGY_LIMITS.facts
  return distinct(written.slice(0, count).map((fact) => clip(repairText(fact), Infinity))).filter(
    (fact) => fact.length <= length && !findDebris(fact, sources),
  )
}

/** Facts support drafts' claims, so none may hold a price, date or link of the model's own. */
export function isFactSupported(fact: string, sources: string[]): boolean {
  return findUnsupportedClaims(fact, sources).length === 0
}

export function descriptionSources({ name, description, website = "" }: Project): string[] {
  return [name, description, website]
}

/** An entry of a price list has a name, some sentences on it, and only then its price. */
function asOneStatement(line: string): string {
  return /^[^€$£]*(?:[€$£] ?[\d.,]+|\d ?€)$/.test(line) ? line.replace(/[.!;] /g, ", ") : line
}

/** A price counts under its heading: "Ladies" and "Cut 32 €" make a ladies' cut 32 €. */
function statementsIn({ text }: Passage): string[] {
  const [heading = "", ...lines] = text.split("\n").map(asOneStatement)
  const isHeading = !/[\d.!?]/.test(heading)
  return [
    heading,
    ...lines.map((line) => (isHeading && hasPrice(line) ? `${heading} ${line}` : line)),
  ]
}

/** The passages whose price list names the fact's subject best: men's prices are not ladies'. */
function pricingBest(fact: string, passages: Passage[]): Passage[] {
  const subject = fact.replace(/\d/g, "")
  const scores = passages.map((passage) =>
    Math.max(
      0,
      ...statementsIn(passage)
        .filter(hasPrice)
        .map((line) => coverage(subject, line)),
    ),
  )
  const best = Math.max(...scores)
  return passages.filter((_, index) => scores[index] === best)
}

/** The passage that supports a fact and is worded most like it. */
export function sourcePassage(
  fact: string,
  { name, website = "" }: Pick<Project, "name" | "website">,
  passages: Passage[],
): Passage | undefined {
  const ranked = (hasPrice(fact) ? pricingBest(fact, passages) : passages)
    .map((passage) => ({ passage, covered: coverage(fact, passage.text) }))
    .sort((a, b) => b.covered - a.covered)
  return ranked
    .slice(0, LIKELY_PASSAGES)
    .find(({ passage }) => isFactSupported(fact, [name, website, ...statementsIn(passage)]))
    ?.passage
}

/** Whether the description supports a fact, and no passage is worded more like it. */
export function isFromDescription(fact: string, project: Project, passages: Passage[]): boolean {
  if (!isFactSupported(fact, descriptionSources(project))) return false
  const rival = sourcePassage(fact, project, passages)?.text ?? ""
  const covered = (text: string): number => coverage(fact, `${project.name} ${text}`)
  return covered(project.description) >= covered(rival)
}
