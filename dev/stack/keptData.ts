import { existsSync } from "node:fs"
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { deserialize, serialize } from "node:v8"
import { SECOND_MS } from "@domain/utils/days"
import { EMULATOR_PORTS, LOOPBACK, PROJECT_ID } from "../addresses"
import { beforeExit } from "./child"
import { type SavedStandIns, saveStandIns, type StandIns } from "./standIns"

const SAVE_EVERY_MS = 30 * SECOND_MS
/** A save gets its number as a name only once it is whole. */
const UNFINISHED = "unfinished"

export interface KeptData {
  emulators: string
  standIns: SavedStandIns
}

async function post(port: number, route: string, body: object): Promise<void> {
  const answer = await fetch(`http://${LOOPBACK}:${port}/${route}`, {
    method: "POST",
    headers: { "content-type": "application/json", authorization: "Bearer owner" },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(SAVE_EVERY_MS),
  })
  if (!answer.ok) throw new Error(`${route} answered ${answer.status}: ${await answer.text()}`)
}

/** Oldest first. */
async function savesIn(folder: string): Promise<number[]> {
  const names = existsSync(folder) ? await readdir(folder) : []
  return names
    .map(Number)
    .filter(Number.isInteger)
    .sort((a, b) => a - b)
}

export async function readKeptData(folder: string): Promise<KeptData | undefined> {
  const newest = (await savesIn(folder)).at(-1)
  if (newest === undefined) return undefined
  const save = path.join(folder, String(newest))
  return {
    emulators: path.join(save, "emulators"),
    standIns: deserialize(await readFile(path.join(save, "standIns"))),
  }
}

/** The Auth emulator's import voids every earlier token, which would sign the browser out. */
export async function restoreSessions({ emulators }: KeptData): Promise<void> {
  const exported = await readFile(path.join(emulators, "auth_export/accounts.json"), "utf8")
  const route = `identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`
  for (const { localId, validSince = "1" } of JSON.parse(exported).users) {
    await post(EMULATOR_PORTS.auth, route, { localId, validSince })
  }
}

async function save(folder: string, standIns: StandIns): Promise<void> {
  const unfinished = path.join(folder, UNFINISHED)
  await mkdir(unfinished, { recursive: true, mode: 0o700 })
  await post(EMULATOR_PORTS.hub, "_admin/export", { path: path.join(unfinished, "emulators") })
  await writeFile(path.join(unfinished, "standIns"), serialize(saveStandIns(standIns)))

  const older = await savesIn(folder)
  await rename(unfinished, path.join(folder, String((older.at(-1) ?? 0) + 1)))
  for (const name of older) await rm(path.join(folder, String(name)), { recursive: true })
}

/** Saves the stack's data now, twice a minute, and before the emulators stop. */
export async function keepData(folder: string, standIns: StandIns): Promise<void> {
  let saving = Promise.resolve()
  const saveNext = (): Promise<void> =>
    (saving = saving
      .then(() => save(folder, standIns))
      .catch((error: unknown) => console.error("The data could not be saved.", error)))
  const timer = setInterval(saveNext, SAVE_EVERY_MS)
  beforeExit(() => {
    clearInterval(timer)
    return saveNext()
  })
  await saveNext()
}
