import type { z } from "zod"
import { accountSchema } from "@domain/account"
import { COLLECTIONS } from "@domain/collections"
import { MASTODON_LENGTH } from "@domain/lengthRule"

/** A Thursday, 09:00 in Berlin. */
export const NOW = "2027-01-07T08:00:00.000Z"

const builder =
  <Schema extends z.ZodType>(schema: Schema, usual: z.input<Schema> & object) =>
  (fields: Partial<z.input<Schema>> = {}) =>
    schema.parse({ ...usual, ...fields })

export const anAccount = builder(accountSchema, {
  id: "owner",
  email: "owner@example.com",
  status: "active",
  allowances: { projects: 5, modelCallsPerDay: 200, transcriptionsPerDay: 50 },
  createdAt: NOW,
})

export const aProject = builder(COLLECTIONS.projects, {
  id: "bakery",
  name: "Bakery Lindner",
  channelIds: ["social"],
  active: true,
  description: "A family bakery in Leipzig. We bake rye sourdough every morning.",
  language: "en",
  timeZone: "Europe/Berlin",
  siteKey: "bakery-site",
  createdAt: NOW,
})

export const aChannel = builder(COLLECTIONS.channels, {
  id: "social",
  projectId: "bakery",
  type: "mastodon",
  name: "Mastodon",
  audience: "social",
  account: "lindner@social.example",
  lengthRule: MASTODON_LENGTH,
  state: "connected",
  createdAt: NOW,
})

export const aDraft = builder(COLLECTIONS.drafts, {
  id: "dough",
  projectId: "bakery",
  kind: "post",
  status: "waiting",
  revision: 1,
  channel: "Mastodon",
  channelId: "social",
  title: "Overnight dough",
  text: "Our dough rested all night, so your breakfast doesn't have to wait.",
  scheduledAt: "2027-01-07T10:00:00.000Z",
  createdAt: NOW,
  updatedAt: NOW,
})

export const aTask = builder(COLLECTIONS.tasks, {
  id: "reviewPost-dough",
  projectId: "bakery",
  title: "Review the dough post",
  minutes: 5,
  done: false,
  dueDate: "2027-01-07",
  targetType: "draft",
  targetId: "dough",
})

export const aPlanItem = builder(COLLECTIONS.planItems, {
  id: "thursday",
  projectId: "bakery",
  date: "2027-01-07",
  time: "11:00",
  at: "2027-01-07T10:00:00.000Z",
  channel: "Mastodon",
  title: "Overnight dough",
  status: "planned",
})

export const someStats = builder(COLLECTIONS.stats, {
  id: "bakery",
  projectId: "bakery",
  periodStart: "2027-01-01",
  visitorsDaily: [],
  sources: [],
  postsPublished: 0,
  repliesSent: 0,
  pendingApprovals: 0,
})
