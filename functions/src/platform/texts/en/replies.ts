export const replies = {
  title: (author: string) => (author ? `Reply to ${author}` : "Reply"),
  drafted: (author: string) => (author ? `Drafted a reply to ${author}` : "Drafted a reply"),
  failed: (author: string, channel: string) =>
    `${author} mentioned you on ${channel}, but I couldn't write a reply. Please have a look yourself.`,
  leftUnread: (count: number, channel: string) =>
    `I left ${count === 1 ? "a mention" : `${count} mentions`} on ${channel} unread, because so many came. Please have a look yourself.`,
  askedFor: "You asked for a reply to this.",
  feedBroken: (channel: string) =>
    `I haven't been able to read the feed of ${channel} for a day. Please check its address under Channels on the web.`,
}
