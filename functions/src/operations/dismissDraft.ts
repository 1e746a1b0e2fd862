import type { Handler } from "./handler"

export const dismissDraft: Handler<"dismissDraft"> = () => Promise.reject(new Error("UNBUILT"))
