import { aDraft, NOW } from "../test/support/rows"
import {
  type AnnouncementContext,
  announcementData,
  announcementFor,
  readAnnouncement,
} from "./push"

const context: AnnouncementContext = {
  userId: "owner",
  projectName: "Bakery",
  language: "en",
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
