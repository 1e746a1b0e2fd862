import fc from "fast-check"
import type { DocumentSnapshot } from "firebase-admin/firestore"
import * as logger from "firebase-functions/logger"
import { FAULTS } from "@dev/standIns/channels/faults"
import { type Channel, type ChannelType, channelTypeSchema } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { Refusal } from "@domain/refusal"
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { CLAIM_MS, runJob } from "@functions/entry/dispatch/runJob"
import { type Job, jobsOf } from "@functions/platform/jobs/job"
import { markDueJobs } from "@functions/platform/jobs/markDueJobs"
import { worker } from "@functions/publishing/publishJob"
import { Bakery, LINDNER, OWNER, SENDING_TYPES } from "./bakery"
import { WRITE_FAULT_KINDS, WriteFailed, WriteFaults } from "./writeFaults"

jest.mock("firebase-functions/logger")

const CASES = Number(process.env.PUBLISH_CASES ?? 25)
const SEED = Number(process.env.PUBLISH_SEED ?? 2027)

const sometimes = <Value>(value: fc.Arbitrary<Value>, oneIn: number) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: oneIn - 1 }, value)
const aFault = fc.constantFrom(...FAULTS)

const aPlan = fc.record({
  type: fc.constantFrom<ChannelType>("mastodon", "mastodon", "webhook", "webhook", "manual"),
  decision: fc.constantFrom("approve", "approve", "approve", "edit", "edit", "drop", "none"),
  dueIn: fc.constantFrom(0, 0, MINUTE_MS),
})
const aWorker = fc.record({
  /** `repeated` gets an old event again. `unclaimed` works although another holds the claim. */
  start: fc.constantFrom("triggered", "triggered", "repeated", "unclaimed"),
  writeFault: sometimes(
    fc.record({
      kind: fc.constantFrom(...WRITE_FAULT_KINDS),
      write: fc.integer({ min: 1, max: 4 }),
      landed: fc.boolean(),
    }),
    2,
  ),
})
const aRound = fc.record({
  workers: fc.tuple(aWorker, aWorker),
  lastingFault: sometimes(aFault, 5),
  stop: sometimes(fc.nat(2), 8),
  resumes: fc.boolean(),
  pause: fc.constantFrom(0, MINUTE_MS, MINUTE_MS, CLAIM_MS, CLAIM_MS, CLAIM_MS, HOUR_MS, DAY_MS),
})
const aStory = fc.record({
  plans: fc.array(aPlan, { minLength: 1, maxLength: 3 }),
  answers: fc.array(aFault, { maxLength: 3 }),
  rounds: fc.array(aRound, { minLength: 1, maxLength: 4 }),
})
type Story = typeof aStory extends fc.Arbitrary<infer Value> ? Value : never

let bakery: Bakery
let writeFaults: WriteFaults
let cutHanging: NodeJS.Timeout
const channels = {} as Record<ChannelType, Channel>
const endings: Record<string, number> = {}

beforeAll(async () => {
  bakery = await Bakery.open()
  writeFaults = new WriteFaults()
  for (const type of channelTypeSchema.options) channels[type] = await bakery.connect(type)
  // Ends a hanging request as our time limit would, only sooner.
  cutHanging = setInterval(() => {
    for (const type of SENDING_TYPES) bakery[type].setFault(LINDNER, bakery[type].faultOf(LINDNER))
  }, 50)
})
afterAll(() => {
  clearInterval(cutHanging)
  writeFaults.end()
  return bakery.close()
})

const unlessRefused = (call: Promise<unknown>) =>
  call.catch((error) => expect(error).toBeInstanceOf(Refusal))

let written = 0
async function review({ type, decision, dueIn }: Story["plans"][number]) {
  const draftId = `loaf-${++written}`
  const scheduledAt = later(bakery.time, dueIn)
  const draft = await bakery.write(channels[type], { id: draftId, scheduledAt })
  if (decision === "drop") await bakery.ask("dropDraft", { draftId })
  if (decision === "drop" || decision === "none") return { draftId }

  const text = decision === "edit" ? `Brot & Butter, ${draftId} für dich` : undefined
  await bakery.ask("approveDraft", { draftId, revision: 1, text })
  return { draftId, approvedText: text ?? draft.text }
}

