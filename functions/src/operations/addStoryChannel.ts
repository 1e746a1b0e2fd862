import type { Handler } from "./handler"

export const addStoryChannel: Handler<"addStoryChannel"> = () =>
  Promise.reject(new Error("UNBUILT"))
