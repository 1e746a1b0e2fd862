import { type Channel, channelTypeSchema } from "@domain/channel"
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { openChannel } from "@functions/channels/openChannel"
import { NOW } from "../../support/rows"
import { Bakery, expectRefusal, LINDNER, OWNER, SENDING_TYPES, UNCONFIRMED } from "./bakery"

const TEXT = "Fresh bread loaves."
let bakery: Bakery
let channel: Channel
beforeEach(async () => void (bakery = await Bakery.open()))
afterEach(() => bakery.close())

describe.each(channelTypeSchema.options)("every channel: %s", (type) => {
  beforeEach(async () => void (channel = await bakery.connect(type)))

  /** What left Nodpost: to the channel, or into the owner's hands. */
  async function delivered() {
    const drafts = await bakery.store.find(OWNER, "drafts")
    const handedOver = drafts.filter((draft) => draft.handedOverAt).map((draft) => draft.text)
    return [...bakery.sentTexts(), ...handedOver]
  }

  test("delivers the approved text once, character for character, and nothing unapproved", async () => {
    const text =
      ' Brot & Butter <b>"für" Kund*innen</b> 👩🏽‍🍳\n\r\n100% a+b &amp; https://a.de/?np=k3 '
    await bakery.write(channel, { id: "unapproved" })
    await bakery.write(channel)
    await bakery.ask("approveDraft", { draftId: "bread", revision: 1, text })
    await bakery.settle()
    await bakery.wait(3 * DAY_MS)
    expect(await delivered()).toEqual([text])
    expect(await bakery.jobs()).toEqual([])
  })

  test("nothing runs from 09:55 to 10:20: the 10:00 post goes out once, afterwards", async () => {
    await bakery.publish(channel, { scheduledAt: later(NOW, HOUR_MS) })
    await bakery.wait(55 * MINUTE_MS)
    expect(await delivered()).toEqual([])
    await bakery.wait(25 * MINUTE_MS)
    await bakery.wait(MINUTE_MS)
    expect(await delivered()).toEqual([TEXT])
  })

  test("can be read by the agent, and made a community without giving its token again", async () => {
    const fields = { channelId: channel.id, audience: "community" }
    expect((await bakery.write(channel, { id: "cake" })).kind).toBe("post")
    expect((await bakery.write(await bakery.connect(type, fields))).kind).toBe("community")

    const client = await openChannel(bakery.runtime, OWNER, channel)
    expect(await client.mentions()).toEqual([])
    expect(await client.hashtag("brot")).toEqual([])
    expect(await client.reactions("unknown")).toBeUndefined()
  })
})

