export const replies = {
  title: (author: string) => `Reply to ${author}`,
  drafted: (author: string) => `Drafted a reply to ${author}`,
  failed: (author: string, channel: string) =>
    `${author} mentioned you on ${channel}, but I couldn't write a reply. Please have a look yourself.`,
}
