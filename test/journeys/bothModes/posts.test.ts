import { createHash } from "node:crypto"
import { LOCAL } from "@dev/addresses"
import { clockIn } from "@domain/utils/days"
import { postsOf } from "../support/desk"
import { expect, test } from "../support/journey"

test("a photo and a few words become a post on three channels in seven taps", async ({
  app,
  store,
  owner,
}) => {
  await app.chooseProject("Canal Cycles")
  const taps = await app.countTaps(async () => {
    await app.button("New post").click()
    await app.addPhoto()
    await app.field("What's it about?").click()
    await app.page.keyboard.insertText("we have a new workbench")
    await app.page.getByRole("checkbox", { name: "forum" }).click()
    await app.button("Let the agent write it").click()
    await expect(app.cards("workbench")).not.toContainText(/Loading|Picture not loaded/)
    await app.button("Approve all 3").click()
  })
  expect(taps).toBeLessThanOrEqual(7)
  await expect(app.text("Post on Instagram")).toBeVisible()

  await expect.poll(() => postsOf(owner)).toHaveLength(2)
  const [draft] = await store.list(owner.uid, "newestDrafts", {})
  expect(draft!.media).toMatchObject([{ width: 1440, height: 1080 }])
  for (const { pictures } of await postsOf(owner)) {
    const bytes = Buffer.from(await (await fetch(pictures[0]!.url)).arrayBuffer())
    expect(createHash("sha256").update(bytes).digest("hex")).toBe(draft!.media[0]!.sha256)
    expect(pictures[0]!.alt).toContain("workbench")
  }

  await app.handOver()
  await app.tab("Approvals").click()
  await app.tab("Posted").click()
  await expect(app.cards().first()).toContainText("3 channels")
})

test("a scheduled story is edited, moved and approved again on all its channels", async ({
  app,
  page,
  store,
  owner,
}) => {
  await app.tab("Approvals").click()
  await app.button("3 scheduled").click()
  await app.button("Edit").click()
  await expect(app.field("Your post")).toBeFocused()
  await app.field("Your post").fill("Only rye, water and salt.")
  await app.button("Change").click()
  await page.getByRole("radio", { name: "17:30" }).click()
  await expect(app.sheet.getByRole("checkbox", { name: "For all 3 channels" })).toBeChecked()
  await app.button(/^Move to/).click()
  await app.button("Apply to all 3").click()
  await expect(app.cards("Only rye, water and salt.")).not.toContainText("no wheat")
  await app.button("Approve all 3").click()
  await expect(app.alert).toHaveText("Approved for 3 channels")

  const scheduled = await store.list(owner.uid, "scheduled", { scope: "all" })
  expect(
    scheduled.map(({ text, scheduledAt, media }) => [
      text.split("\n")[0],
      clockIn(scheduledAt!, "Europe/Berlin"),
      media.length,
    ]),
  ).toEqual(Array(3).fill(["Only rye, water and salt.", "17:30", 1]))
})

test("a pasted review gets a reply, whose hand-over opens the original", async ({
  app,
  context,
}) => {
  await app.chooseProject("Bakery Lindner")
  await app.button("New post").click()
  await app.tab("Reply to").click()
  await app.field("What did they write?").fill("Good bread, but I queued for ages.")
  await app.field("Link to it (optional)").fill(`${LOCAL.desk}/mail`)
  await app.button("Draft a reply").click()
  await app.button("Approve").click()
  const opening = context.waitForEvent("page")
  await app.button("Copy text, open Instagram").click()
  await expect(await opening).toHaveURL(`${LOCAL.desk}/mail`)
  await expect(app.text("Did you post it?")).toBeVisible()
})
