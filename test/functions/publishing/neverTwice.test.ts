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
/** Where fast-check begins: the number of a case, or the path that a failure names. */
const PATH = process.env.PUBLISH_PATH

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
/** What the owner may do while the workers run. */
const OWNER_ACTIONS = {
  stop: ({ id }) => bakery.ask("stopDraft", { draftId: id }),
  stopAndDraftAgain: async ({ id }) => {
    await unlessRefused(bakery.ask("stopDraft", { draftId: id }))
    await approveNow(await bakery.ask("draftAgain", { draftId: id }))
  },
  edit: async ({ id }) => approveNow(await bakery.ask("editApproved", { draftId: id })),
  async removeChannel({ channelId }) {
    await bakery.ask("removeChannel", { channelId })
    await bakery.cancelAgentJobs()
  },
  async deleteProject() {
    await bakery.ask("deleteProject", { projectId: "bakery" })
    const drafts = await bakery.store.find(OWNER, "drafts")
    begunAtDeletion ??= drafts.filter(({ sendingSince }) => sendingSince).map(({ text }) => text)
  },
}
const aRound = fc.record({
  workers: fc.tuple(aWorker, aWorker),
  lastingFault: sometimes(aFault, 5),
  action: sometimes(
    fc.record({ name: fc.constantFrom(...Object.keys(OWNER_ACTIONS)), draft: fc.nat(2) }),
    2,
  ),
  resumes: fc.boolean(),
  pause: fc.constantFrom(0, MINUTE_MS, MINUTE_MS, CLAIM_MS, CLAIM_MS, CLAIM_MS, HOUR_MS, DAY_MS),
})
const aScenario = fc.record({
  plans: fc.array(aPlan, { minLength: 1, maxLength: 3 }),
  answers: fc.array(aFault, { maxLength: 3 }),
  rounds: fc.array(aRound, { minLength: 1, maxLength: 4 }),
})
type Scenario = typeof aScenario extends fc.Arbitrary<infer Value> ? Value : never

let bakery: Bakery
let writeFaults: WriteFaults
let cutHanging: NodeJS.Timeout
const channels = {} as Record<ChannelType, Channel>
/** The texts that were being sent when deleting the project returned. */
let begunAtDeletion: string[] | undefined
const endings: Record<string, number> = {}

