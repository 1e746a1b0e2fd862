import { observable, runInAction } from "mobx"
import { getSnapshot } from "mobx-state-tree"
import type { DeviceState } from "@/models/DeviceState"
import type { Identity } from "@/models/SessionStore"
import { type Stop, stopAll } from "@/utils/stop"
import { ListCache } from "../lists/ListCache"
import { persistLists } from "../lists/persistLists"
import type { Connection } from "../server/connection"
import { Server } from "../server/Server"
import type { Services } from "../services"
import { persistStores } from "../storage/persistStores"
import { ScopedStorage } from "../storage/ScopedStorage"
import { announceLocally } from "./announceLocally"
import { discardObsoleteEdits } from "./discardObsoleteEdits"
import { sendTicks } from "./sendTicks"
import { syncDevice } from "./syncDevice"
import type { Workspace } from "./workspace"

const BACKGROUND_TASKS = [sendTicks, discardObsoleteEdits, syncDevice, announceLocally]

interface OpenWorkspace extends Workspace {
  connection: Connection
  close: Stop
}

/** What is saved belongs to one user of one server. */
function storageOf({ serverUrl, userId }: Identity): ScopedStorage {
  return new ScopedStorage().within(serverUrl).within(userId)
}

function isSameOwner(one: Identity, other: Identity): boolean {
  return one.serverUrl === other.serverUrl && one.userId === other.userId
}

/** Opens the workspace on sign-in, and closes it when the session expires or the owner leaves. */
export class Sessions {
  private readonly open = observable.box<OpenWorkspace | undefined>(undefined, { deep: false })

  constructor(
    private readonly services: Services,
    private readonly state: DeviceState,
  ) {}

  get workspace(): Workspace | undefined {
    return this.open.get()
  }

  /** Goes on from the saved session, without waiting for any server. */
  async resume(): Promise<void> {
    const { identity, expired } = getSnapshot(this.state.session)
    if (identity && !expired) await this.enter(identity)
  }

  async enter(identity: Identity): Promise<void> {
    const { state, services } = this
    const { review, ticks, edits, outbox, notifications } = state
    if (!isSameOwner(state.session.identity ?? identity, identity)) {
      // The owner whose session expired never signed out, so their drafts are still announced here.
      review.askToOpen(undefined)
      await services.notifier.reset()
    }

    const storage = storageOf(identity)
    const cache = new ListCache()
    const saving = await Promise.all([
      persistStores(storage, { round: review, ticks, edits, outbox, notifications }),
      persistLists(cache, storage.within("lists")),
    ])
    outbox.failInterrupted()

    const service = identity.mode === "hosted" ? services.hosted : services.ownServer
    const connection = service.connect(identity)
    const server = new Server(connection, cache, services.watchNetwork, () => this.expire())
    const workspace = { identity, state, server, push: services.push, notifier: services.notifier }
    const tasks = BACKGROUND_TASKS.map((begin) => begin(workspace))
    const close = stopAll(...tasks, ...saving, () => server.close())
    runInAction(() => {
      state.session.begin(identity)
      this.open.set({ ...workspace, connection, close })
    })
  }

  async signOut(): Promise<void> {
    const open = this.open.get()
    if (!open) return
    const { deviceId } = this.state.notifications
    if (deviceId && open.server.online) await open.connection.removeDevice(deviceId)
    this.leave(() => this.state.session.end())
    await Promise.all([
      storageOf(open.identity).wipe(),
      open.connection.signOut(),
      open.notifier.reset(),
    ])
  }

  /** Keeps what is saved, for when the same owner signs in again. */
  private expire(): void {
    this.leave(() => this.state.session.expire())
  }

  private leave(updateSession: () => void): void {
    runInAction(() => {
      this.open.get()?.close()
      this.state.review.offerNext(false)
      this.state.toast.clear()
      updateSession()
      this.open.set(undefined)
    })
  }
}
