import type { QueryShape } from "@domain/utils/query"
import { indexes } from "../../../firestore.indexes.json"

/**
 * The composite index that Firestore would ask for and `firestore.indexes.json` lacks.
 * Equalities alone, or one field alone, are served by the automatic indexes.
 */
export function missingIndex(collection: string, { filters = [], order }: QueryShape) {
  const isEquality = (operator: string) => operator === "==" || operator === "in"
  const equal = filters.filter(([, operator]) => isEquality(operator)).map(([field]) => field)
  const sorted = new Map(order ? [order] : [])
  for (const [field, operator] of filters) {
    if (!isEquality(operator) && !sorted.has(field)) sorted.set(field, order?.[1] ?? "asc")
  }
  if (sorted.size === 0 || equal.length + sorted.size === 1) return undefined

  const spell = (prefix: string[], rest: (readonly string[])[]) =>
    [...prefix.sort(), ...rest.map((pair) => pair.join(" "))].join(", ")
  const wanted = spell(equal, [...sorted])
  const declared = indexes
    .filter((index) => index.collectionGroup === collection)
    .map(({ fields }) =>
      spell(
        fields.slice(0, equal.length).map((field) => field.fieldPath),
        fields
          .slice(equal.length)
          .map((field) => [field.fieldPath, field.order === "ASCENDING" ? "asc" : "desc"]),
      ),
    )
  return declared.includes(wanted) ? undefined : `${collection}: ${wanted}`
}
