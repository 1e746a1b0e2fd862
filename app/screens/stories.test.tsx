import { screen } from "@testing-library/react-native"
import { ok } from "@/services/server/outcome"
import { colors } from "@/theme"
import { anAnnouncement } from "../../test/app/announcement"
import { refused, STOPPED } from "../../test/app/MemoryServer"
import {
  control,
  goTo,
  offers,
  openApp,
  pass,
  settle,
  shows,
  tap,
  type,
} from "../../test/app/screens"
import {
  BODY,
  CHANNEL_IDS,
  inputsOf,
  openFirstDraft,
  picturesNamed,
  revisionsOf,
  withStory,
} from "../../test/app/stories"
import { aDraft, aPlanItem, aTask, NOW } from "../../test/support/rows"

const OPEN_STORY = /^Review the story/
const SIBLINGS = revisionsOf("facebook", "mastodon")

describe("a story's card", () => {
  test("shows the shared text once and all that differs, and approves each revision", async () => {
    const { server } = await openApp(
      withStory(
        (place) =>
          place === "facebook" && {
            revision: 4,
            scheduledAt: "2027-01-08T16:30:00.000Z",
            ...picturesNamed(),
          },
      ),
    )
    await goTo("Approvals")
    expect(screen.getAllByText(BODY)).toHaveLength(1)
    for (const text of [
      "+ #bread #leipzig",
      "+ #bread",
      "Today 11:00",
      "Tomorrow 17:30",
      "Only Instagram, Mastodon",
    ]) {
      expect(shows(text)).toBe(true)
    }
    await tap("Approve all 3")
    expect(inputsOf(server.on.approveDraft)).toEqual(
      revisionsOf(...CHANNEL_IDS).with(1, { draftId: "facebook", revision: 4 }),
    )
  })

  test("says which channel was refused", async () => {
    const { server } = await openApp(withStory())
    server.on.approveDraft.mockReturnValueOnce(refused({ reason: "changed" }))
    await goTo("Approvals")
    await tap("Approve all 3")
    expect(shows(/^Approved 2 of 3, but not Instagram: This draft has changed/)).toBe(true)
  })

  test("offers no approval while one of its drafts needs a look", async () => {
    const { server } = await openApp(withStory())
    const [instagram] = server.rows("drafts")
    await goTo("Approvals")
    for (const [fields, hint] of [
      [{ flags: [{ type: "price", text: "Walnut" }] }, "Check the price"],
      [picturesNamed(), "Instagram needs a picture"],
      [{ status: "rewriting" }, "Rewriting"],
      [{ text: "Long. ".repeat(60) }, /…$/],
    ]) {
      await settle(() => server.put("drafts", { ...instagram, ...fields }))
      expect([shows(hint), offers(/^Approve/)]).toEqual([true, false])
    }
  })

  test("is whole where the page of Waiting cuts it", async () => {
    await openApp((phone) => {
      withStory((place) => place === "mastodon" && { scheduledAt: "2027-02-01T10:00:00.000Z" })(
        phone,
      )
      for (let id = 0; id < 20; id++) {
        phone.server.put(
          "drafts",
          aDraft({ id: `other${id}`, scheduledAt: "2027-01-09T10:00:00.000Z" }),
        )
      }
    })
    await goTo("Approvals")
    expect([offers("Approve all 3"), offers("Approve both")]).toEqual([true, false])
  })

  test("warns of a channel that needs reconnecting", async () => {
    const { server, system } = await openApp(withStory())
    await settle(() => server.put("channels", { id: "mastodon", state: "refused" }))
    await goTo("Approvals")
    expect(offers(/^Approve/)).toBe(false)
    await tap(/Mastodon needs reconnecting/)
    await goTo("Mastodon")
    await tap("Reconnect Mastodon", "link")
    expect(inputsOf(system.openLink)).toEqual([expect.stringContaining("#/channels/bakery")])
  })
})

