import { FieldValue } from "firebase-admin/firestore"
import { startMastodon } from "@dev/standIns/channels/startMastodon"
import { startWebhookReceiver } from "@dev/standIns/channels/startWebhookReceiver"
import { listen } from "@dev/standIns/listen"
import { checkbox, expect, openSite, save, test } from "./siteJourney"

test("Mastodon and a webhook are connected, reconnected and removed", async ({
  phone: site,
  page,
  context,
  store,
  owner,
}) => {
  const mastodon = await startMastodon()
  const { token } = mastodon.addAccount({ handle: "second" })
  await openSite(site, owner.email, "channels", "bakery")
  await site.button("Add a channel").click()
  await site.button("Cancel").click()
  await site.button("Add a channel").click()
  await site.tab("Mastodon").click()
  await site.field("Channel name").fill("Side account")
  await site.field("Server address").fill(mastodon.url)
  await site.field("Access token").fill("wrong")
  await site.button("Connect").click()
  await expect(site.alert.first()).toHaveText("The channel did not accept this")
  await site.field("Access token").fill(` ${token} `)
  await site.field("Channel name").press("Enter")

  await expect(site.cards("Side account")).toContainText("Connected")
  const [{ id }] = await store.find(owner.uid, "channels", {
    filters: [["name", "==", "Side account"]],
  })
  await store.doc(owner.uid, "channels", id).update({ state: "refused" })
  await site.button("Reconnect", site.cards("Side account")).click()
  await site.field("Channel name").fill("Renamed")
  await site.button("Reconnect", site.sheet).click()
  await expect(site.cards("Renamed")).toContainText("Connected")
  await site.button("Remove", site.cards("Renamed")).click()
  await expect(site.sheet).toContainText("Its approved posts fail")
  await site.button("Remove", site.sheet).click()
  await expect(site.cards("Renamed")).toHaveCount(0)

  const automation = await startWebhookReceiver()
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await site.button("Add a channel").click()
  await site.tab("Webhook").click()
  await site.field("Channel name").fill("Our bsky")
  await site.button("Copy").click()
  const secret = await page.evaluate(() => navigator.clipboard.readText())
  const hookAt = (name: string) => automation.addHook({ name, token: secret }).address
  await page.reload()
  await expect(site.field("Signing secret")).toHaveValue(secret)
  await site.field("Webhook address").fill(hookAt("first"))
  await site.button("Connect").click()
  await expect(site.cards("Our bsky")).toContainText("Webhook · Bluesky")

  await site.button("Edit", site.cards("Our bsky")).click()
  await site.field("Webhook address").fill(hookAt("moved"))
  await expect(site.field("Signing secret")).toBeEmpty()
  await save(site)
  await Promise.all([mastodon.close(), automation.close()])
})

test("by-hand channels have a place, a link and a feed, and a second one is no first", async ({
  phone: site,
  store,
  owner,
}) => {
  const forum = await listen((_request, response) =>
    response.end('<rss version="2.0"><channel><title>Town talk</title></channel></rss>'),
  )
  const stored = async (named: string) =>
    (await store.list(owner.uid, "channels", { scope: "bakery" })).find(
      ({ name }) => name === named,
    )!
  await openSite(site, owner.email, "channels", "bakery")
  for (const count of [1, 2]) {
    await site.button("Add a channel").click()
    await checkbox(site, "Threads").click()
    await site.button("Add").click()
    await expect(site.cards("Threads")).toHaveCount(count)
  }
  await site.button("Add a channel").click()
  await checkbox(site, "Forum").click()
  await site.button("Add").click()
  await site.button("Leave it out").click()
  await expect(site.cards("Threads")).toHaveCount(2)
  await expect(site.cards(/^Forum/)).toHaveCount(0)

  const card = site.cards("Threads 2")
  const { id, linkTag } = await stored("Threads 2")
  await expect(card).toContainText("You post this yourself")
  await expect(card).not.toContainText(/connect/i)
  await expect(card).toContainText(`?np=${linkTag}`)

  const withoutPlace = { place: FieldValue.delete(), lengthRule: { limit: 5000 } }
  await store.doc(owner.uid, "channels", id).update(withoutPlace)
  await expect(card).toContainText("Its name suggests the place “Threads”")
  await site.button("Edit", card).click()
  await site.field("Link to the channel").fill(" threads.example/@lindner")
  await site.field("Feed to watch").fill(forum.url)
  await save(site)
  expect(await stored("Threads 2")).toMatchObject({
    url: "https://threads.example/@lindner",
    feed: `${forum.url}/`,
    lengthRule: { limit: 5000 },
  })

  await site.button("Use these rules", card).click()
  await expect
    .poll(() => stored("Threads 2"))
    .toMatchObject({
      place: "threads",
      url: "https://threads.example/@lindner",
      feed: `${forum.url}/`,
      lengthRule: { limit: 500 },
    })
  await forum.close()
})
