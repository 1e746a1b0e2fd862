import { clockIn, HOUR_MS, later } from "@domain/utils/days"
import { askDesk, sentFor } from "../support/desk"
import { expect, test } from "../support/journey"

test("check 4, Reply draft: the original post and the reason stand above the text", async ({
  app,
}) => {
  await app.openDraft("pure rye")
  const parts = [
    app.page.getByRole("link", { name: /@mara@social.example.*Where in Leipzig/ }),
    app.text("Someone in your town is looking"),
    app.field("Your reply"),
  ]
  const [original, reason, text] = await Promise.all(
    parts.map(async (part) => (await part.boundingBox())!.y),
  )
  expect(original).toBeLessThan(reason!)
  expect(reason).toBeLessThan(text!)
})

test("check 5, Rewrite: it shows as rewriting, then waits again with the new text", async ({
  app,
  store,
  owner,
}) => {
  const before = await store.require(owner.uid, "drafts", "lights")
  await app.openDraft("rear light")
  await app.button("Rewrite").click()
  await app.button("Rewrite", app.sheet).click()
  await expect(app.alert).toHaveText("Say what should change")
  await app.field("Your wish").fill("shorter")
  await app.button("Rewrite", app.sheet).click()

  const card = app.cards("Tomorrow 17:30")
  await expect(card).toContainText("Rewriting")
  await expect(app.button("Approve", card)).toBeVisible()
  const after = await store.require(owner.uid, "drafts", "lights")
  expect(after.text.length).toBeLessThan(before.text.length)
  await expect(card).toContainText(after.text)
})

test("check 6, Drop: the draft leaves Waiting and the plan, and is not under Posted", async ({
  app,
}) => {
  await app.openDraft("rear light")
  await app.button("Drop").click()
  await app.button("Drop", app.sheet).click()
  await expect(app.cards()).toHaveCount(4)
  await expect(app.cards("rear light")).toHaveCount(0)

  await app.tab("Posted").click()
  await expect(app.cards("cinnamon buns")).toBeVisible()
  await expect(app.cards("rear light")).toHaveCount(0)
  await app.tab("Plan").click()
  await expect(app.button(/Overnight dough/)).toBeVisible()
  await expect(app.text("Check your lights")).toHaveCount(0)
})

test("check 7, Posted list: the edited text goes out once and shows with its time", async ({
  app,
  page,
  store,
  owner,
}) => {
  const edited = "Brot & Butter <b>für</b> alle 🥖\n\nSee you tomorrow!"
  await app.openDraft("rested all night")
  await app.field("Your post").fill(edited)
  await app.button("Approve").click()
  await expect(app.alert).toHaveText("Approved. Goes out tomorrow at 07:30.")
  await expect(app.button(/^Next draft/)).toBeVisible()
  await expect(app.button("4 scheduled")).toBeVisible()
  expect(await sentFor(owner)).toEqual([])

  await askDesk("due", { ...owner, draftId: "overnight-dough" })
  await app.tab("Posted").click()
  const newest = app.cards().first()
  await expect(newest).toContainText("Brot & Butter <b>für</b> alle")
  const { postedAt } = await store.require(owner.uid, "drafts", "overnight-dough")
  await expect(newest).toContainText(`Today ${clockIn(postedAt!, "Europe/Berlin")}`)
  expect(await sentFor(owner)).toEqual([edited])

  const opening = page.context().waitForEvent("page")
  await newest.getByRole("link", { name: "View" }).click()
  await expect((await opening).getByText("Brot & Butter <b>für</b> alle")).toBeVisible()
})

test("check 12, All projects: five drafts, each with its project", async ({ app }) => {
  await app.tab("Approvals").click()
  await app.chooseProject("Bakery Lindner")
  await expect(app.cards()).toHaveCount(2)
  await app.chooseProject("All projects")
  await expect(app.cards()).toHaveCount(5)
  await expect(app.cards("Bakery Lindner")).toHaveCount(2)
  await expect(app.cards("Canal Cycles")).toHaveCount(3)
  // The reply and the flagged draft must be opened.
  await expect(app.button("Approve")).toHaveCount(3)
})

