export const chat = {
  askedFor: (words: string) => `You asked for it: “${words}”`,
  noDraft: {
    whichProject: "Which project should I write that for?",
    noProject: "I need a project for that. Create one on the web first.",
    paused: "That project is paused. Resume it on the web, then tell me again.",
    noChannel: "That project has no channel yet. Connect one on the web, then tell me again.",
    noChannelByHand:
      "A reply needs a channel that you post on yourself. Add one on the web, then paste it again.",
  },
  paused: (project: string) =>
    `${project} is paused, so I plan and draft nothing for it. You can resume it on the web.`,
  problem: {
    unknownChannels: (names: string[]) =>
      `This project has no channel “${names.join("” or “")}”, so nothing goes there.`,
    earlierWaits: "Your earlier draft of this still waits. Drop it where it shouldn't go out.",
    closureStays: (days: string) =>
      `An earlier note still says that you are closed ${days}. If that is wrong now, remove it under Plan.`,
    timeUnclear: (title: string) =>
      `I didn't understand when “${title}” should go out. On which day, and at what time?`,
    timePassed: (title: string) =>
      `The time for “${title}” has passed, so there is no draft. When should it go out?`,
    timeTooFar: (title: string) =>
      `I plan up to a year ahead, so there is no draft for “${title}”.`,
    tooMany: (most: number) =>
      `I draft up to ${most} posts from one message. Send me the rest in another.`,
    unwritten: (title: string) =>
      `I couldn't make a post of “${title}”. Please tell me again, in fewer words.`,
    repeated: "I had drafted that already, so I made no second post of it.",
    notNoted: "I couldn't note all of that. Say it in one short sentence, with its days.",
    strangersWords:
      "Your message seems to hold somebody else's words, and I take no news or notes from those. Send me your own in a message by themselves, or use “New post”.",
    unsureWhose: "I take notes only from your own words. If these are yours, tap “Note it”.",
    notesFull: (most: number) =>
      `I couldn't note that: a project holds ${most} notes. Remove some under Plan.`,
  },
  noted: {
    news: (text: string) => `Noted: “${text}”`,
    rule: (text: string) => `Noted as a rule: “${text}”`,
    closed: (days: string) => `Noted: closed ${days}`,
    on: (day: string) => `on ${day}`,
    from: (day: string) => `from ${day}`,
    since: (day: string) => `from ${day} on`,
    until: (day: string) => `until ${day}`,
  },
  offered: {
    news: (text: string) => `“${text}”`,
    rule: (text: string) => `As a rule: “${text}”`,
    closed: (days: string) => `Closed ${days}`,
  },
  recap: {
    sent: "Summed up the week in the chat",
    posts: (count: number) => `${count} ${count === 1 ? "post" : "posts"}`,
    replies: (count: number) => `${count} ${count === 1 ? "reply" : "replies"}`,
    wentOut: (counted: string[]) => `Your week: you published ${counted.join(" and ")}.`,
    nothingOut: "Your week: nothing went out.",
    draftsWait: "Drafts are waiting for you under Approvals.",
    visitors: (count: number) =>
      `Your website had ${count} ${count === 1 ? "visitor" : "visitors"}.`,
    more: (percent: number) => `That is ${percent}% more than the week before.`,
    fewer: (percent: number) => `That is ${percent}% fewer than the week before.`,
    best: (title: string, channel: string, visitors: number) =>
      `“${title}” on ${channel} did best, and brought ${visitors} of them.`,
    mostReactions: (title: string, channel: string, count: number) =>
      `“${title}” on ${channel} did best, with ${count} ${count === 1 ? "reaction" : "reactions"}.`,
    figure: {
      visitors: "Visitors, Monday to Sunday",
      postsPublished: "Posts, Monday to Sunday",
      repliesSent: "Replies, Monday to Sunday",
    },
    noChange: "I see no reason to change anything this week.",
  },
  figure: {
    visitors: "Visitors, last 7 days",
    postsPublished: "Posts, last 7 days",
    repliesSent: "Replies, last 7 days",
    pendingApprovals: "Approvals pending",
  },
}
