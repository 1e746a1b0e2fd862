import { screen } from "@testing-library/react-native"
import { STOPPED } from "../../test/app/MemoryServer"
import { control, goTo, offers, openApp, settle, shows, tap, type } from "../../test/app/screens"
import { inputsOf } from "../../test/app/stories"
import { aDraft, aPlanItem, aProject, aTask, NOW } from "../../test/support/rows"

const CLOSED = {
  id: "oven",
  projectId: "bakery",
  kind: "closed",
  text: "Closed, new oven",
  from: "2027-01-11",
  until: "2027-01-12",
  updatedAt: NOW,
}
const ANSWER = {
  id: "m",
  projectId: "all",
  role: "agent",
  text: "Fine",
  cards: [],
  state: "sent",
  sentAt: NOW,
}
const QUESTION = aTask({
  id: "ask",
  title: "Tell me what's new",
  targetType: "plan",
  question: { en: "What's new?", de: "Was gibt es Neues?" },
})

test("a story is one row a day, which can be skipped or written", async () => {
  const items = ["Instagram", "Facebook"].map((channel) =>
    aPlanItem({ id: channel, channel, storyId: "s", reason: "People ask." }),
  )
  const { server } = await openApp((phone) => phone.server.put("planItems", ...items))
  await goTo("Plan")
  for (const button of ["Skip", "Write it now"]) {
    await tap("Instagram, Facebook")
    expect(shows("People ask.")).toBe(true)
    await tap(button)
  }
  expect(inputsOf(server.on.skipPlanItem)).toEqual([{ planItemId: "Instagram" }])
  expect(offers("Approve")).toBe(true)
})

test("offline, a plan that was never opened shows its notes, and an approval just made", async () => {
  const phone = await openApp(({ server }) => {
    server.put("notes", CLOSED)
    server.put("drafts", aDraft({ planItemId: "thursday" }))
    server.put("planItems", aPlanItem({ draftId: "dough", draftStatus: "waiting" }))
  })
  await goTo("Approvals")
  await tap("Approve")
  await settle(() => phone.setNetwork(false))
  await goTo("Plan")
  expect([offers("Approved"), shows(`“${CLOSED.text}”`)]).toEqual([true, true])
})

test("a story that was posted but for a stopped channel reads as posted", async () => {
  await openApp(({ server }) => {
    server.put("drafts", aDraft(STOPPED))
    server.put(
      "planItems",
      aPlanItem({ id: "a", storyId: "s", draftId: "dough", draftStatus: "failed" }),
      aPlanItem({ id: "b", storyId: "s", draftId: "other", draftStatus: "posted" }),
    )
  })
  await goTo("Plan")
  expect([shows("Posted"), shows("Stopped")]).toEqual([true, false])
})

test("a paused project says so on Today, in Plan and in chat", async () => {
  await openApp(({ server }) => server.put("projects", aProject({ active: false })))
  for (const tab of ["Today", "Plan", "Chat"]) {
    await goTo(tab)
    expect(shows("Bakery Lindner is paused")).toBe(true)
  }
})

describe("the week's question", () => {
  test("takes a photo for an answer, which goes on in the chat", async () => {
    const { server } = await openApp((phone) => phone.server.put("tasks", QUESTION))
    for (const button of [/^Tell me what's new/, "Add photo", "Take a photo", "Send"])
      await tap(button)
    expect(inputsOf(server.on.sendMessage)).toMatchObject([
      { text: "", questionId: "ask", pictureIds: ["photo-of-bakery"] },
    ])
    expect(control("Chat", "tab")).toBeSelected()
  })

  test("ends with one tap on Nothing", async () => {
    const { server } = await openApp((phone) => phone.server.put("tasks", QUESTION))
    await goTo("Plan")
    await tap("Nothing")
    expect(shows("What's new?")).toBe(false)
    expect(inputsOf(server.on.tick)).toEqual(["ask"])
  })
})

describe("a note", () => {
  test("shows on its days, and its change outlasts a refusal and a closed sheet", async () => {
    const { server } = await openApp((phone) => phone.server.put("notes", CLOSED))
    server.on.saveNote.mockReturnValueOnce({ kind: "faulty" })
    await goTo("Plan")
    expect(screen.getAllByText("“Closed, new oven”")).toHaveLength(2)
    await tap(/new oven/)
    await type("Your words", "Closed for good")
    await tap("Clear: Last day")
    await tap("Save")
    expect(shows(/^The server had a problem/)).toBe(true)
    for (const button of ["Close", "Notes", /new oven/, "Save"]) await tap(button)
    expect(inputsOf(server.on.saveNote)[1]).toEqual({
      projectId: "bakery",
      noteId: "oven",
      kind: "closed",
      text: "Closed for good",
      from: CLOSED.from,
    })
  })

  test.each([
    ["2027-01-08", "2027-01-10", 3],
    ["2027-01-08", "2027-02-28", 1],
    ["2026-12-01", "2027-01-12", 2],
  ])("of news from %s until %s shows on %i days", async (from, until, days) => {
    const news = { ...CLOSED, kind: "news", from, until }
    await openApp((phone) => phone.server.put("notes", news))
    await goTo("Plan")
    expect(screen.getAllByText(`“${news.text}”`)).toHaveLength(days)
  })

  test("of a closure needs a day, or it would end all planning", async () => {
    await openApp((phone) => phone.server.put("notes", CLOSED))
    await goTo("Plan")
    await tap(/new oven/)
    await tap("Clear: First day")
    expect(control("Save")).toBeEnabled()
    await tap("Clear: Last day")
    expect(shows("Say on which days you are closed")).toBe(true)
    expect(control("Save")).toBeDisabled()
  })

  test("that is only offered is saved with a tap, and can then be undone", async () => {
    const note = { projectId: "bakery", kind: "news", text: "Walnut loaf" }
    const { server } = await openApp((phone) =>
      phone.server.put("messages", { ...ANSWER, offered: [{ summary: "Walnut loaf", note }] }),
    )
    await goTo("Chat")
    await tap("Note it")
    expect(inputsOf(server.on.saveNote)).toMatchObject([note])
    await settle(() => server.put("notes", { ...note, id: "walnut", updatedAt: NOW }))
    await tap("Undo")
    expect([server.rows("notes"), offers("Note it")]).toEqual([[], true])
  })

  test("can be undone under the answer", async () => {
    const noted = [{ noteId: "oven", summary: "Noted: closed on Monday" }]
    const { server } = await openApp((phone) => {
      phone.server.put("notes", CLOSED)
      phone.server.put("messages", { ...ANSWER, noted })
    })
    await goTo("Chat")
    await tap("Undo")
    expect(server.rows("notes")).toEqual([])
    expect([shows("Removed"), offers("Undo")]).toEqual([true, false])
  })
})
