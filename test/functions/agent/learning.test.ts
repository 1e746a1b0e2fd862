import { aDraft, NOW, someStats } from "../../support/rows"
import { AgentWorld, BAKERY, OWNER } from "./agentWorld"

jest.mock("firebase-functions/logger")

let world: AgentWorld
let projectId: string
beforeEach(async () => {
  world = await AgentWorld.open()
  world.model.script(
    "post",
    { text: "Bleed your radiators before the cold comes. #Leeds" },
    { text: "A dripping tap wastes more than you think. #Leeds" },
  )
  projectId = await world.begin()
})
afterEach(() => world.close())

const saveStrategy = (changes) => world.call(OWNER, "saveStrategy", { projectId, ...changes })
const lessons = async () => (await world.project(projectId)).agent.lessons.map(({ en }) => en)

async function sleep(nights) {
  for (let night = 0; night < nights; night++) await world.wakeUp()
}

async function dropTwo(topic, reason = "topic", fields = {}) {
  const [channelId] = (await world.project(projectId)).channelIds
  for (const id of ["one", "two"].map((name) => `${topic.replace(/\W/g, "")}-${name}`)) {
    await world.put(OWNER, "drafts", aDraft({ id, projectId, channelId, topic, ...fields }))
    await world.call(OWNER, "dropDraft", { draftId: id, reason: reason ?? undefined })
  }
}

test("three wishes for shorter texts lower the target length", async () => {
  const [{ id }] = await world.waiting()
  for (const wish of ["Shorter", "bitte kürzer", "too long"]) {
    expect(await lessons()).toEqual([])
    await world.call(OWNER, "rewriteDraft", {
      draftId: id,
      revision: (await world.draft(id)).revision,
      wish,
    })
    world.advance(1000)
    await world.settle()
  }
  await sleep(2)
  expect(world.briefs("post").map(({ maxCharacters }) => maxCharacters)).toEqual([260, 260, 195])
  expect(await lessons()).toEqual(["You like short texts, so drafts are now about 25% shorter."])
})

