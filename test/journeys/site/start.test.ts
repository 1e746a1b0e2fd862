import { LOCAL } from "@dev/addresses"
import { startMastodon } from "@dev/standIns/channels/startMastodon"
import { startForum } from "@dev/standIns/forum"
import { listen } from "@dev/standIns/listen"
import { inspect } from "../support/inspect"
import { newAddress } from "../support/journey"
import { Phone } from "../support/Phone"
import { checkbox, expect, test, toggle } from "./siteJourney"

const DESCRIPTION =
  "Wir sind dein Friseursalon in Leipzig. Wir schneiden, färben und beraten dich gern."
const SALON = `<!doctype html><html lang="de"><meta charset="utf-8"><title>Salon Schönherr</title>
  <meta name="description" content="${DESCRIPTION}"><meta name="theme-color" content="#7c2d5b">
  <h1>Salon Schönherr</h1><p>${DESCRIPTION}</p>
  <p>Ein Damenschnitt kostet 42 €.</p><p>Wir öffnen von Dienstag bis Samstag um 9 Uhr.</p>`
const PLACES = ["Instagram", "Facebook", "Google", "WhatsApp"]

test("from no account to drafts for four places, with three typed fields", async ({
  phone: site,
  page,
}) => {
  const salon = await listen((_request, response) =>
    response.setHeader("content-type", "text/html").end(SALON),
  )
  // The dev stack has a push gateway. Most own servers have none.
  await page.route("**/describeServer", async (route) => {
    const response = await route.fetch()
    const { result } = await response.json()
    await route.fulfill({ response, json: { result: { ...result, pushes: false } } })
  })
  await page.setViewportSize({ width: 1280, height: 800 })
  await expect(page.getByRole("img", { name: "The Nodpost app" })).toBeAttached()
  await inspect(page, "welcome")
  await site.signIn(newAddress())

  await site.field("Website").fill(salon.url)
  await page.keyboard.press("Enter")
  await expect(site.field("Name")).toHaveValue("Salon Schönherr")
  await expect(site.field("Description")).toHaveValue(new RegExp(DESCRIPTION))
  await expect(site.tab("Deutsch")).toHaveAttribute("aria-selected", "true")
  await expect(site.field("Your business's colour")).toHaveValue("#7c2d5b")
  await site.button("Continue").click()
  for (const place of PLACES) await checkbox(site, place).press("Space")
  await site.button("Continue").click()

  await expect(site.text("Drafts are coming")).toBeVisible()
  await expect(page.getByRole("status")).toContainText("Reading your website")
  for (const place of PLACES) await expect(site.cards(place).first()).toBeVisible()
  await expect(site.text("Drafts are coming")).toBeHidden()
  await site.tab("Android").click()
  await expect(page.getByRole("img", { name: /^QR code for .*android$/ })).toBeAttached()
  await toggle(site, "Mail me").click()
  await expect(toggle(site, "Mail me")).toBeChecked()
  await inspect(page, "first-drafts")
  await salon.close()
})

test("a website needs no colour, and Mastodon and a forum get steps of their own", async ({
  phone: site,
}) => {
  const [mastodon, forum] = await Promise.all([startMastodon(), startForum()])
  const salon = await listen((_request, response) =>
    response.setHeader("content-type", "text/html").end(SALON.replace("theme-color", "other")),
  )
  await site.signIn(newAddress())
  await site.field("Website").fill(salon.url)
  await site.button("Continue").click()
  await expect(site.field("Name")).toHaveValue("Salon Schönherr")
  await site.button("Continue").click()
  for (const place of ["Forum", "Mastodon", "Bluesky"]) await checkbox(site, place).click()
  await site.button("Continue").click()

  await site.field("Server address").fill(mastodon.url)
  await site.field("Access token").fill(mastodon.addAccount({ handle: "salon" }).token)
  await site.button("Connect").click()
  await site.field("Its address").fill(salon.url)
  await site.button("Continue").click()
  await expect(site.alert).toContainText("This page names no feed")
  await site.field("Its address").fill(forum.boardUrl("hair"))
  await site.button("Continue").click()

  await site.tab("Channels").click()
  await expect(site.cards()).toContainText([/^Bluesky/, /^Forum.*watches/, /^MastodonConnected/])
  await Promise.all([salon.close(), mastodon.close(), forum.close()])
})

test("from the app, with no website, to a first approved draft", async ({ phone, context }) => {
  const email = newAddress()
  await phone.page.goto(LOCAL.app)
  const opening = context.waitForEvent("page")
  await phone.page.getByRole("link", { name: "Create account on the web" }).click()
  const site = new Phone(await opening)
  await site.signIn(email)
  await site.button("I have no website").click()

  await phone.signIn(email)
  await expect(phone.text("You have no project yet")).toBeVisible()

  await site.field("Name").fill("Novak Plumbing")
  await site
    .field("Description")
    .fill("A plumber in Leeds. We fix leaks, boilers and blocked drains.")
  await site.button("Continue").click()
  await expect(phone.text("Novak Plumbing has no channel yet")).toBeVisible()
  await checkbox(site, "Instagram").click()
  await site.button("Continue").click()
  await expect(site.page.getByRole("link", { name: "Nodpost for iPhone" })).toBeVisible()
  await expect(toggle(site, "Mail me")).toBeHidden()

  await phone.button(/^Last 7 days/).click()
  await expect(phone.text(phone.words.figures.silent)).toBeVisible()
  await phone.back()
  await phone.tab("Approvals").click()
  await expect(phone.cards(/leak|boiler|drain/i).first()).toBeVisible()
  await phone.button("Approve").first().click()
  await expect(phone.button("1 scheduled")).toBeVisible()
})
