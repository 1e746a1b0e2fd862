import { randomBytes } from "node:crypto"
import { FieldValue, type Transaction } from "firebase-admin/firestore"
import type { CheckedInput } from "@domain/operations"
import { projectSchema } from "@domain/project"
import type { Owner } from "@functions/accounts/owner"
import { wakeAgent } from "@functions/agent/wakeAgent"
import { registerSite } from "@functions/figures/sites"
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

async function addProject(
  transaction: Transaction,
  runtime: Runtime,
  { uid, account }: Owner,
  details: Details,
): Promise<string> {
  const projects = runtime.store.collection(uid, "projects")
  const { docs } = await transaction.get(projects)
  // The same details again are a retry after a lost answer.
  const fields = Object.entries({ website: undefined, ...details })
  const same = docs.find((stored) => fields.every(([field, value]) => stored.get(field) === value))
  if (same) return same.id
  const most = account.allowances.projects
  if (docs.length >= most) throw allowanceUsedUp("projects", most)

  const ref = projects.doc()
  const project = projectSchema.parse({
    ...details,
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
  { website, ...details }: Details,
): Promise<string> {
  const ref = runtime.store.doc(uid, "projects", projectId)
  const project = requireRow("projects", await transaction.get(ref))
  transaction.update(ref, { ...details, website: website ?? FieldValue.delete() })
  registerSite(transaction, runtime, uid, { ...project, ...details, website }, false)
  wakeAgent(transaction, runtime, uid, projectId)
  return project.id
}
