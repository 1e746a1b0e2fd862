import { documents } from "../test/functions/formats/format1.json"
import { aChannel, aDraft, aProject, NOW } from "../test/support/rows"
import { approvableAtAGlance } from "./approval"
import { COLLECTIONS, parseRow } from "./collections"
import { standingFlags } from "./draft"

describe("a row from a newer server", () => {
  test("keeps a draft of an unknown channel type", () => {
    const { data } = parseRow("drafts", { ...aDraft(), channelType: "pigeon" })
    expect(data).toEqual({ ...aDraft(), channelType: "unknown" })
    expect(parseRow("channels", { ...aChannel(), type: "pigeon" }).data.type).toBe("unknown")
  })

  test("keeps an unknown flag, which blocks one-tap approval also after an edit", () => {
    const { data } = parseRow("drafts", {
      ...aDraft(),
      flags: [{ type: "tone", text: "rude" }, { type: "mood" }],
    })
    expect(approvableAtAGlance(aDraft(), new Date(NOW))).toBe(true)
    expect(approvableAtAGlance(data, new Date(NOW))).toBe(false)
    expect(standingFlags({ ...data, text: "Other words" })).toHaveLength(2)
  })

  test("leaves out an unknown card or action, and keeps the message", () => {
    const card = { type: "draft", refId: "dough", title: "Dough", actions: ["open"] }
    const message = {
      id: "m",
      projectId: "all",
      role: "agent",
      text: "Hi",
      sentAt: NOW,
      state: "sent",
    }
    const cards = [
      { ...card, type: "poll" },
      { ...card, actions: ["vote", "open"] },
    ]
    expect(parseRow("messages", { ...message, cards }).data).toEqual({ ...message, cards: [card] })
  })

  test("keeps a project whose agent is at an unknown step", () => {
    const agent = { step: "dreaming", ownerSet: ["tone", "slogan"] }
    const { data } = parseRow("projects", { ...aProject(), agent })
    expect(data.agent).toMatchObject({ step: "idle", ownerSet: ["tone"] })
  })
})

// A phone meets these in its saved lists, on an older own server, and before an upgrade has run.
test("every row of format 1 opens whole", () => {
  const rows = Object.entries(documents)
    .map(([path, fields]) => [path.split("/"), fields])
    .filter(([[, , collection]]) => collection in COLLECTIONS)
  expect(new Set(rows.map(([[, , collection]]) => collection)).size).toBe(9)
  for (const [[, , collection, id], fields] of rows) {
    expect(parseRow(collection, { ...fields, id }).data).toMatchObject(fields)
  }
})
