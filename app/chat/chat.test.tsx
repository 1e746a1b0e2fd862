import { fireEvent, screen } from "@testing-library/react-native"
import { Image, Linking } from "react-native"
import { DAY_MS, later } from "@domain/utils/days"
import { anAnnouncement } from "../../test/app/announcement"
import { UNREACHABLE } from "../../test/app/MemoryServer"
import {
  control,
  goTo,
  openApp,
  pass,
  restart,
  settle,
  shows,
  tap,
  type,
} from "../../test/app/screens"
import { aDraft, NOW, someStats } from "../../test/support/rows"

const COMPOSER = "Ask your agent"
const CARDS = [
  {
    type: "draft",
    refId: "dough",
    title: "Dough",
    actions: ["approve", "rewrite", "drop", "open"],
  },
]

async function openChat(...messages: object[]) {
  const usual = {
    projectId: "all",
    role: "agent",
    text: "Hello",
    cards: [],
    state: "sent",
    sentAt: NOW,
  }
  const rows = messages.map((fields, id) => ({ id: `message${id}`, ...usual, ...fields }))
  const phone = await openApp(({ server }) => server.put("messages", ...rows))
  await goTo("Chat")
  return phone
}

test("messages show their day and time, and typing renders none of them again", async () => {
  const sentAt = later(NOW, -1.5 * DAY_MS).toISOString()
  // Each message formats its time whenever it renders.
  const renders = jest.spyOn(jest.requireActual("@/i18n/format"), "formatTime")
  await openChat({ role: "user", sentAt }, { cards: CARDS })
  expect(["Tuesday, 5 January", "21:00", "09:00"].map(shows)).toEqual([true, true, true])
  expect(renders).toHaveBeenCalledWith(sentAt)

  renders.mockClear()
  for (const typed of ["W", "Wh", "Why"]) await type(COMPOSER, typed)
  expect(renders).not.toHaveBeenCalled()
})

test("the agent's markdown loads no image and opens only http(s) links", async () => {
  const text = [
    "![pixel](https://example.com/a.png) ![again][pixel] <img src='https://example.com/b.png'>",
    "[call](tel:123) [app](nodpost://x) [page](/relative) [web](https://example.com/menu)",
    "[pixel]: https://example.com/c.png",
  ].join("\n\n")
  const { system } = await openChat({ text })
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0)

  for (const link of ["call", "app", "page", "web"]) fireEvent.press(screen.getByText(link))
  expect(system.openLink.mock.calls).toEqual([["https://example.com/menu"]])
  expect(Linking.openURL).not.toHaveBeenCalled()
})

test("a failed message survives a restart, and its retry keeps the id", async () => {
  const phone = await openChat()
  const { sendMessage } = phone.server.on
  sendMessage.mockReturnValueOnce(UNREACHABLE)
  await tap("What is waiting?")
  await restart(phone)
  await goTo("Chat")
  expect(shows("Not sent")).toBe(true)
  await tap("Try again")

  const [[first], [second]] = sendMessage.mock.calls
  expect(second).toEqual(first)
  expect(first).toMatchObject({ projectId: "all", locale: "en", timeZone: "Europe/Berlin" })
  expect(screen.getAllByText("What is waiting?")).toHaveLength(1)
  expect(shows("Not sent")).toBe(false)
})

test("the typing indicator ends though no answer ever comes", async () => {
  await openChat({
    role: "user",
    answer: { state: "pending", dueBy: later(NOW, 30_000).toISOString() },
  })
  expect(screen.getByLabelText("The agent is typing")).toBeOnTheScreen()
  await pass(35_000)
  expect(screen.queryByLabelText("The agent is typing")).toBeNull()
  expect(control("Try again")).toBeEnabled()
})

test("nothing can be sent that is too long, or while offline", async () => {
  const phone = await openChat({ cards: CARDS })
  await type(COMPOSER, "a".repeat(4001))
  expect(shows("Too long: at most 4,000 characters")).toBe(true)
  expect(control("Send")).toBeDisabled()
  await type(COMPOSER, "Hello")
  expect(control("Send")).toBeEnabled()
  await settle(() => phone.setNetwork(false))
  for (const name of ["Send", "Dictate", "Approve", "Rewrite", "Drop"]) {
    expect(control(name)).toBeDisabled()
  }
})

test("a card's question doesn't stay over another draft that a notification opens", async () => {
  const { server, push } = await openChat({ cards: CARDS })
  await tap("Drop")
  await settle(() => server.put("drafts", aDraft({ id: "new" })))
  await settle(() => push.press("open", anAnnouncement({ draftId: "new" })))
  // A phone shows a Modal even when the screen that holds it is hidden.
  expect(screen.queryAllByText("Drop this draft?", { includeHiddenElements: true })).toHaveLength(0)
})

test.each([
  [
    ["approve", "rewrite", "drop", "open"],
    ["Approve", "Rewrite", "Drop"],
  ],
  [
    ["approve", "drop"],
    ["Approve", "Drop"],
  ],
  [["open"], ["Open"]],
])("a card with the actions %j has the buttons %j", async (actions, buttons) => {
  await openChat({ cards: [{ ...CARDS[0], actions }] })
  const isShown = (name) => screen.queryByRole("button", { name })
  expect(["Approve", "Rewrite", "Drop", "Open"].filter(isShown)).toEqual(buttons)
})

test("a flagged draft's card leads to the full view instead of approving", async () => {
  const { server } = await openChat({ cards: CARDS })
  await settle(() => server.put("drafts", { id: "dough", flags: [{ type: "mood", text: "" }] }))
  expect(shows("Check this post")).toBe(true)
  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull()
  expect(control("Open")).toBeEnabled()
})

test("a star inside a word stays, and emphasis still works", async () => {
  await openChat({ text: "Cut*n*Go für Kund*innen und Freund*innen\n\n**bold**" })
  expect(["Cut*n*Go für Kund*innen und Freund*innen", "bold"].map(shows)).toEqual([true, true])
})

test("Open on the posts card lands on Posted, with each post's reactions", async () => {
  const { server } = await openChat({
    cards: [{ type: "figure", refId: "postsPublished", title: "Posts", actions: ["open"] }],
  })
  server.put("drafts", aDraft({ status: "posted", postedAt: NOW, reactions: 7 }))
  await settle(() => server.put("stats", someStats()))
  await tap("Open")
  expect(shows("7 reactions")).toBe(true)
})

test("a figure card with a number of its own shows that one", async () => {
  const card = { type: "figure", refId: "visitors", title: "Visitors last week", value: 1234 }
  await openChat({ cards: [{ ...card, actions: [] }] })
  expect([shows("1,234"), shows(card.title)]).toEqual([true, true])
})

test("text typed in a deleted project's thread no longer counts as unsent", async () => {
  const { server, state } = await openChat()
  await settle(() => state.review.chooseScope("bakery"))
  await type(COMPOSER, "Hello")
  await settle(() => server.remove("projects", "bakery"))
  expect(state.outbox.typed.size).toBe(0)
})
