import { act, fireEvent, screen } from "@testing-library/react-native"
import { HOUR_MS, later } from "@domain/utils/days"
import { refused, UNREACHABLE } from "../../test/app/MemoryServer"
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
import { aDraft, NOW } from "../../test/support/rows"

const OPEN_DOUGH = /Review the dough post/
const REWRITTEN = { id: "dough", revision: 2, text: "Something the owner has not read" }

async function openDraft() {
  const phone = await openApp()
  await tap(OPEN_DOUGH)
  return phone
}

test("an edit survives Back, a restart and a 401, and is what the card approves", async () => {
  const phone = await openDraft()
  await type("Your post", " Brot & Butter\n")
  await tap("Back")
  await restart(phone)
  await settle(() => phone.expire())
  await settle(() => phone.signIn())
  await goTo("Approvals")
  expect(shows("Brot & Butter")).toBe(true)
  await tap("Approve")

  expect(phone.server.on.approveDraft.mock.calls).toEqual([
    [{ draftId: "dough", revision: 1, text: " Brot & Butter\n" }],
  ])
  expect(shows("Approved. Goes out today at 11:00.")).toBe(true)
  expect(phone.state.edits.draftIds).toEqual([])
})

test("empty or over-long text can't be approved", async () => {
  await openDraft()
  for (const [text, why] of [
    [" ", "The text is empty"],
    ["a".repeat(501), /at most 500/],
  ]) {
    await type("Your post", text)
    expect(shows(why)).toBe(true)
    expect(control("Approve")).toBeDisabled()
    expect(control("Post now")).toBeDisabled()
  }
})

describe("a double tap", () => {
  test("approves once, and not the draft that moves up under the thumb", async () => {
    const { server } = await openApp((phone) => phone.server.put("drafts", aDraft({ id: "next" })))
    await goTo("Approvals")
    const [first] = screen.getAllByRole("button", { name: "Approve" })
    act(() => [first, first].forEach((button) => fireEvent.press(button)))
    await pass()
    fireEvent.press(screen.getByRole("button", { name: "Approve" }))
    await settle()
    expect(server.on.approveDraft).toHaveBeenCalledTimes(1)
    expect(control("Approve")).toBeEnabled()
  })

  test("on Drop doesn't answer its question", async () => {
    const { server } = await openDraft()
    fireEvent.press(control("Drop"))
    await pass()
    await tap("Drop")
    expect(server.on.dropDraft).not.toHaveBeenCalled()
    await tap("Drop")
    expect(server.rows("drafts")).toMatchObject([{ status: "dropped" }])
  })
})

describe("a draft that changes", () => {
  test("behind the question about its lateness is not approved unseen", async () => {
    const { server } = await openDraft()
    jest.setSystemTime(later(NOW, 4 * HOUR_MS))
    await tap("Approve")
    expect(shows("Post it now?")).toBe(true)
    await settle(() => server.put("drafts", REWRITTEN))
    await tap("Post now")

    expect(server.rows("drafts")).toMatchObject([{ status: "waiting" }])
    expect(shows("This draft has changed. Please read it again.")).toBe(true)
    expect(screen.getByLabelText("Your post")).toHaveDisplayValue(REWRITTEN.text)
  })

  test("under an edit takes no tap at first, and offers the edit back", async () => {
    const { server } = await openDraft()
    await type("Your post", "Mine")
    server.put("drafts", REWRITTEN)
    await pass()
    await tap("Approve")
    await tap("Use my version")
    await tap("Approve")
    expect(server.on.approveDraft.mock.calls).toEqual([
      [{ draftId: "dough", revision: 2, text: "Mine" }],
    ])
  })
})

describe("after a lost answer", () => {
  test.each(["unreachable", "faulty"])(
    "an approval that went through counts (%s)",
    async (kind) => {
      const { server } = await openDraft()
      server.on.approveDraft.mockImplementationOnce(
        (input) => server.move("approve", input) && { kind },
      )
      await type("Your post", "Mine")
      await tap("Approve")
      expect(shows(/^Approved\./)).toBe(true)
      expect(server.on.approveDraft).toHaveBeenCalledTimes(1)
    },
  )

  test("one that didn't keeps the edit, and is never sent by itself", async () => {
    const { server } = await openDraft()
    server.on.approveDraft.mockReturnValueOnce(UNREACHABLE)
    await type("Your post", "Mine")
    await tap("Approve")
    expect(shows("Server not reachable")).toBe(true)
    await pass(30_000)
    expect(screen.getByLabelText("Your post")).toHaveDisplayValue("Mine")
    expect(server.on.approveDraft).toHaveBeenCalledTimes(1)
  })

  test("another phone's approval of other words doesn't pass for the owner's", async () => {
    const { server } = await openDraft()
    server.on.approveDraft.mockImplementationOnce(
      () => server.move("approve", { draftId: "dough", revision: 1 }) && UNREACHABLE,
    )
    await type("Your post", "Mine")
    await tap("Approve")
    expect(shows("Already handled. It was approved.")).toBe(true)
  })
})

