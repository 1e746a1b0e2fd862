import { withoutMentionDomains } from "@domain/postLength"

/** Compares what is left of two texts however a server renders spaces, mentions, markdown and smileys. */
export function isSamePost(one: string, other: string): boolean {
  return essenceOf(one) === essenceOf(other)
}

/** Numbers stay apart, so that 35.0 is not 3.50. */
function essenceOf(text: string): string {
  return withoutMentionDomains(text)
    .replace(/<3|[:;]-?[DP]\b|\ufe0f/gu, "")
    .replace(/(\d)[\s\p{P}\p{S}]+(?=\d)|[\s\p{P}\p{S}]/gu, (_, digit?: string) =>
      digit ? `${digit} ` : "",
    )
    .toLowerCase()
}
