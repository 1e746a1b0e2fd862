import { aDraft, someStats } from "../../support/rows"
import { Agency, OWNER } from "./agency"

let agency: Agency
let projectId: string
beforeEach(async () => {
  agency = await Agency.open()
  projectId = await agency.begin()
})
afterEach(() => agency.close())

const saveStrategy = (changes) => agency.call(OWNER, "saveStrategy", { projectId, ...changes })
const lessons = async () => (await agency.project(projectId)).agent.lessons.map(({ en }) => en)

async function sleep(nights) {
  for (let night = 0; night < nights; night++) await agency.wakeUp()
}

async function dropTwo(topic) {
  const [channelId] = (await agency.project(projectId)).channelIds
  for (const id of ["one", "two"].map((name) => `${topic.replace(/\W/g, "")}-${name}`)) {
    await agency.put(OWNER, "drafts", aDraft({ id, projectId, channelId, topic }))
    await agency.call(OWNER, "dropDraft", { draftId: id })
  }
}

test("three wishes for shorter texts lower the target length", async () => {
  const [{ id }] = await agency.waiting()
  for (const wish of ["Shorter", "bitte kürzer", "too long"]) {
    expect(await lessons()).toEqual([])
    await agency.call(OWNER, "rewriteDraft", {
      draftId: id,
      revision: (await agency.draft(id)).revision,
      wish,
    })
    agency.advance(1000)
    await agency.settle()
  }
  await sleep(2)
  expect(agency.briefs("post").map(({ maxCharacters }) => maxCharacters)).toEqual([260, 260, 195])
  expect(await lessons()).toEqual(["You like short texts, so drafts are now about 25% shorter."])
})

test("a hashtag deleted twice stops appearing, whatever the model writes", async () => {
  const edits = (await agency.waiting()).map(({ id, text }) => ({
    draftId: id,
    revision: 1,
    text: text.replace(" #Leeds", ""),
  }))
  await agency.call(OWNER, "approveDraft", edits[0])
  await agency.call(OWNER, "rewriteDraft", { ...edits[1], wish: "Less salesy" })
  agency.model.script("post", { text: "Frost is coming to #Leeds soon. #LEEDS #Boilers" })
  await sleep(2)

  expect((await agency.waiting()).at(-1).text).toBe("Frost is coming to Leeds soon. #Boilers")
  expect(agency.briefs("post").at(-1)).toMatchObject({
    hashtags: expect.not.arrayContaining(["Leeds"]),
    editedByOwner: [expect.stringContaining(edits[0].text.slice(0, 40))],
    earlierWishes: ["Less salesy"],
  })
  expect(await agency.feed(/deleted #leeds twice/)).toHaveLength(1)
})

test("a topic dropped twice leaves the plan, until the owner adds it again", async () => {
  const { topic } = (await agency.plan()).at(-1)
  const { topics } = (await agency.project(projectId)).strategy
  await dropTwo(topic)
  await sleep(1)
  expect((await agency.plan()).map((item) => item.topic)).not.toContain(topic)
  expect(await agency.plan()).toHaveLength(4)
  expect((await agency.project(projectId)).strategy.topics).not.toContain(topic)
  expect(await lessons()).toEqual([expect.stringContaining(topic)])

  await saveStrategy({ topics: [topic, topics[0]] })
  await agency.settle()
  expect((await agency.plan()).map((item) => item.topic)).toContain(topic)
  expect(await lessons()).toEqual([])
})

test("a topic that the owner set leaves the plan, but stays on their list", async () => {
  const topics = ["Drains", "Taps", "Showers"]
  await saveStrategy({ topics })
  await sleep(1)
  await dropTwo("Drains")
  await sleep(1)
  expect((await agency.plan()).map(({ topic }) => topic)).not.toContain("Drains")
  expect((await agency.project(projectId)).strategy.topics).toEqual(topics)
})

test("drafts that go with a removed channel teach nothing", async () => {
  const channelId = await agency.addManual(projectId)
  await agency.put(
    OWNER,
    "drafts",
    ...["a", "b"].map((id) => aDraft({ id, projectId, channelId, topic: "Boilers" })),
  )
  await agency.call(OWNER, "removeChannel", { channelId })
  const earlier = agency.briefs("post").length
  await sleep(3)
  expect((await agency.draft("a")).status).toBe("dropped")
  expect(await lessons()).toEqual([])
  expect(agency.briefs("post")[earlier].rejectedPosts).toEqual([])
})

test("when drops leave too few topics, the model is asked for others", async () => {
  const dropped = (await agency.project(projectId)).strategy.topics.slice(2)
  for (const topic of dropped) await dropTwo(topic)
  await sleep(2)
  expect(agency.briefs("strategy").map(({ rejectedTopics }) => rejectedTopics.sort())).toEqual([
    [],
    dropped.sort(),
  ])
})

describe("the weekly review", () => {
  /** Boilers went out in the evening and brought visitors; bathrooms got likes; radiators nothing. */
  async function addPosts(count) {
    const [channelId] = (await agency.project(projectId)).channelIds
    const topics = ["Boilers", "Bathrooms", "Radiators"]
    const posts = Array.from({ length: count }, (_, index) => {
      const topic = topics[index % 3]
      const postedAt = `2027-01-0${index + 1}T${topic === "Boilers" ? "17" : "08"}:00:00.000Z`
      const { id } = agency.mastodon.addPost({
        handle: "hartley",
        text: topic,
        reactions: topic === "Bathrooms" ? 6 : 0,
      })
      return aDraft({
        id: `post-${index}`,
        projectId,
        channelId,
        topic,
        postedAt,
        status: "posted",
        remoteId: id,
      })
    })
    const visitorsDaily = [{ date: "2027-01-06", count: 40, posts: { "post-0": 22, "post-3": 18 } }]
    await agency.put(OWNER, "drafts", ...posts)
    await agency.put(OWNER, "stats", someStats({ id: projectId, projectId, visitorsDaily }))
  }

  test("waits for six posts", async () => {
    await addPosts(5)
    await sleep(1)
    expect(await agency.feed(/Compared/)).toEqual([])
  })

  test("shifts topics and times, says so, and rests for a week", async () => {
    await addPosts(6)
    await sleep(7)
    const changes = [
      "“Boilers” did best, so it now comes up more often.",
      "“Radiators” did worst, so it now comes up less often.",
      "On Mastodon, posts at 18:00 did better, so I now plan for that time.",
    ]
    expect(await lessons()).toEqual(changes)
    expect(await agency.feed(/Compared/)).toEqual([
      `Compared 6 posts by visitors and reactions. ${changes.join(" ")}`,
    ])
    expect(new Set((await agency.plan()).slice(2).map(({ time }) => time))).toEqual(
      new Set(["18:00"]),
    )
    expect((await agency.draft("post-1")).reactions).toBe(6)
    expect(await agency.all("tasks")).toContainEqual(
      expect.objectContaining({ targetType: "plan" }),
    )
    await sleep(1)
    expect(await agency.feed(/Compared/)).toHaveLength(2)
  })

  test("keeps the times that the owner set", async () => {
    const { rhythms } = (await agency.project(projectId)).strategy
    await addPosts(6)
    await saveStrategy({ rhythms })
    await sleep(1)
    expect((await agency.project(projectId)).strategy.rhythms).toEqual(rhythms)
    expect(await lessons()).toHaveLength(2)
  })
})
