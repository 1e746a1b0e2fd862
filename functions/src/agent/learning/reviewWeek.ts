import { shiftDay } from "@domain/days"
import type { Translations } from "@domain/values"
import { addTask } from "../../feed/tasks"
import type { Writer } from "../../runtime/store"
import type { Assignment } from "../assignment"
import type { TopicWeights } from "../planning/topics"
import { reviseProject } from "../strategy/reviseProject"
import { shiftTime, weighTopics, type TimeShift } from "./comparePosts"
import { readResults, recentPosts } from "./readResults"

const FEWEST_POSTS = 6

const NO_CHANGE: Translations = {
  de: "Es gibt keinen Grund, etwas zu ändern.",
  en: "There is no reason to change anything.",
}

/** Once a week, compares the posts by visitors and reactions, and shifts topics and times. */
export async function reviewWeek(assignment: Assignment): Promise<void> {
  const { memory, channels, today } = assignment
  if ((memory.reviewedOn ?? "") > shiftDay(today, -7)) return
  const posts = await recentPosts(assignment)
  if (posts.length < FEWEST_POSTS) return
  const results = await readResults(assignment, posts)

  await reviseProject(assignment, ({ strategy, agent }, batch) => {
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
    assignment.remember(batch, { reviewedOn: today, topicWeights })
    announce(batch, assignment, posts.length, lessons)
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

function topicLesson({ topic, weight }: TopicWeights[number]): Translations {
  if (weight === 1) {
    return {
      de: `„${topic}“ liegt wieder im Mittelfeld und kommt so oft dran wie die anderen Themen.`,
      en: `“${topic}” is back to average, so it comes up as often as the other topics.`,
    }
  }
  return weight > 1
    ? {
        de: `„${topic}“ kam am besten an und kommt jetzt öfter dran.`,
        en: `“${topic}” did best, so it now comes up more often.`,
      }
    : {
        de: `„${topic}“ kam am wenigsten an und kommt jetzt seltener dran.`,
        en: `“${topic}” did worst, so it now comes up less often.`,
      }
}

function timeLesson(channel: string, { time, isTrial }: TimeShift): Translations {
  return isTrial
    ? {
        de: `Auf ${channel} probiere ich zum Vergleich ${time} Uhr aus.`,
        en: `On ${channel} I'm trying ${time} for comparison.`,
      }
    : {
        de: `Auf ${channel} liefen Beiträge um ${time} Uhr besser, also plane ich jetzt für diese Zeit.`,
        en: `On ${channel}, posts at ${time} did better, so I now plan for that time.`,
      }
}

function announce(
  writer: Writer,
  assignment: Assignment,
  count: number,
  changes: Translations[],
): void {
  const { runtime, uid, project, today } = assignment
  const said = changes.length > 0 ? changes : [NO_CHANGE]
  assignment.tell(writer, `reviewed ${today}`, {
    de: `${count} Beiträge nach Besuchern und Reaktionen verglichen. ${said.map(({ de }) => de).join(" ")}`,
    en: `Compared ${count} posts by visitors and reactions. ${said.map(({ en }) => en).join(" ")}`,
  })
  if (changes.length === 0) return
  addTask(writer, runtime, uid, {
    kind: "lookOverPlan",
    subjectId: project.id,
    project,
    title: { de: "Den angepassten Plan ansehen", en: "Look over the adjusted plan" },
    targetType: "plan",
  })
}
