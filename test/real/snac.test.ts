import { execFileSync } from "node:child_process"
import { randomUUID } from "node:crypto"
import { readFileSync, writeFileSync } from "node:fs"
import path from "node:path"
import { plainText } from "@functions/channels/mastodon/entities"
import { openChannel } from "@functions/channels/openChannel"
import { readPictureBytes } from "@functions/pictures/pictureFiles"
import { Bakery, expectRefusal, OWNER } from "../functions/publishing/bakery"
import { describeProgram, eventually, freePort } from "./programs"

jest.mock("firebase-functions/logger")

describeProgram("snac", (snac) => {
  const passwords = {}
  let address: string
  let bakery: Bakery
  let channel
  let customer: string

  async function tokenOf(login: string) {
    const body = new URLSearchParams({ login, passwd: passwords[login] }).toString()
    const headers = { "content-type": "application/x-www-form-urlencoded" }
    return (
      await (
        await fetch(`${address}/oauth/x-snac-get-token`, { method: "POST", headers, body })
      ).text()
    ).trim()
  }

  function call(token: string, route: string, fields?: object) {
    const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" }
    return fetch(`${address}/${route}`, {
      method: fields ? "POST" : "GET",
      headers,
      body: JSON.stringify(fields),
    })
  }
  const statusOf = async ({ remoteId }) =>
    (await call(customer, `api/v1/statuses/${remoteId}`)).json()

  beforeAll(async () => {
    const [port, data] = [await freePort(), path.join(snac.folder, "data")]
    address = `http://127.0.0.1:${port}`
    execFileSync("snac", ["init", data], { input: `127.0.0.1\n${port}\n127.0.0.1:${port}\n\n\n` })
    const file = path.join(data, "server.json")
    writeFileSync(
      file,
      JSON.stringify({
        ...JSON.parse(readFileSync(file, "utf8")),
        protocol: "http",
        disable_inbox_collection: true,
      }),
    )
    for (const name of ["lindner", "anna", "gone"]) {
      passwords[name] = /password is (\S+)/.exec(
        execFileSync("snac", ["adduser", data, name], { encoding: "utf8" }),
      )[1]
    }
    await snac.serve(["httpd", data], `${address}/api/v1/instance`)

    bakery = await Bakery.open()
    bakery.time = new Date()
    channel = await bakery.connect("mastodon", { address, token: await tokenOf("lindner") })
    customer = await tokenOf("anna")
  })
  afterAll(() => bakery.close())

  async function post(text: string, pictureIds?: string[]) {
    const input = {
      id: randomUUID(),
      projectId: bakery.project.id,
      channelIds: [channel.id],
      text,
      pictureIds,
    }
    const [draftId] = (await bakery.ask("createPost", input)).draftIds
    await bakery.ask("approveDraft", { draftId, revision: 1, now: true })
    await bakery.settle()
    return bakery.draft(draftId)
  }

  test("a post arrives as it was approved, once, and is found again", async () => {
    const text = "Frische Brötchen & Brezeln für 1,20 € 🥨"
    const draft = await post(text)
    expect(draft.status).toBe("posted")
    expect(plainText((await statusOf(draft)).content)).toBe(text)

    const client = await openChannel(bakery.runtime, OWNER, channel)
    expect(await client.findSent(draft, new Date(0).toISOString())).toMatchObject([
      { postUrl: draft.postUrl },
    ])
  })

  test("a photo arrives as its stored bytes, with its description", async () => {
    const picture = await bakery.addPhoto()
    const [attachment] = (await statusOf(await post("Today's loaf", [picture.id])))
      .media_attachments
    const arrived = Buffer.from(await (await fetch(attachment.url)).arrayBuffer())
    expect(attachment.description).toBe("A loaf")
    expect(arrived.equals(await readPictureBytes(bakery.runtime, OWNER, picture.id))).toBe(true)
  })

  test("a customer's mention is read, and the reply hangs under it", async () => {
    const { remoteId } = await post("Was sollen wir backen?")
    await call(customer, "api/v1/statuses", {
      status: "Habt ihr Dinkelbrot?",
      in_reply_to_id: remoteId,
      visibility: "public",
    })
    const client = await openChannel(bakery.runtime, OWNER, channel)
    const sourcePost = await eventually(async () => (await client.mentions())[0])
    expect(sourcePost).toMatchObject({
      text: expect.stringContaining("Habt ihr Dinkelbrot?"),
      own: false,
    })

    const reply = await bakery.publish(channel, {
      id: "reply",
      text: `${sourcePost.author} Ja, gern.`,
      sourcePost,
    })
    expect(await statusOf(reply)).toMatchObject({ in_reply_to_id: sourcePost.id })
  })

  test("an unknown token is refused, and a revoked one asks the owner to reconnect", async () => {
    await expectRefusal(bakery.connect("mastodon", { address, token: "0".repeat(32) }), {
      cause: "token",
    })

    const token = await tokenOf("gone")
    const revoked = await bakery.connect("mastodon", { address, token })
    expect(
      (await call(token, "oauth/revoke", { token, client_id: "", client_secret: "" })).ok,
    ).toBe(true)
    expect(await bakery.publish(revoked)).not.toMatchObject({ status: "posted" })
    expect(await bakery.store.require(OWNER, "channels", revoked.id)).toMatchObject({
      state: "refused",
    })
  })
})
