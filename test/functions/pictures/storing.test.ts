import { createHash, randomBytes } from "node:crypto"
import sharp from "sharp"
import { LARGEST_PICTURE_BYTES } from "@domain/picture"
import { pointPicturesAtApi } from "@functions/pictures/addresses"
import { requirePictures } from "@functions/pictures/attachPictures"
import { readPictureBytes } from "@functions/pictures/pictureFiles"
import { fieldOverrides } from "../../../firestore.indexes.json"
import { aProject } from "../../support/rows"
import { colorAt, Gallery, plainImage } from "./gallery"

const RED = [0xc0, 0x30, 0x20]
const near = (color: number[]) => color.map((channel) => expect.closeTo(channel, -1.5))
const noise = (side: number) =>
  sharp(
    randomBytes(side * side * 3).map((byte) => (byte & 1) * 255),
    { raw: { width: side, height: side, channels: 3 } },
  )

async function animation(format: "gif" | "webp") {
  const frames = await Promise.all(
    [plainImage(200, 200), noise(200), noise(200)].map((frame) => frame.png().toBuffer()),
  )
  return sharp(frames, { join: { animated: true } })
    .toFormat(format)
    .toBuffer()
}

let gallery: Gallery
beforeEach(async () => {
  gallery = await Gallery.open()
})
afterEach(() => gallery.close())

describe("a stored picture", () => {
  test("is upright, at most 1,440 px, and keeps no metadata", async () => {
    const blueLeft = {
      input: { create: { width: 1000, height: 1500, channels: 3, background: "#0000ff" } },
      left: 0,
      top: 0,
    } as const
    const photo = await plainImage(2000, 1500)
      .composite([blueLeft])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Model: "Home phone" }, IFD3: { GPSLatitude: "51/1 20/1 0/1" } })
      .jpeg()
      .toBuffer()
    expect(photo.includes("Home phone")).toBe(true)

    const picture = await gallery.add(Buffer.concat([photo, Buffer.from("motion photo video")]))
    expect(picture).toMatchObject({ width: 1080, height: 1440, origin: "photo", inLibrary: false })
    for (const address of [picture.url, picture.smallUrl]) {
      const file = await gallery.load(address)
      const { exif, xmp, icc, iptc, orientation } = await sharp(file).metadata()
      expect([exif, xmp, icc, iptc, orientation].filter(Boolean)).toEqual([])
      expect(file.toString("latin1")).not.toMatch(/Home phone|motion photo/)
      expect(await colorAt(file, 0.5, 0.2)).toEqual(near([0, 0, 255]))
    }
  })

  const clear = { width: 50, height: 50, channels: 4, background: "#00000000" } as const
  test.each([
    ["CMYK", () => plainImage().withIccProfile("cmyk").jpeg().toBuffer(), RED],
    ["Display P3", () => plainImage().withIccProfile("p3").jpeg().toBuffer(), RED],
    ["progressive", () => plainImage().jpeg({ progressive: true }).toBuffer(), RED],
    ["16-bit", () => plainImage().toColourspace("rgb16").png().toBuffer(), RED],
    ["a palette's", () => plainImage().png({ palette: true }).toBuffer(), RED],
    [
      "grey",
      () => plainImage(9, 9, "#808080").toColourspace("b-w").jpeg().toBuffer(),
      [128, 128, 128],
    ],
    ["transparent", () => sharp({ create: clear }).png().toBuffer(), [255, 255, 255]],
    [
      "transparent 16-bit grey",
      () => sharp({ create: clear }).toColourspace("grey16").png().toBuffer(),
      [255, 255, 255],
    ],
    ["an animated GIF's first", () => animation("gif"), RED],
    ["an animated WebP's first", () => animation("webp"), RED],
    ["a thin strip's", () => plainImage(9000, 1).png().toBuffer(), RED],
  ])("shows %s colours rightly", async (_kind, make, color) => {
    const { url } = await gallery.add(await make())
    expect(await colorAt(await gallery.load(url))).toEqual(near(color))
  })

  test("may come from a camera that leaves stray bytes between the file's parts", async () => {
    const file = await plainImage().jpeg().toBuffer()
    const scan = file.indexOf("ffda", 0, "hex")
    const untidy = Buffer.concat([file.subarray(0, scan), Buffer.alloc(3), file.subarray(scan)])
    expect((await gallery.add(untidy)).sha256).toBe((await gallery.add(file)).sha256)
  })

  test("is the same however its base64 is written", async () => {
    const file = await noise(40).png().toBuffer()
    const clean = file.toString("base64")
    const forms = [
      clean,
      `data:image/png;base64,${clean}`,
      `${clean.replace(/.{76}/g, "$&\r\n")}\n`,
      file.toString("base64url"),
    ]
    const pictures = await Promise.all(forms.map((data) => gallery.add(data)))
    expect(new Set(pictures.map(({ sha256 }) => sha256)).size).toBe(1)
  })

  test("of pure noise fits one document, and ten of its small copy fit 300 KB", async () => {
    const picture = await gallery.add(await noise(1440).png({ compressionLevel: 1 }).toBuffer())
    const [full, small] = [await gallery.load(picture.url), await gallery.load(picture.smallUrl)]
    expect(full.length + small.length).toBeLessThan(1_000_000)
    expect(small.length).toBeLessThanOrEqual(30_000)
    expect(await sharp(full).metadata()).toMatchObject({ width: picture.width })
  })
})

