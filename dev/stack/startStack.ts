import { SECOND_MS } from "@domain/utils/days"
import { markDueJobs } from "@functions/platform/jobs/markDueJobs"
import { runtimeFor } from "@functions/platform/runtime"
import { SECRET_NAMES } from "@functions/platform/settings"
import { LOCAL, PORTS } from "../addresses"
import { startDesk } from "../desk/startDesk"
import { devDependencies } from "../functions/dependencies"
import { seedOwner } from "../seed/seedOwner"
import type { ReceivedMail } from "../standIns/mailbox"
import { startEmulators } from "./emulators"
import { startOwnServer } from "./ownServer"
import { requireFreePorts } from "./prerequisites"
import type { Stack } from "./stack"
import { startStandIns } from "./standIns"
import type { WebEntry } from "./web"

const SCHEDULE_MS = 10 * SECOND_MS
/** The emulator takes seconds to start a function. These are the first that a person meets. */
const FIRST_CALLED = ["requestCode", "verifyCode", "describeServer", "approveDraft"]

interface StackOptions {
  serve: (entry: WebEntry) => Promise<void>
  functionsEntry?: string
  lanHost?: string
  onMail?: (mail: ReceivedMail) => void
}

/** Starts and seeds everything. It runs until the process ends. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { serve, functionsEntry: entry = "dev/functions/index.ts", lanHost, onMail } = options
  await requireFreePorts(Object.values(PORTS))
  const standIns = await startStandIns(lanHost, onMail)
  const { settings } = standIns
  await Promise.all([
    startEmulators({ functions: { entry, settings }, lanHost }),
    serve({ folder: "dev", port: PORTS.app, lanHost }),
    serve({ folder: "dev/site", port: PORTS.site, lanHost }),
    startOwnServer(lanHost),
  ])

  const stack = { ...standIns, runtime: runtimeFor(devDependencies(settings), SECRET_NAMES) }
  await Promise.all([
    seedOwner(stack),
    ...FIRST_CALLED.map((name) => fetch(`${LOCAL.functions}/${name}`, { method: "OPTIONS" })),
  ])
  // The emulator never fires a scheduled function.
  setInterval(() => markDueJobs(stack.runtime).catch(console.error), SCHEDULE_MS)
  await startDesk(stack, lanHost)
  return stack
}
