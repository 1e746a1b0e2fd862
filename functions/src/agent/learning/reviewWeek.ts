import type { Translations } from "@domain/values"
import { mondayOf } from "@functions/drafts/text/dayNames"
import { addTask } from "@functions/feed/tasks"
import type { Writer } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"
import type { AgentRun } from "../run/AgentRun"
import type { TopicWeights } from "../run/memory"
import { reviseProject } from "../run/reviseProject"
import { shiftTime, weighTopics } from "./comparePosts"
import { timeLesson, topicLesson } from "./lessons"
import { collectReactions, readResults } from "./readResults"

const FEWEST_POSTS = 6

/**
 * On Mondays, compares the posts by visitors and reactions, and shifts topics and times. On other
 * days it only collects reactions.
 */
export async function reviewWeek(run: AgentRun): Promise<void> {
  const { memory, channels, today } = run
  if ((memory.reviewedOn ?? "") >= mondayOf(today)) return collectReactions(run)
  const results = await readResults(run)
  if (results.length < FEWEST_POSTS) {
    await run.commit((batch) => run.updateMemory(batch, { reviewedOn: today, reviewChanges: [] }))
    return
  }

  await reviseProject(run, ({ strategy, agent }, batch) => {
    if (!strategy) return {}
    const topicWeights = weighTopics(results, strategy.topics)
    const earlier = memory.topicWeights.filter(({ topic }) => strategy.topics.includes(topic))
    const lessons = changedWeights(earlier, topicWeights).map(topicLesson)
    const rhythms = strategy.rhythms.map((rhythm) => {
      const channel = channels.find(({ id }) => id === rhythm.channelId)
      const shift = shiftTime(results, rhythm)
      if (!channel || !shift || agent.ownerSet.includes("rhythms")) return rhythm
      lessons.push(timeLesson(channel.name, shift))
      return { ...rhythm, time: shift.time }
    })
    run.updateMemory(batch, { reviewedOn: today, reviewChanges: lessons, topicWeights })
    reportReview(batch, run, results.length, lessons)
    return { strategy: { ...strategy, rhythms }, lessons }
  })
}

function changedWeights(earlier: TopicWeights, current: TopicWeights): TopicWeights {
  const isIn = (list: TopicWeights, topic: string): boolean =>
    list.some((one) => one.topic === topic)
  return [
    ...current.filter(
      (now) => !earlier.some(({ topic, weight }) => topic === now.topic && weight === now.weight),
    ),
    ...earlier
      .filter(({ topic }) => !isIn(current, topic))
      .map(({ topic }) => ({ topic, weight: 1 })),
  ]
}

function reportReview(writer: Writer, run: AgentRun, count: number, changes: Translations[]): void {
  const { runtime, uid, project, today } = run
  const summary = translate(({ learning }, language) => {
    const outcome = changes.map((change) => change[language]).join(" ") || learning.noChange
    return `${learning.compared(count)} ${outcome}`
  })
  run.logActivity(writer, `reviewed ${today}`, summary)
  if (changes.length === 0) return
  addTask(writer, runtime, uid, {
    kind: "lookOverPlan",
    subjectId: project.id,
    project,
    title: translate((t) => t.learning.planTask),
    targetType: "plan",
  })
}
