import { PLACES } from "@domain/place"
import { aChannel, aDraft, aTask } from "../support/rows"
import { tap } from "./screens"
import type { TestPhone } from "./TestPhone"

export const BODY = "Walnut loaf is back."
const ENDINGS = { instagram: "\n\n#bread #leipzig", facebook: "", mastodon: "\n\n#bread" }
export const CHANNEL_IDS = Object.keys(ENDINGS)

export const picturesNamed = (...ids: string[]) => ({
  mediaUrls: ids.map((id) => `https://pictures.example/${id}`),
  media: ids.map((id) => ({ pictureId: id, alt: `A ${id}`, sha256: id })),
})

/** Replaces the usual draft by a story on three channels. Each draft has its channel's id. */
export const withStory =
  (fieldsOf: (place: string) => object | false = () => ({})) =>
  ({ server }: TestPhone) => {
    server.remove("drafts", "dough")
    server.put(
      "tasks",
      aTask({ title: "Review the story", targetId: "instagram", channelCount: 3 }),
    )
    for (const [place, ending] of Object.entries(ENDINGS)) {
      const { name, lengthRule } = PLACES[place]
      const type = place === "mastodon" ? place : "manual"
      const shared = { id: place, place, lengthRule }
      server.put("channels", aChannel({ ...shared, name, type }))
      server.put(
        "drafts",
        aDraft({
          ...shared,
          storyId: "walnut",
          title: "Walnut loaf",
          text: BODY + ending,
          channel: name,
          channelId: place,
          channelType: type,
          ...picturesNamed("loaf"),
          ...fieldsOf(place),
        }),
      )
    }
  }

export const inputsOf = (operation: jest.Mock) => operation.mock.calls.map(([input]) => input)
export const revisionsOf = (...ids: string[]) => ids.map((draftId) => ({ draftId, revision: 1 }))

/** From Today, through the story's screen. */
export async function openFirstDraft() {
  await tap(/^Review the story/)
  await tap(BODY)
}
