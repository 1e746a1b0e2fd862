import { deserialize, serialize } from "node:v8"
import { startMastodon } from "./startMastodon"
import { startWebhookReceiver } from "./startWebhookReceiver"

test("a restored Mastodon takes the same token, has its posts, and reuses no id", async () => {
  const [before, after] = await Promise.all([startMastodon(), startMastodon()])
  const { id, token } = before.addAccount({ handle: "lindner" })
  const post = before.addPost({ handle: "lindner", text: "Rye" })
  after.restore(deserialize(serialize(before.save())))

  const headers = { authorization: `Bearer ${token}` }
  const listed = await (
    await fetch(`${after.url}/api/v1/accounts/${id}/statuses`, { headers })
  ).json()
  const next = after.addPost({ handle: "lindner", text: "Spelt" })
  await Promise.all([before.close(), after.close()])
  expect(listed).toMatchObject([{ id: post.id }])
  expect(Number(next.id)).toBeGreaterThan(Number(post.id))
})

test("a restored webhook receiver has the same secrets", async () => {
  const [before, after] = await Promise.all([startWebhookReceiver(), startWebhookReceiver()])
  const { token } = before.addHook({ name: "forum" })
  after.restore(deserialize(serialize(before.save())))
  await Promise.all([before.close(), after.close()])
  expect(after.hooks()).toMatchObject([{ name: "forum", token }])
})
