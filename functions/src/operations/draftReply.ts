import type { Handler } from "./handler"

export const draftReply: Handler<"draftReply"> = () => Promise.reject(new Error("UNBUILT"))
