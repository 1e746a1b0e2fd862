import * as logger from "firebase-functions/logger"
import { HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { credentialsOf } from "@functions/channels/credentials"
import { isPublicHttps } from "@functions/platform/runtime"
import { aChannel, aPlanItem, NOW } from "../../support/rows"
import { Bakery, expectRefusal, LINDNER, OWNER, SENDING_TYPES, UNCONFIRMED } from "./bakery"
import { WriteFaults } from "./writeFaults"

jest.mock("firebase-functions/logger")

let bakery: Bakery
beforeEach(async () => void (bakery = await Bakery.open()))
afterEach(() => bakery.close())

const channels = () => bakery.store.find(OWNER, "channels")
const credentials = () => credentialsOf(bakery.store, OWNER)
const channelIds = async () => (await bakery.store.require(OWNER, "projects", "bakery")).channelIds

test("connecting a channel adds it to its project and starts the agent", async () => {
  const input = { projectId: "bakery", type: "manual", name: " Instagram " }
  const { channelId } = await bakery.ask("connectChannel", input)
  expect(await channels()).toMatchObject([{ id: channelId, name: "Instagram", audience: "social" }])
  expect(await channelIds()).toEqual([channelId])
  expect(await bakery.jobs()).toMatchObject([
    { kind: "plan", targetId: "bakery", dueAt: NOW },
    { kind: "replies", targetId: "bakery", dueAt: NOW },
  ])
})

test("a profile's address and a pasted token lead to the same channel as clean ones", async () => {
  const { address, token } = bakery.access("mastodon")
  const channel = await bakery.connect("mastodon", { address, token })
  const pasted = { address: ` ${address.toUpperCase()}/@lindner `, token: ` Bearer ${token}\n` }
  expect(await bakery.connect("mastodon", pasted)).toEqual(channel)
  expect(await channelIds()).toEqual([channel.id])
})

test.each(SENDING_TYPES)("a %s that fails names the cause, and nothing is stored", async (type) => {
  const access = bakery.access(type)
  const refused = (changes: object, details: object) =>
    expectRefusal(bakery.connect(type, { ...access, ...changes }), details)

  await refused({ address: undefined }, { reason: "invalid", field: "address" })
  await refused({ token: " " }, { reason: "invalid", field: "token" })
  await refused({ token: "zwei\nZeilen ✓" }, { field: "token" })
  await refused({ token: `whsec_${"A".repeat(32)}` }, { field: "token", cause: "token" })
  await refused({ projectId: "unknown" }, { reason: "notFound" })
  bakery[type].setFault(LINDNER, "outage")
  await refused({}, { reason: "channelRefused", field: "address", cause: "unreachable" })
  bakery.dependencies.addresses = { ...bakery.dependencies.addresses, permits: isPublicHttps }
  await refused({}, { field: "address", cause: "blocked" })

  expect(await channels()).toEqual([])
  expect((await credentials().get()).empty).toBe(true)
  expect(await bakery.jobs()).toEqual([])
})

test("a website isn't Mastodon, and a token that can only read won't do", async () => {
  const { token } = bakery.mastodon.addAccount({ handle: LINDNER, scopes: ["read"] })
  const connect = (address: string) => bakery.connect("mastodon", { address, token })
  await expectRefusal(connect(bakery.website.url), { cause: "notMastodon" })
  await expectRefusal(connect(bakery.webhook.url), { cause: "notMastodon" })
  await expectRefusal(connect(bakery.mastodon.url), { cause: "scope", field: "token" })
})

test("a reconnect keeps the type, and takes no stored token to a new address", async () => {
  const channel = await bakery.connect("mastodon")
  const moved = { channelId: channel.id, address: bakery.website.url }
  await expectRefusal(bakery.connect("mastodon", moved), { reason: "invalid", field: "token" })
  await expectRefusal(bakery.connect("manual", moved), { reason: "invalid", field: "type" })
  expect(await channels()).toEqual([channel])
})

test("a reconnect may leave out both the address and the token", async () => {
  const channel = await bakery.connect("mastodon")
  expect(await bakery.connect("mastodon", { channelId: channel.id })).toEqual(channel)
})

test("a webhook keeps its signing secret at a new address", async () => {
  const access = bakery.access("webhook")
  const channel = await bakery.connect("webhook", access)
  const { address } = bakery.webhook.addHook({ name: "moved", token: access.token })
  await bakery.publish(await bakery.connect("webhook", { channelId: channel.id, address }))
  expect(bakery.webhook.sent()).toMatchObject([{ name: "moved" }])
})

test("a project has at most twenty channels", async () => {
  const twenty = Array.from({ length: 20 }, (_, index) => aChannel({ id: `channel-${index}` }))
  await bakery.put(OWNER, "channels", ...twenty)
  await expectRefusal(bakery.connect("manual"), { field: "channels", limit: 20 })
})

describe("credentials", () => {
  test.each(SENDING_TYPES)(
    "a %s's token is neither stored in the clear nor logged",
    async (type) => {
      const access = bakery.access(type)
      const channel = await bakery.connect(type, access)
      bakery[type].failNextPosts(LINDNER, "refusedToken")
      await bakery.publish(channel)

      const collections = await bakery.store.account(OWNER).listCollections()
      const stored = await Promise.all(collections.map((collection) => collection.get()))
      const values = stored.flatMap(({ docs }) => docs.flatMap((doc) => Object.values(doc.data())))
      const logged = Object.values(logger).map((log) => jest.isMockFunction(log) && log.mock.calls)
      const readable = values.map((value) => (Buffer.isBuffer(value) ? value.toString() : value))
      expect(collections.map(({ id }) => id)).toContain("credentials")
      expect(JSON.stringify([readable, logged])).not.toContain(access.token)
    },
  )

  test("they are useless when copied to another channel, or under another server secret", async () => {
    const access = bakery.access("mastodon")
    const first = await bakery.connect("mastodon", access)
    const second = await bakery.connect("mastodon", { ...access, name: "Second" })
    const sealed = await credentials().doc(first.id).get()
    await credentials().doc(second.id).set(sealed.data()!)
    expect((await bakery.publish(second)).failure?.reason).toBe("token")

    bakery.settings.SERVER_SECRET = "another secret"
    expect((await bakery.publish(first, { id: "cake" })).failure?.reason).toBe("token")
  })

  test("without the server's secret none are taken", async () => {
    delete bakery.settings.SERVER_SECRET
    await expectRefusal(bakery.connect("mastodon"), { setting: "SERVER_SECRET" })
    expect(await channels()).toEqual([])
  })
})

describe("removeChannel", () => {
  test("drops unapproved drafts, fails approved ones with a task, and keeps the history", async () => {
    const [channel, kept] = [await bakery.connect("mastodon"), await bakery.connect("manual")]
    const posted = await bakery.publish(channel, { id: "posted" })
    const untouched = await bakery.write(kept, { id: "untouched" })
    await bakery.approve(channel, { scheduledAt: later(NOW, HOUR_MS) })
    await bakery.write(channel, { id: "waiting", topic: "Rye" })
    await bakery.write(channel, { id: "rewriting" })
    await bakery.ask("rewriteDraft", { draftId: "rewriting", revision: 1, wish: "shorter" })
    const slots = [channel, kept].map(({ id }) => aPlanItem({ id, channelId: id }))
    await bakery.put(OWNER, "planItems", ...slots)

    await bakery.ask("removeChannel", { channelId: channel.id })
    await bakery.wait(HOUR_MS)
    expect(await bakery.store.find(OWNER, "drafts")).toMatchObject([
      { id: "bread", status: "failed", failure: { reason: "channelRemoved" } },
      posted,
      { id: "rewriting", status: "dropped" },
      untouched,
      { id: "waiting", status: "dropped" },
    ])
    expect((await bakery.draft("waiting")).topic).toBeUndefined()
    expect(await bakery.openTasks()).toMatchObject([
      { targetId: "untouched" },
      { targetId: "bread" },
    ])
    const plan = await bakery.store.find(OWNER, "planItems")
    expect(plan.filter(({ draftId }) => !draftId)).toEqual([slots[1]])
    expect(await bakery.feed()).toContainEqual(expect.stringContaining("Removed the channel"))
    expect(await channelIds()).toEqual([kept.id])
    expect((await credentials().get()).empty).toBe(true)
    expect(bakery.sentTexts()).toEqual([posted.text])

    const { draftId } = await bakery.ask("draftAgain", { draftId: "bread" })
    expect(await bakery.draft(draftId)).toMatchObject({ channelId: kept.id, channelType: "manual" })
  })

  test("drops a draft that is begun while the channel is being removed", async () => {
    const channel = await bakery.connect("manual")
    const faults = new WriteFaults()
    await faults.run({ kind: "stalls", write: 1, landed: false }, () =>
      bakery.ask("removeChannel", { channelId: channel.id }),
    )
    await bakery.write(channel, { writing: true })
    await faults.resumeStalled()
    faults.end()
    const { status, writing } = await bakery.draft()
    expect({ status, writing }).toEqual({ status: "dropped" })
  })

  test("a post that was being sent isn't reported as unsent, and a latecomer fails", async () => {
    const channel = await bakery.connect("webhook")
    bakery.webhook.failNextPosts(LINDNER, "storesThen504")
    const sent = await bakery.publish(channel)
    await bakery.ask("removeChannel", { channelId: channel.id })
    await bakery.wait(MINUTE_MS)
    expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
    await bakery.put(OWNER, "drafts", {
      ...sent,
      id: "cake",
      status: "waiting",
      sendingSince: undefined,
    })
    await bakery.ask("approveDraft", { draftId: "cake", revision: 1 })
    await bakery.settle()
    expect((await bakery.draft("cake")).failure?.reason).toBe("channelRemoved")
    await expectRefusal(bakery.ask("draftAgain", { draftId: "cake" }), { field: "channelId" })
  })
})
