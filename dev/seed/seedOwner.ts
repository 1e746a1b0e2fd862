import { randomUUID } from "node:crypto"
import { type Project, projectSchema } from "@domain/project"
import { STATS_DAYS } from "@domain/stats"
import { DAY_MS, dayIn, HOUR_MS, later } from "@domain/utils/days"
import type { Language } from "@domain/values"
import { createAccount } from "@functions/accounts/createAccount"
import { storePassword } from "@functions/accounts/sessions/passwords"
import { nextMorning } from "@functions/agent/planning/morning"
import { memoryRef } from "@functions/agent/run/memory"
import { countDrafts } from "@functions/figures/countDrafts"
import { requestJob } from "@functions/platform/jobs/job"
import type { Stack } from "../stack/stack"
import { TEST_LOGIN } from "../testLogin"
import type { Business } from "./business"
import { BUSINESSES } from "./businesses"
import { seedChannels } from "./seedChannels"
import { channelId, put, type SeedContext } from "./seedContext"
import { seedApproved, seedHistory, seedWaiting } from "./seedDrafts"
import { seedPlan } from "./seedPlan"
import { seedStats } from "./seedStats"
import { seedFeed, seedTasks } from "./seedToday"

export interface SeedOptions {
  email: string
  uid: string
  /** Of the businesses' posts. */
  language: Language
  timeZone: string
}

/** An account with two businesses and four weeks behind them. Returns its user id. */
export async function seedOwner(stack: Stack, wanted: Partial<SeedOptions> = {}): Promise<string> {
  const { email = TEST_LOGIN.email, uid = randomUUID(), language = "en" } = wanted
  const { timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone } = wanted
  await createAccount(stack.runtime, email, uid)
  await Promise.all([
    storePassword(stack.runtime.store, uid, TEST_LOGIN.password),
    ...BUSINESSES.map((business) =>
      seedBusiness(stack, business, { email, uid, language, timeZone }),
    ),
  ])
  return uid
}

function projectOf(stack: Stack, business: Business, { language, timeZone }: SeedOptions): Project {
  const website = `${stack.websites.publicUrl}/${language}/${business.id}/`
  return projectSchema.parse({
    id: business.id,
    name: business.name[language],
    description: business.description[language],
    channelIds: business.channels.map((channel) => channelId(business, channel)),
    active: true,
    color: business.color,
    country: "DE",
    region: "SN",
    language,
    timeZone,
    website,
    siteKey: randomUUID().slice(0, 18),
    strategy: {
      audience: business.audience[language],
      tone: business.tone[language],
      topics: business.topics.map((topic) => topic[language]),
      facts: business.facts.map((fact) => fact[language]),
      hashtags: [business.hashtag[language]],
      rhythms: business.channels.map((each) => ({ ...each, channelId: channelId(business, each) })),
    },
    agent: {
      factOrigins: business.facts.map(() => ({ origin: "website", url: website })),
      lessons: [{ id: "sample", ...business.lesson }],
    },
    createdAt: later(new Date(), -STATS_DAYS * DAY_MS).toISOString(),
  })
}

async function seedBusiness(stack: Stack, business: Business, options: SeedOptions): Promise<void> {
  const { store } = stack.runtime
  const { uid, email } = options
  const now = new Date()
  const batch = store.db.batch()
  const project = projectOf(stack, business, options)
  const handle =
    email === TEST_LOGIN.email ? business.handle : `${business.handle}_${uid.slice(0, 8)}`
  const today = dayIn(now, project.timeZone)
  const seed: SeedContext = { stack, batch, uid, business, project, handle, today }

  put(seed, "projects", project)
  const channels = await seedChannels(seed)
  const posted = await seedHistory(seed, channels)
  const waiting = await seedWaiting(seed, channels)
  seedPlan(seed, channels, [...waiting, ...(await seedApproved(seed, channels))])
  seedTasks(seed)
  seedFeed(seed, posted, waiting)
  seedStats(seed, posted)
  // The agent has done today's work.
  const articles = { website: project.website, firstReadAt: now.toISOString(), seen: [] }
  batch.set(memoryRef(store, uid, project.id), { projectId: project.id, articles }, { merge: true })
  requestJob(batch, store, { uid, kind: "plan", targetId: project.id }, nextMorning(project, now))
  requestJob(batch, store, { uid, kind: "replies", targetId: project.id }, later(now, HOUR_MS))
  await batch.commit()
  await countDrafts(stack.runtime, uid, project.id)
}
