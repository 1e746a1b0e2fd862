import type { Handler } from "./handler"

export const confirmNotPosted: Handler<"confirmNotPosted"> = () =>
  Promise.reject(new Error("UNBUILT"))
