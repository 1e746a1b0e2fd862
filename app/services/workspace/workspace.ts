import type { DeviceState } from "@/models/DeviceState"
import type { PushChannel } from "../push/PushChannel"
import type { Identity } from "../server/connection"
import type { Server } from "../server/Server"

/** What a signed-in owner works with, whether or not a screen is showing. */
export interface Workspace {
  identity: Identity
  state: DeviceState
  server: Server
  push: PushChannel
}
