import { HOUR_MS, later } from "@domain/utils/days"
import { aPlanItem } from "../../support/rows"
import { expect, test } from "../support/journey"

test("check 3, Task checkbox: ticking the 10-minute task leaves 10 minutes", async ({
  app,
  page,
  store,
  owner,
}) => {
  await expect(app.text(/· 20 minutes$/)).toBeVisible()
  const box = page.getByRole("checkbox", { name: "Look over the plan" })
  await box.click()
  await expect(box).toBeChecked()
  await expect(app.text("Look over the plan")).toHaveCSS("text-decoration-line", "line-through")
  await expect(app.text(/· 10 minutes$/)).toBeVisible()
  await expect.poll(() => store.list(owner.uid, "openTasks", {})).toHaveLength(2)

  await box.click()
  await expect(app.text(/· 20 minutes$/)).toBeVisible()
  await expect.poll(() => store.list(owner.uid, "openTasks", {})).toHaveLength(3)
})

test("handling a draft completes its task, and ticking a task approves nothing", async ({
  app,
  page,
  store,
  owner,
}) => {
  await page.getByRole("checkbox", { name: "Review the forum post" }).click()
  await app.button(/^Answer a question on rye bread/).click()
  await app.button("Approve").click()
  await expect(page.getByRole("checkbox", { name: "Answer a question" })).toBeChecked()
  await expect(app.button(/^Last 7 days/)).toContainText("4Pending")
  expect(await store.read(owner.uid, "drafts", "tyre-pressure")).toMatchObject({
    status: "waiting",
  })
})

test("check 11, Language: every tab and date turns German", async ({ app }) => {
  const today = new Date().toLocaleDateString("de", {
    weekday: "long",
    day: "numeric",
    month: "long",
    timeZone: "Europe/Berlin",
  })
  await app.button("Settings").click()
  await app.tab("Deutsch").click()
  await app.button("Zurück").click()

  await expect(app.text(`${today} · 20 Minuten`)).toBeVisible()
  await expect(app.text("Plan durchsehen")).toBeVisible()
  await expect(app.text("3 Entwürfe für diese Woche geschrieben")).toBeVisible()
  await app.tab("Freigaben, 5 Entwürfe warten").click()
  await expect(app.cards("rested all night")).toContainText("Morgen 07:30")
  await app.tab("Chat").click()
  await app.button("Wie läuft die Woche?").click()
  await expect(app.cards("Besucher, letzte 7 Tage")).toBeVisible()
  await app.tab("Plan").click()
  await expect(app.text("Nächste 7 Tage")).toBeVisible()
  await expect(app.text(/^(Heute|Mittwoch|\w+tag) · \d+\. /)).toHaveCount(7)
})

test("a full week's plan loads to its last day", async ({ app, page, store, owner }) => {
  const batch = store.db.batch()
  for (let slot = 1; slot <= 45; slot++) {
    const at = later(new Date(), slot * 3 * HOUR_MS).toISOString()
    const item = aPlanItem({ id: `slot${slot}`, title: `Slot ${slot}.`, at })
    batch.set(store.doc(owner.uid, "planItems", item.id), item)
  }
  await batch.commit()
  await app.tab("Plan").click()
  await app.scrollFrom("Slot 1.", "Slot 45.", 400)
  await expect(page.getByText("Loading")).toHaveCount(0)
})

test("a malformed document is left out and the rest shows", async ({ app, store, owner }) => {
  await store.doc(owner.uid, "drafts", "lights").update({ text: 42 })
  await app.tab("Approvals").click()
  await expect(app.cards()).toHaveCount(4)
})
