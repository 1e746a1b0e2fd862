import type { Project } from "@domain/project"
import type { Translations } from "@domain/values"
import { disagree } from "@functions/drafts/claims/disagree"
import { addActivity } from "@functions/feed/activity"
import type { Runtime } from "@functions/platform/runtime"
import type { Writer } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"
import { withoutRepeatsOf } from "./compareFacts"
import { type Fact, factsOf, textsOf } from "./factRecord"

const MOST_LINES = 4

/** New values first, since those make posts wrong. */
function describeChanges(before: string[], after: string[]): Translations[] {
  const added = new Set(withoutRepeatsOf(before, after))
  const [changed, removed]: [Translations[], Translations[]] = [[], []]
  for (const old of withoutRepeatsOf(after, before)) {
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

/** Both stay facts, since each follows its source, so only the owner can end this. */
function describeClashes(before: string[], facts: Fact[]): Translations[] {
  const from = (source: Fact["origin"]): string[] =>
    textsOf(facts.filter(({ origin }) => origin === source))
  return from("description").flatMap((described) => {
    const shown = from("website").find((text) => disagree(described, text))
    if (!shown || (before.includes(described) && before.includes(shown))) return []
    return translate((t) => t.strategy.sourcesDisagree(described, shown))
  })
}

/** A project's first facts are no change. */
export function reportFactChanges(
  writer: Writer,
  runtime: Runtime,
  uid: string,
  { strategy }: Project,
  project: Project,
): void {
  const [before, facts] = [strategy?.facts ?? [], factsOf(project)]
  const all = [
    ...describeClashes(before, facts),
    ...(before.length > 0 ? describeChanges(before, textsOf(facts)) : []),
  ]
  const rest = translate((t) => t.strategy.moreFactsChanged(all.length - MOST_LINES + 1))
  for (const summary of all.length <= MOST_LINES ? all : [...all.slice(0, MOST_LINES - 1), rest]) {
    const event = `facts ${runtime.now().toISOString()} ${summary.en}`
    addActivity(writer, runtime, uid, { event, project, summary })
  }
}
