import { askDesk } from "../support/desk"
import { expect, test } from "../support/journey"

test("real visits reach Figures, where the sources add up in both periods", async ({
  app,
  page,
  owner,
}) => {
  const numberBeside = async (label: RegExp) =>
    Number(/\d+/.exec((await app.text(label).locator("..").innerText()).replaceAll(",", ""))![0])
  const total = () => numberBeside(/^visitors · /)
  await app.button(/^Last 7 days/).click()
  const [totalBefore, searchBefore] = [await total(), await numberBeside(/^Search$/)]

  await askDesk("visits", { project: `${owner.uid}/bikes`, count: 4, source: "search" })
  await expect.poll(total).toBe(totalBefore + 4)
  expect(await numberBeside(/^Search$/)).toBe(searchBefore + 4)

  for (const days of [7, 28]) {
    await app.tab(`${days} days`).click()
    const sources = [/^Search$/, /^Social$/, /^Direct$/, /^Referral$/, /^Other$/].map(numberBeside)
    expect((await Promise.all(sources)).reduce((sum, count) => sum + count)).toBe(await total())

    const chart = page.getByRole("img", { name: /^Visitors by day/ })
    const spoken = (await chart.getAttribute("aria-label"))!
      .replace("Visitors by day: ", "")
      .split("; ")
    expect(spoken).toHaveLength(days)
    await chart.click({ position: { x: 4, y: 100 } })
    await expect(app.text(`${spoken[0]} visitors`)).toBeVisible()
  }
})
