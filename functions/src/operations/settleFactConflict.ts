import type { Handler } from "./handler"

export const settleFactConflict: Handler<"settleFactConflict"> = () =>
  Promise.reject(new Error("UNBUILT"))
