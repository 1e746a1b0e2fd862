import type { Note } from "@domain/note"
import type { Project } from "@domain/project"
import { parseOrRefuse } from "@domain/refusal"
import { type FactConflict, STRATEGY_LIMITS, strategySchema } from "@domain/strategy"
import { disagree } from "@functions/drafts/claims/disagree"
import { stableId } from "@functions/platform/hashing"
import { descriptionSources, isFactSupported } from "./checkFacts"
import { repeats, termsOf, withoutRepeatsOf } from "./compareFacts"
import { type Fact, type FactRecord, type Statement, textsOf } from "./factRecord"

/** The rest is left for the owner to add. */
const FILLED_UP_TO = STRATEGY_LIMITS.facts.count - 10
const MOST_CONFLICTS = 20
const MOST_DELETED = 500

/** All that a project's facts follow from. */
export interface FactState {
  facts: Fact[]
  record: FactRecord
  /** The owner's news that hold today. */
  notes: Note[]
}

type Stated = Fact & Statement

function statedBy({ description, passages }: FactRecord, project: Project): Stated[] {
  return [
    // The description may have been edited since the model last read it.
    ...description
      .filter(({ text }) => isFactSupported(text, descriptionSources(project)))
      .map((one): Stated => ({ ...one, origin: "description" })),
    ...passages.flatMap(({ url, statements }) =>
      statements.map((one): Stated => ({ ...one, origin: "website", url })),
    ),
  ]
}

/** A note outranks what a source said before it, so only a later statement is in conflict with it. */
function conflictsOf(
  { text, since, origin, url }: Stated,
  own: Fact[],
  notes: Note[],
): FactConflict[] {
  const older = notes.filter(({ updatedAt }) => updatedAt < since)
  return [
    ...own.map((fact) => ({ ownText: fact.text })),
    ...older.map((note) => ({ ownText: note.text, noteId: note.id })),
  ]
    .filter(({ ownText }) => disagree(ownText, text))
    .map((ours) => ({ ...ours, id: stableId(ours.ownText, text), sourceText: text, origin, url }))
}

/** The owner's facts stay, and the others follow their sources. Those that remain keep their order. */
export function mergeFacts(
  project: Project,
  { facts, record, notes }: FactState,
): { facts: Fact[]; conflicts: FactConflict[] } {
  const own = facts.filter(({ origin }) => origin === "owner")
  const stated = statedBy(record, project)
  const unwanted = [...record.deleted, ...textsOf(own)]
  const allowed = new Set([...textsOf(facts), ...withoutRepeatsOf(unwanted, textsOf(stated))])
  const wanted = stated.filter(({ text }) => allowed.has(text))
  const conflicts = wanted.flatMap((one) => conflictsOf(one, own, notes))
  const disputed = new Set(conflicts.map(({ sourceText }) => sourceText))
  const undisputed = wanted.filter(({ text }) => !disputed.has(text))

  const merged = facts.flatMap((fact): Fact | [] =>
    fact.origin === "owner" ? fact : (undisputed.find(({ text }) => text === fact.text) ?? []),
  )
  const said = textsOf(merged).map(termsOf)
  for (const fact of undisputed) {
    const terms = termsOf(fact.text)
    if (merged.length >= FILLED_UP_TO || said.some((other) => repeats(terms, other))) continue
    merged.push(fact)
    said.push(terms)
  }
  const open = new Map(
    conflicts.filter(({ id }) => !record.overruled.includes(id)).map((one) => [one.id, one]),
  )
  return { facts: merged, conflicts: [...open.values()].slice(0, MOST_CONFLICTS) }
}

/** Applies only what the owner changed in the list that they saw, so that edits elsewhere stay. */
export function withEditedFacts(state: FactState, edited: string[], seen: string[]): FactState {
  const removed = seen.filter((text) => !edited.includes(text))
  const facts = state.facts.filter(({ text }) => !removed.includes(text))
  for (const [index, text] of edited.entries()) {
    if (seen.includes(text)) continue
    const same = facts.findIndex((fact) => fact.text === text)
    facts.splice(same < 0 ? index : same, same < 0 ? 0 : 1, { text, origin: "owner" })
  }
  parseOrRefuse(strategySchema.pick({ facts: true }), { facts: textsOf(facts) })
  const deleted = [...new Set([...state.record.deleted, ...removed])].slice(-MOST_DELETED)
  return { ...state, facts, record: { ...state.record, deleted } }
}