async function play(round: Story["rounds"][number], draftIds: string[], old: DocumentSnapshot[]) {
  for (const type of SENDING_TYPES) bakery[type].setFault(LINDNER, round.lastingFault)
  await markDueJobs(bakery.dependencies)
  const { docs: events } = await jobsOf(bakery.store).get()
  const runs = round.workers.flatMap(({ start, writeFault }) =>
    (start === "repeated" ? [...old, ...events] : events).map((event) =>
      writeFaults.run(writeFault, () =>
        start === "unclaimed"
          ? worker.run(bakery.runtime, event.data() as Job)
          : runJob(bakery.runtime, event),
      ),
    ),
  )
  const draftId = draftIds[round.stop ?? -1]
  await Promise.all([
    ...runs,
    draftId && unlessRefused(bakery.ask("stopDraft", { draftId })),
    round.resumes && writeFaults.resumeStalled(),
  ])
  old.push(...events)
  bakery.advance(round.pause)
}

/** Everything works again, and the owner posts what was handed to them. */
async function calmDown() {
  for (const type of SENDING_TYPES) bakery[type].setFault(LINDNER)
  await Promise.all([writeFaults.resumeStalled(), bakery.settle()])
  for (let turn = 0; turn < 10 && (await bakery.jobs()).length; turn++) await bakery.wait(HOUR_MS)
  for (const { id, handedOverAt } of await bakery.store.find(OWNER, "drafts")) {
    if (handedOverAt) await unlessRefused(bakery.ask("confirmPosted", { draftId: id }))
  }
}

async function check(
  { id, status, failure, channelType }: Draft,
  approvedText: string | undefined,
  story: Story,
) {
  const sent = bakery.sentTexts().filter((text) => text.includes(`${id} `))
  if (!approvedText) return expect(sent).toEqual([])

  expect([[], [approvedText]]).toContainEqual(sent)
  expect(["posted", "failed"]).toContain(status)
  if (status === "posted" && channelType !== "manual") expect(sent).toHaveLength(1)
  // Only a channel that keeps a post while refusing it can make us say wrongly that none went out.
  const deceived = JSON.stringify(story).includes("storesThen503")
  if (failure && failure.reason !== "unconfirmed" && !deceived) expect(sent).toEqual([])
  const task = await bakery.store.read(OWNER, "tasks", `seeFailure-${id}`)
  expect(task?.done).toBe(failure && failure.reason !== "stopped" ? false : undefined)

  const ending = failure?.reason ?? status
  endings[ending] = (endings[ending] ?? 0) + 1
}

async function tell(story: Story) {
  for (const type of SENDING_TYPES) bakery[type].failNextPosts(LINDNER, ...story.answers)
  const reviewed = []
  for (const plan of story.plans) reviewed.push(await review(plan))
  const draftIds = reviewed.map(({ draftId }) => draftId)
  const oldEvents: DocumentSnapshot[] = []
  for (const round of story.rounds) await play(round, draftIds, oldEvents)
  await calmDown()

  for (const { draftId, approvedText } of reviewed) {
    await check(await bakery.draft(draftId), approvedText, story)
  }
  expect(await bakery.jobs()).toEqual([])
  const crashes = jest.mocked(logger.error).mock.calls.splice(0)
  expect(crashes.filter(([, error]) => !(error instanceof WriteFailed))).toEqual([])
}

async function sweep() {
  const { store } = bakery
  const left = await Promise.all([store.collection(OWNER, "drafts").get(), jobsOf(store).get()])
  await Promise.all(left.flatMap(({ docs }) => docs.map(({ ref }) => ref.delete())))
}

test(
  "no draft is published twice or unapproved, and every approved one ends as posted or failed",
  async () => {
    const property = fc.asyncProperty(aStory, tell).afterEach(sweep)
    await fc.assert(property, { seed: SEED, numRuns: CASES, unbiased: true })
    expect(endings.posted).toBeGreaterThan(0)
    if (process.env.PUBLISH_CASES) console.info(endings)
  },
  MINUTE_MS + CASES * 3000,
)
