import type { CollectionName } from "@domain/collections"
import { statusAfter } from "@domain/draftStates"
import { describeList } from "@domain/lists"
import { OPERATIONS } from "@domain/operations"
import type { RefusalDetails } from "@domain/refusal"
import { type Connection, parseValidRows } from "@/services/server/connection"
import { ok } from "@/services/server/outcome"
import { aDraft } from "../support/rows"

export const UNREACHABLE = { kind: "unreachable" } as const
export const refused = (details: RefusalDetails) => ({ kind: "refused", details }) as const

export const STOPPED = {
  status: "failed",
  dismissed: false,
  failure: { reason: "stopped", translations: { en: "Stopped by you", de: "Von dir gestoppt" } },
}

function aNewPicture(fields) {
  const url = `https://pictures.example/${fields.id}`
  const picture = {
    url,
    smallUrl: `${url}/small`,
    alt: "",
    sha256: "hash",
    createdAt: new Date().toISOString(),
    ...fields,
  }
  return ok({ pictureId: picture.id, picture })
}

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
    reviseDraft: jest.fn(({ draftId, revision, text, scheduledAt }) => {
      const change = JSON.parse(JSON.stringify({ text, scheduledAt }))
      this.put("drafts", { id: draftId, revision: revision + 1, ...change })
      return ok({ revision: revision + 1 })
    }),
    stopDraft: jest.fn((input) => this.change(input, STOPPED)),
    confirmPosted: jest.fn((input) => this.change(input, { status: "posted" })),
    confirmNotPosted: jest.fn((input) =>
      this.change(input, {
        ...STOPPED,
        failure: {
          reason: "didNotArrive",
          translations: { en: "It did not appear", de: "Er ist nicht erschienen" },
        },
      }),
    ),
    dismissDraft: jest.fn((input) => this.change(input, { dismissed: true })),
    editApproved: jest.fn(({ draftId }) => {
      const id = `${draftId}-again`
      this.put("drafts", { ...this.documents.drafts[draftId], id, status: "waiting" })
      this.change({ draftId }, { ...STOPPED, dismissed: true, redraftedAs: id })
      return ok({ draftId: id })
    }),
    createPost: jest.fn(({ id, text }) => {
      this.put("drafts", aDraft({ id, storyId: id, text }))
      return ok({ draftIds: [id] })
    }),
    addPicture: jest.fn(({ projectId }) => aNewPicture({ id: `photo-of-${projectId}`, projectId })),
    makePoster: jest.fn(({ projectId, ...poster }) =>
      aNewPicture({ id: `poster-${poster.layout}`, projectId, poster }),
    ),
    deleteNote: jest.fn(({ noteId }) => ok(this.remove("notes", noteId) ?? {})),
    saveNote: jest.fn(({ noteId }) => ok({ noteId })),
    skipPlanItem: jest.fn(() => ok({})),
    writePlanItem: jest.fn(() => ok({ draftIds: ["dough"] })),
    draftReply: jest.fn(() => ok({ draftId: "dough" })),
    addStoryChannel: jest.fn(() => ok({ draftId: "dough" })),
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
    if (revision !== undefined && revision !== draft.revision) return refused({ reason: "changed" })
    const approvedAt = move === "approve" ? new Date().toISOString() : undefined
    const edit = text === undefined ? {} : { text, revision: revision + 1 }
    this.put("drafts", { id: draftId, status, approvedAt, ...edit })
    return ok({ goesOutAt: draft.scheduledAt })
  }

  change({ draftId }, fields: object) {
    this.put("drafts", { id: draftId, ...fields })
    return ok({})
  }

  hangUp() {
    this.listeners.clear()
  }

  readonly connection: Connection = {
    call: (name, input) => this.answer(() => this.on[name](OPERATIONS[name].input.parse(input))),
    read: (name, params) => this.answer(() => ok(this.list(name, params))),
    tick: (id, tick) => this.answer(() => this.on.tick(id, tick)),
    saveDevice: (id, pref) => this.answer(() => this.on.saveDevice(id, pref)),
    signOut: jest.fn(async (deviceId) => this.remove("devices", deviceId)),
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
