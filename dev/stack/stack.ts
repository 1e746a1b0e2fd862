import type { Runtime } from "@functions/platform/runtime"
import type { StandIns } from "./standIns"

/** The running stand-ins, and a way into the emulators for the seed and the desk. */
export interface Stack extends StandIns {
  runtime: Runtime
}
