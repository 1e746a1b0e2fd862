import { strToU8, type Zippable, zipSync } from "fflate"
import type { OperationResult } from "@domain/operations"
import { MINUTE_MS } from "@domain/utils/days"
import type { Language } from "@domain/values"
import { ok, type Outcome } from "@/services/server/outcome"
import { exportedRowsSchema, pictureFile, storedPictures } from "./exportedRows"
import { postsCsv } from "./postsCsv"

type ExportPage = OperationResult<"exportAccount">
type ReadPage = (cursor: string | undefined) => Promise<Outcome<ExportPage>>

export interface ExportProgress {
  done: number
  total: number
}

const PICTURES_AT_ONCE = 4
const GONE = [404, 410]

/** The whole account as one ZIP file. It fails rather than leave anything out unnoticed. */
export async function buildArchive(
  readPage: ReadPage,
  language: Language,
  onProgress: (progress: ExportProgress) => void,
): Promise<Outcome<Uint8Array<ArrayBuffer>>> {
  const everything = await readAllPages(readPage)
  if (everything.kind !== "ok") return everything
  const { account, collections } = everything.value
  const rows = exportedRowsSchema.parse(collections)
  const files: Zippable = {
    "account.json": strToU8(JSON.stringify({ account, ...collections }, null, 2)),
    "posts.csv": strToU8(postsCsv(rows, language)),
  }

  const pictures = storedPictures(rows)
  try {
    for (let done = 0; done < pictures.length; done += PICTURES_AT_ONCE) {
      onProgress({ done, total: pictures.length })
      await Promise.all(
        pictures.slice(done, done + PICTURES_AT_ONCE).map(async ({ id, url, smallUrl }) => {
          const bytes = (await fetchUnlessGone(url)) ?? (await fetchUnlessGone(smallUrl))
          if (bytes) files[pictureFile(id)] = [bytes, { level: 0 }]
        }),
      )
    }
  } catch (error) {
    console.warn("A picture could not be loaded", error)
    return { kind: "unreachable" }
  }
  return ok(zipSync(files) as Uint8Array<ArrayBuffer>)
}

async function readAllPages(readPage: ReadPage): Promise<Outcome<ExportPage>> {
  const all: ExportPage = { account: {}, collections: {} }
  do {
    const page = await readPage(all.cursor)
    if (page.kind !== "ok") return page
    Object.assign(all.account, page.value.account)
    for (const [name, rows] of Object.entries(page.value.collections)) {
      all.collections[name] = [...(all.collections[name] ?? []), ...rows]
    }
    all.cursor = page.value.cursor
  } while (all.cursor)
  return ok(all)
}

async function fetchUnlessGone(url: string): Promise<Uint8Array | undefined> {
  const answer = await fetch(url, { signal: AbortSignal.timeout(MINUTE_MS) })
  if (GONE.includes(answer.status)) return undefined
  if (!answer.ok) throw new Error(`HTTP ${answer.status}`)
  return new Uint8Array(await answer.arrayBuffer())
}
