export const planning = {
  plannedOne: "Planned one more post",
  plannedMany: (count: number) => `Planned ${count} posts`,
  nextInTurn: (topic: string) => `Of your strategy's topics, “${topic}” is next in turn.`,
}
