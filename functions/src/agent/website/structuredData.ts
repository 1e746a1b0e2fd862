import { textContent } from "domutils"
import * as z from "zod"
import { knownEntries } from "@domain/utils/forwardCompatible"
import { elementsNamed } from "@functions/platform/html/elements"
import type { HtmlPage } from "@functions/platform/html/htmlPage"
import { htmlToText } from "@functions/platform/html/htmlToText"
import { clip } from "@functions/platform/text"

const MOST_SCRIPTS = 10
const MOST_ENTRIES = 30

const text = z
  .union([z.string(), z.number()])
  .transform((value) => clip(htmlToText(String(value)) ?? "", 600).toWellFormed())
  .catch("")

/** JSON-LD gives one value or a list of them alike. */
function oneOrMany<Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .preprocess((value) => [value].flat().slice(0, MOST_ENTRIES), knownEntries(entry))
    .default([])
}

const addressSchema = z
  .object({ streetAddress: text, postalCode: text, addressLocality: text })
  .transform(({ streetAddress, postalCode, addressLocality }) =>
    [streetAddress, `${postalCode} ${addressLocality}`.trim()].filter(Boolean).join(", "),
  )

const hoursSchema = z
  .object({
    dayOfWeek: oneOrMany(text),
    opens: text,
    closes: text,
    validFrom: text,
    validThrough: text,
  })
  .transform(({ dayOfWeek, validFrom, validThrough, ...times }) => {
    const days = dayOfWeek.map((day) => day.split("/").at(-1)).join(", ")
    const period = [validFrom, validThrough].filter(Boolean).join(" to ")
    const when = [days, period].filter(Boolean).join(", ")
    const [opens, closes] = [times.opens, times.closes].map((time) =>
      time.replace(/(?<=:\d\d):.*/, ""),
    )
    if (!when || !opens || !closes) return ""
    return opens === "00:00" && closes === opens
      ? `Closed ${when}`
      : `Open ${when} ${opens}–${closes}`
  })

const businessSchema = z.object({
  "@type": oneOrMany(text),
  name: text,
  description: text,
  telephone: text,
  email: text,
  address: oneOrMany(addressSchema.or(text)),
  openingHours: oneOrMany(text),
  openingHoursSpecification: oneOrMany(hoursSchema),
})
type Business = z.infer<typeof businessSchema>

const scriptSchema = oneOrMany(businessSchema.extend({ "@graph": oneOrMany(businessSchema) }))

function tryParseJson(json: string): unknown {
  try {
    // Hand-written descriptions often hold line breaks, which JSON forbids.
    return JSON.parse(json.replace(/\s+/g, " "))
  } catch {
    return undefined
  }
}

/** schema.org has hundreds of kinds of business, which their fields give away. */
function isBusiness(thing: Business): boolean {
  const { address, telephone, openingHours, openingHoursSpecification } = thing
  return (
    [address, telephone, openingHours, openingHoursSpecification].some(
      ({ length }) => length > 0,
    ) ||
    thing["@type"].some((type) =>
      /Organization|Business|Store|Shop|Salon|Restaurant|Bakery/.test(type),
    )
  )
}

/** The businesses that a page describes in JSON-LD. */
export function businessesOn({ document }: HtmlPage): Business[] {
  return elementsNamed(document, "script")
    .filter(({ attribs }) => attribs.type?.toLowerCase().includes("ld+json"))
    .slice(0, MOST_SCRIPTS)
    .flatMap((script) => scriptSchema.parse(tryParseJson(textContent(script))))
    .flatMap((thing) => [thing, ...thing["@graph"]])
    .filter(isBusiness)
}

export function describeBusiness(business: Business): string[] {
  const labelled = (label: string, ...values: string[]): string[] =>
    values.filter((value) => /[\p{L}\p{N}]/u.test(value)).map((value) => `${label} ${value}`)
  return [
    ...business.openingHoursSpecification,
    ...labelled("Open", ...business.openingHours),
    ...labelled("Address:", ...business.address),
    ...labelled("Phone:", business.telephone),
    ...labelled("E-mail:", business.email),
    business.description,
  ].filter(Boolean)
}
