import { randomBytes } from "node:crypto"
import { FieldValue, type Transaction } from "firebase-admin/firestore"
import { isOnWebsite } from "@domain/linkTag"
import type { CheckedInput } from "@domain/operations"
import { type Project, projectSchema } from "@domain/project"
import { Refusal } from "@domain/refusal"
import type { Owner } from "@functions/accounts/owner"
import { guessRegion, holidaysOf, type Region } from "@functions/agent/calendar/regions"
import { updateFactRecord } from "@functions/agent/facts/factRecord"
import { memoryRef } from "@functions/agent/run/memory"
import { wakeAgent } from "@functions/agent/wakeAgent"
import { noteWebsiteChange, registerSite } from "@functions/figures/sites"
import { allowanceUsedUp } from "@functions/platform/limits/allowances"
import type { Runtime } from "@functions/platform/runtime"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

type Details = Omit<CheckedInput<"saveProject">, "projectId">

export const saveProject: Handler<"saveProject"> = (runtime, owner, { projectId, ...details }) =>
  runtime.store.db.runTransaction(async (transaction) => ({
    projectId: projectId
      ? await editProject(transaction, runtime, owner, projectId, details)
      : await addProject(transaction, runtime, owner, details),
  }))

/** A region belongs to its country, so a new country ends it. Both must have known holidays. */
async function regionAfter(details: Details, current: Region): Promise<Region> {
  const { country = current.country } = details
  const { region = country === current.country ? current.region : undefined } = details
  if (!details.country && !details.region) return { country, region: region || undefined }

  const known = await holidaysOf()
  const refuse = (field: string): Refusal =>
    new Refusal(`No holidays are known for this ${field}`, { reason: "invalid", field })
  if (!country || !Object.hasOwn(known.getCountries(), country)) throw refuse("country")
  if (region && !Object.hasOwn(known.getStates(country) ?? {}, region)) throw refuse("region")
  return { country, region: region || undefined }
}

async function addProject(
  transaction: Transaction,
  runtime: Runtime,
  { uid, account }: Owner,
  details: Details,
): Promise<string> {
  const projects = runtime.store.collection(uid, "projects")
  const { docs } = await transaction.get(projects)
  const place = await regionAfter(details, await guessRegion(details.timeZone))
  // The same details again are a retry after a lost answer.
  const fields = Object.entries({ website: undefined, ...details, ...place })
  const same = docs.find((stored) => fields.every(([field, value]) => stored.get(field) === value))
  if (same) return same.id
  const most = account.allowances.projects
  if (docs.length >= most) throw allowanceUsedUp("projects", most)

  const ref = projects.doc()
  const project = projectSchema.parse({
    ...details,
    ...place,
    id: ref.id,
    channelIds: [],
    active: true,
    siteKey: randomBytes(10).toString("hex"),
    createdAt: runtime.now().toISOString(),
  })
  transaction.create(ref, project)
  registerSite(transaction, runtime, uid, project, true)
  return project.id
}

async function editProject(
  transaction: Transaction,
  runtime: Runtime,
  { uid }: Owner,
  projectId: string,
  details: Details,
): Promise<string> {
  const ref = runtime.store.doc(uid, "projects", projectId)
  const project = requireRow("projects", await transaction.get(ref))
  const { website } = details
  const { country, region } = await regionAfter(details, project)
  transaction.update(ref, {
    ...details,
    country,
    region: region ?? FieldValue.delete(),
    website: website ?? FieldValue.delete(),
  })
  if (website !== project.website) forgetWebsite(transaction, runtime, uid, project, website)
  registerSite(transaction, runtime, uid, { ...project, ...details, website }, false)
  wakeAgent(transaction, runtime, uid, projectId)
  return project.id
}

/** What the earlier website stated, showed and reported says nothing about the next. */
function forgetWebsite(
  transaction: Transaction,
  runtime: Runtime,
  uid: string,
  project: Project,
  next: string | undefined,
): void {
  const { id: projectId, website } = project
  transaction.update(runtime.store.doc(uid, "projects", projectId), {
    "agent.websiteUnreadable": false,
  })
  noteWebsiteChange(transaction, runtime, uid, project, next)
  if (website && next && isOnWebsite(new URL(next), website)) return
  updateFactRecord(transaction, { runtime, uid, project }, { passages: [] })
  transaction.set(
    memoryRef(runtime.store, uid, projectId),
    { projectId, pictures: [] },
    { merge: true },
  )
}
