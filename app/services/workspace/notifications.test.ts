import { PAGE_SIZE } from "@domain/lists"
import { HOUR_MS, later } from "@domain/utils/days"
import { anAnnouncement } from "../../../test/app/announcement"
import { turnApp } from "../../../test/app/appState"
import { refused, UNREACHABLE } from "../../../test/app/MemoryServer"
import { TestPhone } from "../../../test/app/TestPhone"
import { aDraft, aTask, NOW } from "../../../test/support/rows"

const soon = () => jest.advanceTimersByTimeAsync(0)
const shownIds = (phone) => [...phone.push.shown.keys()]

async function notifying(prepare?) {
  const phone = await TestPhone.signedIn(prepare)
  phone.state.notifications.enable("this-phone")
  await phone.start()
  return phone
}

describe("Approve, with no screen mounted", () => {
  async function pressOnClosedApp(phone, announcement = anAnnouncement()) {
    await phone.start("background")
    await phone.push.press("approve", announcement)
    return phone.push.shown.get("dough")
  }

  test("check 9: a saved session is enough, and one press makes one call", async () => {
    const phone = await notifying()
    expect(await pressOnClosedApp(phone)).toBeUndefined()
    expect(phone.server.on.approveDraft.mock.calls).toEqual([[{ draftId: "dough", revision: 1 }]])
    expect(phone.server.rows("drafts")).toMatchObject([{ status: "approved" }])
  })

  const change = (fields) => (phone) => phone.server.put("drafts", { id: "dough", ...fields })
  const hoursLater = () => jest.setSystemTime(later(NOW, 4 * HOUR_MS))

  test.each([
    ["a dropped draft", change({ status: "dropped" }), "Already handled", /was dropped/],
    ["a changed draft", change({ revision: 2 }), "Not approved", /has changed/],
    [
      "an unsent edit",
      (phone) => phone.state.edits.write(aDraft(), "Mine"),
      "Not approved",
      /edited/,
    ],
    [
      "a draft that is late only by the server's clock",
      (phone) => phone.server.on.approveDraft.mockReturnValueOnce(refused({ reason: "late" })),
      "Not approved",
      /overdue/,
    ],
    ["a draft that has turned late", hoursLater, "Not approved", /overdue/],
    [
      "a late draft that is out already",
      (phone) => [hoursLater(), change({ status: "posted" })(phone)],
      "Already handled",
      /has been posted/,
    ],
    ["no network", (phone) => phone.setNetwork(false), "Not approved", /not reachable/],
    ["an expired session", (phone) => phone.expire(), "Not approved", /sign in again/],
  ])(
    "%s gives a notice, and nothing is approved then or later",
    async (_name, arrange, heading, text) => {
      const phone = await notifying()
      await arrange(phone)
      const notice = await pressOnClosedApp(phone)
      expect(notice).toMatchObject({
        heading,
        text: expect.stringMatching(text),
        approvable: false,
      })

      await phone.setNetwork(true)
      await jest.advanceTimersByTimeAsync(60_000)
      expect(phone.server.rows("drafts")[0].approvedAt).toBeUndefined()
    },
  )

  test("a lost answer is no failure when the draft turns out approved", async () => {
    const phone = await notifying()
    phone.server.on.approveDraft.mockImplementationOnce((input) => {
      phone.server.move("approve", input)
      return UNREACHABLE
    })
    expect(await pressOnClosedApp(phone)).toBeUndefined()
  })

  const sibling = aDraft({ id: "x", storyId: "dough", channel: "X", revision: 3 })

  test("a story's press approves each revision that it showed, and no later sibling", async () => {
    const phone = await notifying((each) =>
      each.server.put("drafts", sibling, { ...sibling, id: "later" }),
    )
    expect(await pressOnClosedApp(phone, anAnnouncement({}, [sibling]))).toBeUndefined()
    expect(phone.server.on.approveDraft.mock.calls).toEqual([
      [{ draftId: "dough", revision: 1 }],
      [{ draftId: "x", revision: 3 }],
    ])
  })

  test("a story's press says so when one draft was refused", async () => {
    const phone = await notifying((each) => each.server.put("drafts", { ...sibling, revision: 4 }))
    await pressOnClosedApp(phone, anAnnouncement({}, [sibling]))
    await soon()
    expect(phone.push.shown.get("dough")).toMatchObject({
      heading: "Approved 1 of 2",
      text: expect.stringMatching(/has changed/),
    })
    expect(phone.server.rows("drafts")).toMatchObject([
      { status: "approved" },
      { status: "waiting" },
    ])
  })

  test("“Already handled” is not withdrawn", async () => {
    const phone = await notifying(change({ status: "dropped" }))
    await pressOnClosedApp(phone)
    await soon()
    expect(shownIds(phone)).toEqual(["dough"])
  })

  test("the notice is in the saved language", async () => {
    const phone = await notifying(change({ revision: 2 }))
    phone.state.language.choose("de")
    expect(await pressOnClosedApp(phone)).toMatchObject({ heading: "Nicht freigegeben" })
  })
})

test("a notification for another user is not shown, opened or approved", async () => {
  const phone = await notifying()
  const foreign = anAnnouncement({ userId: "neighbour" })
  await phone.push.press("approve", foreign)
  await phone.push.press("open", foreign)
  await phone.push.receive(foreign)
  expect(shownIds(phone)).toEqual([])
  expect(phone.server.on.approveDraft).not.toHaveBeenCalled()
  expect(phone.state.review.draftToOpen).toBeUndefined()
})

