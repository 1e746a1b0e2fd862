import { askDesk } from "../support/desk"
import { expect, test } from "../support/journey"

test.beforeEach(async ({ app, page, store, owner, viewport }) => {
  await app.chooseProject("Canal Cycles")
  await app.button("Settings").click()
  await page.getByRole("switch", { name: "Notify me" }).click()
  await page.getByRole("switch", { name: "Approve from notification" }).click()
  await expect.poll(() => store.find(owner.uid, "devices")).toMatchObject([{ approveInline: true }])

  await page.setViewportSize({ width: 1000, height: 900 })
  await app.button("Close app").click()
  await expect(app.button("Open Nodpost")).toBeVisible()
  await page.setViewportSize(viewport!)
})

test("check 9, Notification approve: it approves with the app closed", async ({
  app,
  page,
  store,
  owner,
}) => {
  const { draft } = await askDesk("draft", owner)
  const notification = page.getByRole("group", { name: "Notification" })
  await expect(notification).toContainText(draft.text)
  await app.button("Approve", notification).click()
  await expect
    .poll(() => store.read(owner.uid, "drafts", draft.id))
    .toMatchObject({ status: "approved", text: draft.text })
  await expect(app.button("Open Nodpost")).toBeVisible()
})

test("a handled draft gives “Already handled”, and a tap opens it from another project", async ({
  app,
  store,
  owner,
}) => {
  const { draft } = await askDesk("draft", owner)
  await expect(app.button("Approve")).toBeVisible()
  await store.doc(owner.uid, "drafts", draft.id).update({ status: "dropped" })
  await app.button("Approve").click()
  await app.button(/^Already handled.*It was dropped/).click()
  await expect(app.text(draft.text)).toBeVisible()
  await expect(app.text("Bakery Lindner · Mastodon")).toBeVisible()
})