test("a hashtag deleted twice stops appearing, whatever the model writes", async () => {
  const edits = (await world.waiting()).map(({ id, text }) => ({
    draftId: id,
    revision: 1,
    text: text.replace(/\s+#Leeds/, ""),
  }))
  await world.call(OWNER, "approveDraft", edits[0])
  await world.call(OWNER, "rewriteDraft", { ...edits[1], wish: "Less salesy" })
  world.model.script("post", { text: "Frost is coming to #Leeds soon. #LEEDS #Boilers" })
  await sleep(2)

  expect((await world.waiting()).at(-1).text).toBe("Frost is coming to Leeds soon.\n\n#Boilers")
  expect(world.briefs("post").at(-1)).toMatchObject({
    hashtags: expect.not.arrayContaining(["Leeds"]),
    editedByOwner: [expect.stringContaining(edits[0].text.slice(0, 40))],
    earlierWishes: ["Less salesy"],
  })
  expect(await world.feed(/deleted #leeds twice/)).toHaveLength(1)
})

test("a topic dropped twice leaves the plan, until the owner adds it again", async () => {
  const { topic } = (await world.plan()).at(-1)
  const { topics } = (await world.project(projectId)).strategy
  await dropTwo(topic)
  await sleep(1)
  expect((await world.plan()).map((item) => item.topic)).not.toContain(topic)
  expect(await world.plan()).toHaveLength(4)
  expect((await world.project(projectId)).strategy.topics).not.toContain(topic)
  expect(await lessons()).toEqual([expect.stringContaining(topic)])

  await saveStrategy({ topics: [topic, topics[0]] })
  await world.settle()
  expect((await world.plan()).map((item) => item.topic)).toContain(topic)
  expect(await lessons()).toEqual([])
})

test("only “not this topic” takes a topic out, and a story counts once", async () => {
  const { topics } = (await world.project(projectId)).strategy
  for (const [index, reason] of [null, "wrongTime", "untrue", "wording"].entries())
    await dropTwo(topics[index], reason)
  await dropTwo(topics[4], "topic", { storyId: "one-story" })
  await sleep(1)

  expect((await world.project(projectId)).strategy.topics).toEqual(topics)
  expect(await lessons()).toEqual([])
})

test("a topic that the owner set leaves the plan, but stays on their list", async () => {
  const topics = ["Drains", "Taps", "Showers"]
  await saveStrategy({ topics })
  await sleep(1)
  await dropTwo("Drains")
  await sleep(1)
  expect((await world.plan()).map(({ topic }) => topic)).not.toContain("Drains")
  expect((await world.project(projectId)).strategy.topics).toEqual(topics)
})

test("drafts that go with a removed channel teach nothing", async () => {
  const channelId = await world.addManual(projectId)
  await world.put(
    OWNER,
    "drafts",
    ...["a", "b"].map((id) => aDraft({ id, projectId, channelId, topic: "Boilers" })),
  )
  await world.call(OWNER, "removeChannel", { channelId })
  const earlier = world.briefs("post").length
  await sleep(3)
  expect((await world.draft("a")).status).toBe("dropped")
  expect(await lessons()).toEqual([])
  expect(world.briefs("post")[earlier].rejectedPosts).toEqual([])
})

test("when drops leave too few topics, the model is asked for others", async () => {
  const dropped = (await world.project(projectId)).strategy.topics.slice(2)
  for (const topic of dropped) await dropTwo(topic)
  await sleep(2)
  expect(world.briefs("strategy").map(({ rejectedTopics }) => rejectedTopics.sort())).toEqual([
    [],
    dropped.sort(),
  ])
})

describe("the weekly review", () => {
  /** Boilers went out in the evening and brought visitors; bathrooms got likes; radiators nothing. */
  async function addPosts(count) {
    const [channelId] = (await world.project(projectId)).channelIds
    const topics = ["Boilers", "Bathrooms", "Radiators"]
    const posts = Array.from({ length: count }, (_, index) => {
      const topic = topics[index % 3]
      const postedAt = `2027-01-0${index + 1}T${topic === "Boilers" ? "17" : "08"}:00:00.000Z`
      const { id } = world.mastodon.addPost({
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
        text: `https://hartley.example/?np=${id}`,
        linkTag: id,
      })
    })
    const visitorsDaily = [{ date: "2027-01-06", count: 40, posts: { "post-0": 22, "post-3": 18 } }]
    await world.put(OWNER, "drafts", ...posts)
    await world.put(
      OWNER,
      "stats",
      someStats({
        id: projectId,
        projectId,
        visitorsDaily,
        firstVisitAt: "2027-01-01T00:00:00.000Z",
      }),
    )
  }

  const UNTIL_MONDAY = 4

  test("waits for six posts that can be measured", async () => {
    await addPosts(5)
    const [channelId] = await world.addPlaces(projectId, "instagram")
    const byHand = { projectId, channelId, topic: "Radiators", status: "posted", postedAt: NOW }
    await world.put(OWNER, "drafts", ...[..."abc"].map((id) => aDraft({ id, ...byHand })))
    await sleep(UNTIL_MONDAY)
    expect(await world.feed(/Compared/)).toEqual([])
  })

  test("doesn't take a post without a link for one that brought nobody", async () => {
    await addPosts(6)
    for (const id of ["post-2", "post-5"])
      await world.store.doc(OWNER, "drafts", id).update({ text: "Bleed your radiators." })
    await sleep(UNTIL_MONDAY)
    const [review] = await world.feed(/Compared/)
    expect(review).toContain("“Boilers” did best")
    expect(review).not.toContain("Radiators")
  })

  test("isn't waited for by the reactions to a new post", async () => {
    await addPosts(5)
    await sleep(1)
    expect((await world.draft("post-4")).reactions).toBe(6)
  })

  test("is summed up in the chat on Monday, once and without the model", async () => {
    await addPosts(6)
    const creditedPosts = [{ id: "post-0", title: "Boiler care", channel: "Mastodon", at: NOW }]
    await world.store.doc(OWNER, "stats", projectId).update({ creditedPosts })
    await sleep(UNTIL_MONDAY - 1)
    expect(await world.all("messages")).toEqual([])

    world.model.down = true
    await sleep(2)
    const [recap, ...others] = await world.store.list(OWNER, "messages", {
      scope: projectId,
      limit: 5,
    })
    expect(others).toEqual([])
    expect(await world.store.list(OWNER, "messages", { scope: "all", limit: 5 })).toMatchObject([
      { text: recap.text, cards: recap.cards },
    ])
    expect(recap).toMatchObject({
      projectId,
      role: "agent",
      cards: [{ refId: "visitors" }, { refId: "postsPublished" }],
    })
    expect(recap.sentAt).toMatch(/^2027-01-11/)
    expect(recap.text).toMatch(
      /^Your week: you published 3 posts. Your website had 40 visitors. “Boiler care” on Mastodon did best, and brought 22 of them.\n\n“Boilers” did best, so/,
    )
  })

  test("of several projects is one message in the thread for all, also if nothing went out", async () => {
    const other = await world.addProject(BAKERY)
    await world.addManual(other)
    await world.settle()
    world.time = new Date("2027-01-11T05:00:00Z")
    await world.settle()
    const recaps = await world.all("messages")
    expect(recaps.map((recap) => recap.projectId).sort()).toEqual([projectId, other, "all"].sort())
    expect(recaps.find((recap) => recap.projectId === other).text).toMatch(
      /^Deine Woche: Es ging nichts raus. Unter „Freigaben“ warten/,
    )
  })

  test("shifts topics and times, says so, and rests for a week", async () => {
    await addPosts(6)
    await sleep(UNTIL_MONDAY + 6)
    const changes = [
      "“Boilers” did best, so it now comes up more often.",
      "“Radiators” did worst, so it now comes up less often.",
      "On Mastodon, posts at 18:00 did better, so I now plan for that time.",
    ]
    expect(await lessons()).toEqual(changes)
    expect(await world.feed(/Compared/)).toEqual([
      `Compared 6 posts by visitors and reactions. ${changes.join(" ")}`,
    ])
    expect(new Set((await world.plan()).slice(2).map(({ time }) => time))).toEqual(
      new Set(["18:00"]),
    )
    expect((await world.draft("post-1")).reactions).toBe(6)
    expect(await world.all("tasks")).toContainEqual(expect.objectContaining({ targetType: "plan" }))
    await sleep(1)
    expect(await world.feed(/Compared/)).toHaveLength(2)
  })

  test("keeps the times that the owner set", async () => {
    const { rhythms } = (await world.project(projectId)).strategy
    await addPosts(6)
    await saveStrategy({ rhythms })
    await sleep(UNTIL_MONDAY)
    expect((await world.project(projectId)).strategy.rhythms).toEqual(rhythms)
    expect(await lessons()).toHaveLength(2)
  })
})
