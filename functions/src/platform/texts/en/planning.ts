export const planning = {
  plannedOne: "Planned one more post",
  plannedMany: (count: number) => `Planned ${count} posts`,
  nextInTurn: (topic: string) => `Of your strategy's topics, “${topic}” is next in turn.`,
  occasion: (name: string, day: string) => `${name} is on ${day}.`,
  closedOn: (day: string) => `We are closed on ${day}.`,
  stillClosed: "Are you still closed? I plan nothing until you end that note",
  back: {
    occasion: (lastDay: string) => `We are back and open again, after a break until ${lastDay}.`,
    title: "We're back",
    reason: "After a break, your customers should know that you are there again.",
  },
  article: (title: string) => `“${title}” is new on your website.`,
  articleFailed: (title: string) =>
    `I couldn't write a post on “${title}”. Send me its link in chat, and I'll try again.`,
  ask: {
    newsTask: "Tell me what's new",
    news: "What's new next week? A product, an offer, a day off?",
    holidayTask: (name: string) => `Are you open on ${name}?`,
    holiday: (name: string, day: string) => `Are you open on ${name}, ${day}?`,
    photoTask: "Send me a photo",
    photo: (title: string) => `I plan to write “${title}”. Do you have a photo for it?`,
  },
}
