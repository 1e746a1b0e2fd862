import type { DocumentReference } from "firebase-admin/firestore"
import * as z from "zod"
import type { Project } from "@domain/project"
import type { FactOrigin } from "@domain/strategy"
import { idSchema, instantSchema } from "@domain/values"
import { sameWords } from "@functions/drafts/text/words"
import { privateCollection } from "@functions/platform/store/privateCollection"
import type { Store, Writer } from "@functions/platform/store/store"
import type { AgentRun } from "../run/AgentRun"
import { descriptionSources, isFactSupported, STATED_FROM } from "./checkFacts"
import { coverage } from "./compareFacts"

export interface Fact extends FactOrigin {
  text: string
}

/** What a source says, and since when we know. */
const statementSchema = z.object({ text: z.string(), since: instantSchema })
export type Statement = z.infer<typeof statementSchema>

/** One without a `hash` holds facts whose place on the website is not known yet. */
const studiedPassageSchema = z.object({
  hash: z.string().optional(),
  url: z.string().optional(),
  statements: z.array(statementSchema),
})
export type StudiedPassage = z.infer<typeof studiedPassageSchema>

/** What a project's sources state, and what the owner has decided about it. */
const storedRecordSchema = z.object({
  projectId: idSchema,
  description: z.array(statementSchema).optional(),
  passages: z.array(studiedPassageSchema).optional(),
  /** The facts that the owner deleted, the latest last. */
  deleted: z.array(z.string()).optional(),
  /** The ids of the conflicts in which the owner kept their own words. */
  overruled: z.array(z.string()).optional(),
})
type StoredRecord = z.infer<typeof storedRecordSchema>
export type FactRecord = Required<StoredRecord>

export function factRecordRef(
  store: Store,
  uid: string,
  projectId: string,
): DocumentReference<StoredRecord> {
  return privateCollection(store.account(uid), "factRecords", storedRecordSchema).doc(projectId)
}

/** Format 1 knew only whether the owner had edited the list. In doubt a fact is theirs, and stays. */
function guessOrigin(text: string, project: Project, stored?: StoredRecord): FactOrigin {
  const passage = stored?.passages?.find(({ statements }) =>
    statements.some((one) => one.text === text),
  )
  if (passage) return { origin: "website", url: passage.url }
  const wasEdited = project.agent.ownerSet.includes("facts")
  const isWordedAlike = coverage(text, `${project.name} ${project.description}`) >= STATED_FROM
  if (isFactSupported(text, descriptionSources(project)) && (isWordedAlike || !wasEdited))
    return { origin: "description" }
  return { origin: wasEdited || !project.website ? "owner" : "website" }
}

export function factsOf(project: Project, stored?: StoredRecord): Fact[] {
  return (project.strategy?.facts ?? []).map((text, index) => ({
    ...(project.agent.factOrigins[index] ?? guessOrigin(text, project, stored)),
    text,
  }))
}

/** Until a source has been read, it is taken to state the facts that came from it. */
export function recordOf(project: Project, stored?: StoredRecord): FactRecord {
  const statedBy = (source: Fact["origin"]): Statement[] =>
    factsOf(project, stored)
      .filter(({ origin }) => origin === source)
      .map(({ text }) => ({ text, since: project.createdAt }))
  return {
    projectId: project.id,
    description: stored?.description ?? statedBy("description"),
    passages: stored?.passages ?? [{ statements: statedBy("website") }],
    deleted: stored?.deleted ?? [],
    overruled: stored?.overruled ?? [],
  }
}

export async function readFactRecord(
  store: Store,
  uid: string,
  project: Project,
): Promise<FactRecord> {
  return recordOf(project, (await factRecordRef(store, uid, project.id).get()).data())
}

export function updateFactRecord(
  writer: Writer,
  { runtime, uid, project }: Pick<AgentRun, "runtime" | "uid" | "project">,
  fields: Partial<FactRecord>,
): void {
  const ref = factRecordRef(runtime.store, uid, project.id)
  writer.set(ref, { ...fields, projectId: project.id }, { merge: true })
}

/** The statements for these texts. One that was known keeps its wording and its date. */
export function statementsFor(known: Statement[], texts: string[], now: Date): Statement[] {
  return texts.map(
    (text) =>
      known.find((one) => sameWords(one.text, text) && isFactSupported(one.text, [text])) ?? {
        text,
        since: now.toISOString(),
      },
  )
}

export function textsOf(facts: { text: string }[]): string[] {
  return facts.map(({ text }) => text)
}
