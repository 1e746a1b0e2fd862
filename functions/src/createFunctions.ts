import { onDocumentWritten } from "firebase-functions/firestore"
import { HttpsError, onCall, onRequest, type HttpsFunction } from "firebase-functions/https"
import { onSchedule } from "firebase-functions/scheduler"
import { FUNCTIONS_REGION, OPERATION_NAMES, type OperationName } from "@domain/operations"
import { Refusal, REFUSAL_CODES } from "@domain/refusal"
import { markDueJobs } from "./jobs/markDueJobs"
import { OPERATION_SECRETS } from "./operations/handlers"
import { perform } from "./operations/perform"
import { callerAddress } from "./runtime/callerAddress"
import { runtimeFor, type Surroundings } from "./runtime/runtime"
import type { SecretName } from "./runtime/settings"
import { TRIGGERS, type Trigger } from "./triggers"

interface Host extends Surroundings {
  /** Which of a function's secrets the platform is to supply. */
  bindSecrets: (names: SecretName[]) => string[]
  /** Sees a trigger's work through. */
  carry: (work: Promise<void>) => Promise<void>
}

type HttpHandler = (...exchange: Parameters<HttpsFunction>) => unknown

/** Every Cloud Function of Nodpost, by name. */
export function createFunctions(host: Host): Record<string, unknown> {
  const ownServerSecrets = [...new Set(Object.values(OPERATION_SECRETS).flat())]
  return {
    ...Object.fromEntries(OPERATION_NAMES.map((name) => [name, callable(host, name)])),
    ...Object.fromEntries(
      Object.entries(TRIGGERS).map(([name, trigger]) => [name, triggered(host, trigger)]),
    ),
    schedule: onSchedule({ ...options(host), maxInstances: 1, schedule: "every 1 minutes" }, () =>
      markDueJobs(host),
    ),
    api: served(host, ownServerSecrets, async () =>
      (await import("./ownServer/createApi")).createApi(host),
    ),
    visit: served(host, [], async () =>
      (await import("./figures/createVisitHandler")).createVisitHandler(runtimeFor(host)),
    ),
  }
}

function options(
  host: Host,
  secrets: SecretName[] = [],
): { region: string; maxInstances: number; memory: "512MiB"; secrets: string[] } {
  return {
    region: FUNCTIONS_REGION,
    maxInstances: 10,
    memory: "512MiB",
    secrets: host.bindSecrets(secrets),
  }
}

function callable(host: Host, name: OperationName): HttpsFunction {
  return onCall(options(host, OPERATION_SECRETS[name]), async ({ auth, data, rawRequest }) => {
    // A client can link a password to its Auth user. Only a sign-in with a mailed code counts.
    const uid = auth?.token.firebase?.sign_in_provider === "custom" ? auth.uid : undefined
    try {
      return await perform(host, name, { uid, address: callerAddress(rawRequest) }, data)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      throw new HttpsError(REFUSAL_CODES[error.details.reason], error.message, error.details)
    }
  })
}

function triggered(host: Host, { document, secrets, resources, react }: Trigger): unknown {
  const runtime = runtimeFor(host, secrets)
  return onDocumentWritten(
    { ...options(host, secrets), ...resources, document, retry: true },
    ({ data, params }) =>
      data && host.carry(react(runtime, { before: data.before, after: data.after, params })),
  )
}

function served(
  host: Host,
  secrets: SecretName[],
  load: () => Promise<HttpHandler>,
): HttpsFunction {
  let handler: Promise<HttpHandler> | undefined
  return onRequest(options(host, secrets), async (request, response) => {
    const handle = await (handler ??= load())
    await handle(request, response)
  })
}
