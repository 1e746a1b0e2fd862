import type { SourcePost } from "@domain/draft"

export type ProblemKind =
  /** A rate limit or no connection. Nothing was done, so the request may be sent again. */
  | "unavailable"
  /** No telling whether the request was carried out. */
  | "unclear"
  | "token"
  | "blocked"
  | "rejected"
  | "channelRemoved"
  | "accountChanged"
  | "sourceGone"
  | "sourceChanged"
  | "pictureGone"
  | "pictureChanged"

interface ProblemDetails {
  status?: number
  /** When the channel asked to be tried again. */
  retryAt?: Date
  /** The channel's own explanation. */
  words?: string
  /** The post replied to as it reads now. */
  sourcePost?: SourcePost
}

/** An expected reason why a channel wasn't read or a post didn't go out. */
export class ChannelProblem extends Error {
  constructor(
    readonly kind: ProblemKind,
    readonly details: ProblemDetails = {},
  ) {
    super(`Channel problem: ${kind}`)
  }
}

/** The result of the work or its `ChannelProblem`. Any other error is a crash, and is thrown on. */
export async function catchChannelProblem<Result>(
  work: Promise<Result>,
): Promise<Result | ChannelProblem> {
  try {
    return await work
  } catch (error) {
    if (error instanceof ChannelProblem) return error
    throw error
  }
}
