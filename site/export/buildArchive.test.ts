import express from "express"
import { strFromU8, unzipSync } from "fflate"
import { parse } from "papaparse"
import { listen, type Running } from "@dev/standIns/listen"
import type { Language } from "@domain/values"
import { ok } from "@/services/server/outcome"
import { buildArchive } from "./buildArchive"

const projects = [{ id: "bakery", name: "Bäckerei Müller", timeZone: "Europe/Berlin" }]
const draft = (id: string, fields: object = {}) => ({
  id,
  projectId: "bakery",
  kind: "post",
  status: "posted",
  revision: 1,
  channel: "Instagram",
  channelId: "instagram",
  text: "Brötchen",
  postedAt: "2027-01-07T23:30:00.000Z",
  updatedAt: "2027-01-08T09:00:00.000Z",
  ...fields,
})

let pictureServer: Running
const picture = (id: string, status = 200) => ({
  id,
  url: `${pictureServer.url}/${status}/whole-${id}`,
  smallUrl: `${pictureServer.url}/200/small-${id}`,
})

beforeAll(async () => {
  pictureServer = await listen(
    express().get("/:status/:bytes", ({ params }, response) =>
      response.status(Number(params.status)).send(params.bytes),
    ),
  )
})
afterAll(() => pictureServer.close())

type Page = Record<string, Record<string, unknown>[]> | "lost"

function build(pages: Page[], language: Language = "en") {
  async function readPage(cursor = "0") {
    const [collections, next] = [pages[Number(cursor)]!, Number(cursor) + 1]
    if (collections === "lost") return { kind: "unreachable" as const }
    const account = { email: "owner@example.com" }
    return ok({ account, collections, cursor: next < pages.length ? String(next) : undefined })
  }
  return buildArchive(readPage, language, () => {})
}

async function filesOf(pages: Page[], language?: Language) {
  const archive = await build(pages, language)
  if (archive.kind !== "ok") throw new Error(archive.kind)
  return unzipSync(archive.value)
}

const tableOf = (csv: Uint8Array, delimiter = ",") =>
  parse<Record<string, string>>(strFromU8(csv), { header: true, delimiter, skipEmptyLines: true })
    .data

test("an account ten times the usual size arrives whole", async () => {
  const drafts = Array.from({ length: 25 }, (_, page) => ({
    drafts: Array.from({ length: 200 }, (_, row) => draft(`${page}-${row}`)),
  }))
  const pictures = Array.from({ length: 150 }, (_, id) => picture(`p${id}`))
  const files = await filesOf([{ projects }, ...drafts, { pictures }])

  const json = JSON.parse(strFromU8(files["account.json"]!))
  expect(json).toMatchObject({ account: { email: "owner@example.com" }, projects })
  expect(new Set(json.drafts.map(({ id }: { id: string }) => id)).size).toBe(5000)
  expect(tableOf(files["posts.csv"]!)).toHaveLength(5000)
  expect(pictures.map(({ id }) => strFromU8(files[`pictures/${id}.jpg`]!))).toEqual(
    pictures.map(({ id }) => `whole-${id}`),
  )
})

test("a German spreadsheet gets its umlauts, its columns and the project's time", async () => {
  const text = 'Süße "Brötchen"; 3,50 €\nBis später 🥐'
  const csv = (await filesOf([{ projects, drafts: [draft("a", { text })] }], "de"))["posts.csv"]!
  expect([...csv.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
  expect(tableOf(csv, ";")).toMatchObject([
    { Zeit: "2027-01-08 00:30", Projekt: "Bäckerei Müller", Status: "Gepostet", Text: text },
  ])
})

test.each([
  "=1+1",
  "+49 341",
  "-20% today\nonly",
  "@anna thanks!\n\nSee you",
  " =A1",
  "\t=A1",
  "＝A1",
])("%j becomes no formula, in any column", async (text) => {
  const files = await filesOf([{ projects, drafts: [draft("a", { text, channel: text })] }])
  expect(tableOf(files["posts.csv"]!)).toMatchObject([{ Text: `'${text}`, Channel: `'${text}` }])
  expect(JSON.parse(strFromU8(files["account.json"]!)).drafts[0].text).toBe(text)
})

test("an old post's picture comes as its small copy", async () => {
  const { url, smallUrl } = picture("old", 410)
  const media = [{ pictureId: "old", smallUrl, alt: "" }]
  const files = await filesOf([{ drafts: [draft("a", { mediaUrls: [url], media })] }])
  const [{ Pictures }] = tableOf(files["posts.csv"]!)
  expect(strFromU8(files[Pictures]!)).toBe("small-old")
})

test("a lost page or picture gives no archive with a gap", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {})
  expect(await build([{ projects }, "lost"])).toEqual({ kind: "unreachable" })
  expect(await build([{ pictures: [picture("a", 503)] }])).toEqual({ kind: "unreachable" })
})
