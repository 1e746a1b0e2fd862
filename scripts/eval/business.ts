import type { Trade } from "@dev/trades/trade"
import type { Channel } from "@domain/channel"
import { PLACES } from "@domain/place"
import { projectSchema } from "@domain/project"
import { occasionsFrom } from "@functions/agent/calendar/occasions"
import { preferencesOf } from "@functions/agent/learning/preferences"
import type { Knowledge } from "@functions/agent/writing/knowledge"
import { NOW, TODAY, WORDINGS } from "./wordings"

export const CHANNELS = (["facebook", "instagram"] as const).map((place): Channel => ({
  id: place,
  projectId: "project",
  type: "manual",
  name: PLACES[place].name ?? place,
  audience: "social",
  account: place,
  lengthRule: PLACES[place].lengthRule,
  place,
  state: "connected",
  createdAt: NOW.toISOString(),
}))

/** The strategy is fixed, so that a model's bad one doesn't spoil its other trials. */
export async function knowledgeOf({
  name,
  language,
  description,
  website,
  town,
  facts,
}: Trade): Promise<Knowledge> {
  const { country, timeZone, strategy } = WORDINGS[language]
  const project = projectSchema.parse({
    id: "project",
    name,
    language,
    description,
    website,
    country,
    timeZone,
    channelIds: CHANNELS.map(({ id }) => id),
    active: true,
    siteKey: "site",
    strategy: { ...strategy, facts, hashtags: [town], rhythms: [] },
    createdAt: NOW.toISOString(),
  })
  const preferences = preferencesOf({ signals: [], endorsements: [] })
  return { project, notes: [], preferences, town, occasions: await occasionsFrom(project, TODAY) }
}
