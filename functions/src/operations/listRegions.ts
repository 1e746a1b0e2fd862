import type { Handler } from "./handler"

export const listRegions: Handler<"listRegions"> = () => Promise.reject(new Error("UNBUILT"))
