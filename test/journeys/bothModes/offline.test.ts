import { LOCAL } from "@dev/addresses"
import { askDesk } from "../support/desk"
import { expect, newAddress, test } from "../support/journey"

test("check 10, Offline: the list shows under the banner, and Approve is disabled", async ({
  app,
  page,
  context,
}) => {
  await app.tab("Approvals").click()
  await expect(app.button("Approve").first()).toBeEnabled()
  await app.goOffline()
  await expect(app.text(/^Offline · as of \d\d:\d\d$/)).toBeVisible()
  await expect(app.cards()).toHaveCount(5)
  await expect(app.button("Approve").first()).toBeDisabled()

  await page.reload()
  await expect(page.getByRole("checkbox")).toHaveCount(3)
  await app.tab("Chat").click()
  await expect(app.text("Not loaded yet")).toBeVisible()
  await app.field("Ask your agent").fill("Anyone there?")
  await expect(app.button("Send")).toBeDisabled()
  await app.openDraft("rear light")
  await expect(app.text(/^Offline/)).toBeVisible()

  await context.setOffline(false)
  await expect(app.text(/^Offline/)).toHaveCount(0)
  await expect(app.button("Approve")).toBeEnabled()
})

test("ticks made offline survive a restart and arrive on reconnecting", async ({
  app,
  page,
  context,
  store,
  owner,
}) => {
  await app.goOffline()
  await expect(app.text(/^Offline/)).toBeVisible()
  await page.getByRole("checkbox", { name: "Look over the plan" }).click()
  await page.reload()
  await expect(app.text(/· 10 minutes$/)).toBeVisible()
  expect(await store.list(owner.uid, "openTasks", {})).toHaveLength(3)

  await context.setOffline(false)
  await expect.poll(() => store.list(owner.uid, "openTasks", {})).toHaveLength(2)
})

test("a tick that the server refuses rolls back with a toast", async ({
  app,
  page,
  context,
  store,
  owner,
}) => {
  await context.setOffline(true)
  await expect(app.text(/^Offline/)).toBeVisible()
  await page.getByRole("checkbox", { name: "Look over the plan" }).click()
  await store.doc(owner.uid, "tasks", "bakery-2").delete()
  await context.setOffline(false)
  await expect(app.alert).toHaveText("Could not save that tick")
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0)
})

test("one 401 goes unnoticed; a lasting one ends the session and keeps the edit", async ({
  app,
  page,
  owner,
  mode,
}) => {
  const unauthenticated = { status: 401, json: {}, headers: { "access-control-allow-origin": "*" } }
  await page.route("**/approveDraft", (route) => route.fulfill(unauthenticated), { times: 1 })
  await app.openDraft("rested all night")
  await app.button("Approve").click()
  await expect(app.alert).toContainText("Approved")

  await page.route("**/approveDraft", (route) => route.fulfill(unauthenticated))
  await app.openDraft("rear light")
  await app.field("Your post").fill("My own words")
  await app.button("Approve").click()
  await expect(app.field("E-mail")).toHaveValue(owner.email)
  if (mode === "self") await expect(app.field("Server address")).toHaveValue(LOCAL.ownServer)

  await app.signIn(owner.email, mode)
  await app.tab("Approvals").click()
  await expect(app.cards("My own words")).toBeVisible()
})

test("signing out warns of an edit, leaves nothing behind, and lets another owner in", async ({
  app,
  page,
  store,
  owner,
  mode,
}) => {
  await app.openDraft("rear light")
  await app.field("Your post").fill("My own words")
  await app.back()
  await app.button("Settings").click()
  await page.getByRole("switch", { name: "Notify me" }).click()
  await expect.poll(() => store.find(owner.uid, "devices")).toHaveLength(1)
  await app.button("Sign out").click()
  await expect(app.sheet).toContainText("1 edited draft")
  await app.button("Sign out", app.sheet).click()

  await expect(app.field("E-mail")).toHaveValue("")
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(owner.uid)
  expect(await store.find(owner.uid, "devices")).toEqual([])

  const email = newAddress()
  await askDesk("owner", { email, language: "de" })
  await app.signIn(email, mode)
  await app.tab("Approvals").click()
  await expect(app.cards("Rücklicht")).toBeVisible()
  await expect(app.cards(/My own words|Canal Cycles/)).toHaveCount(0)
})