describe("a new draft", () => {
  test("is left to the push where one can come", async () => {
    const phone = await notifying()
    phone.server.put("drafts", aDraft({ id: "new" }))
    await soon()
    expect(shownIds(phone)).toEqual([])
    await phone.push.receive(anAnnouncement({ draftId: "new" }))
    expect(shownIds(phone)).toEqual(["new"])
  })

  const noGateway = (phone) => (phone.server.pushes = false)

  test.each([
    ["gateway", noGateway],
    ["token", (phone) => (phone.push.token = "")],
  ])("is announced by the app, once, where there is no %s", async (_name, prepare) => {
    const phone = await notifying(prepare)
    const show = jest.spyOn(phone.push, "show")
    phone.server.put("drafts", aDraft({ id: "new", createdAt: later(NOW, 1).toISOString() }))
    await soon()
    phone.server.put("drafts", { id: "new", text: "Rewritten", revision: 2 })
    await phone.setNetwork(false)
    await phone.setNetwork(true)
    expect(show.mock.calls).toMatchObject([
      [{ draftId: "new", heading: "New draft · Bakery Lindner · Mastodon", approvable: false }],
    ])
  })

  test("is announced though it was begun before the one that arrived last", async () => {
    const phone = await notifying(noGateway)
    phone.server.put("drafts", aDraft({ id: "slow", createdAt: later(NOW, -1).toISOString() }))
    await soon()
    expect(shownIds(phone)).toEqual(["slow"])
  })

  test("is not an old one that moves up when another is deleted", async () => {
    const older = Array.from({ length: PAGE_SIZE }, (_, age) =>
      aDraft({ id: `old${age}`, createdAt: later(NOW, -(age + 1) * HOUR_MS).toISOString() }),
    )
    const phone = await notifying((each) => [noGateway(each), each.server.put("drafts", ...older)])
    phone.server.remove("drafts", "dough")
    await soon()
    expect(shownIds(phone)).toEqual([])
  })

  test("shares its story's notification, which goes when the last of them is handled", async () => {
    const phone = await notifying(noGateway)
    const [a, b, c] = ["a", "b", "c"].map((id) => aDraft({ id, channel: id, storyId: "rye" }))
    phone.server.put("drafts", a, b, aDraft({ id: "own", askedFor: true }))
    await soon()
    phone.server.put("drafts", c, { id: "a", status: "approved" })
    await soon()
    expect([...phone.push.shown.values()]).toMatchObject([
      { heading: "New draft · Bakery Lindner · 2 channels" },
    ])

    phone.server.put("drafts", { id: "b", status: "dropped" })
    await soon()
    expect(shownIds(phone)).toEqual([])
  })

  test("arrives without sound at night", async () => {
    const phone = await notifying()
    await phone.push.receive(anAnnouncement())
    expect(phone.push.shown.get("dough").silent).toBe(false)
    jest.setSystemTime(later(NOW, 12 * HOUR_MS))
    await phone.push.receive(anAnnouncement())
    expect(phone.push.shown.get("dough").silent).toBe(true)
  })

  test("stays silent while notifications are off", async () => {
    const phone = await TestPhone.signedIn(noGateway)
    phone.server.put("drafts", aDraft({ id: "new" }))
    await phone.push.receive(anAnnouncement())
    await soon()
    expect(shownIds(phone)).toEqual([])
  })
})

describe("a failed post", () => {
  async function fail(phone) {
    phone.server.put("drafts", { id: "dough", status: "failed", dismissed: false })
    phone.server.put(
      "tasks",
      aTask({ id: "seeFailure-dough", title: "Not published", createdAt: NOW }),
    )
    await soon()
  }

  test("is announced by the app where there is no gateway, until it is dismissed", async () => {
    const phone = await notifying((each) => (each.server.pushes = false))
    await fail(phone)
    expect(phone.push.shown.get("dough")).toMatchObject({
      heading: "Needs a look · Bakery Lindner",
      text: "Not published",
    })
    phone.server.put("drafts", { id: "dough", dismissed: true })
    await soon()
    await phone.start()
    expect(shownIds(phone)).toEqual([])
  })

  test("is left to the push where one can come", async () => {
    const phone = await notifying()
    await fail(phone)
    expect(shownIds(phone)).toEqual([])
  })
})

describe("this phone's document", () => {
  test("follows the settings and the language, also when they change offline", async () => {
    const phone = await notifying()
    const device = {
      id: "this-phone",
      enabled: true,
      deviceToken: "token",
      platform: "android",
      timeZone: "Europe/Berlin",
    }
    expect(phone.server.rows("devices")).toEqual([
      { ...device, approveInline: false, language: "en" },
    ])

    await phone.setNetwork(false)
    phone.state.language.choose("de")
    phone.state.notifications.allowInlineApproval(true)
    await phone.setNetwork(true)
    expect(phone.server.rows("devices")).toEqual([
      { ...device, approveInline: true, language: "de" },
    ])
  })

  test("loses its token when the system's settings take the permission away", async () => {
    const phone = await notifying()
    phone.push.answer = "denied"
    turnApp("active")
    await soon()
    expect(phone.server.rows("devices")).toMatchObject([{ deviceToken: "" }])
  })

  test("gets the token that the system could not issue without a network", async () => {
    const phone = await notifying((each) => (each.push.token = ""))
    await phone.setNetwork(false)
    phone.push.token = "issued"
    await phone.setNetwork(true)
    expect(phone.server.rows("devices")).toMatchObject([{ deviceToken: "issued" }])
  })
})