describe("a refusal names its cause, and stores nothing", () => {
  const cutOff = (make: () => Promise<Buffer>) => async () => {
    const file = await make()
    return file.subarray(0, Math.floor(file.length * 0.8))
  }
  test.each([
    [
      "an SVG",
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      "notAPicture",
    ],
    ["a TIFF", () => plainImage().tiff().toBuffer(), "notAPicture"],
    ["a HEIC", async () => Buffer.from("\0\0\0\x18ftypheic"), "notAPicture"],
    ["words", async () => "my holiday photo!", "notAPicture"],
    ["a bare header", async () => Buffer.from([0xff, 0xd8, 0xff]), "damagedPicture"],
    ["a cut-off JPEG", cutOff(() => noise(200).jpeg().toBuffer()), "damagedPicture"],
    [
      "a cut-off progressive JPEG",
      cutOff(() => noise(200).jpeg({ progressive: true }).toBuffer()),
      "damagedPicture",
    ],
    ["a cut-off PNG", cutOff(() => noise(200).png().toBuffer()), "damagedPicture"],
    ["a cut-off WebP", cutOff(() => noise(200).webp().toBuffer()), "damagedPicture"],
    ["a cut-off GIF", cutOff(() => noise(200).gif().toBuffer()), "damagedPicture"],
    ["too many bytes", async () => Buffer.alloc(LARGEST_PICTURE_BYTES + 1), "pictureTooLarge"],
    [
      "too many pixels",
      () => plainImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
      "pictureTooLarge",
    ],
  ])("for %s", async (_kind, make, cause) => {
    await expect(gallery.add(await make())).rejects.toMatchObject({
      details: { reason: "invalid", field: "data", cause },
    })
    expect(await gallery.store.find("owner", "pictures")).toEqual([])
  })

  test("for a full allowance, also when calls race", async () => {
    await gallery.allow(2)
    await gallery.add()
    const raced = await Promise.allSettled([gallery.add(), gallery.add(), gallery.add()])
    const stored = await gallery.store.find("owner", "pictures")
    expect(stored.length).toBeLessThanOrEqual(2)
    expect(raced.filter(({ status }) => status === "fulfilled")).toHaveLength(stored.length - 1)

    await gallery.allow(1)
    await expect(gallery.add()).rejects.toMatchObject({
      details: { reason: "allowance", allowance: "pictures", limit: 1 },
    })
  })
})

describe("a picture's address", () => {
  test("gives the bytes of its sha256 to a plain GET, and says nothing of its owner", async () => {
    const { id, url, sha256 } = await gallery.add()
    const answer = await gallery.get(url)
    const bytes = Buffer.from(await answer.arrayBuffer())
    expect(createHash("sha256").update(bytes).digest("hex")).toBe(sha256)
    expect(await readPictureBytes(gallery.runtime, "owner", id)).toEqual(bytes)
    expect(Object.fromEntries(answer.headers)).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": expect.stringContaining("immutable"),
      "access-control-allow-origin": "*",
    })
    expect(url).not.toMatch(new RegExp(`owner|bakery|${id}|${sha256.slice(0, 16)}`))
  })

  test("that was never given out is unknown, and only reading is allowed", async () => {
    const { url } = await gallery.add()
    const others = [url.replace(/\w{32}/, "0".repeat(32)), `${url}/more`, url.replace(/[^/]*$/, "")]
    for (const other of others) expect((await gallery.get(other)).status).toBe(404)
    expect((await gallery.get(url, { method: "DELETE" })).status).toBe(405)
  })

  test("ends as soon as its project is deleted, and the bytes follow", async () => {
    const picture = await gallery.add()
    await gallery.call("owner", "deleteProject", { projectId: "bakery" })
    expect(await gallery.statuses(picture)).toEqual([404, 404])
    await gallery.settle()
    expect(await readPictureBytes(gallery.runtime, "owner", picture.id)).toBeUndefined()
    expect(await gallery.store.find("owner", "pictures")).toEqual([])
  })

  test("ends as soon as its account is shut", async () => {
    const picture = await gallery.add()
    await gallery.store.account("owner").update({ status: "closing" })
    expect(await gallery.statuses(picture)).toEqual([404, 404])
  })

  test("points at the API on an own server, except within a text", async () => {
    const { url, smallUrl } = await gallery.add()
    const { functionsUrl, apiUrl } = gallery.runtime
    const outside = "https://bakery.example/picture/rye.jpg"
    const row = { text: url, mediaUrls: [url, outside], media: [{ smallUrl }] }
    expect(JSON.parse(JSON.stringify(row, pointPicturesAtApi(gallery.runtime)))).toEqual({
      text: url,
      mediaUrls: [url.replace(functionsUrl, apiUrl), outside],
      media: [{ smallUrl: smallUrl.replace(functionsUrl, apiUrl) }],
    })
  })

  test("has the index that a search across accounts needs", () => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup: "pictureFiles",
      fieldPath: "key",
      indexes: [{ order: "ASCENDING", queryScope: "COLLECTION_GROUP" }],
    })
  })
})

test("nobody can attach or change the picture of another owner or project", async () => {
  const { id } = await gallery.add()
  await gallery.put(await gallery.addOwner("neighbour"), "projects", aProject())
  const notFound = { details: { reason: "notFound" } }
  await expect(requirePictures(gallery.store, "neighbour", "bakery", [id])).rejects.toMatchObject(
    notFound,
  )
  await expect(requirePictures(gallery.store, "owner", "bikes", [id])).rejects.toMatchObject(
    notFound,
  )
  await expect(
    gallery.call("neighbour", "updatePicture", { pictureId: id, alt: "Mine" }),
  ).rejects.toMatchObject(notFound)
  await expect(gallery.add(undefined, { projectId: "bikes" })).rejects.toMatchObject(notFound)
  expect(await requirePictures(gallery.store, "owner", "bakery", [id, id])).toMatchObject([{ id }])
})
