import { randomUUID } from "node:crypto"
import { html, page } from "@dev/standIns/html"
import { listen } from "@dev/standIns/listen"
import { approvableAtAGlance } from "@domain/approval"
import { LONGEST_NOTE, MOST_NOTES } from "@domain/note"
import { LONGEST_MESSAGE } from "@domain/operations/chat"
import { groupByStory } from "@domain/story"
import { STRATEGY_LIMITS } from "@domain/strategy"
import { DAY_MS, dayIn, later } from "@domain/utils/days"
import { sum } from "@domain/utils/sum"
import { mondayOf } from "@functions/drafts/text/dayNames"
import { aDraft, aPlanItem } from "../../support/rows"
import { type AgentWorld, OWNER, PLUMBER } from "./agentWorld"

/** Six weeks of a new project on four social channels, with every fifth answer cut off. */
export async function sixWeeksOfStories(world: AgentWorld) {
  world.model.faultEvery = 5
  const projectId = await world.addProject()
  await world.addMastodon(projectId)
  await world.addPlaces(projectId, "instagram", "facebook", "bluesky")
  await world.settle()

  const taps: number[] = []
  for (let day = 0; day < 42; day++) {
    for (const story of groupByStory(await world.waiting())) {
      // Otherwise each draft is opened, and then approved.
      taps.push(
        story.every((draft) => approvableAtAGlance(draft, world.time)) ? 1 : 2 * story.length,
      )
    }
    await world.approveAll()
    await world.wakeUp()
  }

  const drafts = await world.all("drafts")
  const calls = world.model.requests.length
  const reviewWeeks = (await world.all("tasks"))
    .filter(({ kind }) => kind === "reviewPost")
    .map(({ dueDate }) => mondayOf(dueDate))
  return {
    callsPerStory: calls / groupByStory(drafts).length,
    callsPerPost: calls / drafts.length,
    mostReviewsInAWeek: Math.max(
      ...reviewWeeks.map((week) => reviewWeeks.filter((other) => other === week).length),
    ),
    tapsPerStory: sum(taps, (count) => count) / taps.length,
  }
}

export async function callsPerRewrite(world: AgentWorld) {
  await world.begin()
  const before = world.model.requests.length
  for (const [index, { id, revision }] of (await world.waiting()).entries()) {
    const wish = ["Shorter", "Friendlier", "End with a question"][index]
    await world.call(OWNER, "rewriteDraft", { draftId: id, revision, wish })
  }
  await world.settle()
  const rewritten = (await world.waiting()).filter(({ revision }) => revision > 1)
  return (world.model.requests.length - before) / rewritten.length
}

/** Quotes grow when they are escaped, so these texts are longer in a prompt than most. */
function filler(length: number, label: string | number) {
  return `No. ${label} says "pipes" and "taps" too. `.repeat(length).slice(0, length - 1) + "x"
}

function fillers({ count, length }: { count: number; length: number }) {
  return Array.from({ length: count }, (_, index) => filler(length, index))
}

async function addYearOfHistory(world: AgentWorld, projectId: string, channelId: string) {
  const days = Array.from({ length: 365 }, (_, ago) => {
    const at = later(world.time, -(ago + 1) * DAY_MS).toISOString()
    const shared = {
      id: `past-${ago}`,
      projectId,
      channelId,
      title: filler(80, `${ago}b`),
      status: "posted",
    } as const
    const texts = { text: filler(5000, ago), agentText: filler(500, ago) }
    return {
      draft: aDraft({ ...shared, ...texts, createdAt: at, postedAt: at }),
      item: aPlanItem({ ...shared, at, date: dayIn(at, PLUMBER.timeZone) }),
    }
  })
  await world.put(OWNER, "drafts", ...days.map(({ draft }) => draft))
  await world.put(OWNER, "planItems", ...days.map(({ item }) => item))
}

/** The longest prompt of each kind, with a year of history and every input at its limit. */
export async function longestPrompts(world: AgentWorld) {
  const lines = fillers({ count: 100, length: 400 })
  const body = lines.map(
    (line, index) =>
      html`<p>${line}</p>
        <img src="/${index}.jpg" alt="${line}" />`,
  )
  const site = await listen((_, response) => {
    response.setHeader("content-type", "text/html").end(page("Pipes", html`${body}`))
  })
  try {
    const projectId = await world.addProject({
      ...PLUMBER,
      name: filler(80, "name"),
      description: filler(2000, "description"),
      website: site.url,
    })
    await addYearOfHistory(world, projectId, await world.addMastodon(projectId))
    for (const name of fillers({ count: 9, length: 60 }))
      await world.addManual(projectId, name, "community")
    await world.settle()

    const { audience, tone, topics, facts, hashtags } = STRATEGY_LIMITS
    const changes = {
      audience: filler(audience.length, "audience"),
      tone: filler(tone.length, "tone"),
      topics: fillers(topics),
      facts: fillers(facts),
      hashtags: fillers(hashtags).map((hashtag) => hashtag.replace(/\W/g, "_")),
    }
    await world.call(OWNER, "saveStrategy", { projectId, ...changes })
    const notes = fillers({ count: MOST_NOTES, length: LONGEST_NOTE }).map((text, index) => ({
      id: `note-${index}`,
      projectId,
      kind: index % 4 === 0 ? "rule" : "news",
      text,
      updatedAt: world.time.toISOString(),
    }))
    await world.put(OWNER, "notes", ...notes)
    for (const { id, revision, kind } of await world.waiting()) {
      const edit = { text: filler(kind === "post" ? 400 : 4700, id), wish: filler(200, id) }
      await world.call(OWNER, "rewriteDraft", { draftId: id, revision, ...edit })
    }
    // From here on nearly every request is made twice, the second time with the reason.
    world.model.faultEvery = 2
    await world.settle()
    for (const { id } of await world.waiting())
      await world.call(OWNER, "dropDraft", { draftId: id })

    world.mastodon.addStrangerPost({
      handle: "anna",
      text: `@hartley ${filler(9990, "asked")}?`,
    })
    const { channelIds } = await world.project(projectId)
    const text = filler(LONGEST_MESSAGE, "news")
    await world.call(OWNER, "createPost", {
      id: randomUUID(),
      projectId,
      channelIds,
      text,
      agentWrites: true,
    })
    await world.tell(projectId, text, {})
    await world.wakeUp()
    await world.wakeUp()
  } finally {
    await site.close()
  }
  const longest: Record<string, number> = {}
  for (const { name, system, prompt } of world.model.requests) {
    longest[name] = Math.max(longest[name] ?? 0, system.length + prompt.length)
  }
  return longest
}
