import type { Lesson } from "@domain/strategy"
import { translate } from "@functions/platform/texts"
import type { Texts } from "@functions/platform/texts/en"
import type { TopicWeights } from "../run/memory"
import type { TimeShift } from "./comparePosts"
import type { Preferences } from "./preferences"

function lesson(id: string, pick: (texts: Texts["learning"]) => string): Lesson {
  return { id, ...translate((t) => pick(t.learning)) }
}

function lengthLesson(factor: number): Lesson {
  const percent = Math.round(Math.abs(1 - factor) * 20) * 5
  const direction = factor < 1 ? "shorter" : "longer"
  return lesson(`${direction}:${percent}`, (t) => t[direction](percent))
}

/** The learned preferences as sentences for the owner. */
export function lessonsOf(preferences: Preferences): Lesson[] {
  const { lengthFactor, habits, unwantedHashtags, unwantedTopics } = preferences
  return [
    ...(lengthFactor === 1 ? [] : [lengthLesson(lengthFactor)]),
    ...habits.map((habit) => lesson(`habit:${habit}`, (t) => t.habit[habit])),
    ...unwantedHashtags.map((tag) => lesson(`deletedHashtag:${tag}`, (t) => t.deletedHashtag(tag))),
    ...unwantedTopics.map((topic) => lesson(`droppedTopic:${topic}`, (t) => t.droppedTopic(topic))),
  ]
}

export function topicLesson({ topic, weight }: TopicWeights[number]): Lesson {
  const changed = weight > 1 ? "topicBest" : "topicWorst"
  return lesson(`topicWeight:${topic}`, (t) => t[weight === 1 ? "topicAverage" : changed](topic))
}

export function timeLesson(channel: string, { time, isTrial }: TimeShift): Lesson {
  return lesson(`time:${channel}`, (t) => t[isTrial ? "timeTrial" : "timeBetter"](channel, time))
}
