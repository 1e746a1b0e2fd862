import { observable, runInAction } from "mobx"
import { getSnapshot } from "mobx-state-tree"
import type { DeviceState } from "@/models/DeviceState"
import { keepSaved } from "@/models/keepSaved"
import { stopAll, type Stop } from "@/utils/stop"
import { ListCache } from "../lists/ListCache"
import { mirrorLists } from "../lists/mirrorLists"
import type { Connection, Identity } from "../server/connection"
import { Server } from "../server/Server"
import type { Services } from "../services"
import { Shelf } from "../storage/Shelf"
import { announceLocally } from "./announceLocally"
import { retireEdits } from "./retireEdits"
import { sendTicks } from "./sendTicks"
import { syncDevice } from "./syncDevice"
import type { Workspace } from "./workspace"

const CHORES = [sendTicks, retireEdits, syncDevice, announceLocally]

interface OpenWorkspace extends Workspace {
  connection: Connection
  close: Stop
}

/** What is saved belongs to one user of one server. */
function shelfOf({ serverUrl, userId }: Identity): Shelf {
  return new Shelf().within(serverUrl).within(userId)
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
    const { round, ticks, edits, outbox, notifications } = state
    if (!isSameOwner(state.session.identity ?? identity, identity)) {
      // The owner whose session expired never signed out, so their drafts are still announced here.
      round.askToOpen(undefined)
      await services.push.unregister()
    }

    const shelf = shelfOf(identity)
    const cache = new ListCache()
    const saving = await Promise.all([
      keepSaved(shelf, { round, ticks, edits, outbox, notifications }),
      mirrorLists(cache, shelf.within("lists")),
    ])
    outbox.failInterrupted()

    const service = identity.mode === "hosted" ? services.hosted : services.ownServer
    const connection = service.connect(identity)
    const server = new Server(connection, cache, services.watchNetwork, () => this.expire())
    const workspace = { identity, state, server, push: services.push }
    const chores = CHORES.map((begin) => begin(workspace))
    const close = stopAll(...chores, ...saving, () => server.close())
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
      shelfOf(open.identity).wipe(),
      open.connection.signOut(),
      open.push.unregister(),
    ])
  }

  /** Keeps what is saved, for when the same owner signs in again. */
  private expire(): void {
    this.leave(() => this.state.session.expire())
  }

  private leave(noteWhy: () => void): void {
    runInAction(() => {
      this.open.get()?.close()
      this.state.round.offerNext(false)
      this.state.toast.clear()
      noteWhy()
      this.open.set(undefined)
    })
  }
}
