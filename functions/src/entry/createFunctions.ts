import { onDocumentWritten } from "firebase-functions/firestore"
import { type HttpsFunction, type HttpsOptions, onCall, onRequest } from "firebase-functions/https"
import { onSchedule } from "firebase-functions/scheduler"
import { FUNCTIONS_REGION, OPERATION_NAMES, type OperationName } from "@domain/operations"
import { runtimeFor, type ServerDependencies } from "@functions/platform/runtime"
import type { SecretName } from "@functions/platform/settings"
import { OPERATION_SECRETS } from "./dispatch/handlers"
import { type Resources, type Trigger, TRIGGERS } from "./triggers"

interface FunctionsHost extends ServerDependencies {
  /** Which of a function's secrets the platform is to supply. */
  bindSecrets: (names: SecretName[]) => string[]
  /** Production awaits a trigger's work. The dev entry doesn't, so that triggers run side by side. */
  awaitTrigger: (work: Promise<void>) => Promise<void>
  /** Leaves out the trigger that only the own-server API needs. Settings can't be read at deploy. */
  ownServerOff: Resources["omit"]
}

type HttpHandler = (...exchange: Parameters<HttpsFunction>) => unknown

/** A picture of 50 megapixels takes 200 MB once it is decoded. */
const DECODES_PICTURES = { memory: "2GiB" } as const

/** Every Cloud Function of Nodpost, by name. */
export function createFunctions(host: FunctionsHost): Record<string, unknown> {
  const ownServerSecrets = [...new Set(Object.values(OPERATION_SECRETS).flat())]
  return {
    ...Object.fromEntries(OPERATION_NAMES.map((name) => [name, createCallable(host, name)])),
    ...Object.fromEntries(
      Object.entries(TRIGGERS).map(([name, trigger]) => [name, createTrigger(host, trigger)]),
    ),
    noteChange: createTrigger(host, {
      ...TRIGGERS.noteChange,
      resources: { omit: host.ownServerOff },
    }),
    schedule: onSchedule(
      { ...options(host), maxInstances: 1, schedule: "every 1 minutes" },
      async () => (await import("@functions/platform/jobs/markDueJobs")).markDueJobs(host),
    ),
    api: createHttpFunction({ ...options(host, ownServerSecrets), ...DECODES_PICTURES }, async () =>
      (await import("./ownServer/createApi")).createApi(host),
    ),
    picture: createHttpFunction(options(host), async () =>
      (await import("@functions/pictures/createPictureHandler")).createPictureHandler(
        runtimeFor(host),
      ),
    ),
    visit: createHttpFunction(options(host), async () =>
      (await import("./createVisitHandler")).createVisitHandler(runtimeFor(host)),
    ),
  }
}

function options(
  host: FunctionsHost,
  secrets: SecretName[] = [],
): { region: string; maxInstances: number; memory: "512MiB"; secrets: string[] } {
  return {
    region: FUNCTIONS_REGION,
    maxInstances: 10,
    memory: "512MiB",
    secrets: host.bindSecrets(secrets),
  }
}

function createCallable(host: FunctionsHost, name: OperationName): HttpsFunction {
  const resources = name === "addPicture" ? DECODES_PICTURES : {}
  return onCall({ ...options(host, OPERATION_SECRETS[name]), ...resources }, async (request) =>
    (await import("./answerCallable")).answerCallable(host, name, request),
  )
}

function createTrigger(
  host: FunctionsHost,
  { document, secrets, resources, handle }: Trigger,
): unknown {
  const runtime = runtimeFor(host, secrets)
  return onDocumentWritten(
    { ...options(host, secrets), ...resources, document, retry: true },
    ({ data, params }) =>
      data &&
      host.awaitTrigger(handle(runtime, { before: data.before, after: data.after, params })),
  )
}

function createHttpFunction(
  httpsOptions: HttpsOptions,
  load: () => Promise<HttpHandler>,
): HttpsFunction {
  let handler: Promise<HttpHandler> | undefined
  return onRequest(httpsOptions, async (request, response) => {
    const handle = await (handler ??= load())
    await handle(request, response)
  })
}
