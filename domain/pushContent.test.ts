import { aDraft, NOW } from "../test/support/rows"
import { announcementData, categoryOf, isQuietAt, readAnnouncement, STORY_CATEGORY } from "./push"
import { type AnnouncementContext, announcementFor } from "./pushContent"

const context: AnnouncementContext = {
  userId: "owner",
  projectName: "Bakery",
  language: "en",
  timeZone: "Europe/Berlin",
  approveInline: true,
  now: new Date(NOW),
}
const announce = (fields = {}, changes = {}) =>
  announcementFor(aDraft(fields), { ...context, ...changes })

test.each(["Brot & Butter\n\n„Frisch“ <heute> ", "ü".repeat(300), "🥐".repeat(300)])(
  "a short draft is shown as it is, with Approve (%#)",
  (text) => expect(announce({ text })).toMatchObject({ text, approvable: true }),
)

test.each([
  ["is a reply", { kind: "reply" }],
  ["has a picture", { mediaUrls: ["https://bakery.example/rye.jpg"] }],
  ["is flagged", { flags: [{ type: "price", text: "3 €" }] }],
  ["has more lines than a notification shows", { text: "Rye\n".repeat(12) }],
  ["is late", { scheduledAt: "2027-01-07T06:59:00.000Z" }],
  ["is too long for its channel", { lengthRule: { limit: 10 } }],
])("there is no Approve for a draft that %s", (_case, fields) => {
  expect(announce(fields).approvable).toBe(false)
})

test("there is no Approve while the option is off", () => {
  expect(announce({}, { approveInline: false }).approvable).toBe(false)
})

test("a text is cut after 300 characters, and then has no Approve", () => {
  expect(announce({ text: "a".repeat(301) })).toMatchObject({
    text: `${"a".repeat(300)}…`,
    approvable: false,
  })
})

test("a text of too many bytes is cut between characters, and then has no Approve", () => {
  expect(announce({ text: "👨‍👩‍👧‍👦".repeat(100) })).toMatchObject({
    text: expect.stringMatching(/^(👨‍👩‍👧‍👦){60,70}…$/u),
    approvable: false,
  })
})

test("custom data reads back as the announcement", () => {
  expect(readAnnouncement(announcementData(announce()))).toEqual({
    ...announce(),
    scheduledAt: aDraft().scheduledAt,
  })
})

test.each([
  undefined,
  null,
  "text",
  {},
  { announcement: "{" },
  { announcement: "{}" },
  announcementData({ ...announce(), draftId: "../other" }),
])("%j is no announcement", (data) => expect(readAnnouncement(data)).toBeUndefined())

test.each([
  ["20:59", false],
  ["21:00", true],
  ["00:00", true],
  ["06:59", true],
  ["07:00", false],
])("%s is a quiet time: %s", (clock, quiet) => expect(isQuietAt(clock)).toBe(quiet))

describe("a story", () => {
  const story = (third = {}, changes = {}) =>
    announcementFor(aDraft({ text: "Fresh rye.\n\n#rye" }), { ...context, ...changes }, [
      aDraft({ id: "fb", revision: 4, channel: "Facebook", text: "Fresh rye." }),
      aDraft({
        id: "x",
        revision: 2,
        channel: "X",
        text: "Rye!",
        scheduledAt: "2027-01-08T06:30:00.000Z",
        ...third,
      }),
    ])

  test("shows what differs for each channel, with its time, and carries each revision", () => {
    expect(story()).toMatchObject({
      heading: "New draft · Bakery · 3 channels",
      text: "Fresh rye.\nThu 7 Jan 11:00:\nFacebook\nMastodon + #rye\nFri 8 Jan 07:30:\nX: Rye!",
      approvable: true,
      draftId: "fb",
      revision: 4,
      siblings: [
        { draftId: "dough", revision: 1 },
        { draftId: "x", revision: 2 },
      ],
    })
    expect(story({}, { language: "de", timeZone: "America/New_York" }).text).toContain(
      "Fr., 8. Jan. 01:30",
    )
  })

  test.each([
    ["has a picture", { mediaUrls: ["https://bakery.example/rye.jpg"] }],
    ["is flagged", { flags: [{ type: "price", text: "3 €" }] }],
    ["makes the whole too long to show", { text: "Rye ".repeat(70) }],
  ])("has no Approve where one draft %s", (_case, third) => {
    expect(story(third)).toMatchObject({ text: "Fresh rye.", approvable: false })
  })

  test("offers no Approve to an app that knows only single drafts", () => {
    const data = announcementData(story())
    expect(JSON.parse(data.announcement)).toMatchObject({ draftId: "fb", approvable: false })
    expect(categoryOf(story())).toBe(STORY_CATEGORY)
    expect(readAnnouncement(data)).toEqual(story())
  })
})