describe.each(SENDING_TYPES)("every channel that sends: %s", (type) => {
  beforeEach(async () => void (channel = await bakery.connect(type)))
  const state = async () => (await bakery.store.require(OWNER, "channels", channel.id)).state

  test("a post carries its pictures, links to a readable page, and shows in the feed", async () => {
    const draft = await bakery.publish(channel, { pictures: bakery.pictures })
    const [sent] = bakery[type].sent()
    expect(sent.pictures).toMatchObject([{ alt: "Ein Laib Brot & Brötchen" }])
    expect(await (await fetch(sent.pictures[0].url)).text()).toBe("a loaf")
    expect(draft).toMatchObject({ status: "posted", postedAt: NOW, postUrl: sent.url })
    for (const url of [sent.url, channel.url!]) {
      expect(await (await fetch(url)).text()).toContain(TEXT)
    }
    expect(await bakery.feed()).toEqual(["Published “Fresh bread” on Town Square"])
  })

  test("a post fails when we are a day late, counted from its time or its later approval", async () => {
    await bakery.approve(channel)
    bakery.advance(1)
    await bakery.write(channel, { id: "cake", scheduledAt: later(NOW, -3 * DAY_MS) })
    await bakery.ask("approveDraft", { draftId: "cake", revision: 1, now: true })
    await bakery.approve(channel, { id: "tart", scheduledAt: later(NOW, HOUR_MS) })
    await bakery.wait(DAY_MS - 1)
    expect((await bakery.draft()).failure?.reason).toBe("tooLate")
    expect(bakery.sentTexts().sort()).toEqual(["Fresh cake loaves.", "Fresh tart loaves."])
  })

  test("a changed picture fails the draft, which keeps its text and becomes a task", async () => {
    await bakery.approve(channel, { pictures: bakery.pictures })
    bakery.picture.content = "something else"
    await bakery.settle()
    expect(bakery.sentTexts()).toEqual([])
    expect(await bakery.draft()).toMatchObject({
      status: "failed",
      text: TEXT,
      failure: {
        translations: {
          de: "Ein Bild auf deiner Website hat sich seit dem Entwurf geändert.",
          en: "A picture on your website has changed since the draft was made.",
        },
      },
    })
    expect(await bakery.openTasks()).toMatchObject([
      { title: "Not published on Town Square: “Fresh bread”", targetId: "bread" },
    ])
  })

  test("a lasting refusal to take any request is waited out, with one line in the feed and no task", async () => {
    bakery[type].setFault(LINDNER, type === "mastodon" ? "outage" : "rateLimit")
    await bakery.publish(channel)
    for (let hour = 0; hour < 7; hour++) await bakery.wait(HOUR_MS)
    expect(await bakery.draft()).toMatchObject({ status: "approved", delayedSince: NOW })
    expect(await bakery.feed()).toEqual([expect.stringContaining("I'll keep trying")])
    expect(await bakery.openTasks()).toEqual([])
    expect(await state()).toBe("connected")

    bakery[type].setFault(LINDNER)
    await bakery.wait(15 * MINUTE_MS)
    expect(bakery.sentTexts()).toEqual([TEXT])
  })

  test("a post can be stopped during a rate limit, and fails after a day of it", async () => {
    bakery[type].failNextPosts(LINDNER, "rateLimit", "rateLimit")
    await bakery.publish(channel)
    await bakery.publish(channel, { id: "cake" })
    await bakery.ask("stopDraft", { draftId: "cake" })
    await bakery.wait(DAY_MS)
    expect((await bakery.draft()).failure?.reason).toBe("tooLate")
    expect(bakery.sentTexts()).toEqual([])
  })

  test("a rate limit is waited out for as long as the channel asks", async () => {
    bakery[type].failNextPosts(LINDNER, "rateLimit")
    await bakery.publish(channel)
    await bakery.wait(2 * MINUTE_MS - 1)
    expect(bakery.sentTexts()).toEqual([])
    await bakery.wait(1)
    expect(bakery.sentTexts()).toEqual([TEXT])
  })

  test("a refused token makes one Reconnect task, and reconnecting keeps the history", async () => {
    const posted = await bakery.publish(channel, { id: "rye" })
    const renewed = bakery.access(type)
    await bakery.approve(channel, { id: "cake" })
    expect((await bakery.publish(channel)).failure?.reason).toBe("token")
    const reconnects = async () =>
      (await bakery.openTasks()).filter(({ targetType }) => targetType === "web")
    expect(await reconnects()).toMatchObject([
      { title: "Reconnect Town Square", targetId: "channels" },
    ])
    expect(await state()).toBe("refused")

    await bakery.connect(type, { ...renewed, channelId: channel.id })
    expect(await reconnects()).toEqual([])
    expect(await state()).toBe("connected")
    expect(await bakery.draft("rye")).toEqual(posted)
    expect((await bakery.publish(channel, { id: "tart" })).status).toBe("posted")
  })

  test("a token that is taken again needs no reconnecting", async () => {
    bakery[type].failNextPosts(LINDNER, "refusedToken")
    await bakery.publish(channel)
    expect(await state()).toBe("refused")
    await bakery.publish(channel, { id: "cake" })
    expect(await state()).toBe("connected")
    expect(await bakery.openTasks()).toMatchObject([{ targetId: "bread" }])
  })

  test("a rejection is passed on in the channel's words", async () => {
    bakery[type].setFault(LINDNER, "rejects")
    expect((await bakery.publish(channel)).failure?.translations).toEqual({
      de: "Town Square hat den Beitrag abgelehnt. Die Begründung: „Text breaks the server's rules“",
      en: "Town Square rejected the post. It says: “Text breaks the server's rules”",
    })
  })

  test("after a 504 that nothing settles, it isn't sent again and links to the channel", async () => {
    bakery[type].failNextPosts(LINDNER, "losesThen504")
    await bakery.publish(channel)
    await bakery.wait(MINUTE_MS)
    expect(await bakery.draft()).toMatchObject({ ...UNCONFIRMED, channelUrl: channel.url })
    expect(await bakery.openTasks()).toMatchObject([
      { title: "Did it go out? Check Town Square for “Fresh bread”" },
    ])
    expect(bakery.sentTexts()).toEqual([])
  })

  test("an approval doesn't hold for another account, and a waiting draft is read again", async () => {
    await bakery.approve(channel)
    await bakery.write(channel, { id: "cake" })
    await bakery.connect(type, { ...bakery.access(type, "other"), channelId: channel.id })
    await bakery.settle()
    expect((await bakery.draft()).failure?.reason).toBe("accountChanged")
    const approveCake = (revision: number) =>
      bakery.ask("approveDraft", { draftId: "cake", revision })
    await expectRefusal(approveCake(1), { reason: "changed" })
    await approveCake(2)
    await bakery.settle()
    expect(bakery[type].sent()).toMatchObject([{ name: "other", text: "Fresh cake loaves." }])
  })
})
