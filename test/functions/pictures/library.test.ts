import { listen, type Running } from "@dev/standIns/listen"
import { DAY_MS } from "@domain/utils/days"
import { usablePictures } from "@functions/pictures/attachPictures"
import { importWebsitePicture, judgeWebsitePicture } from "@functions/pictures/importWebsitePicture"
import { Gallery, plainImage } from "./gallery"

let gallery: Gallery
let website: Running
let served: Buffer | undefined

beforeEach(async () => {
  gallery = await Gallery.open()
  served = await plainImage().webp().toBuffer()
  website = await listen((_request, response) => response.writeHead(served ? 200 : 404).end(served))
})
afterEach(() => Promise.all([gallery.close(), website.close()]))

const take = (fields = {}) =>
  importWebsitePicture(gallery.runtime, "owner", "bakery", {
    url: `${website.url}/rye`,
    alt: "Rye",
    ...fields,
  })
const usable = async () =>
  (await usablePictures(gallery.store, "owner", "bakery")).map(({ id }) => id)
const update = (pictureId: string, changes: object) =>
  gallery.call("owner", "updatePicture", { pictureId, ...changes })

test("the agent reuses a photo only while it is in the library and allowed", async () => {
  const { id } = await gallery.add(undefined, { alt: "Buns" })
  expect(await usable()).toEqual([])
  await update(id, { inLibrary: true })
  expect(await usable()).toEqual([id])
  await update(id, { agentMayUse: false })
  expect(await usable()).toEqual([])
  expect(await gallery.store.read("owner", "pictures", id)).toMatchObject({
    alt: "Buns",
    inLibrary: true,
  })
})

describe("a website's picture", () => {
  test("is stored once, and keeps the owner's description", async () => {
    const [first, second] = await Promise.all([take(), take()])
    expect(second!.url).toBe(first!.url)
    await update(first!.id, { alt: "Our rye loaf" })
    expect(await take({ url: `${website.url}/copy` })).toMatchObject({
      id: first!.id,
      alt: "Our rye loaf",
    })
    expect(await usable()).toEqual([first!.id])
  })

  test("keeps its bytes when the original changes, and the new one takes its place", async () => {
    const first = (await take())!
    const approved = await gallery.load(first.url)
    served = await plainImage(900, 600).jpeg().toBuffer()
    const second = (await take())!
    expect(await gallery.load(first.url)).toEqual(approved)
    expect(await usable()).toEqual([second.id])
  })

  test.each([{ agentMayUse: false }, { inLibrary: false }])(
    "doesn't return after the owner's %j, however it is encoded",
    async (changes) => {
      await update((await take())!.id, changes)
      gallery.advance(8 * DAY_MS)
      await gallery.settle()
      expect(await take()).toBeUndefined()
      served = await plainImage(900, 600).jpeg().toBuffer()
      expect(await take()).toBeUndefined()
      expect(await usable()).toEqual([])
    },
  )

  test("of an article stays out of the library", async () => {
    expect(await take({ inLibrary: false })).toMatchObject({ origin: "website" })
    expect(await usable()).toEqual([])
  })

  test.each([
    ["a blurred placeholder", () => plainImage(147, 98).jpeg().toBuffer()],
    ["blank.gif", () => plainImage(1, 1).gif().toBuffer()],
    ["a banner", () => plainImage(1400, 320).png().toBuffer()],
    ["an error page", async () => Buffer.from("<html>Not found</html>")],
    ["missing", async () => undefined],
  ])("is left out where it is %s", async (_kind, make) => {
    served = await make()
    expect(await take()).toBeUndefined()
    expect(await judgeWebsitePicture(gallery.runtime, website.url)).toBe(false)
  })

  test("is judged without being stored, and not while its server is down", async () => {
    expect(await judgeWebsitePicture(gallery.runtime, website.url)).toBe(true)
    expect(await usable()).toEqual([])
    const down = await listen((_request, response) => response.writeHead(503).end())
    expect(await judgeWebsitePicture(gallery.runtime, down.url).finally(down.close)).toBeUndefined()
  })

  test("is left out where the allowance is used up", async () => {
    await gallery.allow(0)
    expect(await take()).toBeUndefined()
    expect(await usable()).toEqual([])
  })
})
