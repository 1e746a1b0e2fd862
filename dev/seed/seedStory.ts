import { readFile } from "node:fs/promises"
import path from "node:path"
import type { Draft } from "@domain/draft"
import { fitText, splitText } from "@domain/fitText"
import { taggedLink } from "@domain/linkTag"
import { attachmentsOf, type Picture } from "@domain/picture"
import { later, MINUTE_MS } from "@domain/utils/days"
import { composeStory } from "@functions/drafts/createStory"
import { cleanPicture } from "@functions/pictures/cleanPicture"
import { createPoster } from "@functions/pictures/createPoster"
import { idByContent, storePicture } from "@functions/pictures/storePicture"
import type { SampleDraft, SamplePost } from "./business"
import type { Channels, SeedContext } from "./seedContext"

async function picturesOf(
  { stack, uid, project }: SeedContext,
  sample: SamplePost,
): Promise<Picture[]> {
  const { picture, poster } = sample
  if (poster) return [await createPoster(stack.runtime, uid, project, poster[project.language])]
  if (!picture) return []
  const copies = await cleanPicture(await readFile(path.join(__dirname, "pictures", picture.file)))
  const entry = {
    id: idByContent(project.id, copies),
    projectId: project.id,
    alt: picture.alt[project.language],
    inLibrary: true,
  }
  return [await storePicture(stack.runtime, uid, { ...entry, origin: "website" }, copies)]
}

interface Timing {
  id: string
  writtenAt: Date
  scheduledAt: Date
}

/** A sample's waiting drafts, not yet stored. The first has the story's id. */
export async function composeSample(
  seed: SeedContext,
  channels: Channels,
  sample: SamplePost & Partial<SampleDraft>,
  { id, writtenAt, scheduledAt }: Timing,
): Promise<Draft[]> {
  const { stack, uid, project } = seed
  const { language, website = "" } = project
  const { question, alsoOn = [] } = sample
  const shared = { ...splitText(sample.text[language]), links: [taggedLink(website, id)] }
  const parts = [sample.channel, ...alsoOn].map((wanted, index) => {
    const channel = channels.get(wanted)
    if (!channel) throw new Error(`${project.name} lacks a channel of "${sample.title.en}"`)
    const text = alsoOn.length > 0 ? fitText(shared, channel) : sample.text[language]
    return { id: index === 0 ? id : `${id}-${channel.place}`, channel, text, scheduledAt }
  })

  const context = { runtime: { ...stack.runtime, now: () => writtenAt }, uid, project, notes: [] }
  return composeStory(context, {
    id,
    parts,
    title: sample.title[language],
    topic: sample.topic?.[language],
    reason: sample.reason?.[language],
    attachments: attachmentsOf(await picturesOf(seed, sample)),
    sourcePost:
      question &&
      stack.mastodon.addStrangerPost({
        handle: question.handle,
        text: question.text[language],
        postedAt: later(writtenAt, -11 * MINUTE_MS),
      }),
  })
}
