import * as z from "zod"
import { allowancesSchema } from "./account"
import { draftStatusSchema } from "./draft"

/** Why the server refuses a call, and the callable error code that each reason travels under. */
export const REFUSAL_CODES = {
  /** With `field`, and often a `cause`. */
  invalid: "invalid-argument",
  emptyText: "invalid-argument",
  /** With `field` and `limit`. */
  tooLong: "invalid-argument",
  /** A channel's credentials were tried and failed; with `field` and `cause`. */
  channelRefused: "invalid-argument",
  signedOut: "unauthenticated",
  wrongPassword: "unauthenticated",
  wrongCode: "permission-denied",
  noAccount: "permission-denied",
  notFound: "not-found",
  /** These two come with the draft's `status`. */
  handled: "aborted",
  changed: "aborted",
  /** It is too late to stop the post. */
  sending: "aborted",
  /** Its time has passed. The app asks, and calls again with `now`. */
  late: "failed-precondition",
  /** Its place takes no post without a picture. */
  pictureNeeded: "failed-precondition",
  /** With `waitSeconds`. */
  tooManyTries: "resource-exhausted",
  /** With `allowance` and `limit`. */
  allowance: "resource-exhausted",
  /** The operator left out a `setting`. */
  notConfigured: "failed-precondition",
  mailFailed: "unavailable",
} as const
type RefusalReason = keyof typeof REFUSAL_CODES

const CHANNEL_CAUSES = [
  "blocked",
  "unreachable",
  "notMastodon",
  "token",
  "scope",
  "noFeed",
] as const
const INPUT_CAUSES = [
  "timePassed",
  "timeTooFar",
  "notAPicture",
  "damagedPicture",
  "pictureTooLarge",
  "unreadableWebsite",
] as const

const DRAFT_CAUSES = ["wrongDay", "wrongPoster", "noChannelLeft"] as const

export type ChannelCause = (typeof CHANNEL_CAUSES)[number]

export const refusalDetailsSchema = z.object({
  reason: z.enum(Object.keys(REFUSAL_CODES) as RefusalReason[]),
  field: z.string().optional(),
  limit: z.number().optional(),
  status: draftStatusSchema.optional(),
  cause: z
    .enum([...CHANNEL_CAUSES, ...INPUT_CAUSES, ...DRAFT_CAUSES])
    .optional()
    .catch(undefined),
  waitSeconds: z.number().optional(),
  allowance: allowancesSchema.keyof().exclude(["visitorsPerDay"]).optional().catch(undefined),
  setting: z.string().optional(),
})
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>

/** An expected error. Clients describe it from `details`; the message is for programmers and logs. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly details: RefusalDetails,
  ) {
    super(message)
  }
}

/** Half an emoji can't be stored as it is: Firestore would fail, or store another character. */
function refuseBrokenText(field: string, value: unknown): unknown {
  if (typeof value !== "string" || value.isWellFormed()) return value
  throw new Refusal(`${field}: Holds a broken character`, { reason: "invalid", field })
}

/** Parses a caller's input, or refuses it and names the first field at fault. */
export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input)
  if (parsed.success) {
    JSON.stringify(parsed.data, refuseBrokenText)
    return parsed.data
  }
  const issue = parsed.error.issues[0]
  const field = issue?.code === "unrecognized_keys" ? issue.keys[0] : issue?.path.join(".")
  throw new Refusal(
    `${field || "input"}: ${issue?.message}`,
    issue?.code === "too_big"
      ? { reason: "tooLong", field, limit: Number(issue.maximum) }
      : { reason: "invalid", field },
  )
}
