import { SECOND_MS } from "@domain/utils/days"
import { markDueJobs } from "@functions/platform/jobs/markDueJobs"
import { runtimeFor } from "@functions/platform/runtime"
import { SECRET_NAMES } from "@functions/platform/settings"
import { EMULATOR_PORTS, INNER_FUNCTIONS_PORT, LOCAL, PORTS, STAND_IN_PORTS } from "../addresses"
import { startDesk } from "../desk/startDesk"
import { devDependencies } from "../functions/dependencies"
import { seedOwner } from "../seed/seedOwner"
import type { ReceivedMail } from "../standIns/mailbox"
import { startEmulators } from "./emulators"
import { startFunctionsFront } from "./functionsFront"
import { keepData, readKeptData, restoreSessions } from "./keptData"
import { startOwnServer } from "./ownServer"
import { requireFreePorts } from "./prerequisites"
import type { Stack } from "./stack"
import { startStandIns } from "./standIns"
import type { WebEntry } from "./web"

const SCHEDULE_MS = 10 * SECOND_MS

interface StackOptions {
  serve: (entry: WebEntry) => Promise<void>
  /** An entry whose functions each run in a process of their own, as they do when deployed. */
  functionsEntry?: string
  /** Without it, the stack seeds its data and forgets it. */
  keep?: { folder: string; fresh?: boolean }
  lanHost?: string
  onMail?: (mail: ReceivedMail) => void
}

/** Starts everything, with kept data or with the seed. It runs until the process ends. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { serve, functionsEntry, keep, lanHost, onMail } = options
  await requireFreePorts([
    ...Object.values({ ...PORTS, ...STAND_IN_PORTS }),
    EMULATOR_PORTS.functions,
  ])
  const kept = keep && !keep.fresh ? await readKeptData(keep.folder) : undefined
  const standIns = await startStandIns(lanHost, onMail, kept?.standIns)
  const { settings } = standIns
  const functions = functionsEntry
    ? { entry: functionsEntry, port: EMULATOR_PORTS.functions, settings }
    : { entry: "dev/functions/index.ts", port: INNER_FUNCTIONS_PORT, settings }
  await Promise.all([
    startEmulators({ functions, importFrom: kept?.emulators, lanHost }),
    !functionsEntry && startFunctionsFront(lanHost),
    serve({ folder: "dev", port: PORTS.app, lanHost }),
    serve({ folder: "dev/site", port: PORTS.site, lanHost }),
    startOwnServer(lanHost),
  ])

  const stack = { ...standIns, runtime: runtimeFor(devDependencies(settings), SECRET_NAMES) }
  await Promise.all([
    kept ? restoreSessions(kept) : seedOwner(stack),
    // The emulator takes seconds to start a function's process.
    fetch(`${LOCAL.functions}/requestCode`, { method: "OPTIONS" }),
  ])
  if (keep) await keepData(keep.folder, standIns)
  // The emulator never fires a scheduled function.
  setInterval(() => markDueJobs(stack.runtime).catch(console.error), SCHEDULE_MS)
  await startDesk(stack, lanHost)
  return stack
}