test("an edit survives Back and a restart, and the card approves it", async ({
  app,
  page,
  store,
  owner,
}) => {
  await app.openDraft("rear light")
  await app.field("Your post").fill("x".repeat(501))
  await expect(app.alert).toHaveText("Too long: at most 500 characters")
  await expect(app.button("Approve")).toBeDisabled()
  await app.field("Your post").fill("My own words")
  await app.back()
  await page.reload()

  await app.tab("Approvals").click()
  await app.button("Approve", app.cards("My own words")).click()
  await expect
    .poll(() => store.read(owner.uid, "drafts", "lights"))
    .toMatchObject({ status: "approved", text: "My own words" })
})

test("a second tap never approves the draft that slides under the thumb", async ({
  app,
  page,
  store,
  owner,
}) => {
  const lights = await store.require(owner.uid, "drafts", "lights")
  await store.doc(owner.uid, "drafts", "twin").set({ ...lights, id: "twin", storyId: "twin" })
  await store.doc(owner.uid, "drafts", "second-life").update({ status: "approved" })
  await app.tab("Approvals").click()
  await app.chooseProject("Canal Cycles")
  await expect(app.cards("rear light")).toHaveCount(2)
  await expect(app.button("1 scheduled")).toBeVisible()

  await app.button("Approve").first().click()
  await page.waitForFunction(() => document.body.innerText.split("rear light").length === 2)
  await page.mouse.down()
  await page.mouse.up()
  await expect(app.button("Approve")).toBeEnabled()
  expect(await store.read(owner.uid, "drafts", "twin")).toMatchObject({ status: "waiting" })
})

test("a late draft has no quick Approve, and asks before it goes out now", async ({
  app,
  store,
  owner,
}) => {
  const scheduledAt = later(new Date(), -2 * HOUR_MS).toISOString()
  await store.doc(owner.uid, "drafts", "lights").update({ scheduledAt })
  await app.tab("Approvals").click()
  await expect(app.cards("rear light")).toContainText("Late")
  await expect(app.button("Approve", app.cards("rear light"))).toHaveCount(0)

  await app.openDraft("rear light")
  await app.button("Approve").click()
  await app.button("Post now", app.sheet).click()
  await expect.poll(() => sentFor(owner)).toEqual([expect.stringContaining("rear light")])
})

test("an approval whose answer is lost is reported as done, and goes out once", async ({
  app,
  page,
  owner,
}) => {
  await page.route("**/approveDraft", async (route) => {
    await route.fetch()
    await route.abort()
  })
  await app.openDraft("rear light")
  await app.button("Post now").click()
  await expect(app.alert).toHaveText("Approved. Goes out right away.")
  await expect.poll(() => sentFor(owner)).toHaveLength(1)
})

test("a call that never arrives loses neither the edit nor the wish", async ({ app, page }) => {
  await page.route("**/rewriteDraft", (route) => route.abort())
  await app.openDraft("rear light")
  await app.field("Your post").fill("My own words")
  await app.button("Rewrite").click()
  await app.field("Your wish").fill("mention the rain")
  await app.button("Rewrite", app.sheet).click()
  await expect(app.alert).toHaveText("Server not reachable")

  await page.reload()
  await app.openDraft("My own words")
  await app.button("Rewrite").click()
  await expect(app.field("Your wish")).toHaveValue("mention the rain")
})

test("another project's list opens at its top", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 })
  await app.tab("Approvals").click()
  await app.cards().nth(3).scrollIntoViewIfNeeded()
  await expect(app.cards().first()).not.toBeInViewport()
  await app.chooseProject("Canal Cycles")
  await expect(app.cards("Bakery Lindner")).toHaveCount(0)
  await expect(
    app
      .cards()
      .first()
      .getByText(/^(Post|Reply|Community)$/),
  ).toBeInViewport()
})
