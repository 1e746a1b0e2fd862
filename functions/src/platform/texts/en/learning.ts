export const learning = {
  shorter: (percent: number) =>
    `You like short texts, so drafts are now about ${percent}% shorter.`,
  longer: (percent: number) => `You like more detail, so drafts are now about ${percent}% longer.`,
  deletedHashtag: (hashtag: string) => `You deleted #${hashtag} twice, so it no longer appears.`,
  droppedTopic: (topic: string) =>
    `You said “not this topic” to two posts on “${topic}”, so it has left the plan.`,
  topicAverage: (topic: string) =>
    `“${topic}” is back to average, so it comes up as often as the other topics.`,
  topicBest: (topic: string) => `“${topic}” did best, so it now comes up more often.`,
  topicWorst: (topic: string) => `“${topic}” did worst, so it now comes up less often.`,
  timeTrial: (channel: string, time: string) => `On ${channel} I'm trying ${time} for comparison.`,
  timeBetter: (channel: string, time: string) =>
    `On ${channel}, posts at ${time} did better, so I now plan for that time.`,
  compared: (count: number) => `Compared ${count} posts by visitors and reactions.`,
  noChange: "There is no reason to change anything.",
  planTask: "Look over the adjusted plan",
  habit: {
    friendlier: "You like it friendlier, so drafts now sound warmer.",
    formal: "You like it more formal, so drafts now sound more businesslike.",
    noHashtags: "You don't want hashtags, so drafts now have none.",
    question: "You like a closing question, so drafts now end with one.",
  },
}
