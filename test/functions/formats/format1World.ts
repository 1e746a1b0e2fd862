import express from "express"
import { Timestamp } from "firebase-admin/firestore"
import { startWebhookReceiver } from "@dev/standIns/channels/startWebhookReceiver"
import { listen } from "@dev/standIns/listen"
import { AgentWorld } from "../agent/agentWorld"
import format1 from "./format1.json"

function decode(_key, value) {
  if (value?.$timestamp) return Timestamp.fromDate(new Date(value.$timestamp))
  return value?.$bytes ? Buffer.from(value.$bytes, "base64") : value
}

/** The account in `format1.json`, restored, with stand-ins for its channels and its website. */
export async function openFormat1() {
  const world = await AgentWorld.open()
  const webhook = await startWebhookReceiver()
  const website = await listen(
    express()
      .get("/", (_, response) => response.send("<p>A yearly check costs £95 all in.</p>"))
      .use(express.static(__dirname)),
  )
  world.mastodon.addAccount({ handle: "hartley", token: format1.mastodonToken })
  webhook.addHook({ name: "hartley", token: format1.webhookSecret })
  world.settings.SERVER_SECRET = format1.serverSecret
  world.time = new Date(format1.savedAt)

  // The stand-ins listen on other ports than when the account was saved.
  const running = { mastodon: world.mastodon, webhook, website }
  const hosts = new Map(
    Object.entries(format1.hosts).map(([name, saved]) => [saved, new URL(running[name].url).host]),
  )
  const json = JSON.stringify(format1.documents).replace(/127\.0\.0\.1:\d+/g, (host) =>
    hosts.get(host),
  )
  const documents = JSON.parse(json, decode)

  async function restore() {
    const batch = world.store.db.batch()
    for (const [path, fields] of Object.entries(documents))
      batch.set(world.store.db.doc(path), fields)
    await batch.commit()
  }
  await restore()
  const close = () => Promise.all([world.close(), webhook.close(), website.close()])
  return { world, webhook, documents, restore, close }
}
