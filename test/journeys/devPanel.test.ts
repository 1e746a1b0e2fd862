import { expect, test } from "./support/journey"

test.use({ viewport: { width: 1000, height: 900 } })

test("the panel's reminder opens the hand-over, and its story notifies once", async ({
  app,
  page,
}) => {
  const notification = page.getByRole("group", { name: "Notification" })
  await app.button("Settings").click()
  await page.getByRole("switch", { name: "Notify me" }).click()
  await app.back()
  await page.getByRole("link", { name: "Remind now" }).click()
  await notification.getByRole("button").first().click()
  await app.handOver()
  await expect(app.alert).toContainText("Marked as posted. Next:")

  await app.button("New story now").click()
  await expect(notification).toContainText(/New draft.*3 channels/)
})
