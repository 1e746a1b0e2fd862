import type * as z from "zod"
import type { Question } from "@functions/platform/model/askModel"

/** With a second request's reason this stays under 9,000, which a 4,000-token context holds. */
const LONGEST_QUESTION = 8500

type Material = string | number | readonly unknown[] | undefined

interface Request<Brief, Answer> {
  name: string
  schema: z.ZodType<Answer>
  /** The most that the answer may take. */
  maxTokens?: number
  /** Our own words only. */
  instructions: string[]
  /** Everything that owners, websites and strangers wrote. It travels as JSON, so it stays data. */
  brief: Brief
  /** The fields of the brief that are never shortened. */
  keepWhole?: (keyof Brief)[]
  /** Comes last, where a small model heeds it most. */
  task: string
}

function shortened(material: string | readonly unknown[]): Material {
  return material.slice(0, Math.floor(material.length * 0.9))
}

/** The owner's rules, and what the text is about, are the last things to be cut. */
const CUT_LAST = ["ownerRules", "news", "strangersPost"]
/** A name, a title or a day is no use in part. */
const LONGEST_UNCUT = 120

/** Shortens the longest field, again and again. Lists lose their end, so put the best first. */
function fitBrief(brief: Record<string, Material>, keepWhole: unknown[], room: number): string {
  const json = JSON.stringify(brief, undefined, 1)
  const [longest] = Object.entries(brief)
    .flatMap(([field, value]) =>
      typeof value === "number" ||
      !value ||
      value.length <= (typeof value === "string" ? LONGEST_UNCUT : 0) ||
      keepWhole.includes(field)
        ? []
        : [{ field, value, size: JSON.stringify(value).length }],
    )
    .sort(
      (a, b) =>
        Number(CUT_LAST.includes(a.field)) - Number(CUT_LAST.includes(b.field)) || b.size - a.size,
    )
  if (json.length <= room || !longest) return json
  return fitBrief({ ...brief, [longest.field]: shortened(longest.value) }, keepWhole, room)
}

export function question<Brief extends Partial<Record<keyof Brief, Material>>, Answer>({
  instructions,
  brief,
  keepWhole = [],
  task,
  ...answer
}: Request<Brief, Answer>): Question<Answer> {
  const system = instructions.join("\n")
  const room = LONGEST_QUESTION - system.length - task.length
  return { ...answer, system, prompt: `${fitBrief(brief, keepWhole, room)}\n\n${task}` }
}
