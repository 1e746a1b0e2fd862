export const strategy = {
  written: "Wrote a strategy",
  revised: "Revised the strategy",
  reviewTask: "Read the proposed strategy",
  websiteUnreadable: "I couldn't read your website, so I'm working from your description.",
  factChanged: (before: string, after: string) =>
    `A fact has changed: “${before}” is now “${after}”`,
  factAdded: (fact: string) => `New fact: “${fact}”`,
  factRemoved: (fact: string) => `No longer a fact, since its source has changed: “${fact}”`,
  moreFactsChanged: (count: number) => `${count} more facts have changed.`,
  sourcesDisagree: (described: string, shown: string) =>
    `Your description says “${described}”, but your website says “${shown}”. Please correct one of them.`,
  settleFact: (own: string, stated: string) => `Which is right: “${own}” or “${stated}”?`,
}
