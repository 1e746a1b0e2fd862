export const model = {
  faulty: "The language model gave nothing usable.",
  crash: "Something went wrong on the server.",
  down: "The language model can't be reached.",
  refused: "The language model refused the request. The server's operator can see why in the log.",
  allowance: (limit: number) => `Your daily allowance of model calls (${limit}) is used up.`,
  notConfigured: (setting: string) => `The server lacks the setting ${setting}.`,
  willRetry: "I'll try again later.",
}
