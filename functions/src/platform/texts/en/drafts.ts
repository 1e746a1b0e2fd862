export const drafts = {
  name: {
    reply: (author: string) => (author ? `the reply to ${author}` : "the reply"),
    titled: (title: string) => `“${title}”`,
    untitled: "the post",
  },
  event: {
    review: (name: string) => `Review ${name}`,
    postByHand: (name: string, channel: string) => `Post ${name} on ${channel}`,
    failed: (name: string, channel: string) => `Not published on ${channel}: ${name}`,
    unconfirmed: (name: string, channel: string) => `Did it go out? Check ${channel} for ${name}`,
    postOrLetGo: (name: string, channel: string) => `Post ${name} on ${channel}, or let it go?`,
    inDoubt: (name: string) => `Check ${name} again before it goes out`,
    published: (name: string, channel: string) => `Published ${name} on ${channel}`,
    delayed: (name: string, channel: string) =>
      `Couldn't send ${name} to ${channel} yet. I'll keep trying.`,
  },
}
