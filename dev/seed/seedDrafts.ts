import type { Draft } from "@domain/draft"
import { DAY_MS, dayIn, HOUR_MS, instantAt, later, MINUTE_MS, shiftDay } from "@domain/utils/days"
import { composeDraft, type NewDraft } from "@functions/drafts/createDraft"
import type { SamplePost } from "./business"
import { type Channels, put, type SeedContext } from "./seedContext"

const HISTORY_DAYS = 28

type DraftFields = Pick<NewDraft, "id" | "scheduledAt"> & Partial<NewDraft>

async function draftOf(
  { stack, project }: SeedContext,
  channels: Channels,
  sample: SamplePost,
  written: Date,
  particulars: DraftFields,
): Promise<Draft> {
  const { language } = project
  const { question } = sample
  const channel = channels.get(sample.channel)
  if (!channel) throw new Error(`${project.name} lacks the channel of "${sample.title.en}"`)
  const draft = await composeDraft(stack.runtime, {
    ...particulars,
    project,
    channel,
    title: sample.title[language],
    text: sample.text[language],
    topic: sample.topic?.[language],
    sourcePost:
      question &&
      stack.mastodon.addStrangerPost({
        handle: question.handle,
        text: question.text[language],
        postedAt: later(written, -11 * MINUTE_MS),
      }),
  })
  return { ...draft, createdAt: written.toISOString(), updatedAt: written.toISOString() }
}

/** Four weeks of posts, each of which can be read on its stand-in channel. */
export function seedHistory(seed: SeedContext, channels: Channels): Promise<Draft[]> {
  const { stack, business, project, handle, today } = seed
  const gap = (HISTORY_DAYS - 1) / (business.history.length - 1)
  const seeded = business.history.map(async (sample, index) => {
    const day = shiftDay(today, -1 - Math.floor(index * gap))
    const postedAt = instantAt(day, sample.channel.time, project.timeZone).toISOString()
    const particulars = { id: `${project.id}-past-${index}`, scheduledAt: postedAt }
    const draft = await draftOf(seed, channels, sample, later(postedAt, -DAY_MS / 4), particulars)
    const { text, sourcePost } = draft
    const reactions = text.length % 17
    const post =
      draft.channelType === "webhook"
        ? stack.webhooks.addPost({ name: `${handle}_forum`, text, postedAt })
        : stack.mastodon.addPost({ handle, text, postedAt, reactions, inReplyToId: sourcePost?.id })
    const posted: Draft = {
      ...draft,
      status: "posted",
      approvedAt: draft.createdAt,
      postedAt,
      postUrl: post.url,
      remoteId: post.id,
    }
    put(seed, "drafts", posted)
    return posted
  })
  return Promise.all(seeded)
}

/** On the hour, and not at night. */
function inAFewHours(timeZone: string): Date {
  const soon = new Date((Math.ceil(Date.now() / HOUR_MS) + 3) * HOUR_MS)
  const morning = instantAt(dayIn(soon, timeZone), "07:00", timeZone)
  return soon < morning ? morning : soon
}

export function seedWaiting(seed: SeedContext, channels: Channels): Promise<Draft[]> {
  const { stack, business, project, today } = seed
  const { language, timeZone } = project
  const seeded = business.waiting.map(async (sample) => {
    const { id, inDays, channel, flags, picture } = sample
    const written = later(new Date(), -(sample.question ? 25 : 95) * MINUTE_MS)
    const draft = await draftOf(seed, channels, sample, written, {
      id,
      planItemId: id,
      scheduledAt: inDays
        ? instantAt(shiftDay(today, inDays), channel.time, timeZone)
        : inAFewHours(timeZone),
      reason: sample.reason[language],
      flags,
      pictures: picture && [
        { url: `${stack.websites.publicUrl}/pictures/${picture.file}`, alt: picture.alt[language] },
      ],
    })
    put(seed, "drafts", draft)
    return draft
  })
  return Promise.all(seeded)
}
