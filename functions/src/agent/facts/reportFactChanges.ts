import type { Project } from "@domain/project"
import type { Translations } from "@domain/values"
import { disagree } from "@functions/drafts/claims/disagree"
import { addActivity } from "@functions/feed/activity"
import type { Runtime } from "@functions/platform/runtime"
import type { Writer } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"
import { saysTheSame } from "./compareFacts"

const MOST_LINES = 4

function missingFrom(others: string[], facts: string[]): string[] {
  return facts.filter(
    (fact) => !others.includes(fact) && !others.some((other) => saysTheSame(fact, other)),
  )
}

/** New values first, since those make posts wrong. */
function describeChanges(before: string[], after: string[]): Translations[] {
  const added = new Set(missingFrom(before, after))
  const [changed, removed]: [Translations[], Translations[]] = [[], []]
  for (const old of missingFrom(after, before)) {
    const successor = [...added].find((fact) => disagree(old, fact))
    if (successor && added.delete(successor))
      changed.push(translate((t) => t.strategy.factChanged(old, successor)))
    else removed.push(translate((t) => t.strategy.factRemoved(old)))
  }
  return [
    ...changed,
    ...removed,
    ...[...added].map((fact) => translate((t) => t.strategy.factAdded(fact))),
  ]
}

/** A project's first facts are no change. */
export function reportFactChanges(
  writer: Writer,
  runtime: Runtime,
  uid: string,
  before: Project,
  project: Project,
): void {
  if (!before.strategy?.facts.length) return
  const all = describeChanges(before.strategy.facts, project.strategy?.facts ?? [])
  const lines =
    all.length <= MOST_LINES
      ? all
      : [
          ...all.slice(0, MOST_LINES - 1),
          translate((t) => t.strategy.moreFactsChanged(all.length - MOST_LINES + 1)),
        ]
  for (const summary of lines) {
    const event = `facts ${runtime.now().toISOString()} ${summary.en}`
    addActivity(writer, runtime, uid, { event, project, summary })
  }
}
