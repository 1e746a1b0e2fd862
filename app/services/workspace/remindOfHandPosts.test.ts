import { anAnnouncement } from "../../../test/app/announcement"
import { turnApp } from "../../../test/app/appState"
import { TestPhone } from "../../../test/app/TestPhone"
import { aDraft, NOW } from "../../../test/support/rows"

const TONIGHT = "2027-01-07T21:30:00.000Z"
const soon = () => jest.advanceTimersByTimeAsync(0)
const byHand = (channel: string, fields = {}) =>
  aDraft({
    id: channel,
    storyId: "rye",
    channel,
    channelType: "manual",
    status: "approved",
    approvedAt: NOW,
    scheduledAt: TONIGHT,
    ...fields,
  })
const scheduled = (phone) => phone.push.reminders.map(({ heading, at }) => [heading, at])

async function notifying(...drafts) {
  const phone = await TestPhone.signedIn((each) => each.server.put("drafts", ...drafts))
  phone.state.notifications.enable("this-phone")
  await soon()
  return phone
}

test("a story's by-hand channels that are due together share one reminder, in their usual order", async () => {
  const tomorrow = "2027-01-08T06:30:00.000Z"
  const phone = await notifying(
    byHand("Facebook", { place: "facebook" }),
    byHand("Instagram", { place: "instagram" }),
    byHand("Google", { scheduledAt: tomorrow }),
    byHand("Mastodon", { channelType: "mastodon" }),
    byHand("X", { status: "waiting" }),
    byHand("Threads", { unconfirmedAt: NOW }),
  )
  expect(scheduled(phone)).toEqual([
    ["Time to post on Instagram, Facebook", TONIGHT],
    ["Time to post on Google", tomorrow],
  ])
})

test("it sounds at night, needs no network, and opens the hand-over", async () => {
  const phone = await notifying(byHand("Instagram"))
  await jest.advanceTimersByTimeAsync(5000)
  await phone.setNetwork(false)
  await phone.start()
  phone.push.ring(new Date(TONIGHT))
  const [reminder] = phone.push.shown.values()
  expect(reminder.silent).toBeUndefined()
  await phone.push.press("open", reminder)
  expect(phone.state.review.draftToOpen).toBe("Instagram")
})

test("it follows approvals and stops made elsewhere, and the language", async () => {
  const phone = await notifying(byHand("Instagram"))
  phone.server.put("drafts", byHand("Facebook"), { id: "Instagram", status: "failed" })
  await soon()
  expect(scheduled(phone)).toEqual([["Time to post on Facebook", TONIGHT]])
  phone.state.language.choose("de")
  await soon()
  expect(scheduled(phone)).toEqual([["Jetzt auf Facebook posten", TONIGHT]])
})

test("it is scheduled though the owner leaves the app before its listener has reported", async () => {
  const phone = await notifying()
  phone.server.hangUp()
  phone.server.put("drafts", byHand("Instagram"))
  phone.state.review.countDecision()
  turnApp("background")
  await soon()
  expect(scheduled(phone)).toHaveLength(1)
})

test("one that was shown is withdrawn when the post is out", async () => {
  const phone = await notifying(byHand("Instagram"))
  phone.push.ring(new Date(TONIGHT))
  await soon()
  expect(phone.push.shown.size).toBe(1)
  phone.server.put("drafts", { id: "Instagram", status: "posted" })
  await soon()
  expect(phone.push.shown.size).toBe(0)
})

test.each([
  ["turning notifications off", (phone) => phone.state.notifications.disable()],
  ["signing out", (phone) => phone.app.sessions.signOut()],
])("%s ends them", async (_name, end) => {
  const phone = await notifying(byHand("Instagram"))
  expect(scheduled(phone)).toHaveLength(1)
  await end(phone)
  await soon()
  expect(scheduled(phone)).toEqual([])
})

describe("after Approve on a notification, before any listener reports", () => {
  async function approve(scheduledAt: string) {
    const phone = await notifying({ id: "dough", channelType: "manual", scheduledAt })
    await phone.start("background")
    phone.server.hangUp()
    await phone.push.press("approve", anAnnouncement())
    return phone
  }

  test("the reminder is scheduled", async () => {
    expect(scheduled(await approve(TONIGHT))).toEqual([["Time to post on Mastodon", TONIGHT]])
  })

  test("a post that is due already is reminded of at once", async () => {
    const phone = await approve("2027-01-07T07:45:00.000Z")
    expect([...phone.push.shown.values()]).toMatchObject([{ kind: "reminder", draftId: "dough" }])
  })
})