describe("a story on its own screen", () => {
  const LATE = { scheduledAt: "2027-01-06T08:00:00.000Z" }

  async function openStory(fieldsOf: (place: string) => object | false) {
    const phone = await openApp(withStory(fieldsOf))
    await tap(OPEN_STORY)
    return phone
  }

  test("takes two taps from Today, and so does the next one", async () => {
    const { server } = await openStory(() => false)
    await settle(() =>
      server.put("drafts", ...["a", "b"].map((id) => aDraft({ id, storyId: "rye" }))),
    )
    for (const button of ["Approve all 3", "Close"]) await tap(button)
    expect(shows("Approved for 3 channels")).toBe(true)
    await tap(/^Next draft/)
    expect(shows("Approved for 3 channels")).toBe(false)
    await tap("Approve both")
    expect(inputsOf(server.on.approveDraft)).toEqual(revisionsOf(...CHANNEL_IDS, "a", "b"))
  })

  test("ends the round if it was the last, so a later draft is not offered", async () => {
    const { server } = await openStory(() => false)
    for (const button of ["Approve all 3", "Close"]) await tap(button)
    await settle(() => server.put("drafts", aDraft()))
    expect(shows("Next draft")).toBe(false)
  })

  test("is opened by its row in the plan", async () => {
    const { server } = await openApp(withStory())
    const items = CHANNEL_IDS.map((id) =>
      aPlanItem({ id, draftId: id, storyId: "walnut", status: "waiting" }),
    )
    await settle(() => server.put("planItems", ...items))
    await goTo("Plan")
    await tap("Waiting")
    expect(offers("Approve all 3")).toBe(true)
  })

  test("is opened by its notification", async () => {
    const { push } = await openApp(withStory())
    await settle(() =>
      push.press("open", anAnnouncement({ draftId: "instagram", siblings: SIBLINGS })),
    )
    expect([shows("Your post"), offers("Approve all 3")]).toEqual([true, true])
  })

  test("is skipped on the way back once its drafts were decided one by one", async () => {
    await openApp(withStory())
    await openFirstDraft()
    for (const button of ["Approve", "Approve", "Approve"]) await tap(button)
    expect(shows("Today for you")).toBe(true)
  })

  test("is opened by a late card, and can be moved instead of posted", async () => {
    const { server } = await openApp(withStory(() => LATE))
    await goTo("Approvals")
    for (const button of [BODY, "Approve all 3", "Move it instead"]) await tap(button)
    await tap("Tomorrow", "radio")
    await tap(/^Move to/)
    expect(server.on.approveDraft).not.toHaveBeenCalled()
    expect(inputsOf(server.on.reviseDraft)).toMatchObject([
      { draftId: "instagram", siblings: SIBLINGS },
    ])
  })

  test("can be approved with a long text, which is uncut, but not with a flag", async () => {
    const text = `${"Long. ".repeat(60)}The end.`
    const { server } = await openStory((place) => place === "facebook" && { text })
    expect([shows(text), offers("Approve all 3")]).toEqual([true, true])
    await settle(() =>
      server.put("drafts", { id: "facebook", flags: [{ type: "offer", text: "end" }] }),
    )
    expect([offers(/^Approve/), offers("Open")]).toEqual([false, true])
  })

  test.each([[["facebook"]], [CHANNEL_IDS]])(
    "asks before it posts the late ones: %j",
    async (late) => {
      const { server } = await openStory((place) => late.includes(place) && LATE)
      const onTime = revisionsOf(...CHANNEL_IDS.filter((id) => !late.includes(id)))
      await tap("Approve all 3")
      expect(shows("Post it now?")).toBe(true)
      expect(inputsOf(server.on.approveDraft)).toEqual(onTime)
      await tap("Post now")
      expect(inputsOf(server.on.approveDraft)).toEqual([
        ...onTime,
        ...revisionsOf(...late).map((seen) => ({ ...seen, now: true })),
      ])
    },
  )
})

