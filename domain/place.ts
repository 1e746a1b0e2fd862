import * as z from "zod"
import { type LengthRule, MASTODON_LENGTH, PLAIN_LENGTH } from "./lengthRule"

export const placeSchema = z.enum([
  "instagram",
  "facebook",
  "googleBusiness",
  "whatsapp",
  "linkedin",
  "bluesky",
  "threads",
  "x",
  "mastodon",
  "forum",
  "other",
])
export type Place = z.infer<typeof placeSchema>

export interface PlaceRules {
  /** The network's own name. A forum or another place has none. */
  name?: string
  lengthRule: LengthRule
  /** Whether a story's link is added. */
  links: boolean
  /** How many of a story's hashtags are added. */
  hashtags: number
  needsPicture?: true
}

export const PLACES: Record<Place, PlaceRules> = {
  instagram: {
    name: "Instagram",
    lengthRule: { limit: 2200 },
    links: false,
    hashtags: 5,
    needsPicture: true,
  },
  facebook: { name: "Facebook", lengthRule: { limit: 63_206 }, links: true, hashtags: 0 },
  googleBusiness: { name: "Google", lengthRule: { limit: 1500 }, links: true, hashtags: 0 },
  whatsapp: { name: "WhatsApp", lengthRule: { limit: 700 }, links: true, hashtags: 0 },
  linkedin: { name: "LinkedIn", lengthRule: { limit: 3000 }, links: true, hashtags: 3 },
  bluesky: { name: "Bluesky", lengthRule: { limit: 300 }, links: true, hashtags: 3 },
  threads: { name: "Threads", lengthRule: { limit: 500 }, links: true, hashtags: 1 },
  x: {
    name: "X",
    lengthRule: { limit: 280, linkLength: 23, wideLength: 2 },
    links: true,
    hashtags: 3,
  },
  mastodon: { name: "Mastodon", lengthRule: MASTODON_LENGTH, links: true, hashtags: 3 },
  forum: { lengthRule: PLAIN_LENGTH, links: true, hashtags: 0 },
  other: { lengthRule: PLAIN_LENGTH, links: true, hashtags: 3 },
}

interface Placed {
  place?: Place | "unknown"
}

/** The rules for a channel or a draft. One without a known place has those of `other`. */
export function placeRules({ place }: Placed): PlaceRules {
  return PLACES[!place || place === "unknown" ? "other" : place]
}

/** The order in which channels are shown everywhere. */
export function byPlace(one: Placed, other: Placed): number {
  const rank = (placed: Placed): number => Object.values(PLACES).indexOf(placeRules(placed))
  return rank(one) - rank(other)
}

const SPELLINGS: [Place, RegExp][] = [
  ["instagram", /\binsta(gram)?\b|\big\b/],
  ["facebook", /face ?book|\bfb\b/],
  ["googleBusiness", /google|\bgmb\b|unternehmensprofil/],
  ["whatsapp", /what'?s ?app/],
  ["linkedin", /linked ?in/],
  ["bluesky", /blue ?sky|\bbsky\b/],
  ["threads", /\bthreads\b/],
  ["x", /^x\b|twitter/],
  ["mastodon", /mastodon/],
  ["forum", /forum/],
]

/** The place that a channel's name, or a word of the owner's, seems to mean. */
export function placeNamed(name: string): Place | undefined {
  const typed = name.trim().toLowerCase()
  return SPELLINGS.find(([, spelling]) => spelling.test(typed))?.[0]
}
