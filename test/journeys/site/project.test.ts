import { LOCAL } from "@dev/addresses"
import { siteLink } from "@domain/sitePages"
import { expect, openSite, save, test, toggle } from "./siteJourney"

test("a project's form names the field at fault and keeps what was typed", async ({
  phone: site,
  page,
  store,
  owner,
}) => {
  const read = () => store.read(owner.uid, "projects", "bikes")
  await openSite(site, owner.email, "project", "bikes")
  await site.field("Name").fill("Canal & Co")
  await site.field("Description").fill("We mend bikes.")
  await site.field("Time zone").fill("Middle Earth")
  await site.button("Save").click()
  await expect(site.alert.first()).toHaveText("Enter a time zone, like Europe/Berlin")
  await expect(site.field("Name")).toHaveValue("Canal & Co")

  await site.tab("Channels").click()
  await site.tab("Project").click()
  await expect(site.field("Description")).toHaveValue("We mend bikes.")
  await expect(site.text("Not saved yet")).toBeVisible()

  await toggle(site, "The agent works").press("Space")
  await expect(toggle(site, "The agent works")).not.toBeChecked()
  await expect(site.text("has been reporting")).toBeVisible()
  // The paused agent doesn't read it.
  await site.field("Website").fill("canal.example")
  await site.field("Time zone").fill(" europe/vienna ")
  await site.field("Your business's colour").fill("0A7")
  await site.field("Country").selectOption({ label: "Austria" })
  await site.field("Region").selectOption("7")
  await save(site)
  expect(await read()).toMatchObject({
    name: "Canal & Co",
    timeZone: "Europe/Vienna",
    active: false,
    color: "#00aa77",
    country: "AT",
    region: "7",
  })
  await expect(site.text("has not reported yet")).toBeVisible()
  await expect(site.text((await read())!.siteKey)).toBeVisible()
  await site.tab("Start").click()
  await expect(site.text("This project is paused")).toBeVisible()
})

test("the limit shows before the form, and no project takes a deleted one's place", async ({
  phone: site,
  page,
  store,
  owner,
}) => {
  await store.account(owner.uid).update({ "allowances.projects": 2 })
  await openSite(site, owner.email, "project", "new")
  await expect(site.text("Your account holds 2 projects")).toBeVisible()
  await expect(page.getByRole("textbox")).toHaveCount(0)

  await page.goto(siteLink(LOCAL.site, "project"))
  await site.button("Delete project").click()
  await site.button("Delete project", site.sheet).click()
  await expect(site.text("Bakery Lindner is deleted")).toBeInViewport()
  await expect(site.button("Delete project")).toBeHidden()
  await expect
    .poll(() => store.list(owner.uid, "waiting", { scope: "all", limit: 20 }))
    .toHaveLength(3)

  await page.goto(siteLink(LOCAL.site, "channels", "deleted-last-week"))
  await expect(site.text("This project is not here")).toBeVisible()
  await site.button((await store.read(owner.uid, "projects", "bikes"))!.name).click()
  await expect(site.text("Drafts are waiting")).toBeVisible()
})
