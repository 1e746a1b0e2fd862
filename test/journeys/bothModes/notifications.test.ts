import { HOUR_MS, later } from "@domain/utils/days"
import { aDraft } from "../../support/rows"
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

test("a story has one notification, whose press approves all its channels", async ({
  app,
  page,
  store,
  owner,
}) => {
  const channels = (await store.list(owner.uid, "channels", { scope: "bakery" })).slice(0, 2)
  const scheduledAt = later(new Date(), HOUR_MS).toISOString()
  const batch = store.db.batch()
  for (const { id, name, type } of channels) {
    const draft = aDraft({
      id,
      storyId: "rolls",
      channelId: id,
      channel: name,
      channelType: type,
      scheduledAt,
    })
    batch.set(store.doc(owner.uid, "drafts", id), draft)
  }
  await batch.commit()

  const notification = page.getByRole("group", { name: "Notification" })
  await expect(notification).toContainText("2 channels")
  await app.button("Approve all", notification).click()
  await expect
    .poll(() => store.list(owner.uid, "story", { id: "rolls" }))
    .toMatchObject([{ status: "approved" }, { status: "approved" }])
  await expect(notification).toHaveCount(0)
})
