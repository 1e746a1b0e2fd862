import type { Handler } from "./handler"

export const makePoster: Handler<"makePoster"> = () => Promise.reject(new Error("UNBUILT"))
