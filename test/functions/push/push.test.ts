import type { RequestListener } from "node:http"
import * as logger from "firebase-functions/logger"
import { listen } from "@dev/standIns/listen"
import { type PushGateway, startPushGateway } from "@dev/standIns/pushGateway"
import { NOTIFICATION_CATEGORY, STORY_CATEGORY } from "@domain/push"
import { announceDraft } from "@functions/push/announceDraft"
import { claimDeviceToken } from "@functions/push/claimDeviceToken"
import { fieldOverrides } from "../../../firestore.indexes.json"
import { aDraft, aProject, aTask, NOW } from "../../support/rows"
import { World } from "../support/world"

jest.mock("firebase-functions/logger")

let gateway: PushGateway
let world: World

const device = (id: string, uid = "owner") => world.store.doc(uid, "devices", id)
const tokenOf = async (id: string, uid?: string) => (await device(id, uid).get()).get("deviceToken")
const register = (id: string, fields = {}, uid?: string) =>
  device(id, uid).set({
    enabled: true,
    approveInline: true,
    deviceToken: id,
    platform: "ios",
    ...fields,
  })
const announce = (fields = {}) => announceDraft(world.runtime, "owner", aDraft(fields))
const pushTo = (token: string) => gateway.pushes.find((push) => push.token === token)!

async function behind(handler: RequestListener, act: (url: string) => Promise<unknown>) {
  const proxy = await listen(handler)
  world.settings.PUSH_URL = proxy.url
  await act(proxy.url).finally(proxy.close)
  world.settings.PUSH_URL = gateway.url
}

beforeEach(async () => {
  gateway = await startPushGateway()
  world = new World()
  Object.assign(world.settings, { PUSH_URL: gateway.url, PUSH_TOPIC: "app.nodpost" })
  await world.put(await world.addOwner(), "projects", aProject())
})
afterEach(() => Promise.all([world.close(), gateway.close()]))

test("iOS gets an alert with the Approve category, and Android only data", async () => {
  await register("iphone", { language: "de" })
  await register("pixel", { platform: "android" })
  await announce({ revision: 3 })

  const { text, scheduledAt } = aDraft()
  const announcement = { userId: "owner", draftId: "dough", revision: 3, text, approvable: true }
  expect(pushTo("iphone")).toMatchObject({
    announcement,
    notification: {
      topic: "app.nodpost",
      title: "Neuer Entwurf · Bakery Lindner · Mastodon",
      message: text,
      category: NOTIFICATION_CATEGORY,
      data: { body: { announcement: expect.any(String) } },
    },
  })
  const heading = "New draft · Bakery Lindner · Mastodon"
  expect(pushTo("pixel").announcement).toEqual({ ...announcement, heading, scheduledAt })
  expect(pushTo("pixel").notification).toEqual({
    notif_id: "pixel",
    tokens: ["pixel"],
    platform: 2,
    priority: "high",
    data: { body: expect.any(String) },
  })
})

test("each phone's own choices decide what it gets", async () => {
  await register("careful", { approveInline: false })
  await register("silent", { enabled: false })
  await register("tokenless", { deviceToken: "" })
  await register("foreign", {}, "neighbour")
  await announce()
  expect(gateway.pushes).toMatchObject([{ token: "careful", announcement: { approvable: false } }])
  expect(pushTo("careful").notification.category).toBeUndefined()
})

test("a new draft is announced once, however often its trigger fires", async () => {
  await register("iphone")
  await world.put("owner", "drafts", aDraft())
  await world.fire("followDraft")
  expect(gateway.pushes).toHaveLength(1)

  await Promise.all([announce(), ...[1, 2, 3, 4].map(() => announce({ id: "rolls" }))])
  expect(gateway.pushes.map((push) => push.announcement?.draftId)).toEqual(["rolls", "dough"])
})

test("a draft that is handled already, or whose project is gone, is not announced", async () => {
  await register("iphone")
  await announce({ status: "approved" })
  await announce({ projectId: "deleted" })
  expect(gateway.pushes).toEqual([])
})

test("a story is announced once, with each revision, and not if the owner asked for it", async () => {
  await register("iphone")
  const story = ["a", "b", "c"].map((id, revision) =>
    aDraft({ id, revision, channel: id, storyId: "rye" }),
  )
  await world.put("owner", "drafts", ...story, aDraft({ id: "own", askedFor: true }))
  await world.fire("followDraft")
  const siblings = [
    { draftId: "b", revision: 1 },
    { draftId: "c", revision: 2 },
  ]
  expect(gateway.pushes).toMatchObject([
    {
      announcement: { draftId: "a", revision: 0, siblings, approvable: true },
      notification: { category: STORY_CATEGORY },
    },
  ])
})

test("a story of twenty channels still fits into a push", async () => {
  await register("iphone")
  const story = Array.from({ length: 20 }, (_, index) =>
    aDraft({ id: String(index).padEnd(128, "d"), storyId: "rye", text: "&".repeat(300) }),
  )
  await world.put("owner", "drafts", ...story)
  await announce(story[0])
  expect(gateway.pushes).toMatchObject([{ announcement: { approvable: false } }])
})

test("an iPhone's push has no sound at night, by the phone's own clock", async () => {
  await register("berlin")
  await register("new-york", { timeZone: "America/New_York" })
  await register("nowhere", { timeZone: "Mars/Olympus" })
  await announce()
  const sounds = ["berlin", "new-york", "nowhere"].map((token) => pushTo(token).notification.sound)
  expect(sounds).toEqual(["default", undefined, "default"])
})

