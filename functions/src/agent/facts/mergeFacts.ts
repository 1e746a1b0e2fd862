import type { Note } from "@domain/note"
import type { Project } from "@domain/project"
import { parseOrRefuse } from "@domain/refusal"
import { type FactConflict, STRATEGY_LIMITS, strategySchema } from "@domain/strategy"
import { disagree } from "@functions/drafts/claims/disagree"
import { stableId } from "@functions/platform/hashing"
import { descriptionSources, isSupported } from "./checkFacts"
import { isRepeat, saysTheSame } from "./compareFacts"
import type { Fact, FactRecord, Statement } from "./factRecord"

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
      .filter(({ text }) => isSupported(text, descriptionSources(project)))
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
  const listed = new Set(facts.map(({ text }) => text))
  const unwanted = [...record.deleted, ...own.map(({ text }) => text)]
  const wanted = statedBy(record, project).filter(
    ({ text }) => listed.has(text) || !unwanted.some((other) => saysTheSame(text, other)),
  )
  const conflicts = wanted.flatMap((stated) => conflictsOf(stated, own, notes))
  const disputed = new Set(conflicts.map(({ sourceText }) => sourceText))
  const undisputed = wanted.filter(({ text }) => !disputed.has(text))

  const merged = facts.flatMap((fact): Fact | [] =>
    fact.origin === "owner" ? fact : (undisputed.find(({ text }) => text === fact.text) ?? []),
  )
  for (const stated of undisputed) {
    if (merged.length >= STRATEGY_LIMITS.facts.count) break
    if (!merged.some(({ text }) => isRepeat(stated.text, text))) merged.push(stated)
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
  parseOrRefuse(strategySchema.pick({ facts: true }), { facts: facts.map(({ text }) => text) })
  const deleted = [...new Set([...state.record.deleted, ...removed])].slice(-MOST_DELETED)
  return { ...state, facts, record: { ...state.record, deleted } }
}
