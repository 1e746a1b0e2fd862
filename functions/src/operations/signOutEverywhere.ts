import type { Handler } from "./handler"

export const signOutEverywhere: Handler<"signOutEverywhere"> = () =>
  Promise.reject(new Error("UNBUILT"))
