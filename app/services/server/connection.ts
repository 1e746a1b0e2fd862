import type { z } from "zod"
import { parseRow } from "@domain/collections"
import type { NotificationPref } from "@domain/device"
import { type ListName, type ListParams, type ListRow, LISTS } from "@domain/lists"
import {
  type OperationInput,
  type OperationName,
  type OperationResult,
  OPERATIONS,
} from "@domain/operations"
import type { Tick } from "@domain/task"
import { SECOND_MS } from "@domain/utils/days"
import type { Stop } from "@/utils/stop"
import { type Outcome, parseOutcome } from "./outcome"

export type Call = <Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
) => Promise<Outcome<OperationResult<Name>>>

/** A signed-in connection to Firebase or to an own server: all that the app knows of either. */
export interface Connection {
  call: Call
  /** Reports the list now and whenever it changes, from the server only. A failure ends it. */
  watch: <Name extends ListName>(
    name: Name,
    params: ListParams<Name>,
    report: (rows: Outcome<ListRow<Name>[]>) => void,
  ) => Stop
  read: <Name extends ListName>(
    name: Name,
    params: ListParams<Name>,
  ) => Promise<Outcome<ListRow<Name>[]>>
  tick: (taskId: string, tick: Tick) => Promise<Outcome>
  saveDevice: (deviceId: string, pref: NotificationPref) => Promise<Outcome>

  /** Tells when the session may have been ended from elsewhere. A call then shows whether it was. */
  watchSession?: (onDoubt: () => void) => Stop
  /** Reconnects now instead of sitting out a back-off. */
  reconnect?: () => Promise<void>
  /** Drops the tokens now. The server ends the session and its device as soon as it can be reached. */
  signOut: (deviceId?: string) => Promise<void>
}

export const TIMEOUT_MS = 20 * SECOND_MS

/** These wait on a further server, or carry much data. */
const SLOW_OPERATIONS: OperationName[] = [
  "requestCode",
  "transcribe",
  "connectChannel",
  "previewWebsite",
  "addPicture",
  "exportAccount",
]

export function timeoutFor(name: OperationName): number {
  return SLOW_OPERATIONS.includes(name) ? 3 * TIMEOUT_MS : TIMEOUT_MS
}

export function parseResult<Name extends OperationName>(
  name: Name,
  answer: Outcome,
): Outcome<OperationResult<Name>> {
  const schema: z.ZodType = OPERATIONS[name].result
  return parseOutcome(schema as z.ZodType<OperationResult<Name>>, answer)
}

/** Leaves out a malformed row, so that it doesn't take its list with it. */
export function parseValidRows<Name extends ListName>(
  name: Name,
  rows: unknown[],
): ListRow<Name>[] {
  return rows.flatMap((row) => {
    const { data, error } = parseRow(LISTS[name].collection, row)
    if (error) console.warn(`Left out a malformed row of ${name}`, error.issues)
    return data ? [data as ListRow<Name>] : []
  })
}
