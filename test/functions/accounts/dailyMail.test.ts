import { type Mailbox, startMailbox } from "@dev/standIns/mailbox"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/utils/days"
import { markDueJobs } from "@functions/platform/jobs/markDueJobs"
import { aChannel, aDraft, NOW } from "../../support/rows"
import { MailWorld, outcome } from "./support"

jest.mock("firebase-functions/logger")

let mailbox: Mailbox
let world: MailWorld

const setMail = (fields = {}) =>
  world.call("owner", "setDailyMail", {
    enabled: true,
    locale: "en",
    timeZone: "Europe/Berlin",
    ...fields,
  })
const isOn = async () => (await world.call("owner", "describeServer")).dailyMail
const failure = (reason: string) => ({ reason, translations: { de: "", en: "" } })

/** Returns how many mails there are by then. */
async function mailsAfter(milliseconds: number) {
  world.advance(milliseconds)
  await markDueJobs(world.runtime)
  await world.fire("runJob")
  return mailbox.mails.length
}

beforeAll(async () => {
  mailbox = await startMailbox()
})
beforeEach(async () => {
  world = new MailWorld(mailbox)
  await world.put(await world.addOwner(), "drafts", aDraft())
})
afterEach(() => world.close())
afterAll(() => mailbox.close())

test("comes at 08:00 while something waits, and not on other days", async () => {
  expect(await isOn()).toBe(false)
  await setMail()
  expect(await isOn()).toBe(true)
  expect([
    await mailsAfter(23 * HOUR_MS - 1),
    await mailsAfter(1),
    await mailsAfter(HOUR_MS),
  ]).toEqual([0, 1, 1])
  expect(mailbox.mails).toMatchObject([
    { to: "owner@example.com", subject: "Nodpost: 1 draft is waiting" },
  ])

  await world.put("owner", "drafts", aDraft({ status: "approved" }))
  expect(await mailsAfter(DAY_MS)).toBe(1)
  await world.put("owner", "drafts", aDraft({ status: "failed", dismissed: false }))
  expect(await mailsAfter(DAY_MS)).toBe(2)
})

test("counts what needs the owner in their language, and quotes no draft", async () => {
  await world.put("owner", "channels", aChannel({ state: "refused" }), aChannel({ id: "fine" }))
  await world.put(
    "owner",
    "drafts",
    aDraft({ id: "second" }),
    aDraft({ id: "failed", status: "failed", dismissed: false, failure: failure("refused") }),
    aDraft({ id: "dismissed", status: "failed", dismissed: true, failure: failure("refused") }),
    aDraft({ id: "stopped", status: "failed", dismissed: false, failure: failure("stopped") }),
    aDraft({ id: "unconfirmed", status: "approved", unconfirmedAt: NOW }),
    aDraft({ id: "byHand", status: "approved", handedOverAt: NOW }),
  )
  await setMail({ locale: "de" })
  await mailsAfter(DAY_MS)
  const { text } = mailbox.mails[0]!
  expect(text.split("\n\n")[0]!.split("\n")).toEqual([
    "1 Beitrag ließ sich nicht veröffentlichen.",
    "1 Beitrag ist vielleicht nicht rausgegangen.",
    "1 Kanal muss neu verbunden werden.",
    "1 Beitrag ist zum Selbstposten fällig.",
    "2 Entwürfe warten.",
  ])
  expect(text).toContain("https://nodpost.example/?lang=de#/")
  expect(text).not.toContain(aDraft().text)
})

test("comes once a day, whatever the time zone is changed to", async () => {
  await setMail()
  await mailsAfter(23 * HOUR_MS)
  await setMail({ timeZone: "Europe/London" })
  expect([await mailsAfter(HOUR_MS), await mailsAfter(DAY_MS)]).toEqual([1, 2])
})

test("is not sent again after a failure, and comes the next day", async () => {
  const stopped = await startMailbox()
  await stopped.close()
  world.settings.SMTP_URL = stopped.url
  await setMail()
  await mailsAfter(23 * HOUR_MS)
  world.settings.SMTP_URL = mailbox.url
  expect([await mailsAfter(10 * MINUTE_MS), await mailsAfter(DAY_MS)]).toEqual([0, 1])
})

test("ends when it is turned off", async () => {
  await setMail()
  await setMail({ enabled: false })
  expect([await isOn(), await mailsAfter(DAY_MS)]).toEqual([false, 0])
})

test("ends by its link's token with no sign-in, and by no other", async () => {
  await world.addOwner("neighbour")
  await setMail()
  await mailsAfter(DAY_MS)
  const token = mailbox.mails[0]!.text.split("/").at(-1)!
  const stop = (given: string) => outcome(world.call(undefined, "stopDailyMail", { token: given }))

  for (const wrong of [
    "",
    "owner",
    token.slice(0, -1),
    `${token.slice(0, -1)}ü`,
    token.replace("owner", "neighbour"),
  ]) {
    expect(await stop(wrong)).toBe("invalid")
  }
  expect(await isOn()).toBe(true)
  expect([await stop(token), await stop(token)]).toEqual(["ok", "ok"])
  expect([await isOn(), await mailsAfter(DAY_MS)]).toEqual([false, 1])
})
