import { mkdir, rm, symlink, writeFile } from "node:fs/promises"
import path from "node:path"
import { context } from "esbuild"
import { functionsBundle } from "../../scripts/functionsBundle"
import { EMULATOR_PORTS, FIRESTORE_SOCKET_PORT, LOOPBACK, PROJECT_ID } from "../addresses"
import { bindHost } from "../standIns/listen"
import { startChild } from "./child"
import { ROOT } from "./folders"
import { requireFreePorts, requirePrograms } from "./prerequisites"

/** Not in `.cache`: the emulator reloads no functions whose path has a hidden folder. */
const FOLDER = path.join(ROOT, "dev/stack/dist")
const OPEN_TO_PHONES = ["auth", "firestore", "functions"]

/** These keep the CLI from calling out, and its memory within bounds. */
const CLI_ENVIRONMENT = {
  XDG_CONFIG_HOME: FOLDER,
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
  METADATA_SERVER_DETECTION: "none",
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  FUNCTIONS_DISCOVERY_TIMEOUT: "120",
  FUNCTIONS_EMULATOR_PARALLEL: "4",
}

interface EmulatorOptions {
  /** Without it, only Auth and Firestore start. */
  functions?: { entry: string; port: number; settings: Record<string, string | undefined> }
  /** The folder of an earlier export to start from. */
  importFrom?: string
  lanHost?: string
}

async function writeJson(file: string, content: object): Promise<void> {
  await mkdir(path.dirname(path.join(FOLDER, file)), { recursive: true })
  await writeFile(path.join(FOLDER, file), JSON.stringify(content))
}

/** Bundles the functions now and after every edit. The emulator reloads them by itself. */
async function bundleFunctions(entry: string): Promise<void> {
  await writeJson("functions/package.json", {
    main: "index.js",
    dependencies: { "firebase-admin": "*", "firebase-functions": "*" },
  })
  const bundler = await context(
    functionsBundle(path.join(ROOT, entry), path.join(FOLDER, "functions")),
  )
  await bundler.rebuild()
  await bundler.watch()
}

export async function startEmulators({
  functions,
  importFrom,
  lanHost,
}: EmulatorOptions = {}): Promise<void> {
  requirePrograms()
  const ports = { ...EMULATOR_PORTS, ...(functions && { functions: functions.port }) }
  await requireFreePorts([...Object.values(ports), FIRESTORE_SOCKET_PORT])
  await rm(FOLDER, { recursive: true, force: true })

  const places = Object.entries(ports).map(([name, port]) => {
    const host = OPEN_TO_PHONES.includes(name) ? bindHost({ lanHost }) : LOOPBACK
    return [name, { host, port }]
  })
  await writeJson("firebase.json", {
    firestore: { rules: "firestore.rules" },
    functions: functions && { source: "functions", runtime: "nodejs22" },
    emulators: { ...Object.fromEntries(places), ui: { enabled: false }, singleProjectMode: false },
  })
  await writeJson("configstore/firebase-tools.json", { motd: { fetched: Date.now() } })
  // The CLI takes no path outside its folder.
  await symlink(path.join(ROOT, "firestore.rules"), path.join(FOLDER, "firestore.rules"))
  if (functions) await bundleFunctions(functions.entry)

  const only = functions ? "auth,firestore,functions" : "auth,firestore"
  const imported = importFrom ? ["--import", importFrom] : []
  await startChild(
    "firebase",
    ["emulators:start", "--only", only, "--project", PROJECT_ID, ...imported],
    {
      cwd: FOLDER,
      env: { ...CLI_ENVIRONMENT, ...functions?.settings },
      readyOn: /All emulators ready/,
      show: /^(⚠(?!.*(drop support|override detected|requested "node" version))|>(?!.*"severity":"DEBUG"))/,
    },
  )
}
