import { spawn } from "node:child_process"
import { once } from "node:events"
import { EMULATOR_ENVIRONMENT } from "@dev/addresses"
import { exitAfterChildren, runMain } from "@dev/stack/child"
import { startEmulators } from "@dev/stack/emulators"

/** Runs the command in the arguments while the Auth and Firestore emulators are up. */
runMain(async () => {
  const [command = "", ...args] = process.argv.slice(2)
  // On two cores, Java's optimising compiler takes more time from the tests than it saves them.
  process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1"
  await startEmulators()
  const env = { ...process.env, ...EMULATOR_ENVIRONMENT }
  const [exitCode] = await once(spawn(command, args, { stdio: "inherit", env }), "exit")
  exitAfterChildren(exitCode ?? 1)
})
