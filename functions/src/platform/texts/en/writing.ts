export const writing = {
  drafted: (title: string, channel: string) => `Drafted “${title}” for ${channel}`,
  failed: (title: string) => `I couldn't write a usable draft for “${title}” today.`,
  rewritten: (channel: string) => `Rewrote a draft for ${channel} as you wished`,
  tooLongToRewrite: "The text is too long to rewrite.",
  unchanged: "The text is unchanged.",
  unwritten: "The post isn't written yet. Edit it, or ask for a rewrite.",
}
