import { readFileSync } from "node:fs"
import { LOCAL } from "@dev/addresses"
import { siteLink } from "@domain/sitePages"
import { Phone } from "../support/Phone"
import { expect, openSite, save, test, toggle } from "./siteJourney"

test("saving on one device undoes nothing that was saved on another", async ({
  phone: desktop,
  context,
  store,
  owner,
}) => {
  const read = async () => (await store.read(owner.uid, "projects", "bakery"))!
  await openSite(desktop, owner.email, "strategy", "bakery")
  await expect(desktop.text("Posts on how you bake bring the most visitors")).toBeVisible()
  await desktop.field("Hashtags").fill("#Leipzig, Brötchen")
  await save(desktop)
  await expect(desktop.text("Set by you")).toHaveCount(1)
  expect(await read()).toMatchObject({
    strategy: { hashtags: ["Leipzig", "Brötchen"] },
    agent: { ownerSet: ["hashtags"] },
  })

  const phone = new Phone(await context.newPage())
  await phone.page.goto(siteLink(LOCAL.site, "strategy", "bakery"))
  await phone.field("Hashtags").fill("rye")
  await save(phone)
  await desktop.field("Tone").fill("Brisk")
  await save(desktop)
  expect((await read()).strategy).toMatchObject({ hashtags: ["rye"], tone: "Brisk" })

  for (const site of [desktop, phone]) await site.tab("Facts").click()
  await desktop.button("Add facts").click()
  await desktop.field("Facts, one on each line").fill("- A rye loaf costs €4.\n\nDogs are welcome.")
  await phone.button(/mill near Grimma/).click()
  await phone.field("Fact").fill("Our flour comes from Wurzen.")
  await save(phone)
  await phone.button(/rests overnight/).click()
  await phone.button("Remove").click()
  await expect(phone.sheet).toBeHidden()
  await save(desktop)
  const { facts } = (await read()).strategy!
  expect(facts).toEqual(
    expect.arrayContaining([
      "A rye loaf costs €4.",
      "Dogs are welcome.",
      "Our flour comes from Wurzen.",
    ]),
  )
  expect(facts.join()).not.toMatch(/Grimma|overnight/)
  await expect(desktop.button(/Wurzen/)).toContainText("Your own")

  await phone.tab("Project").click()
  await phone.field("Description").fill("A family bakery in Leipzig. A rye loaf costs €5.")
  await save(phone)
  await expect(desktop.cards("Which is right?")).toContainText(/€4.*€5/)
  await desktop.button("Use this instead").click()
  await expect(desktop.button(/rye loaf costs/)).toHaveText(/€5.*From your description/)
  await expect(desktop.cards()).toHaveCount(0)
})

test("notes and pictures are added, changed and taken away", async ({
  phone: site,
  page,
  store,
  owner,
}) => {
  await openSite(site, owner.email, "notes", "bikes")
  await site.button("Add a note").click()
  await site.tab("Rule").click()
  await site.field("Your words").fill("No sales talk.")
  await site.field("Words never to use").fill("bargain, special offer,")
  await site.field("Last day").pressSequentially("03")
  await site.button("Save").click()
  await expect(site.alert.first()).toContainText("Enter whole dates")
  await site.field("First day").fill("2040-03-02")
  await site.field("Last day").fill("2040-03-01")
  await site.button("Save").click()
  await expect(site.alert.first()).toContainText("the last not before the first")
  await site.field("First day").clear()
  await save(site)
  await expect(site.button(/^No sales talk/)).toContainText(
    "Rule · until 1 Mar 2040 · never: bargain, special offer",
  )
  await site.button(/^No sales talk/).click()
  await site.field("Your words").fill("No hard sell.")
  await save(site)
  await site.button(/^No hard sell/).click()
  await site.button("Remove").click()
  await expect(site.text(/No hard sell|No sales talk/)).toHaveCount(0)

  await site.tab("Pictures").click()
  const choosing = page.waitForEvent("filechooser")
  await site.button("Add pictures").click()
  await (
    await choosing
  ).setFiles([
    { name: "menu.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Not a picture") },
    {
      name: "loaf.jpg",
      mimeType: "image/jpeg",
      buffer: readFileSync("dev/seed/pictures/loaf.jpg"),
    },
  ])
  await expect(site.alert).toHaveText(/^menu.jpg: This is no JPEG/)
  await site.button("Add a description").click()
  await site.field("What it shows").fill("Our lunch")
  await toggle(site, "The agent may use it").click()
  await save(site)
  await expect(site.button(/^Our lunch/)).toContainText("Don't use")

  // By its description, since the agent may add a poster meanwhile.
  const stored = async () =>
    (await store.find(owner.uid, "pictures")).find(({ alt }) => alt === "Our lunch")
  expect(await stored()).toMatchObject({ alt: "Our lunch", inLibrary: true, agentMayUse: false })
  for (const inLibrary of [false, true]) {
    await site.button(/^Our lunch/).click()
    await expect(toggle(site, "In the library")).toBeChecked({ checked: !inLibrary })
    await toggle(site, "In the library").click()
    await save(site)
    expect(await stored()).toMatchObject({ inLibrary, agentMayUse: inLibrary })
  }
})
