import type { CollectionName } from "@domain/collections"
import { statusAfter } from "@domain/draftStates"
import { describeList } from "@domain/lists"
import { OPERATIONS } from "@domain/operations"
import type { RefusalDetails } from "@domain/refusal"
import { type Connection, parseValidRows } from "@/services/server/connection"
import { ok } from "@/services/server/outcome"

export const UNREACHABLE = { kind: "unreachable" } as const
export const refused = (details: RefusalDetails) => ({ kind: "refused", details }) as const

const HOLDS = {
  "==": (field, value) => field === value,
  "<": (field, value) => field < value,
  ">=": (field, value) => field >= value,
  in: (field, values) => values.includes(field),
}

/** One owner's documents, behind the interface that the app knows of any server. */
export class MemoryServer {
  reachable = true
  pushes = true
  /** What answers each request. A test can look at the calls, or script the next answer. */
  readonly on = {
    describeServer: jest.fn(() => ok({ pushes: this.pushes, ownServer: false })),
    approveDraft: jest.fn((input) => this.move("approve", input)),
    rewriteDraft: jest.fn((input) => this.move("rewrite", input)),
    dropDraft: jest.fn((input) => this.move("drop", input)),
    transcribe: jest.fn(() => ok({ text: "What is waiting?" })),
    sendMessage: jest.fn((input) => {
      const sentAt = new Date().toISOString()
      return ok(this.put("messages", { ...input, role: "user", cards: [], state: "sent", sentAt }))
    }),
    tick: jest.fn((id, tick) => ok(this.put("tasks", { id, ...tick }))),
    saveDevice: jest.fn((id, pref) => ok(this.put("devices", { id, ...pref }))),
    removeDevice: jest.fn((id) => ok(this.remove("devices", id))),
  }
  private readonly documents: Record<string, Record<string, object>> = {}
  private readonly listeners = new Set<() => void>()

  rows(collection: CollectionName) {
    return Object.values(this.documents[collection] ?? {})
  }

  /** Adds rows, or changes the given fields of those that exist. */
  put(collection: CollectionName, ...rows: { id: string }[]) {
    const stored = (this.documents[collection] ??= {})
    for (const row of rows) stored[row.id] = { ...stored[row.id], ...row }
    this.listeners.forEach((listener) => queueMicrotask(listener))
  }

  remove(collection: CollectionName, id: string) {
    delete this.documents[collection]?.[id]
    this.put(collection)
  }

  move(move, { draftId, revision, text }) {
    const draft = this.documents.drafts[draftId]
    const status = statusAfter(draft.status, move)
    if (!status) return refused({ reason: "handled", status: draft.status })
    if (move !== "drop" && revision !== draft.revision) return refused({ reason: "changed" })
    const approvedAt = move === "approve" ? new Date().toISOString() : undefined
    const edit = text === undefined ? {} : { text, revision: revision + 1 }
    this.put("drafts", { id: draftId, status, approvedAt, ...edit })
    return ok({ goesOutAt: draft.scheduledAt })
  }

  hangUp() {
    this.listeners.clear()
  }

  readonly connection: Connection = {
    call: (name, input) => this.answer(() => this.on[name](OPERATIONS[name].input.parse(input))),
    read: (name, params) => this.answer(() => ok(this.list(name, params))),
    tick: (id, tick) => this.answer(() => this.on.tick(id, tick)),
    saveDevice: (id, pref) => this.answer(() => this.on.saveDevice(id, pref)),
    removeDevice: (id) => this.answer(() => this.on.removeDevice(id)),
    signOut: jest.fn(async () => {}),
    watch: (name, params, report) => {
      let reported: string | undefined
      const listener = () => {
        const rows = this.reachable ? ok(this.list(name, params)) : UNREACHABLE
        if (!this.listeners.has(listener) || JSON.stringify(rows) === reported) return
        reported = JSON.stringify(rows)
        report(rows)
      }
      this.listeners.add(listener)
      queueMicrotask(listener)
      return () => this.listeners.delete(listener)
    },
  }

  private async answer(respond) {
    return this.reachable ? respond() : UNREACHABLE
  }

  private list(name, params) {
    const { collection, filters = [], order = ["id", "asc"], limit } = describeList(name, params)
    const [by, direction] = order
    const rows = this.rows(collection)
      .filter((row) => filters.every(([field, is, value]) => HOLDS[is](row[field], value)))
      .sort((one, other) => String(one[by]).localeCompare(other[by]))
    return parseValidRows(name, (direction === "asc" ? rows : rows.reverse()).slice(0, limit))
  }
}
