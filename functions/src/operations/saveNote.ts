import type { Handler } from "./handler"

export const saveNote: Handler<"saveNote"> = () => Promise.reject(new Error("UNBUILT"))
