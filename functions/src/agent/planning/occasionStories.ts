import { holdsOn } from "@domain/note"
import type { PlanItem } from "@domain/planItem"
import { groupByStory } from "@domain/story"
import { shiftDay } from "@domain/utils/days"
import { namedDay, spokenDay } from "@functions/drafts/text/dayNames"
import { TEXTS } from "@functions/platform/texts"
import { describeOccasion, type Occasion, occasionsWithin } from "../calendar/occasions"
import { closuresIn, isClosedOn } from "../notes/closures"
import { occasionsQuestion } from "../prompts/ideas"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import type { Memory } from "../run/memory"
import { breaksRule, type Knowledge, voiceOn } from "../writing/knowledge"
import { checkOccasions } from "./checkIdeas"
import { lacksDraft } from "./readPlan"
import { PLANNED_DAYS } from "./slots"

/** An occasion takes the first story from this many days before it, so that it goes out about a week ahead. */
const EARLIEST_DAYS_BEFORE = 9
/** One model call judges the occasions of this many days. */
const JUDGED_DAYS = 100

/** A story that takes the place of an ordinary one, on the first planned day between these two. */
interface OccasionStory extends Required<
  Pick<PlanItem, "occasion" | "topic" | "title" | "reason">
> {
  from: string
  until: string
}

/** For the occasions that suit the business, and for its return from each closure of several days. */
export function occasionStories(
  { project, notes, occasions }: Knowledge,
  judged: Memory["occasions"],
): OccasionStory[] {
  const { back } = TEXTS[project.language].planning
  const returns = closuresIn(notes).flatMap(({ from, until }) => {
    if (!until || from === until || isClosedOn(notes, shiftDay(until, 1))) return []
    return {
      occasion: back.occasion(spokenDay(until, project.language)),
      topic: back.title,
      title: back.title,
      reason: back.reason,
      from: shiftDay(until, 1),
      until: shiftDay(until, PLANNED_DAYS),
    }
  })
  const feasts = judged.flatMap(({ day, name, idea }) => {
    if (!idea || !occasions.some((coming) => isSameOccasion(coming, { day, name }))) return []
    return {
      ...idea,
      occasion: describeOccasion({ day, name }, project.language),
      topic: name,
      from: shiftDay(day, -EARLIEST_DAYS_BEFORE),
      until: day,
    }
  })
  return [...returns, ...feasts]
}

function isSameOccasion(
  one: Pick<Occasion, "day" | "name">,
  other: Pick<Occasion, "day" | "name">,
): boolean {
  return one.day === other.day && one.name === other.name
}

async function judgeOccasions(run: AgentRun, knowledge: Knowledge): Promise<void> {
  const { project, memory, today } = run
  const open = occasionsWithin(knowledge.occasions, shiftDay(today, 1), JUDGED_DAYS).filter(
    (occasion) =>
      !occasion.isMourning && !memory.occasions.some((judged) => isSameOccasion(judged, occasion)),
  )
  if (occasionsWithin(open, today, PLANNED_DAYS + EARLIEST_DAYS_BEFORE).length === 0) return

  const question = occasionsQuestion({
    ...voiceOn(knowledge, today, open.map(({ name }) => name).join(" ")),
    readers: project.strategy?.audience,
    occasions: open.map(({ name, day }) => `${name}, ${namedDay(day)}`),
  })
  const judged = await askWithRetry(run, question, (answer) => checkOccasions(answer, open))
  if (!judged) return
  const occasions = [...memory.occasions.filter(({ day }) => day >= today), ...judged]
  await run.commit((batch) => run.updateMemory(batch, { occasions }))
}

async function hasHadStory(
  { runtime, uid, project }: AgentRun,
  occasion: string,
): Promise<boolean> {
  const filters = [
    ["projectId", "==", project.id],
    ["occasion", "==", occasion],
  ] as const
  return (await runtime.store.find(uid, "planItems", { filters, limit: 1 })).length > 0
}

/**
 * Gives each occasion that has no story yet the first planned one in its days that has no draft.
 * Changes the items, both as stored and as given.
 */
export async function planOccasions(
  run: AgentRun,
  knowledge: Knowledge,
  items: PlanItem[],
): Promise<void> {
  const { runtime, uid } = run
  const free = new Set(
    groupByStory(items).filter((story) =>
      story.every(
        (item) => lacksDraft(item) && !item.occasion && run.audienceOf(item) === "social",
      ),
    ),
  )
  if (free.size === 0) return
  await judgeOccasions(run, knowledge)

  for (const { from, until, ...content } of occasionStories(knowledge, run.memory.occasions)) {
    if (items.some(({ occasion }) => occasion === content.occasion)) continue
    const [story] = [...free]
      .filter((planned) =>
        planned.every(
          ({ date }) =>
            holdsOn({ from, until }, date) && !breaksRule(knowledge, date, content.title),
        ),
      )
      .sort(([one], [other]) => (one?.at ?? "").localeCompare(other?.at ?? ""))
    if (!story || (await hasHadStory(run, content.occasion))) continue

    free.delete(story)
    for (const item of story) Object.assign(item, content)
    await run.commit((batch) => {
      for (const { id } of story) batch.update(runtime.store.doc(uid, "planItems", id), content)
    })
  }
}
