import type { IdeasAnswer, IdeasBrief, OccasionsBrief } from "@functions/agent/prompts/ideas"
import { factsOf } from "./facts"
import type { Angle } from "./phrases/phrasebook"
import { fill, isGerman, phrasesIn, shuffled } from "./phrasing"

type Business = Pick<IdeasBrief, "language" | "facts" | "description">

/** The topic as it would stand in a sentence, if it names something that the facts speak of. */
export function subjectOf(topic: string, brief: Business): string | undefined {
  const lowered = topic.toLowerCase()
  if (!topic || topic in phrasesIn(brief.language).posts.evergreen) return undefined
  if (![brief.description, ...factsOf(brief)].join().toLowerCase().includes(lowered))
    return undefined
  return isGerman(brief.language) ? topic : lowered
}

function anglesFor(topic: string, brief: IdeasBrief): Angle[] {
  const { advice, onSubject, evergreen } = phrasesIn(brief.language).posts
  if (brief.place === "community") return advice
  if (subjectOf(topic, brief)) return onSubject
  return evergreen[topic] ?? Object.values(evergreen).flat()
}

/** The topic's unused ideas: first those whose angle is new too, and that state a fact. */
function unusedIdeas(topic: string, brief: IdeasBrief, used: string[]): IdeasAnswer["ideas"] {
  const { business, topics } = brief
  const subjects = [...new Set(topics)].map((other) => subjectOf(other, brief))
  const subject = subjectOf(topic, brief)
  const wear = ([title, , text]: Angle): number =>
    2 *
      subjects.filter((other) => used.includes(fill(title, { business, subject: other }))).length +
    Number(used.length < topics.length / 2 && !text.includes("{fact}"))
  return shuffled(anglesFor(topic, brief), business)
    .sort((a, b) => wear(a) - wear(b))
    .map(([title, reason]) => ({ topic, title: fill(title, { business, subject }), reason }))
    .filter(({ title }) => !used.includes(title))
}

export function composeIdeas(brief: IdeasBrief): IdeasAnswer {
  const ideas: IdeasAnswer["ideas"] = []
  for (const topic of brief.topics) {
    const used = [...brief.usedTitles, ...ideas.map(({ title }) => title)]
    // A topic that has run dry passes its turn on.
    for (const candidate of new Set([topic, ...brief.topics])) {
      const [idea] = unusedIdeas(candidate, brief, used)
      if (!idea) continue
      ideas.push(idea)
      break
    }
  }
  return { ideas }
}

/** Whatever the trade, it takes the feasts that people shop and book for. */
export function composeOccasions({ occasions, language }: OccasionsBrief): IdeasAnswer {
  const suiting =
    /^(?:Valentin|Mother|Mutter|Easter Sunday|Ostersonntag|Halloween|Christmas Day,|Weihnachten,|1\. Weihnachtstag)/
  return {
    ideas: occasions
      .filter((occasion) => suiting.test(occasion))
      .map((topic) => {
        const [name] = topic.split(",")
        return isGerman(language)
          ? {
              topic,
              title: `Bald ist ${name}`,
              reason: "Wer früh daran erinnert wird, plant mit dir.",
            }
          : {
              topic,
              title: `${name} is coming`,
              reason: "People who are reminded early make their plans with you.",
            }
      }),
  }
}
