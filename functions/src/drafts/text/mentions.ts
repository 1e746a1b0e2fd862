import { MENTION, withoutMentionDomains } from "@domain/postLength"

/** A reply reaches its author only by their full `@handle`; the bare name may be someone else's. */
export function addressTo(author: string, text: string): string {
  const spellings = [author, withoutMentionDomains(author)].map((handle) => handle.toLowerCase())
  const isAuthor = (mention: string): boolean => spellings.includes(mention.toLowerCase())
  if (!text.match(MENTION)?.some(isAuthor)) return `${author} ${text}`
  return text.replace(MENTION, (mention) => (isAuthor(mention) ? author : mention))
}
