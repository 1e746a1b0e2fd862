import type { Handler } from "./handler"

export const reviseDraft: Handler<"reviseDraft"> = () => Promise.reject(new Error("UNBUILT"))
