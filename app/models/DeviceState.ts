import { type Instance, types } from "mobx-state-tree"
import { EditStore } from "./EditStore"
import { FormStore } from "./FormStore"
import { HandOverStore } from "./HandOverStore"
import { LanguageStore } from "./LanguageStore"
import { NotificationStore } from "./NotificationStore"
import { Outbox } from "./Outbox"
import { PhotoStore } from "./PhotoStore"
import { ReviewStore } from "./ReviewStore"
import { SessionStore } from "./SessionStore"
import { TickQueue } from "./TickQueue"
import { ToastStore } from "./ToastStore"

/** All that the device owns. What the server owns is in the list cache. */
export const DeviceStateModel = types.model("DeviceState", {
  session: types.optional(SessionStore, {}),
  language: types.optional(LanguageStore, {}),
  toast: types.optional(ToastStore, {}),
  review: types.optional(ReviewStore, {}),
  ticks: types.optional(TickQueue, {}),
  edits: types.optional(EditStore, {}),
  outbox: types.optional(Outbox, {}),
  forms: types.optional(FormStore, {}),
  photos: types.optional(PhotoStore, {}),
  handOvers: types.optional(HandOverStore, {}),
  notifications: types.optional(NotificationStore, {}),
})
export type DeviceState = Instance<typeof DeviceStateModel>
