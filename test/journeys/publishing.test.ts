import { askDesk, sentFor } from "./support/desk"
import { expect, test } from "./support/journey"

test("a manual post becomes a task, which hands over its text and picture", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await app.openDraft("spider")
  await app.button("Post now").click()
  await app.text("Post on Instagram").waitFor()
  await app.back()
  await app.tab("Today").click()
  await app.button(/A second life.*min$/).click()
  await app.handOver()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("The spider stays")

  await expect(page.getByRole("checkbox", { name: "A second life" })).toBeChecked()
  await app.tab("Approvals").click()
  await app.tab("Posted").click()
  await expect(app.cards().first()).toContainText("spider")
})

test("a stopped post never goes out and makes no task", async ({ app, page, owner }) => {
  await app.tab("Approvals").click()
  await app.chooseProject("Canal Cycles")
  await app.button("Approve", app.cards("rear light")).click()
  await app.button("1 scheduled").click()
  await app.cards("rear light").click()
  await app.button("Stop this post").click()
  await app.button("Stop this post", app.sheet).click()
  await expect(app.text("Nothing scheduled")).toBeVisible()

  await app.back()
  await app.tab("Plan").click()
  await app.button(/Check your lights.*Stopped/).click()
  await expect(app.text("Stopped by you")).toBeVisible()
  await app.back()
  await app.tab("Today").click()
  await app.chooseProject("All projects")
  await expect(page.getByRole("checkbox")).toHaveCount(3)
  expect(await sentFor(owner)).toEqual([])
})

test("a rejected post becomes a task, and drafting it again gets it out", async ({
  app,
  store,
  owner,
}) => {
  const name = `kanalrad_${owner.uid.slice(0, 8)}`
  await askDesk("fault", { name, fault: "rejects" })
  await app.openDraft("rear light")
  await app.button("Post now").click()
  await app.tab("Today").click()
  await app.button(/Check your lights.*min$/).click()
  await expect(app.text("Text breaks the server's rules")).toBeVisible()

  await askDesk("fault", { name, fault: "none" })
  await app.button("Draft again").click()
  await app.button("Approve").click()
  await expect(app.alert).toContainText("Approved")
  const { redraftedAs } = await store.require(owner.uid, "drafts", "lights")
  await askDesk("due", { ...owner, draftId: redraftedAs })
  await expect.poll(() => sentFor(owner)).toEqual([expect.stringContaining("rear light")])
})

test("a stranger's question becomes a reply draft", async ({ app, owner }) => {
  await askDesk("question", {
    project: `${owner.uid}/bakery`,
    text: "When do you open on Saturday?",
  })
  await app.openDraft("When do you open on Saturday?")
  await expect(app.field("Your reply")).toHaveValue(/^@sam@social\.example .*6:30/)
})
