import { startMastodon } from "./startMastodon"
import { startWebhookReceiver } from "./startWebhookReceiver"

test.each([startMastodon, startWebhookReceiver])(
  "%p shows a past post as text until it is reset, and doesn't count it as sent",
  async (start) => {
    const standIn = await start()
    const past = { handle: "lindner", name: "lindner", text: "<b>Rye", postedAt: new Date() }
    const { url } = standIn.addPost(past)
    const read = async () => (await fetch(url)).text()
    try {
      expect(await read()).toContain("&#60;b&#62;Rye")
      expect(standIn.sent()).toEqual([])
      standIn.reset()
      expect(await read()).not.toContain("Rye")
    } finally {
      await standIn.close()
    }
  },
)
