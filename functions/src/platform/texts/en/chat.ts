export const chat = {
  askedFor: (words: string) => `You asked for it: “${words}”`,
  noDraft: {
    whichProject: "Which project should I write that for?",
    noProject: "I need a project for that. Create one on the web first.",
    paused: "That project is paused. Resume it on the web, then tell me again.",
    noChannel: "That project has no channel yet. Connect one on the web, then tell me again.",
    unwritable: "I couldn't make a post of that. Please tell me again, in fewer words.",
  },
  figure: {
    visitors: "Visitors, last 7 days",
    postsPublished: "Posts, last 7 days",
    repliesSent: "Replies, last 7 days",
    pendingApprovals: "Approvals pending",
  },
}