beforeAll(async () => {
  bakery = await Bakery.open()
  writeFaults = new WriteFaults()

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

const approveNow = ({ draftId }) => bakery.ask("approveDraft", { draftId, revision: 1, now: true })

async function restoreProject() {
  if (begunAtDeletion) await bakery.put(OWNER, "projects", bakery.project)
  begunAtDeletion = undefined
  const connected = await bakery.store.find(OWNER, "channels")
  for (const type of channelTypeSchema.options) {
    channels[type] =
      connected.find((channel) => channel.type === type) ?? (await bakery.connect(type))
  }
}

let written = 0
async function review({ type, decision, dueIn }: Scenario["plans"][number]) {
  const draftId = `loaf-${++written}`
  const scheduledAt = later(bakery.time, dueIn)
  const draft = await bakery.write(channels[type], { id: draftId, scheduledAt })
  if (decision === "drop") await bakery.ask("dropDraft", { draftId })
  if (decision === "drop" || decision === "none") return { draftId }

  const text = decision === "edit" ? `Brot & Butter, ${draftId} für dich` : undefined
  await bakery.ask("approveDraft", { draftId, revision: 1, text })
  return { draftId, approvedText: text ?? draft.text }
}

async function runRound(
  round: Scenario["rounds"][number],
  draftIds: string[],
  old: DocumentSnapshot[],
) {
  for (const type of SENDING_TYPES) bakery[type].setFault(LINDNER, round.lastingFault)
  const { action } = round
  const target =
    action && (await bakery.store.read(OWNER, "drafts", draftIds[action.draft % draftIds.length]))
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

  await Promise.all([
    ...runs,
    target && unlessRefused(OWNER_ACTIONS[action.name](target)),
    round.resumes && writeFaults.resumeStalled(),
  ])
  old.push(...events)
  bakery.advance(round.pause)
}

/** Everything works again, and the owner posts what was handed to them. */
async function recover() {
  for (const type of SENDING_TYPES) bakery[type].setFault(LINDNER)
  await Promise.all([writeFaults.resumeStalled(), bakery.settle()])
  for (let turn = 0; turn < 10 && (await bakery.jobs()).length; turn++) await bakery.wait(HOUR_MS)
  for (const { id, handedOverAt } of await bakery.store.find(OWNER, "drafts")) {
    if (handedOverAt) await unlessRefused(bakery.ask("confirmPosted", { draftId: id }))
  }
  // The job of a post that was handed over sleeps for three days, and only then finds it deleted.
  if (begunAtDeletion) await bakery.wait(3 * DAY_MS)
}

/** `drafts` are an approved draft and its successors. None is left of a deleted project. */
async function check(id: string, drafts: Draft[], approvedText: string | undefined) {
  const sent = bakery.sentTexts().filter((text) => text.includes(`${id} `))
  if (!approvedText) return expect(sent).toEqual([])
  expect([[], [approvedText]]).toContainEqual(sent)
  if (begunAtDeletion) return expect(begunAtDeletion).toEqual(expect.arrayContaining(sent))

  const { status, failure, channelType, unconfirmedAt, ...last } = drafts.find(
    ({ redraftedAs }) => !redraftedAs,
  )
  // An unconfirmed post may carry the failure that the owner's no would give it.
  const ending =
    status === "approved" && unconfirmedAt ? "unconfirmed" : (failure?.reason ?? status)
  endings[ending] = (endings[ending] ?? 0) + 1
  expect(["waiting", "approved"]).not.toContain(ending)
  // What is reported is true: a post that is out never reads as failed, nor an absent one as posted.
  if (status === "failed") expect(sent).toEqual([])
  if (last.handedOverAt) expect(["posted", "stopped"]).toContain(ending)
  // The owner may have posted it ahead of its time.
  if (channelType === "manual" && status === "failed") expect(ending).toBe("stopped")
  if (status === "posted") expect(sent).toHaveLength(channelType === "manual" ? 0 : 1)

  const isOpen = async (kind) =>
    (await bakery.store.read(OWNER, "tasks", `${kind}-${last.id}`))?.done === false
  expect(await isOpen("seeFailure")).toBe(status === "failed" && ending !== "stopped")
  expect(await isOpen("confirmSend")).toBe(ending === "unconfirmed")
}

async function runScenario(scenario: Scenario) {
  for (const type of SENDING_TYPES) bakery[type].failNextPosts(LINDNER, ...scenario.answers)
  const reviewed = []
  for (const plan of scenario.plans) reviewed.push(await review(plan))
  const draftIds = reviewed.map(({ draftId }) => draftId)
  const oldEvents: DocumentSnapshot[] = []
  for (const round of scenario.rounds) await runRound(round, draftIds, oldEvents)
  await recover()

  for (const { draftId, approvedText } of reviewed) {
    await check(draftId, await bakery.store.list(OWNER, "story", { id: draftId }), approvedText)
  }
  expect(await bakery.jobs()).toEqual([])
  const crashes = jest.mocked(logger.error).mock.calls.splice(0)
  expect(crashes.filter(([, error]) => !(error instanceof WriteFailed))).toEqual([])
}

async function deleteDraftsAndJobs() {
  const { store } = bakery
  const left = await Promise.all([store.collection(OWNER, "drafts").get(), jobsOf(store).get()])
  await Promise.all(left.flatMap(({ docs }) => docs.map(({ ref }) => ref.delete())))
}

test(
  "no draft is published twice or unapproved, and every approved one ends as truly posted, truly failed or unconfirmed",
  async () => {
    const property = fc
      .asyncProperty(aScenario, runScenario)
      .beforeEach(restoreProject)
      .afterEach(deleteDraftsAndJobs)
    await fc.assert(property, { seed: SEED, path: PATH, numRuns: CASES, unbiased: true })
    expect(endings.posted).toBeGreaterThan(0)
    if (process.env.PUBLISH_CASES) console.info(endings)
  },
  MINUTE_MS + CASES * 6000,
)
