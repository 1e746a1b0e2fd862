import { observable, runInAction } from "mobx"
import { getSnapshot } from "mobx-state-tree"
import type { DeviceState } from "@/models/DeviceState"
import type { Identity } from "@/models/SessionStore"
import { type Stop, stopAll } from "@/utils/stop"
import { ListCache } from "../lists/ListCache"
import { restoreLists, saveLists } from "../lists/persistLists"
import type { Connection } from "../server/connection"
import { sessionEndOf } from "../server/outcome"
import { pendingConnection } from "../server/pendingConnection"
import { Server } from "../server/Server"
import type { Services } from "../services"
import { persistStores } from "../storage/persistStores"
import { ScopedStorage } from "../storage/ScopedStorage"
import { discardObsoleteEdits } from "./discardObsoleteEdits"
import { runNotifications } from "./notifications"
import { sendTicks } from "./sendTicks"
import { syncDevice } from "./syncDevice"
import { warnOfProblems } from "./warnOfProblems"
import type { Workspace } from "./workspace"

const BACKGROUND_TASKS = [
  sendTicks,
  discardObsoleteEdits,
  syncDevice,
  runNotifications,
  warnOfProblems,
]

interface OpenWorkspace extends Workspace {
  connection: Connection
  goLive: () => Promise<void>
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

  /** Restores as much of the saved session as the first screen needs. `goLive` does the rest. */
  async resume(): Promise<void> {
    const { identity, expired } = getSnapshot(this.state.session)
    if (identity && !expired) await this.restore(identity)
    if (identity && expired) void this.wipeIfDeleted(identity)
  }

  /** Restores the other lists, connects and starts the background tasks, once for each session. */
  async goLive(): Promise<void> {
    await this.open.get()?.goLive()
  }

  async enter(identity: Identity): Promise<void> {
    await this.restore(identity)
    await this.goLive()
  }

  async signOut(): Promise<void> {
    const open = this.open.get()
    if (open) await this.wipe(open.identity, open.connection, { accountDeleted: false })
  }

  private async restore(identity: Identity): Promise<void> {
    const { state, services } = this
    const { review, ticks, edits, outbox, notifications, forms, photos, handOvers } = state
    if (!isSameOwner(state.session.identity ?? identity, identity)) {
      // The owner whose session expired never signed out, so their drafts are still announced here.
      review.askToOpen(undefined)
      await services.notifier.reset()
    }

    const storage = storageOf(identity)
    const cache = new ListCache()
    const savedLists = storage.within("lists")
    const [stopSaving] = await Promise.all([
      persistStores(storage, {
        round: review,
        ticks,
        edits,
        outbox,
        notifications,
        forms,
        photos,
        handOvers,
      }),
      restoreLists(cache, savedLists, "firstScreen"),
    ])
    outbox.failInterrupted()

    let release: () => void
    const restored = new Promise<void>((resolve) => (release = resolve)).then(() =>
      restoreLists(cache, savedLists, "others"),
    )
    const connection = pendingConnection(restored.then(() => this.connect(identity)))
    const server = new Server(connection, cache, services.watchNetwork, (end) =>
      end === "deleted"
        ? void this.wipe(identity, connection, { accountDeleted: true })
        : this.expire(),
    )
    const { push, notifier, system } = services
    const workspace = { identity, state, server, push, notifier, photoFiles: system.photoFiles }

    let closed = false
    let tasks: Stop[] = []
    const live = restored.then(() => {
      if (closed) return
      tasks = [saveLists(cache, savedLists), ...BACKGROUND_TASKS.map((begin) => begin(workspace))]
    })
    function goLive(): Promise<void> {
      release()
      return live
    }
    function close(): void {
      closed = true
      stopAll(...tasks, stopSaving)()
      server.close()
      // Signing out needs the connection.
      release()
    }
    runInAction(() => {
      state.session.begin(identity)
      this.open.set({ ...workspace, connection, goLive, close })
    })
  }

  private connect(identity: Identity): Connection {
    const { hosted, ownServer } = this.services
    return (identity.mode === "hosted" ? hosted : ownServer).connect(identity)
  }

  /** An expired session keeps what is saved, and its account may have been deleted since. */
  private async wipeIfDeleted(identity: Identity): Promise<void> {
    const connection = this.connect(identity)
    if (sessionEndOf(await connection.call("describeServer", {})) !== "deleted") return
    if (this.workspace) await storageOf(identity).wipe()
    else await this.wipe(identity, connection, { accountDeleted: true })
  }

  private async wipe(
    identity: Identity,
    connection: Connection,
    why: { accountDeleted: boolean },
  ): Promise<void> {
    const { notifier, system } = this.services
    const { deviceId } = this.state.notifications
    this.leave(() => this.state.session.end(why))
    await Promise.all([
      storageOf(identity).wipe(),
      system.photoFiles.clear(),
      connection.signOut(deviceId),
      notifier.reset(),
    ])
  }

  /** Keeps what is saved, for when the same owner signs in again. */
  private expire(): void {
    this.leave(() => this.state.session.expire())
    // They could no longer follow a stop or an edit, and the phone may be a lost one.
    void this.services.notifier.setReminders([])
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
