import { LANGUAGE_NAMES } from "@functions/drafts/text/language"
import { stableId } from "@functions/platform/hashing"
import { factsQuestion } from "../prompts/facts"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import type { WebsiteReading } from "../website/readWebsite"
import { type Passage, textOf, within } from "../website/text/passages"
import { isFromDescription, sourcePassage, STATED_FROM, usableFacts } from "./checkFacts"
import { coverage, withoutRepeatsOf } from "./compareFacts"
import {
  readFactRecord,
  type Statement,
  statementsFor,
  type StudiedPassage,
  textsOf,
  updateFactRecord,
} from "./factRecord"
import { selectFacts } from "./selectFacts"

/** The answer is about as long again, and both must fit a small context. */
const LONGEST_PART = 3000
const ROOM_FOR_KNOWN = 1500

function hashOf({ project }: AgentRun, { text }: Passage): string {
  return stableId(project.language, project.name, text)
}

/** Facts of format 1, which stay in their own wording if a passage states them. */
function withoutPlace(
  { project }: AgentRun,
  earlier: StudiedPassage[],
  passages: Passage[],
): Statement[] {
  const withoutOrigin = (project.strategy?.facts ?? [])
    .slice(project.agent.factOrigins.length)
    .filter((text) => !isFromDescription(text, project, passages))
    .map((text) => ({ text, since: project.createdAt }))
  return [...earlier.flatMap(({ hash, statements }) => (hash ? [] : statements)), ...withoutOrigin]
}

async function studyPart(
  run: AgentRun,
  part: Passage[],
  known: Statement[],
  unplaced: Statement[],
): Promise<StudiedPassage[] | undefined> {
  const { project, runtime } = run
  const websiteText = textOf(part)
  const question = factsQuestion({
    language: LANGUAGE_NAMES[project.language],
    business: project.name,
    knownFacts: selectFacts(textsOf(known), websiteText, ROOM_FOR_KNOWN),
    websiteText,
  })
  const written = await askWithRetry(run, question, ({ facts }) => ({
    accepted: usableFacts(facts, [websiteText]),
  }))
  if (!written) return undefined

  const kept = unplaced.filter(
    ({ text }) => coverage(text, sourcePassage(text, project, part)?.text ?? "") >= STATED_FROM,
  )
  const added = withoutRepeatsOf(textsOf(kept), written)
  const placed = [...kept, ...statementsFor(known, added, runtime.now())].map((statement) => ({
    statement,
    source: sourcePassage(statement.text, project, part),
  }))
  return part.map((passage) => ({
    hash: hashOf(run, passage),
    url: passage.url,
    statements: placed.flatMap(({ statement, source }) => (source === passage ? statement : [])),
  }))
}

/** Records what the website states. The model sees only the passages that are new or have changed. */
export async function studyWebsite(
  run: AgentRun,
  { passages, covers }: WebsiteReading,
): Promise<void> {
  const { runtime, uid, project, today } = run
  const current = new Map<string | undefined, Passage>(
    passages.map((one) => [hashOf(run, one), one]),
  )
  const { passages: earlier } = await readFactRecord(runtime.store, uid, project)
  const studied = new Map(earlier.map((one) => [one.hash, one]))
  const gone = earlier.filter(({ hash, statements }) => !current.has(hash) && statements.length > 0)
  const unplaced = withoutPlace(run, earlier, passages)
  const known = gone.flatMap(({ statements }) => statements)

  // Until all that is new has been studied, an old fact stays while the site supports its values.
  const remainsOf = (old: StudiedPassage): StudiedPassage | [] => {
    if (!covers(old.url)) return old
    if ([...current.keys()].every((hash) => studied.has(hash))) return []
    return {
      ...old,
      statements: old.statements.filter(({ text }) => sourcePassage(text, project, passages)),
    }
  }

  const unread = [...current].flatMap(([hash, passage]) => (studied.has(hash) ? [] : passage))
  try {
    while (unread.length > 0) {
      const part = within(LONGEST_PART, unread)
      for (const one of (await studyPart(run, part, known, unplaced)) ?? [])
        studied.set(one.hash, one)
      unread.splice(0, part.length)
    }
  } finally {
    const standing = [...current].flatMap(([hash, { url }]) => {
      const one = studied.get(hash)
      return one ? { ...one, url } : []
    })
    await run.commit((batch) => {
      updateFactRecord(batch, run, { passages: [...standing, ...gone.flatMap(remainsOf)] })
      if (unread.length === 0) run.updateMemory(batch, { websiteReadOn: today })
    })
  }
}
