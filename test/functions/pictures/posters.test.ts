import fc from "fast-check"
import sharp from "sharp"
import { posterLayoutSchema } from "@domain/picture"
import { contrastOf, posterColors } from "@functions/pictures/posterColors"
import { aProject } from "../../support/rows"
import { colorAt, Gallery } from "./gallery"

let gallery: Gallery
beforeAll(async () => {
  gallery = await Gallery.open()
})
afterAll(() => gallery.close())

async function poster(words: string, layout?: string, project = {}) {
  await gallery.put("owner", "projects", aProject({ color: "#000080", ...project }))
  return (await gallery.call("owner", "makePoster", { projectId: "bakery", words, layout })).picture
}

async function hasInk(file: Buffer, left: number, width: number) {
  const red = await sharp(file)
    .extract({ left, top: 80, width, height: 990 })
    .extractChannel(0)
    .raw()
    .toBuffer()
  return red.some((value) => value > 128)
}

test("the words have a contrast of 4.5 on every colour", () => {
  expect(contrastOf("#767676", "#ffffff")).toBeCloseTo(4.54)
  const color = fc
    .uint8Array({ minLength: 3, maxLength: 3 })
    .map((rgb) => `#${Buffer.from(rgb).toString("hex")}`)
  fc.assert(
    fc.property(color, (ground) => contrastOf(posterColors(ground).ink, ground) >= 4.5),
    { seed: 1, numRuns: 5000 },
  )
})

test.each(posterLayoutSchema.options)("%s keeps any words within its margins", async (layout) => {
  const texts = [
    "Weihnachtsöffnungszeiten & <b>mehr</i> für 5 €",
    "W".repeat(120),
    "a\n".repeat(60),
  ]
  for (const words of texts) {
    const picture = await poster(words, layout, { name: "M&M ".repeat(20) })
    const printed = words.trim()
    expect(picture).toMatchObject({
      width: 1080,
      height: 1350,
      alt: printed,
      poster: { words: printed, layout },
    })
    const file = await gallery.load(picture.url)
    expect(await colorAt(file, 0.01, 0.01)).toEqual(
      [0, 0, 128].map((each) => expect.closeTo(each, -1)),
    )
    expect([
      await hasInk(file, 64, 20),
      await hasInk(file, 96, 888),
      await hasInk(file, 1000, 16),
    ]).toEqual([false, true, false])
  }
})

test("what the font lacks is left out of the poster and of its description", async () => {
  const bare = await poster("Frische Brötchen® ab 7 Uhr")
  expect(await poster("🥐 Frische👩🏽‍🍳Brötchen® 面包 ab 7️⃣ Uhr ❤️ 🇩🇪")).toEqual(bare)
  expect(await poster("Offen", "band", { name: "🥐" })).toMatchObject({ alt: "Offen" })
  await expect(poster("🎉🎉")).rejects.toMatchObject({
    details: { reason: "emptyText", field: "words" },
  })
})
