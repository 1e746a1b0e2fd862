import type { OfferedOperations } from "@domain/offeredOperations"
import { isOpenOperation, OPERATION_NAMES, OPERATIONS } from "@domain/operations"
import { isApiOn } from "@functions/platform/ownServerSwitch"
import type { Handler } from "./handler"

const OFFERED: OfferedOperations = Object.fromEntries(
  OPERATION_NAMES.filter((name) => !isOpenOperation(name)).map((name) => [
    name,
    Object.keys(OPERATIONS[name].input.shape),
  ]),
)

export const describeServer: Handler<"describeServer"> = async (
  { settings, apiUrl },
  { account },
) => ({
  pushes: settings.optional("PUSH_URL") !== undefined,
  ownServer: isApiOn(settings),
  dailyMail: account.dailyMail !== undefined,
  allowances: account.allowances,
  ...(isApiOn(settings) && { apiUrl, operations: OFFERED }),
})
