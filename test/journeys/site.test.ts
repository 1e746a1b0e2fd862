import { LOCAL } from "@dev/addresses"
import { startMastodon } from "@dev/standIns/channels/startMastodon"
import { expect, newAddress, test } from "./support/journey"
import { Phone } from "./support/Phone"

test("from no account to a first approved draft, with five typed fields on the site", async ({
  phone,
  context,
}) => {
  const email = newAddress()
  const opening = context.waitForEvent("page")
  await phone.page.getByRole("link", { name: "Create account on the web" }).click()
  const site = new Phone(await opening)
  await site.signIn(email)
  await site.button("Create a project").click()

  await phone.signIn(email)
  await expect(phone.text("You have no project yet")).toBeVisible()

  await site.field("Name").fill("Novak Plumbing")
  await site
    .field("Description")
    .fill("A plumber in Leeds. We fix leaks, boilers and blocked drains.")
  await site.button("Continue to channels").click()
  await expect(phone.text("Novak Plumbing has no channel yet")).toBeVisible()
  await expect(site.tab("By hand")).toHaveAttribute("aria-selected", "true")
  await site.field("Channel name").fill("Instagram")
  await site.button("Connect").click()
  await expect(site.text("Open the Nodpost app")).toBeVisible()

  await phone.button(/^Last 7 days/).click()
  await expect(phone.text("No visitors counted yet")).toBeVisible()
  await phone.back()
  await phone.tab("Approvals").click()
  await expect(phone.cards(/leak|boiler|drain/i).first()).toBeVisible()
  await phone.button("Approve").first().click()
  await expect(phone.button("1 scheduled")).toBeVisible()
})

test("a project's form names the field at fault and keeps what was typed", async ({
  phone: site,
  page,
  store,
  owner,
}) => {
  await page.goto(`${LOCAL.site}/#/project/bikes`)
  await site.signIn(owner.email)
  await site.field("Name").fill("Canal & Co")
  await site.field("Time zone").fill("Middle Earth")
  await site.button("Save").click()
  await expect(site.alert.first()).toHaveText("Enter a time zone, like Europe/Berlin")
  await expect(site.field("Name")).toHaveValue("Canal & Co")

  await site.field("Time zone").fill(" europe/vienna ")
  await site.button("Save").click()
  await expect(site.text(/^Saved$/)).toBeVisible()
  await page.getByRole("switch").click()
  const read = () => store.read(owner.uid, "projects", "bikes")
  await expect
    .poll(read)
    .toMatchObject({ name: "Canal & Co", timeZone: "Europe/Vienna", active: false })
  await expect(site.text((await read())!.siteKey)).toBeVisible()

  await site.button("Delete project").click()
  await site.button("Delete project", site.sheet).click()
  await expect(site.field("Name")).toHaveValue("Bakery Lindner")
  await expect
    .poll(() => store.list(owner.uid, "waiting", { scope: "all", limit: 20 }))
    .toHaveLength(2)
})

test("a channel is connected, reconnected and removed, with each cause named", async ({
  phone: site,
  page,
  owner,
}) => {
  const mastodon = await startMastodon()
  const { token } = mastodon.addAccount({ handle: "second" })
  await page.goto(`${LOCAL.site}/#/channels/bakery`)
  await site.signIn(owner.email)
  await site.button("Add a channel").click()
  await site.tab("Mastodon").click()
  await site.field("Channel name").fill("Side account")
  await site.field("Server address").fill(mastodon.url)
  await site.field("Access token").fill("wrong")
  await site.button("Connect").click()
  await expect(site.alert.first()).toHaveText("The channel did not accept this")
  await site.field("Access token").fill(` ${token} `)
  await site.button("Connect").click()

  await site.button("Reconnect", site.cards("Side account")).click()
  await site.field("Channel name").fill("Renamed")
  await site.button("Reconnect", site.sheet).click()
  await site.button("Remove", site.cards("Renamed")).click()
  await expect(site.sheet).toContainText("Its approved posts fail")
  await site.button("Remove", site.sheet).click()
  await expect(site.cards()).toHaveCount(1)
  await mastodon.close()
})

test("an edited part of the strategy becomes the owner's, and the rest stays the agent's", async ({
  phone: site,
  page,
  store,
  owner,
}) => {
  await page.goto(`${LOCAL.site}/#/strategy/bakery`)
  await site.signIn(owner.email)
  await expect(site.text("Posts on how you bake bring the most visitors")).toBeVisible()
  await site.field("Hashtags").fill("#Leipzig, Brötchen")
  await site.button("Save").click()
  await expect(site.text("Set by you")).toHaveCount(1)
  expect(await store.read(owner.uid, "projects", "bakery")).toMatchObject({
    strategy: { hashtags: ["Leipzig", "Brötchen"] },
    agent: { ownerSet: ["hashtags"] },
  })
})

test("an account gets a password, and goes for good with a fresh code", async ({
  phone: site,
  page,
  request,
  store,
  owner,
}) => {
  await page.goto(`${LOCAL.site}/#/account`)
  await site.signIn(owner.email)
  await site.field("New password").fill("a new long password")
  await site.button("Set password").click()
  await expect(site.text(/^Saved$/)).toBeVisible()
  const data = { email: owner.email, password: "a new long password" }
  await expect(await request.post(`${LOCAL.ownServer}/token`, { data })).toBeOK()

  await site.button("Send a code to delete it").click()
  await site.enterCode(owner.email)
  await site.button("Delete my account for good").click()
  await expect(site.text("Your account is closed")).toBeVisible()
  await expect.poll(async () => (await store.account(owner.uid).listCollections()).length).toBe(0)
})
