import { stableId } from "../hashing"
import { migrateDocuments, type Migration } from "./migration"

/** Format 1 knew a lesson by its English sentence. These give each sentence its id. */
const IDS_BY_SENTENCE: [sentence: RegExp, id: string][] = [
  [/^You like .* about (\d+)% (shorter|longer)\.$/, "$2:$1"],
  [/^You like it friendlier.*/, "habit:friendlier"],
  [/^You like it more formal.*/, "habit:formal"],
  [/^You don't want hashtags.*/, "habit:noHashtags"],
  [/^You like a closing question.*/, "habit:question"],
  [/^You deleted #(.+) twice, .*/, "deletedHashtag:$1"],
  [/^You dropped two drafts on “(.+)”, .*/s, "droppedTopic:$1"],
  [/^“(.+)” (?:did best|did worst|is back to average), .*/s, "topicWeight:$1"],
  [/^On (.+)(?: I'm trying|, posts at) \d\d:\d\d .*/s, "time:$1"],
]

function idOf(sentence: string): string | undefined {
  const rule = IDS_BY_SENTENCE.find(([pattern]) => pattern.test(sentence))
  return rule && sentence.replace(...rule)
}

/** The newest lesson on a subject comes first, and gets the id that a later one will replace. */
function withIds(lessons: { id?: string; en: string }[]): object[] {
  const ids = lessons.map(({ id, en }) => id ?? idOf(en))
  return lessons.map((lesson, index) => {
    const id = ids.indexOf(ids[index]) === index ? ids[index] : undefined
    return { ...lesson, id: id ?? stableId(lesson.en) }
  })
}

export const addLessonIds: Migration = async ({ store }, uid) => {
  await migrateDocuments(store.collection(uid, "projects"), ({ agent }) =>
    agent?.lessons?.length ? { "agent.lessons": withIds(agent.lessons) } : undefined,
  )
  await migrateDocuments(store.account(uid).collection("agentMemory"), ({ lessons }) =>
    lessons?.length
      ? { lessons: lessons.map((lesson: string) => idOf(lesson) ?? lesson) }
      : undefined,
  )
}
