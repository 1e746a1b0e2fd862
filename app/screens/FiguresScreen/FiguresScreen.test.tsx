import { openApp, shows, tap } from "../../../test/app/screens"
import { aDraft, NOW, someStats } from "../../../test/support/rows"

const channels = [{ id: "insta", name: "Instagram", posts: { 7: 3, 28: 11 } }]

test("without the visitor line, it shows posts by channel and the most reactions", async () => {
  await openApp(({ server }) => {
    server.put("stats", someStats({ channels }))
    server.put(
      "drafts",
      aDraft({ id: "liked", status: "posted", postedAt: NOW, title: "Plum cake", reactions: 17 }),
    )
  })
  await tap(/Last 7 days/)
  expect([/^3 posts/, "Plum cake", "17", "No visitors counted yet"].map(shows)).not.toContain(false)
  expect(shows("0 visitors")).toBe(false)
  await tap("28 days", "tab")
  expect(shows(/^11 posts/)).toBe(true)
})

test("it gives a channel's visitors, and names an allowance that was reached", async () => {
  const day = { date: "2027-01-07", count: 5000, profiles: { insta: 42 }, allowanceReached: 5000 }
  await openApp(({ server }) => server.put("stats", someStats({ channels, visitorsDaily: [day] })))
  await tap(/Last 7 days/)
  expect(shows("42 visitors")).toBe(true)
  expect(shows(/allowance of 5,000 visitors a day/)).toBe(true)
})
