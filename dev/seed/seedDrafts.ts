import { dueTime } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { DAY_MS, dayIn, HOUR_MS, instantAt, later, MINUTE_MS, shiftDay } from "@domain/utils/days"
import { requestJob } from "@functions/platform/jobs/job"
import type { SampleDraft } from "./business"
import { type Channels, put, type SeedContext } from "./seedContext"
import { composeSample } from "./seedStory"

const HISTORY_DAYS = 28

function receiptOf({ stack, handle }: SeedContext, draft: Draft, postedAt: string): Partial<Draft> {
  const { text, sourcePost, channelType } = draft
  if (channelType === "manual") return {}
  if (channelType === "webhook")
    return { postUrl: stack.webhooks.addPost({ name: `${handle}_forum`, text, postedAt }).url }
  const reactions = text.length % 17
  const post = stack.mastodon.addPost({
    handle,
    text,
    postedAt,
    reactions,
    inReplyToId: sourcePost?.id,
  })
  return { postUrl: post.url, remoteId: post.id, reactions }
}

/** Four weeks of posts. Those that were sent can be read on their stand-in channel. */
export async function seedHistory(seed: SeedContext, channels: Channels): Promise<Draft[]> {
  const { business, project, today } = seed
  const gap = (HISTORY_DAYS - 1) / (business.history.length - 1)
  const stories = business.history.map((sample, index) => {
    const day = shiftDay(today, -1 - Math.floor(index * gap))
    const scheduledAt = instantAt(day, sample.channel.time, project.timeZone)
    const timing = {
      id: `${project.id}-past-${index}`,
      scheduledAt,
      writtenAt: later(scheduledAt, -DAY_MS / 4),
    }
    return composeSample(seed, channels, sample, timing)
  })
  return (await Promise.all(stories)).flat().map((draft) => {
    const { scheduledAt: postedAt = "", createdAt: approvedAt } = draft
    const posted: Draft = {
      ...draft,
      ...receiptOf(seed, draft, postedAt),
      status: "posted",
      approvedAt,
      postedAt,
    }
    put(seed, "drafts", posted)
    return posted
  })
}

/** On the hour, and not at night. */
function inAFewHours(timeZone: string): Date {
  const soon = new Date((Math.ceil(Date.now() / HOUR_MS) + 3) * HOUR_MS)
  const morning = instantAt(dayIn(soon, timeZone), "07:00", timeZone)
  return soon < morning ? morning : soon
}

async function composeComing(
  seed: SeedContext,
  channels: Channels,
  samples: SampleDraft[],
): Promise<Draft[]> {
  const { timeZone } = seed.project
  const drafts: Draft[] = []
  for (const sample of samples) {
    const { id, inDays, channel, question } = sample
    const writtenAt = later(new Date(), -(question ? 25 : 95) * MINUTE_MS)
    const scheduledAt = inDays
      ? instantAt(shiftDay(seed.today, inDays), channel.time, timeZone)
      : inAFewHours(timeZone)
    drafts.push(...(await composeSample(seed, channels, sample, { id, writtenAt, scheduledAt })))
  }
  return drafts
}

export async function seedWaiting(seed: SeedContext, channels: Channels): Promise<Draft[]> {
  const drafts = await composeComing(seed, channels, seed.business.waiting)
  for (const draft of drafts) put(seed, "drafts", draft)
  return drafts
}

export async function seedApproved(seed: SeedContext, channels: Channels): Promise<Draft[]> {
  const { stack, batch, uid, business } = seed
  return (await composeComing(seed, channels, business.approved)).map((draft) => {
    const approved: Draft = { ...draft, status: "approved", approvedAt: draft.createdAt }
    put(seed, "drafts", approved)
    requestJob(
      batch,
      stack.runtime.store,
      { uid, kind: "publish", targetId: draft.id },
      dueTime(draft),
    )
    return approved
  })
}