test("a rewrite starts from the edit, and the next draft is offered, not opened", async () => {
  const { server } = await openDraft()
  await settle(() => server.put("drafts", aDraft({ id: "next" })))
  await type("Your post", "Mine")
  await tap("Rewrite")
  for (const wish of ["  ", "a".repeat(201), " warmer "]) {
    await type("Your wish", wish)
    await tap("Rewrite")
  }
  expect(server.on.rewriteDraft.mock.calls).toEqual([
    [{ draftId: "dough", revision: 1, text: "Mine", wish: "warmer" }],
  ])
  expect(shows("Next draft")).toBe(true)
  expect(screen.queryByLabelText("Your post")).toBeNull()
})

test("a manual channel's post is shared as it was approved", async () => {
  const { server, system } = await openDraft()
  await settle(() =>
    server.put("drafts", aDraft({ status: "approved", channelType: "manual", handedOverAt: NOW })),
  )
  await tap("Copy and share text")
  expect(system.share.mock.calls).toEqual([[aDraft().text]])
  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull()
})

test("the server's word that a draft is late leads to the question", async () => {
  const { server } = await openDraft()
  server.on.approveDraft.mockReturnValueOnce(refused({ reason: "late" }))
  await tap("Approve")
  expect(shows("Post it now?")).toBe(true)
  await tap("Post now")
  expect(server.on.approveDraft).toHaveBeenLastCalledWith({
    draftId: "dough",
    revision: 1,
    now: true,
  })
})

test("an own server that takes no revision still drops", async () => {
  const { server } = await openDraft()
  server.on.dropDraft.mockReturnValueOnce({ kind: "unsupported" })
  await tap("Drop")
  await tap("Drop")
  expect(server.on.dropDraft).toHaveBeenLastCalledWith({ draftId: "dough" })
})

test("the field locks while a decision is under way", async () => {
  const { server } = await openDraft()
  server.on.approveDraft.mockReturnValueOnce(new Promise(() => {}))
  await tap("Approve")
  expect(screen.getByLabelText("Your post")).toHaveProp("readOnly", true)
})

test("what was typed stays when another phone handles the draft", async () => {
  const { server } = await openDraft()
  await type("Your post", "Mine")
  await settle(() => server.move("drop", { draftId: "dough" }))
  expect([shows("Mine"), shows(/handled elsewhere\. It was dropped/)]).toEqual([true, true])
})

test("a flag shows the nearest fact, and leaves the card once its words are edited out", async () => {
  const { server } = await openDraft()
  const flags = [{ type: "price", text: "3 €", nearest: "A loaf is 4 €" }]
  await settle(() => server.put("drafts", aDraft({ text: "A loaf for 3 €", flags })))
  expect(shows("Nearest fact: “A loaf is 4 €”")).toBe(true)
  await type("Your post", "A loaf")
  await tap("Back")
  await goTo("Approvals")
  expect(shows("Check the price")).toBe(false)
})

test("a flag that comes from a note quotes the owner", async () => {
  const { server } = await openDraft()
  const flags = [{ type: "forbiddenWord", text: "cheap", nearest: "Never say cheap" }]
  await settle(() => server.put("drafts", aDraft({ text: "A cheap loaf", flags })))
  expect(shows("You said: “Never say cheap”")).toBe(true)
})

test("a reply shows its original's warning, and warns when it has lost its mention", async () => {
  const { server } = await openDraft()
  const sourcePost = {
    author: "@Mara@social.example",
    text: "Rye?",
    url: "",
    postedAt: NOW,
    warning: "food",
  }
  await settle(() =>
    server.put("drafts", aDraft({ kind: "reply", sourcePost, text: "@mara@social.example Yes." })),
  )
  expect([shows(/^Content warning.*food$/), shows(/^Without @/)]).toEqual([true, false])
  await type("Your reply", "@mara Yes.")
  await tap("Put it back")
  expect(screen.getByLabelText("Your reply")).toHaveDisplayValue("@Mara@social.example @mara Yes.")
})
