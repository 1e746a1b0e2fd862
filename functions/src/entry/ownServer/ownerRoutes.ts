import { type Request, Router } from "express"
import type { DocumentReference } from "firebase-admin/firestore"
import * as z from "zod"
import { notificationPrefSchema } from "@domain/device"
import { type ListName, type ListParams, LISTS } from "@domain/lists"
import { OPERATIONS } from "@domain/operations"
import { parseOrRefuse } from "@domain/refusal"
import { tickSchema } from "@domain/task"
import { idSchema } from "@domain/values"
import { readChanges } from "@functions/accounts/changeVersions"
import { type Caller, requireOwner } from "@functions/accounts/owner"
import { readAccessToken } from "@functions/accounts/sessions/accessTokens"
import type { Session } from "@functions/accounts/sessions/sessions"
import { callerAddress } from "@functions/platform/http/callerAddress"
import type { Runtime, ServerDependencies } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { runOperation } from "../dispatch/runOperation"
import { jsonBody, notFound } from "./middleware"

const documentParamsSchema = z.object({ id: idSchema })

function isNameIn<Table extends object>(table: Table, name: PropertyKey): name is keyof Table {
  return Object.hasOwn(table, name)
}

/** What a hosted client does through Firestore and the callables, for an access token's bearer. */
export function ownerRoutes(dependencies: ServerDependencies, runtime: Runtime): Router {
  const { store } = runtime
  const routes = Router()

  async function bearerOf(request: Request): Promise<Caller & Session> {
    const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1] ?? ""
    return { ...(await readAccessToken(runtime, token)), address: callerAddress(request) }
  }

  async function ownDocument(
    request: Request,
    collection: "tasks" | "devices",
  ): Promise<{ ref: DocumentReference; sessionId?: string }> {
    const { uid, sessionId } = await requireOwner(runtime, await bearerOf(request))
    const { id } = parseOrRefuse(documentParamsSchema, request.params)
    return { ref: store.doc(uid, collection, id), sessionId }
  }

  routes.get("/changes", async (request, response) => {
    response.json(await readChanges(runtime, await bearerOf(request)))
  })

  routes.get("/lists/:name", async (request, response) => {
    const { uid } = await requireOwner(runtime, await bearerOf(request))
    const { name } = request.params
    if (!isNameIn(LISTS, name)) throw notFound("list")
    const params = parseOrRefuse<ListParams<ListName>>(LISTS[name].params, request.query)
    response.json({ rows: await store.list(uid, name, params) })
  })

  routes.patch("/tasks/:id", async (request, response) => {
    const { ref: task } = await ownDocument(request, "tasks")
    const { done, doneAt } = parseOrRefuse(tickSchema, jsonBody(request))
    const tick = { done, doneAt: doneAt && new Date(doneAt).toISOString() }
    if (!(await tryConditionalWrite(task.update(tick)))) throw notFound("task")
    response.json({})
  })

  routes.put("/devices/:id", async (request, response) => {
    const { ref: device, sessionId } = await ownDocument(request, "devices")
    await device.set({ ...parseOrRefuse(notificationPrefSchema, jsonBody(request)), sessionId })
    response.json({})
  })

  routes.delete("/devices/:id", async (request, response) => {
    const { ref: device } = await ownDocument(request, "devices")
    await device.delete()
    response.json({})
  })

  routes.post("/operations/:name", async (request, response) => {
    const bearer = await bearerOf(request)
    const { name } = request.params
    // verifyCode answers with a Firebase token, which no sign-out here could revoke.
    if (!isNameIn(OPERATIONS, name) || name === "verifyCode") throw notFound("operation")

    response.json(await runOperation(dependencies, name, bearer, jsonBody(request)))
  })

  return routes
}
