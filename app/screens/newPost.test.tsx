import { fireEvent, screen } from "@testing-library/react-native"
import { refused, UNREACHABLE } from "../../test/app/MemoryServer"
import {
  control,
  goTo,
  offers,
  openApp,
  restart,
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
import { aChannel, aProject } from "../../test/support/rows"

const WORDS = "What's it about?"

async function addPhoto() {
  await tap("Add photo")
  await tap("Take a photo")
}

describe("New post", () => {
  test("keeps words and a photo through a failed upload and a restart", async () => {
    const phone = await openApp(withStory())
    const { addPicture, createPost } = phone.server.on
    addPicture.mockReturnValueOnce(UNREACHABLE)
    await tap("New post")
    await addPhoto()
    await type(WORDS, "rye is back")
    expect(shows("Photo not sent yet. Server not reachable")).toBe(true)

    await restart(phone)
    await tap("New post")
    await tap("Try again")
    await tap("Let the agent write it")
    expect(inputsOf(addPicture)).toEqual(Array(2).fill({ projectId: "bakery", data: "cGhvdG8=" }))
    expect(inputsOf(createPost)).toMatchObject([
      {
        text: "rye is back",
        channelIds: CHANNEL_IDS,
        pictureIds: ["photo-of-bakery"],
        agentWrites: true,
      },
    ])
    expect(offers("Approve")).toBe(true)
    expect([phone.photoFiles.size, phone.state.forms.unsentPosts]).toEqual([0, 0])
  })

  test("repeats a call under its id, and keeps the choice of channels for the next post", async () => {
    const { server } = await openApp(withStory())
    server.on.createPost.mockReturnValueOnce({ kind: "faulty" })
    await tap("New post")
    await tap("Use my words")
    expect(shows("Say in a few words what it's about")).toBe(true)
    await type(WORDS, "Sold out")
    await tap("Instagram", "checkbox")
    await tap("Use my words")
    await tap("Use my words")
    await tap("Back")
    await tap("New post")
    await type(WORDS, "Sold out")
    await tap("Use my words")
    const [first, repeated, next] = inputsOf(server.on.createPost)
    expect(repeated).toEqual(first)
    expect(next.id).not.toBe(first.id)
    expect(next.channelIds).toEqual(["facebook", "mastodon"])
  })

  test("sends a photo again for another project", async () => {
    const { server } = await openApp(withStory())
    server.put("projects", aProject({ id: "bikes", name: "Canal Cycles" }))
    await settle(() => server.put("channels", aChannel({ projectId: "bikes" })))
    await tap("New post")
    await addPhoto()
    await tap("Canal Cycles", "radio")
    await type(WORDS, "New tyres")
    await tap("Use my words")
    expect(inputsOf(server.on.createPost)).toMatchObject([
      { projectId: "bikes", pictureIds: ["photo-of-bikes"] },
    ])
  })

  test("links to the settings where the camera is denied", async () => {
    const { system } = await openApp(withStory())
    system.pickPhotos.mockResolvedValueOnce("denied")
    await tap("New post")
    await addPhoto()
    await tap("Open settings", "link")
    expect(system.openSettings).toHaveBeenCalled()
  })

  test("drafts a reply for a by-hand channel, and names what is wrong with the form", async () => {
    const { server } = await openApp(withStory())
    await tap("New post")
    await goTo("Reply to")
    expect(screen.queryByRole("radio", { name: "Mastodon" })).toBeNull()
    await type("What did they write?", "a".repeat(4001))
    await type("Link to it (optional)", "no link")
    await tap("Draft a reply")
    expect([shows(/at most 4,000/), shows(/^Enter a web address/)]).toEqual([true, true])
    await type("What did they write?", "I queued for ages.")
    await type("Link to it (optional)", " reviews.example/1 ")
    await tap("Facebook", "radio")
    await tap("Draft a reply")
    expect(inputsOf(server.on.draftReply)).toMatchObject([
      { channelId: "facebook", text: "I queued for ages.", url: "https://reviews.example/1" },
    ])
  })
})

describe("a draft's pictures", () => {
  async function openStory(fields = {}) {
    const phone = await openApp(withStory(() => fields))
    await openFirstDraft()
    return phone.server.on
  }

  test("are plainly missing when they can't be loaded, and not while they load", async () => {
    await openStory()
    expect(shows("Picture not loaded")).toBe(false)
    fireEvent(screen.getByLabelText("A loaf"), "error", { nativeEvent: { error: "No network" } })
    expect(shows("Picture not loaded")).toBe(true)
    fireEvent(screen.getByLabelText("A loaf"), "load", {
      nativeEvent: { source: { width: 4, height: 3 } },
    })
    expect(shows("Picture not loaded")).toBe(false)
  })

  test("can be described and removed", async () => {
    const { reviseDraft } = await openStory(picturesNamed("loaf", "bun"))
    await tap("Open picture 2")
    await type("Description", "A warm bun")
    await tap("Save")
    await tap("Open picture 1")
    await tap("For all 3 channels", "checkbox")
    await tap("Remove this picture")
    expect(inputsOf(reviseDraft)).toEqual([
      {
        draftId: "instagram",
        revision: 1,
        pictureIds: ["loaf", "bun"],
        alts: { bun: "A warm bun" },
        siblings: revisionsOf("facebook", "mastodon"),
      },
      { draftId: "instagram", revision: 2, pictureIds: ["bun"] },
    ])
  })

  test("hold back the approval until a new photo has arrived", async () => {
    const { reviseDraft, addPicture } = await openStory()
    reviseDraft.mockReturnValueOnce(refused({ reason: "changed" }))
    await addPhoto()
    expect(control("Approve")).toBeDisabled()
    await tap("Try again")
    expect(addPicture).toHaveBeenCalledTimes(1)
    expect(inputsOf(reviseDraft)[1]).toMatchObject({
      pictureIds: ["loaf", "photo-of-bakery"],
      alts: { "photo-of-bakery": BODY },
    })
    expect(control("Approve")).toBeEnabled()
  })

  test("can be a poster, where the place needs one", async () => {
    const { reviseDraft, makePoster } = await openStory(picturesNamed())
    expect(control("Approve")).toBeDisabled()
    await tap("Make a poster")
    expect(inputsOf(makePoster)).toMatchObject([{ words: "Walnut loaf", layout: "plain" }])
    await type("Words on the poster", "Back again")
    await goTo("Band")
    await tap("Use this poster")
    expect(inputsOf(makePoster).at(-1)).toEqual({
      projectId: "bakery",
      words: "Back again",
      layout: "band",
    })
    expect(inputsOf(reviseDraft)).toMatchObject([{ pictureIds: ["poster-band"] }])
  })
})
