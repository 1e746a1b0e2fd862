import type { Draft } from "@domain/draft"
import type { Task } from "@domain/task"
import type { Translations } from "@domain/values"
import { BAKERY } from "./bakery"
import { words } from "./business"
import { put, type SeedContext } from "./seedContext"

export function seedTasks(seed: SeedContext): void {
  const { business, project, today } = seed
  let count = 0
  function add(title: Translations, rest: Pick<Task, "minutes" | "targetType" | "targetId">): void {
    put(seed, "tasks", {
      ...rest,
      id: `${project.id}-${++count}`,
      projectId: project.id,
      title: title[project.language],
      translations: title,
      done: false,
      dueDate: today,
    })
  }

  for (const { id, task } of business.waiting) {
    if (task) add(task.title, { minutes: task.minutes, targetType: "draft", targetId: id })
  }
  if (business === BAKERY) {
    add(words("Look over the plan", "Plan durchsehen"), { minutes: 10, targetType: "plan" })
  }
}

export function seedFeed(seed: SeedContext, posted: Draft[], waiting: Draft[]): void {
  const { id: projectId, language } = seed.project
  function add({ id, postedAt, updatedAt }: Draft, translations: Translations): void {
    const at = postedAt ?? updatedAt
    put(seed, "activity", { id, projectId, summary: translations[language], translations, at })
  }

  for (const draft of posted.filter(({ id, storyId }) => id === storyId)) {
    add(draft, words(`Published “${draft.title}”`, `„${draft.title}“ veröffentlicht`))
  }
  for (const reply of waiting.filter(({ kind }) => kind === "reply")) {
    add(
      reply,
      words("Found a question worth answering", "Eine Frage gefunden, die eine Antwort verdient"),
    )
  }
  const [first, ...more] = waiting.filter(({ kind }) => kind !== "reply")
  if (!first) return
  const count = more.length + 1
  add(
    first,
    count > 1
      ? words(
          `Wrote ${count} drafts for this week`,
          `${count} Entwürfe für diese Woche geschrieben`,
        )
      : words(`Wrote “${first.title}”`, `„${first.title}“ geschrieben`),
  )
}
