import { randomUUID } from "node:crypto"
import { deleteApp, initializeApp } from "firebase-admin/app"
import type {
  CollectionReference,
  DocumentSnapshot,
  QueryDocumentSnapshot,
} from "firebase-admin/firestore"
import type { CollectionName } from "@domain/collections"
import type { OperationName } from "@domain/operations"
import type { QueryShape } from "@domain/utils/query"
import { runOperation } from "@functions/entry/dispatch/runOperation"
import { LANES, type Trigger, TRIGGERS } from "@functions/entry/triggers"
import { markDueJobs } from "@functions/platform/jobs/markDueJobs"
import { CURRENT_FORMAT } from "@functions/platform/migrations/upgradeAccount"
import {
  type AddressPolicy,
  runtimeFor,
  type ServerDependencies,
} from "@functions/platform/runtime"
import { SECRET_NAMES, type SettingName } from "@functions/platform/settings"
import { Store } from "@functions/platform/store/store"
import { anAccount, NOW } from "../../support/rows"
import { missingIndex } from "./indexes"

type TriggerName = keyof typeof TRIGGERS

/** Tests reach the servers that they start, and nothing else: no name resolves. */
const LOOPBACK_ONLY: AddressPolicy = {
  permits: ({ range }) => range === "loopback",
  lookup: (hostname, _options, answer) =>
    answer(Object.assign(new Error(`${hostname} is unknown`), { code: "ENOTFOUND" }), ""),
}

class IndexCheckingStore extends Store {
  override query<Fields>(collection: CollectionReference<Fields>, shape: QueryShape) {
    const missing = missingIndex(collection.id, shape)
    if (missing) throw new Error(`firestore.indexes.json lacks ${missing}`)
    return super.query(collection, shape)
  }
}

/**
 * The server's code in this process, on an empty project of the emulators, with a clock that the
 * test moves. Triggers fire when the test calls `settle`.
 */
export class World {
  readonly app = initializeApp({ projectId: `demo-${randomUUID().slice(0, 18)}` }, randomUUID())
  readonly store = new IndexCheckingStore(this.app)
  settings: Partial<Record<SettingName, string>> = { SERVER_SECRET: randomUUID() }
  time = new Date(NOW)
  readonly dependencies: ServerDependencies = {
    app: this.app,
    store: this.store,
    readSetting: (name) => this.settings[name],
    addresses: LOOPBACK_ONLY,
    now: () => this.time,
    functionsUrl: "https://functions.example",
    apiUrl: "https://own.example",
  }
  readonly runtime = runtimeFor(this.dependencies, SECRET_NAMES)
  /** Wraps each run of a function, under the name of its operation, trigger or job. */
  around = <Result>(_name: string, run: () => Promise<Result>) => run()
  private readonly delivered = new Map<string, DocumentSnapshot>()

  advance(milliseconds: number) {
    this.time = new Date(this.time.getTime() + milliseconds)
  }

  async addOwner(uid = "owner", fields = {}) {
    await this.store
      .account(uid)
      .set(anAccount({ id: uid, format: CURRENT_FORMAT, email: `${uid}@example.com`, ...fields }))
    return uid
  }

  async put(uid: string, name: CollectionName, ...rows: { id: string }[]) {
    const batch = this.store.db.batch()
    for (const row of rows) batch.set(this.store.doc(uid, name, row.id), row)
    await batch.commit()
  }

  call<Name extends OperationName>(uid: string | undefined, name: Name, input: unknown = {}) {
    return this.around(name, () =>
      runOperation(this.dependencies, name, { uid, address: "127.0.0.1" }, input),
    )
  }

  /**
   * Fires a trigger for each document written since it last fired; returns how many there were.
   * "runJob" stands for all the lanes.
   */
  async fire(name: Exclude<TriggerName, "noteChange"> | "runJob") {
    const triggers: Trigger[] = name === "runJob" ? Object.values(LANES) : [TRIGGERS[name]]
    const group = triggers[0]!.document.split("/").at(-2)!
    const { docs } = await this.store.db.collectionGroup(group).get()
    let fired = 0
    for (const trigger of triggers) fired += await this.deliver(name, trigger, docs)
    return fired
  }

  private async deliver(
    name: string,
    { document, secrets, handle }: Trigger,
    docs: QueryDocumentSnapshot[],
  ) {
    const pattern = document.split("/")
    const matches = new RegExp(`^${document.replace(/{\w+}/g, "[^/]+")}$`)
    const written = docs.filter(
      ({ ref: { path }, updateTime }) =>
        matches.test(path) && !this.delivered.get(path)?.updateTime?.isEqual(updateTime),
    )
    for (const after of written) {
      const before = this.delivered.get(after.ref.path) ?? (await after.ref.parent.doc().get())
      this.delivered.set(after.ref.path, after)
      const segments = after.ref.path.split("/")
      const params = Object.fromEntries(
        pattern.flatMap((part, at) =>
          part[0] === "{" ? [[part.slice(1, -1), segments[at]!]] : [],
        ),
      )
      await this.around(name === "runJob" ? `${after.get("kind")} job` : name, () =>
        handle(runtimeFor(this.dependencies, secrets), { before, after, params }),
      )
    }
    return written.length
  }

  /** Runs the schedule once, then the triggers. */
  async settle() {
    await this.around("schedule", () => markDueJobs(this.dependencies))
    await this.fireAll()
  }

  /** Fires the job and draft triggers until nothing changes any more. */
  async fireAll() {
    for (let round = 0; round < 50; round++) {
      if ((await this.fire("followDraft")) + (await this.fire("runJob")) === 0) return
    }
    throw new Error("The triggers never came to rest")
  }

  close() {
    return deleteApp(this.app)
  }
}
