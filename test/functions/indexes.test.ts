import { describeList, type ListName, LISTS } from "@domain/lists"
import { fieldOverrides } from "../../firestore.indexes.json"
import { NOW } from "../support/rows"
import { missingIndex } from "./support/indexes"

const params = { id: "dough", limit: 20, since: NOW, from: NOW, until: NOW }

test.each(Object.keys(LISTS) as ListName[])("the list %s has its indexes", (name) => {
  for (const scope of ["all", "bakery"]) {
    const { collection, ...shape } = describeList(name, { ...params, scope })
    expect(missingIndex(collection, shape)).toBeUndefined()
  }
})

test("a query without an index is noticed", () => {
  const filters = [["status", "==", "posted"]] as const
  expect(missingIndex("drafts", { filters, order: ["postedAt", "asc"] })).toBe(
    "drafts: status, postedAt asc",
  )
  expect(missingIndex("tasks", { filters: [...filters, ["doneAt", ">", NOW]] })).toBe(
    "tasks: status, doneAt asc",
  )
})

test.each(["dueAt", "uid"])("jobs can be found by %s across the lanes", (fieldPath) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup: "jobs",
    fieldPath,
    indexes: [{ order: "ASCENDING", queryScope: "COLLECTION_GROUP" }],
  })
})
