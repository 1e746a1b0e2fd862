import type { Handler } from "./handler"

export const deleteNote: Handler<"deleteNote"> = () => Promise.reject(new Error("UNBUILT"))
