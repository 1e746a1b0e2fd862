import type { DeviceState } from "@/models/DeviceState"
import type { Identity } from "@/models/SessionStore"
import type { LocalNotifier } from "../push/LocalNotifier"
import type { PushChannel } from "../push/PushChannel"
import type { Server } from "../server/Server"
import type { PhotoFiles } from "../system/system"

/** What a signed-in owner works with, whether or not a screen is showing. */
export interface Workspace {
  identity: Identity
  state: DeviceState
  server: Server
  push: PushChannel
  notifier: LocalNotifier
  photoFiles: PhotoFiles
}
