import type { z } from "zod"
import { parseRow } from "@domain/collections"
import { SECOND_MS } from "@domain/days"
import type { NotificationPref } from "@domain/device"
import { LISTS, type ListName, type ListParams, type ListRow } from "@domain/lists"
import {
  OPERATIONS,
  type OperationInput,
  type OperationName,
  type OperationResult,
} from "@domain/operations"
import type { Tick } from "@domain/task"
import type { Stop } from "@/utils/stop"
import { checked, type Outcome } from "./outcome"

/** Who is signed in, and where. */
export interface Identity {
  mode: "hosted" | "self"
  serverUrl: string
  userId: string
  email: string
  siteUrl?: string
}

export type Call = <Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
) => Promise<Outcome<OperationResult<Name>>>

/** A signed-in line to Firebase or to an own server: all that the app knows of either. */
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
  removeDevice: (deviceId: string) => Promise<Outcome>
  /** Reconnects now instead of sitting out a back-off. */
  wake?: () => Promise<void>
  signOut: () => Promise<void>
}

export const PATIENCE_MS = 20 * SECOND_MS

/** Some operations wait on a further server. */
export function patienceFor(name: OperationName): number {
  return name === "transcribe" || name === "connectChannel" ? 3 * PATIENCE_MS : PATIENCE_MS
}

export function checkedResult<Name extends OperationName>(
  name: Name,
  answer: Outcome,
): Outcome<OperationResult<Name>> {
  const schema: z.ZodType = OPERATIONS[name].result
  return checked(schema as z.ZodType<OperationResult<Name>>, answer)
}

/** Leaves out a malformed row, so that it doesn't take its list with it. */
export function soundRows<Name extends ListName>(name: Name, rows: unknown[]): ListRow<Name>[] {
  return rows.flatMap((row) => {
    const { data, error } = parseRow(LISTS[name].collection, row)
    if (error) console.warn(`Left out a malformed row of ${name}`, error.issues)
    return data ? [data as ListRow<Name>] : []
  })
}
