import type { OperationResult } from "@domain/operations"
import { exportedRows } from "@functions/accounts/export/exportedRows"
import type { Handler } from "./handler"

/** Characters of JSON. A function's answer holds 10 MB, and one row at most 1 MB. */
const PAGE_LENGTH = 1_000_000

export const exportAccount: Handler<"exportAccount"> = async ({ store }, owner, input) => {
  const { id, email, format, allowances, dailyMail, createdAt } = owner.account
  const page: OperationResult<"exportAccount"> = {
    account: { id, email, format, allowances, createdAt, ...(dailyMail && { dailyMail }) },
    collections: {},
  }
  let length = 0
  for await (const { collection, fields, cursor } of exportedRows(store, id, input.cursor)) {
    const rows = (page.collections[collection] ??= [])
    rows.push(fields)
    length += JSON.stringify(fields).length
    if (length >= PAGE_LENGTH) return { ...page, cursor }
  }
  return page
}
