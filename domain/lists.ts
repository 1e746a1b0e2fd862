import * as z from "zod"
import type { CollectionName, Row } from "./collections"
import { UNDECIDED } from "./draftStates"
import type { Filter, QueryShape } from "./utils/query"
import { ALL_PROJECTS, idSchema, instantSchema } from "./values"

export const PAGE_SIZE = 20
export const LONGEST_LIST = 10_000

interface List<Name extends CollectionName, Params> {
  collection: Name
  params: z.ZodType<Params>
  shape: (params: Params) => QueryShape
}

function list<Name extends CollectionName, Params>(
  collection: Name,
  params: z.ZodType<Params>,
  shape: (params: Params) => QueryShape = () => ({}),
): List<Name, Params> {
  return { collection, params, shape }
}

const none = z.object({})
/** `scope` is a project's id or "all". */
const scoped = z.object({ scope: idSchema })
/** A list grows by raising its limit, so that every loaded row stays live. */
const paged = scoped.extend({ limit: z.coerce.number().int().min(1).max(LONGEST_LIST) })

function within(scope: string, ...filters: Filter[]): Filter[] {
  return scope === ALL_PROJECTS ? filters : [["projectId", "==", scope], ...filters]
}

/** Every list that a client shows. */
export const LISTS = {
  projects: list("projects", none, () => ({ order: ["name", "asc"] })),
  channels: list("channels", scoped, ({ scope }) => ({ filters: within(scope) })),
  stats: list("stats", none),
  devices: list("devices", none),
  openTasks: list("tasks", none, () => ({ filters: [["done", "==", false]] })),
  doneTasks: list("tasks", z.object({ since: instantSchema }), ({ since }) => ({
    filters: [["doneAt", ">=", since]],
  })),
  activity: list("activity", paged, ({ scope, limit }) => ({
    filters: within(scope),
    order: ["at", "desc"],
    limit,
  })),
  waiting: list("drafts", paged, ({ scope, limit }) => ({
    filters: within(scope, ["status", "in", UNDECIDED]),
    order: ["scheduledAt", "asc"],
    limit,
  })),
  scheduled: list("drafts", scoped, ({ scope }) => ({
    filters: within(scope, ["status", "==", "approved"]),
    order: ["scheduledAt", "asc"],
  })),
  posted: list("drafts", paged, ({ scope, limit }) => ({
    filters: within(scope, ["status", "==", "posted"]),
    order: ["postedAt", "desc"],
    limit,
  })),
  unpublished: list("drafts", paged, ({ scope, limit }) => ({
    filters: within(scope, ["dismissed", "==", false]),
    order: ["updatedAt", "desc"],
    limit,
  })),
  story: list("drafts", z.object({ id: idSchema }), ({ id }) => ({
    filters: [["storyId", "==", id]],
  })),
  notes: list("notes", scoped, ({ scope }) => ({ filters: within(scope) })),
  pictures: list("pictures", paged, ({ scope, limit }) => ({
    filters: within(scope),
    order: ["createdAt", "desc"],
    limit,
  })),
  newestDrafts: list("drafts", none, () => ({ order: ["createdAt", "desc"], limit: PAGE_SIZE })),
  draft: list("drafts", z.object({ id: idSchema }), ({ id }) => ({ filters: [["id", "==", id]] })),
  task: list("tasks", z.object({ id: idSchema }), ({ id }) => ({ filters: [["id", "==", id]] })),
  plan: list(
    "planItems",
    paged.extend({ from: instantSchema, until: instantSchema }),
    ({ scope, from, until, limit }) => ({
      filters: within(scope, ["at", ">=", from], ["at", "<", until]),
      order: ["at", "asc"],
      limit,
    }),
  ),
  // "all" is a thread of its own, not the merged threads.
  messages: list("messages", paged, ({ scope, limit }) => ({
    filters: [["projectId", "==", scope]],
    order: ["sentAt", "desc"],
    limit,
  })),
}

export type ListName = keyof typeof LISTS
export type ListParams<Name extends ListName> = z.output<(typeof LISTS)[Name]["params"]>
type ListCollection<Name extends ListName> = (typeof LISTS)[Name]["collection"]
export type ListRow<Name extends ListName> = Row<ListCollection<Name>>

export function describeList<Name extends ListName>(
  name: Name,
  params: ListParams<Name>,
): QueryShape & { collection: ListCollection<Name> } {
  const { collection, shape } = LISTS[name] as List<ListCollection<Name>, unknown>
  return { collection, ...shape(params) }
}