describe("a problem", () => {
  const translations = { de: "Nicht veröffentlicht", en: "Not published" }
  async function addTask(fields: object) {
    await world.put("owner", "tasks", aTask({ translations, createdAt: NOW, ...fields }))
    await world.fire("announceProblem")
  }
  beforeEach(() => register("iphone", { language: "de" }))

  test.each([
    ["seeFailure", "failed"],
    ["confirmSend", "approved"],
    ["checkApproved", "approved"],
  ] as const)("of the kind %s is announced once, and opens its draft", async (kind, status) => {
    await world.put("owner", "drafts", aDraft({ status }))
    for (const done of [false, true, false]) await addTask({ id: `${kind}-dough`, done })
    const announcement = {
      kind: "problem",
      draftId: "dough",
      text: translations.de,
      approvable: false,
    }
    expect(gateway.pushes).toMatchObject([{ announcement }])
  })

  test("with a channel is announced each time that it arises", async () => {
    const reconnect = { id: "reconnect-social", targetType: "web", targetId: "channels" }
    await addTask(reconnect)
    await addTask({ ...reconnect, createdAt: "2027-01-09T08:00:00.000Z" })
    expect(gateway.pushes.map(({ announcement }) => announcement?.draftId)).toEqual([
      undefined,
      undefined,
    ])
  })

  test("is not announced once it is solved, and an ordinary task is none", async () => {
    await world.put("owner", "drafts", aDraft({ status: "posted" }))
    await addTask({ id: "confirmSend-dough" })
    await addTask({ id: "lookOverPlan-bakery", targetType: "plan" })
    expect(gateway.pushes).toEqual([])
  })
})

test("the app learns whether the server announces drafts", async () => {
  expect(await world.call("owner", "describeServer")).toMatchObject({
    pushes: true,
    ownServer: false,
  })
  delete world.settings.PUSH_URL
  expect(await world.call("owner", "describeServer")).toMatchObject({ pushes: false })
})

test.each(["👨‍👩‍👧‍👦", '"', "&", "\\", "\u0001"])(
  "a draft and names made of %j still fit into a push",
  async (character) => {
    await world.put("owner", "projects", aProject({ name: character.repeat(80).slice(0, 77) }))
    await register("iphone")
    await register("pixel", { platform: "android" })
    const channel = character.repeat(60).slice(0, 55)
    await announce({ id: "d".repeat(128), channel, text: character.repeat(300) })
    expect(gateway.pushes).toHaveLength(2)
  },
)

test("dead tokens are removed, and no others", async () => {
  await register("old-iphone")
  await register("old-pixel", { platform: "android" })
  await register("iphone")
  gateway.deadTokens.add("old-iphone").add("old-pixel")
  await announce()
  const tokens = await Promise.all(["old-iphone", "old-pixel", "iphone"].map((id) => tokenOf(id)))
  expect(tokens).toEqual(["", "", "iphone"])
})

test("a missing PUSH_TOPIC is named, and costs no token", async () => {
  delete world.settings.PUSH_TOPIC
  await register("iphone")
  await announce()
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining("PUSH_TOPIC"))
  expect(await tokenOf("iphone")).toBe("iphone")
})

describe("a gateway", () => {
  beforeEach(() => register("iphone"))

  test("that is away gets the push when the trigger is retried", async () => {
    await behind(
      (_request, response) => response.writeHead(503).end(),
      () => expect(announce()).rejects.toThrow("away"),
    )
    const stopped = await startPushGateway()
    await stopped.close()
    world.settings.PUSH_URL = stopped.url
    await expect(announce()).rejects.toThrow("away")

    world.settings.PUSH_URL = gateway.url
    await announce()
    expect(gateway.pushes).toHaveLength(1)
  })

  test("that may have taken the push doesn't get it again", async () => {
    await behind(
      (request) => request.socket.destroy(),
      () => announce(),
    )
    await announce()
    expect(gateway.pushes).toEqual([])
  })

  test.each(["/gorush", "/gorush/", "/gorush/api/push"])(
    "at %s is reached with its proxy's credentials",
    async (path) => {
      const seen: unknown[] = []
      await behind(
        ({ url, headers }, response) => {
          seen.push([url, headers.authorization])
          response.end("{}")
        },
        (url) => {
          world.settings.PUSH_URL = url.replace("//", "//nodpost:p%40ss@") + path
          return announce()
        },
      )
      expect(seen).toEqual([["/gorush/api/push", `Basic ${btoa("nodpost:p@ss")}`]])
    },
  )
})

describe("registering a token", () => {
  test("takes it from every other holder, in whatever order the events come", async () => {
    await register("phone", { deviceToken: "shared" }, "neighbour")
    const lateEvent = await device("phone", "neighbour").get()
    await register("tablet", {}, "neighbour")
    await register("before-reinstall", { deviceToken: "shared" })
    await register("phone", { deviceToken: "shared" })

    await claimDeviceToken(world.runtime, { after: lateEvent })
    await world.fire("claimDeviceToken")
    expect(await tokenOf("phone")).toBe("shared")
    expect(await tokenOf("before-reinstall")).toBe("")
    expect(await tokenOf("phone", "neighbour")).toBe("")
    expect(await tokenOf("tablet", "neighbour")).toBe("tablet")
  })

  test("has the index that a search across accounts needs", () => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup: "devices",
      fieldPath: "deviceToken",
      indexes: [
        { order: "ASCENDING", queryScope: "COLLECTION" },
        { order: "ASCENDING", queryScope: "COLLECTION_GROUP" },
      ],
    })
  })
})