describe("the draft screen", () => {
  test("says that “tomorrow” would be wrong if the post went out now", async () => {
    const { server } = await openApp(withStory())
    server.on.approveDraft.mockReturnValueOnce(refused({ reason: "changed", cause: "wrongDay" }))
    await openFirstDraft()
    await tap("Post now")
    expect(shows(/^Not approved: a word like “tomorrow”/)).toBe(true)
  })

  test("goes on to the story's next channel after an approval", async () => {
    const { server } = await openApp(withStory())
    await openFirstDraft()
    await type("Your post", "Only here")
    await tap("For all 3 channels", "checkbox")
    await tap("Approve")
    expect(inputsOf(server.on.approveDraft)).toEqual([
      { draftId: "instagram", revision: 1, text: "Only here" },
    ])
    expect(control("Facebook", "tab")).toBeSelected()
  })

  test("shows an edit's results on all channels before any is approved", async () => {
    const { server } = await openApp(withStory())
    await openFirstDraft()
    await type("Your post", "Rye is back.")
    expect(offers("Approve")).toBe(false)
    await tap("Apply to all 3")
    expect(inputsOf(server.on.reviseDraft)).toEqual([
      { draftId: "instagram", revision: 1, text: "Rye is back.", siblings: SIBLINGS },
    ])
    expect([shows("Rye is back."), offers("Approve all 3")]).toEqual([true, true])
  })

  test("moves a story in three taps, names a sibling that was left alone, and keeps an edit", async () => {
    const { server } = await openApp(withStory())
    server.on.reviseDraft.mockImplementationOnce(
      (input) =>
        server.change(input, { revision: 2 }) && ok({ revision: 2, skipped: ["mastodon"] }),
    )
    await openFirstDraft()
    await type("Your post", "Mine")
    await tap("Change")
    await tap("Sun 10", "radio")
    await tap("Move to Sunday, 11:00")
    expect(inputsOf(server.on.reviseDraft)).toEqual([
      {
        draftId: "instagram",
        revision: 1,
        scheduledAt: "2027-01-10T10:00:00.000Z",
        siblings: SIBLINGS,
      },
    ])
    expect(shows(/^Not applied to Mastodon/)).toBe(true)
    expect(screen.getByLabelText("Your post")).toHaveDisplayValue("Mine")
  })

  test("moves a channel too that loads after the sheet has opened", async () => {
    const { server } = await openApp(
      withStory((place) => place === "mastodon" && { storyId: "other" }),
    )
    await openFirstDraft()
    await tap("Change")
    await settle(() => server.put("drafts", { id: "mastodon", storyId: "walnut" }))
    await tap("Tomorrow", "radio")
    await tap(/^Move to/)
    expect(inputsOf(server.on.reviseDraft)).toMatchObject([{ siblings: SIBLINGS }])
  })

  test("takes no further step until the moved draft has arrived", async () => {
    const { server } = await openApp(withStory())
    server.on.reviseDraft.mockReturnValueOnce({ kind: "ok", value: { revision: 2 } })
    await openFirstDraft()
    await tap("Change")
    await tap("Tomorrow", "radio")
    await tap(/^Move to/)
    expect(control("Approve")).toBeDisabled()
    await settle(() => server.put("drafts", { id: "instagram", revision: 2 }))
    await tap("Approve")
    expect(inputsOf(server.on.approveDraft)).toMatchObject([{ revision: 2 }])
  })

  test("takes the device's times, names the project's zone, and refuses the past", async () => {
    setTimeZone("Asia/Tokyo")
    await openApp(withStory())
    await openFirstDraft()
    await tap("Change")
    await tap("12:00", "radio")
    expect(control("Move to today, 12:00")).toBeDisabled()
    await tap("Other day", "radio")
    await settle(() => screen.getByLabelText("Choose a day").props.onChange(new Date(2027, 1, 7)))
    expect(control("Move to 7 February, 12:00")).toBeEnabled()
    expect(shows("That is Sun 04:00 in the project's time zone, Europe/Berlin.")).toBe(true)
  })

  test("drops with a reason, or moves instead", async () => {
    const { server } = await openApp(withStory())
    await openFirstDraft()
    await tap("Drop")
    await tap("Wrong time", "radio")
    await tap("Move it instead")
    expect(shows("When should it go out?")).toBe(true)
    await tap("Close")
    await tap("Drop")
    await tap("Not true", "radio")
    await tap("Drop all 3")
    expect(inputsOf(server.on.dropDraft)).toEqual(
      revisionsOf(...CHANNEL_IDS).map((seen) => ({ ...seen, reason: "untrue" })),
    )
  })

  test("offers a failed rewrite's wish again, for all channels", async () => {
    const rewriteFailure = { en: "No luck", de: "Pech" }
    const { server } = await openApp(withStory(() => ({ wish: "warmer", rewriteFailure })))
    await openFirstDraft()
    await tap("Rewrite")
    await tap("Rewrite")
    expect(inputsOf(server.on.rewriteDraft)).toEqual([
      { draftId: "instagram", revision: 1, wish: "warmer", siblings: SIBLINGS },
    ])
  })

  test("offers the channels that the story lacks", async () => {
    const { server } = await openApp(
      withStory((place) => place === "facebook" && { status: "dropped" }),
    )
    await openFirstDraft()
    await tap("Also post on…")
    expect(offers("Mastodon")).toBe(false)
    await tap("Facebook")
    expect(inputsOf(server.on.addStoryChannel)).toEqual([
      { draftId: "instagram", channelId: "facebook" },
    ])
  })

  test("changes nothing offline", async () => {
    const phone = await openApp(withStory((place) => place === "facebook" && { status: "dropped" }))
    await openFirstDraft()
    await settle(() => phone.setNetwork(false))
    for (const name of ["Approve", "Change", "Add photo", "Also post on…"])
      expect(control(name)).toBeDisabled()
  })
})

