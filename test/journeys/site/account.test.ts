import { readFileSync } from "node:fs"
import { strFromU8, unzipSync } from "fflate"
import { LOCAL } from "@dev/addresses"
import { siteLink } from "@domain/sitePages"
import { Phone } from "../support/Phone"
import { expect, openSite, test } from "./siteJourney"

test("an account gets a password, is exported, and is signed out everywhere", async ({
  phone: site,
  page,
  request,
  store,
  owner,
}) => {
  await openSite(site, owner.email, "account")
  await expect(site.text(LOCAL.ownServer)).toBeVisible()
  await site.field("New password").fill("a new long password")
  await site.button("Set password").click()
  await expect(site.text(/^Saved$/)).toBeVisible()
  const data = { email: owner.email, password: "a new long password" }
  const { accessToken } = await (await request.post(`${LOCAL.ownServer}/token`, { data })).json()
  const headers = { authorization: `Bearer ${accessToken}` }
  const askAsPhone = async () =>
    (await request.get(`${LOCAL.ownServer}/v1/lists/projects`, { headers })).status()
  expect(await askAsPhone()).toBe(200)

  const downloading = page.waitForEvent("download")
  await site.button("Download my data").click()
  const files = unzipSync(readFileSync(await (await downloading).path()))
  const [json, csv] = ["account.json", "posts.csv"].map((name) => strFromU8(files[name]!))
  const drafts = await store.find(owner.uid, "drafts", {})
  expect(JSON.parse(json).drafts).toHaveLength(drafts.length)
  expect(json).not.toMatch(/whsec_|sha256|password|token/i)
  for (const { text } of drafts) expect(csv).toContain(text.replaceAll('"', '""'))
  const pictures = await store.find(owner.uid, "pictures", {})
  expect(pictures).not.toHaveLength(0)
  for (const { id } of pictures)
    expect([...files[`pictures/${id}.jpg`]!.slice(0, 2)]).toEqual([0xff, 0xd8])

  await site.button("Sign out everywhere").click()
  await site.button("Sign out everywhere", site.sheet).click()
  await expect(site.text("You are signed out on every phone")).toBeVisible()
  expect(await askAsPhone()).toBe(401)
})

test("the app's link opens at deleting the account, in the app's language", async ({
  phone,
  page,
  store,
  owner,
}) => {
  const site = new Phone(phone.page, "de")
  await page.goto(siteLink(LOCAL.site, "delete-account", undefined, "de"))
  await expect(site.text("Melde dich an, um dein Konto zu löschen")).toBeVisible()
  await site.signIn(owner.email)
  await site.button("Code zum Löschen senden").click()
  await site.enterCode(owner.email)
  await site.button("Mein Konto endgültig löschen").click()
  await expect(site.text("Dein Konto ist geschlossen")).toBeVisible()
  await expect.poll(async () => (await store.account(owner.uid).listCollections()).length).toBe(0)

  await site.button("English").click()
  await page.reload()
  await expect(site.text("Your marketing")).toBeVisible()
})
