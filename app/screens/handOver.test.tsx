import { setStringAsync } from "expo-clipboard"
import { timing } from "@/theme"
import { turnApp } from "../../test/app/appState"
import { STOPPED } from "../../test/app/MemoryServer"
import { offers, openApp, pass, restart, settle, shows, tap } from "../../test/app/screens"
import { BODY, inputsOf, openFirstDraft, picturesNamed, withStory } from "../../test/app/stories"
import { aDraft, aTask, NOW } from "../../test/support/rows"

const SHARE = "Copy text, share photo"
const QUESTION = "Did you post it?"

async function openHandOver(fields: (place: string) => object | false = () => false) {
  const phone = await openApp(
    withStory((place) => ({ status: "approved", scheduledAt: NOW, ...fields(place) })),
  )
  await settle(() => phone.state.review.askToOpen("instagram"))
  return phone
}

test("each channel takes two taps, with its own text and its picture or link", async () => {
  const channelUrl = "https://facebook.example/lindner"
  const { server, system } = await openHandOver(
    (place) => place === "facebook" && { channelUrl, ...picturesNamed() },
  )
  for (const button of [SHARE, "Yes, I posted it", "Copy text, open Facebook", "Yes, I posted it"])
    await tap(button)
  expect(inputsOf(setStringAsync)).toEqual([`${BODY}\n\n#bread #leipzig`, BODY])
  expect(inputsOf(system.sharePicture)).toEqual(picturesNamed("loaf").mediaUrls)
  expect(inputsOf(system.openLink)).toEqual([channelUrl])
  expect(server.rows("drafts").map(({ status }) => status)).toEqual([
    "posted",
    "posted",
    "approved",
  ])
  expect(shows("Today for you")).toBe(true)
})

test("further pictures follow one by one", async () => {
  const { system } = await openHandOver(() => picturesNamed("loaf", "bun"))
  await tap(SHARE)
  await tap("Share photo 2 of 2")
  expect(inputsOf(system.sharePicture)).toEqual(picturesNamed("loaf", "bun").mediaUrls)
  expect([shows(QUESTION), offers(/^Share photo/)]).toEqual([true, false])
})

test("a reply opens its original", async () => {
  const sourcePost = {
    author: "",
    text: "Open today?",
    url: "https://reviews.example/1",
    postedAt: NOW,
  }
  const { system } = await openHandOver(() => ({
    kind: "reply",
    sourcePost,
    channelUrl: "https://reviews.example",
    ...picturesNamed(),
  }))
  await tap("Copy text, open Instagram")
  expect(inputsOf(system.openLink)).toEqual([sourcePost.url])
})

test("a toast takes the title's place for a while, beside Back", async () => {
  await openHandOver()
  await tap("I posted it")
  expect([shows(/^Marked as posted/), shows("Post on Facebook"), offers("Back")]).toEqual([
    true,
    false,
    true,
  ])
  await pass(timing.toast)
  expect([shows(/^Marked as posted/), shows("Post on Facebook")]).toEqual([false, true])
})

test("the question outlasts a restart, and comes before Edit and Stop", async () => {
  const phone = await openHandOver()
  await tap(SHARE)
  await restart(phone)
  await tap("Not yet")
  await openFirstDraft()
  await tap("Edit")
  expect(offers("No, edit it")).toBe(true)
  await tap("Close")
  await tap("Stop this post")
  await tap("For all 3 channels", "checkbox")
  await tap("No, stop it")
  expect(phone.server.on.editApproved).not.toHaveBeenCalled()
  expect(inputsOf(phone.server.on.stopDraft)).toEqual([{ draftId: "instagram" }])
})

test("it says when it could not read the draft or load the picture", async () => {
  const phone = await openHandOver()
  phone.system.sharePicture.mockRejectedValueOnce(new Error("No network"))
  await settle(() => phone.setNetwork(false))
  await tap(SHARE)
  expect([shows(/^Could not check/), shows(/^The picture could not/)]).toEqual([true, true])
  await settle(() => phone.setNetwork(true))
  expect([shows(/^Could not check/), shows(QUESTION)]).toEqual([false, false])
})

test("a stop that no listener has reported is seen on return to the app", async () => {
  const { server } = await openHandOver()
  server.hangUp()
  server.change({ draftId: "instagram" }, STOPPED)
  await settle(() => turnApp("active"))
  expect([shows("Stopped by you"), offers(SHARE)]).toEqual([true, false])
})

test("“Post now” leads straight there, and the first approval offers notifications", async () => {
  const { state } = await openApp(withStory())
  await openFirstDraft()
  await tap("Post now")
  expect(offers(SHARE)).toBe(true)
  for (const button of ["Back", "Back", /^Turn on notifications/]) await tap(button)
  expect(state.notifications.enabled).toBe(true)
})

test("a tick changes no draft, and asks once the phone is online", async () => {
  const phone = await openApp(withStory(() => ({ status: "approved" })))
  await settle(() =>
    phone.server.put(
      "tasks",
      aTask({ kind: "postByHand", title: "Post it", targetId: "facebook" }),
    ),
  )
  await settle(() => phone.setNetwork(false))
  await tap("Post it", "checkbox")
  expect(shows(QUESTION)).toBe(false)
  await settle(() => phone.setNetwork(true))
  expect(phone.server.on.confirmPosted).not.toHaveBeenCalled()
  await tap("Yes, I posted it")
  expect(inputsOf(phone.server.on.confirmPosted)).toEqual([{ draftId: "facebook" }])
})

test.each([
  ["Yes, it's there", "posted", "Today for you"],
  ["No, it isn't", "failed", "Draft again"],
])("ticking “Did it go out?” asks too, and “%s” settles it", async (answer, status, next) => {
  const { server } = await openApp((phone) => {
    phone.server.put("drafts", aDraft({ status: "approved", unconfirmedAt: NOW }))
    phone.server.put("tasks", aTask({ kind: "confirmSend", title: "Check it", targetId: "dough" }))
  })
  await tap("Check it", "checkbox")
  expect(server.rows("drafts")).toMatchObject([{ status: "approved" }])
  await tap(answer)
  expect(server.rows("drafts")).toMatchObject([{ status }])
  expect([shows("Did it go out?"), shows(next)]).toEqual([false, true])
})

test("after three days it can be let go", async () => {
  const { server } = await openHandOver((place) =>
    place === "instagram" ? { scheduledAt: "2027-01-03T08:00:00.000Z" } : { status: "posted" },
  )
  expect(shows(/Post it now, or let it go\?$/)).toBe(true)
  await tap("Let it go")
  await tap("Let it go")
  expect(server.rows("drafts")[0]).toMatchObject({ status: "failed", dismissed: true })
})

test("the question waits for a sheet that is open when the network returns", async () => {
  const phone = await openHandOver()
  await settle(() => phone.setNetwork(false))
  await tap(SHARE)
  await tap("Back")
  await tap(/^Project: /)
  await settle(() => phone.setNetwork(true))
  expect([shows("Choose a project"), shows(QUESTION)]).toEqual([true, false])
  await tap("Close")
  expect([shows("Choose a project"), shows(QUESTION)]).toEqual([false, true])
})

test("one that could not be handed over says why, and asks whether it is out", async () => {
  const failure = {
    reason: "channelRemoved",
    translations: { de: "Weg", en: "The channel is gone." },
  }
  await openHandOver(() => ({ unconfirmedAt: NOW, failure }))
  expect([shows(failure.translations.en), shows(/^You may have posted it/), offers(SHARE)]).toEqual(
    [true, true, false],
  )
})
