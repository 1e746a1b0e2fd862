import * as z from "zod"

/** Safe as one segment of a Firestore path or a URL. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/)
/** ISO 8601 in UTC, so that instants sort as text. */
export const instantSchema = z.iso.datetime()
/** A calendar day, `yyyy-MM-dd`. */
export const daySchema = z.iso.date()
/** A time of day, `HH:mm`. */
export const clockSchema = z.iso.time({ precision: -1 })
export const colorSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^#[\da-f]{6}$/)
export const countSchema = z.int().min(0)

export const LANGUAGES = ["de", "en"] as const
export type Language = (typeof LANGUAGES)[number]
export const languageSchema = z.enum(LANGUAGES)

export const translationsSchema = z.object({ de: z.string(), en: z.string() })
export type Translations = z.infer<typeof translationsSchema>

/** Stands in the place of a project id where every project is meant. */
export const ALL_PROJECTS = "all"

export function isInScope(projectId: string, scope: string): boolean {
  return scope === ALL_PROJECTS || scope === projectId
}

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())

/** An IANA zone in any letter case; yields its usual spelling. */
export const timeZoneSchema = z
  .string()
  .trim()
  .min(1)
  .max(64)
  .transform((timeZone, context) => {
    try {
      return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone
    } catch {
      context.addIssue("Unknown time zone")
      return z.NEVER
    }
  })
