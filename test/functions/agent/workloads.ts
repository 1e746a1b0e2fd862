import { html, page } from "@dev/standIns/html"
import { listen } from "@dev/standIns/listen"
import { DAY_MS, dayIn, later } from "@domain/days"
import { STRATEGY_LIMITS } from "@domain/strategy"
import { draftNews } from "@functions/agent/draftNews"
import { aDraft, aPlanItem } from "../../support/rows"
import { OWNER, PLUMBER, type Agency } from "./agency"

/** Six weeks of a new project on a feed and in a community, with every fifth answer cut off. */
export async function callsPerPost(agency: Agency) {
  agency.model.faultEvery = 5
  const projectId = await agency.addProject()
  await agency.addMastodon(projectId)
  await agency.addManual(projectId, "Leeds forum", "community")
  await agency.settle()
  for (let day = 0; day < 42; day++) {
    await agency.approveAll()
    await agency.wakeUp()
  }
  return agency.model.requests.length / (await agency.all("drafts")).length
}

export async function callsPerRewrite(agency: Agency) {
  await agency.begin()
  const before = agency.model.requests.length
  for (const [index, { id, revision }] of (await agency.waiting()).entries()) {
    const wish = ["Shorter", "Friendlier", "End with a question"][index]
    await agency.call(OWNER, "rewriteDraft", { draftId: id, revision, wish })
  }
  await agency.settle()
  const rewritten = (await agency.waiting()).filter(({ revision }) => revision > 1)
  return (agency.model.requests.length - before) / rewritten.length
}

/** Quotes grow when they are escaped, so these texts are longer in a prompt than most. */
function filler(length: number, label: string | number) {
  return `No. ${label} says "pipes" and "taps" too. `.repeat(length).slice(0, length - 1) + "x"
}

function fillers({ count, length }: { count: number; length: number }) {
  return Array.from({ length: count }, (_, index) => filler(length, index))
}

async function addYearOfHistory(agency: Agency, projectId: string, channelId: string) {
  const days = Array.from({ length: 365 }, (_, ago) => {
    const at = later(agency.time, -(ago + 1) * DAY_MS).toISOString()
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
  await agency.put(OWNER, "drafts", ...days.map(({ draft }) => draft))
  await agency.put(OWNER, "planItems", ...days.map(({ item }) => item))
}

/** The longest prompt of each kind, with a year of history and every input at its limit. */
export async function longestPrompts(agency: Agency) {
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
    const projectId = await agency.addProject({
      ...PLUMBER,
      name: filler(80, "name"),
      description: filler(2000, "description"),
      website: site.url,
    })
    await addYearOfHistory(agency, projectId, await agency.addMastodon(projectId))
    for (const name of fillers({ count: 9, length: 60 }))
      await agency.addManual(projectId, name, "community")
    await agency.settle()

    const { audience, tone, topics, facts, hashtags } = STRATEGY_LIMITS
    const changes = {
      audience: filler(audience.length, "audience"),
      tone: filler(tone.length, "tone"),
      topics: fillers(topics),
      facts: fillers(facts),
      hashtags: fillers(hashtags).map((hashtag) => hashtag.replace(/\W/g, "_")),
    }
    await agency.call(OWNER, "saveStrategy", { projectId, ...changes })
    for (const { id, revision, kind } of await agency.waiting()) {
      const edit = { text: filler(kind === "post" ? 400 : 4700, id), wish: filler(200, id) }
      await agency.call(OWNER, "rewriteDraft", { draftId: id, revision, ...edit })
    }
    // From here on nearly every request is made twice, the second time with the reason.
    agency.model.faultEvery = 2
    await agency.settle()
    for (const { id } of await agency.waiting())
      await agency.call(OWNER, "dropDraft", { draftId: id })

    agency.mastodon.addStrangerPost({
      handle: "anna",
      text: `@hartley ${filler(9990, "asked")}?`,
    })
    await draftNews(agency.runtime, OWNER, {
      id: "news",
      projectId,
      title: "News",
      ownerWords: filler(4000, "news"),
    })
    await agency.wakeUp()
    await agency.wakeUp()
  } finally {
    await site.close()
  }
  const longest: Record<string, number> = {}
  for (const { name, system, prompt } of agency.model.requests) {
    longest[name] = Math.max(longest[name] ?? 0, system.length + prompt.length)
  }
  return longest
}