describe("after the approval", () => {
  test("a flag that the owner accepted is silent, and one that puts the post in doubt shows", async () => {
    const flags = [{ type: "price", text: "Walnut", nearest: "Walnut loaf costs 5 €" }]
    const { server } = await openApp(withStory(() => ({ status: "approved", flags })))
    await goTo("Approvals")
    await tap("3 scheduled")
    expect(shows("Check the price")).toBe(false)
    await settle(() =>
      server.put("tasks", aTask({ id: "doubt", kind: "checkApproved", targetId: "instagram" })),
    )
    expect(shows("Check the price")).toBe(true)
    await tap(BODY)
    expect([shows("Check before it goes out"), shows(/Walnut loaf costs 5 €/)]).toEqual([
      true,
      true,
    ])
    expect(control("Edit")).toHaveStyle({ backgroundColor: colors.action })
    expect(control("Copy text, share photo")).not.toHaveStyle({ backgroundColor: colors.action })
  })

  test("a typo in a whole story is fixed in four taps", async () => {
    const { server } = await openApp(withStory(() => ({ status: "approved" })))
    await goTo("Approvals")
    await tap("3 scheduled")
    await tap("Edit")
    expect(screen.getByLabelText("Your post")).toHaveProp("autoFocus", true)
    await type("Your post", "Fixed")
    await tap("Apply to all 3")
    await tap("Approve all 3")
    expect(inputsOf(server.on.approveDraft).map(({ draftId }) => draftId)).toEqual(
      CHANNEL_IDS.map((id) => `${id}-again`),
    )
  })

  test("a stop whose answer is lost counts, and the post is listed until it is dismissed", async () => {
    const { server } = await openApp((phone) =>
      phone.server.put("drafts", aDraft({ status: "approved" })),
    )
    server.on.stopDraft.mockImplementationOnce(
      (input) => server.change(input, STOPPED) && { kind: "faulty" },
    )
    await tap(/Review the dough post/)
    await tap("Stop this post")
    await tap("Stop this post")
    expect(shows("Stopped")).toBe(true)
    await pass(5000)
    await goTo("Approvals")
    await tap("1 not published")
    expect([shows("Stopped"), shows("Failed")]).toEqual([true, false])
    await tap("Dismiss")
    expect(shows("Nothing is left over")).toBe(true)
  })

  test("a delay and a failure are told on the screen that is showing", async () => {
    const { server } = await openApp((phone) =>
      phone.server.put("drafts", aDraft({ status: "approved" })),
    )
    await settle(() => server.put("drafts", { id: "dough", delayedSince: NOW }))
    expect(shows("“Overnight dough” is delayed on Mastodon")).toBe(true)
    await settle(() => server.put("drafts", { id: "dough", status: "failed", dismissed: false }))
    expect(shows("“Overnight dough” did not go out on Mastodon")).toBe(true)
  })

  test("a delayed post is not said to go out right away", async () => {
    await openApp((phone) =>
      phone.server.put(
        "drafts",
        aDraft({ status: "approved", scheduledAt: NOW, delayedSince: NOW }),
      ),
    )
    await tap(/Review the dough post/)
    expect([shows("Goes out once Mastodon takes it"), shows(/right away/)]).toEqual([true, false])
  })

  test.each([
    ["Yes, it's there", "posted"],
    ["No, it isn't", "failed"],
  ])(
    "an unconfirmed post can't be stopped or sent again, and “%s” settles it",
    async (answer, status) => {
      const channelUrl = "https://social.example/@lindner"
      const { server, system } = await openApp((phone) =>
        phone.server.put("drafts", aDraft({ status: "approved", unconfirmedAt: NOW, channelUrl })),
      )
      await tap(/Review the dough post/)
      expect(offers(/^(Edit|Stop|Draft again)/)).toBe(false)
      await tap("Look on Mastodon", "link")
      await tap(answer)
      expect(inputsOf(system.openLink)).toEqual([channelUrl])
      expect(server.rows("drafts")).toMatchObject([{ status }])
      expect(shows(/did not go out on/)).toBe(false)
    },
  )
})
