import { COLLECTIONS } from "@domain/collections"
import { aChannel, aDraft, aTask } from "../../support/rows"
import format1 from "../formats/format1.json"
import { openFormat1 } from "../formats/format1World"
import { World } from "../support/world"
import { outcome } from "./support"

async function exportPages(world: World) {
  const pages = [await world.call("owner", "exportAccount")]
  for (let cursor; (cursor = pages.at(-1)!.cursor);) {
    pages.push(await world.call("owner", "exportAccount", { cursor }))
  }
  const rowsOf = (name: string) => pages.flatMap(({ collections }) => collections[name] ?? [])
  return { pages, rowsOf }
}

test("a lived-in account is exported whole, with no credential or hash", async () => {
  const { world, documents, close } = await openFormat1()
  const { pages, rowsOf } = await exportPages(world).finally(close)

  for (const name of [...Object.keys(COLLECTIONS), "rewriteRequests"]) {
    const ids = Object.keys(documents).flatMap(
      (path) => path.split(`users/owner/${name}/`)[1] ?? [],
    )
    expect(rowsOf(name).map(({ id }) => id)).toEqual(expect.arrayContaining(ids))
  }
  expect(rowsOf("drafts")).toHaveLength(23)
  expect(pages[0]!.account).toMatchObject({ email: "owner@example.com" })

  const json = JSON.stringify(pages)
  const { salt } = documents["users/owner/passwords/current"]
  for (const secret of [
    format1.mastodonToken,
    "whsec_",
    "/hooks/hartley",
    "b3554e62",
    "token-of-the-phone",
    salt,
  ]) {
    expect(json).not.toContain(secret)
  }
  expect(json).not.toMatch(/[\da-f]{64}/)
})

describe("an export", () => {
  let world: World
  beforeEach(async () => {
    world = new World()
    await world.addOwner()
  })
  afterEach(() => world.close())

  test("of 3,000 drafts comes in small pages, with each row once and none of a neighbour's", async () => {
    const ids = Array.from({ length: 3000 }, (_, n) => `draft-${n}`)
    await world.put(
      "owner",
      "drafts",
      ...ids.map((id) => aDraft({ id, text: "Brötchen. ".repeat(50) })),
    )
    await world.put("owner", "tasks", aTask())
    await world.put(await world.addOwner("neighbour"), "drafts", aDraft())

    const { pages, rowsOf } = await exportPages(world)
    expect(rowsOf("drafts").map(({ id }) => id)).toEqual(ids.sort())
    expect(rowsOf("tasks")).toEqual([aTask()])
    expect(pages.length).toBeGreaterThan(1)
    for (const page of pages) expect(JSON.stringify(page).length).toBeLessThan(1_100_000)
  })

  test("drops a webhook's secret wherever it stands, and keeps its public links", async () => {
    const site = "https://blog.example"
    const hook = (id: string, address: string) =>
      aChannel({ id, type: "webhook", address, url: address })
    const post = (id: string, postUrl: string) =>
      aDraft({ id, channelType: "webhook", channelUrl: `${site}/removed-secret`, postUrl })
    await world.put(
      "owner",
      "channels",
      hook("path", `${site}/in/secret/`),
      hook("query", `${site}/?key=secret`),
    )
    await world.put(
      "owner",
      "drafts",
      post("below", `${site}/in/secret#1`),
      post("public", `${site}/news/1`),
    )

    const { pages, rowsOf } = await exportPages(world)
    expect(JSON.stringify(pages)).not.toContain("secret")
    expect(rowsOf("drafts").map(({ postUrl }) => postUrl)).toEqual([site, `${site}/news/1`])
  })

  test.each(["drafts", "passwords/a", "credentials/a", "drafts/a/b", "drafts/.."])(
    "refuses the cursor %p",
    async (cursor) =>
      expect(await outcome(world.call("owner", "exportAccount", { cursor }))).toBe("invalid"),
  )
})
