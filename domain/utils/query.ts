type Value = string | number | boolean

export type Filter =
  | readonly [
      field: string,
      operator: "==" | "<" | "<=" | ">" | ">=" | "array-contains",
      value: Value,
    ]
  | readonly [field: string, operator: "in", values: readonly Value[]]

/** A query as data, so that both Firestore SDKs can run it and a test can find its index. */
export interface QueryShape {
  filters?: readonly Filter[]
  order?: readonly [field: string, direction: "asc" | "desc"]
  limit?: number
}
