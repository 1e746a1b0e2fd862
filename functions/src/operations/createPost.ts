import type { Handler } from "./handler"

export const createPost: Handler<"createPost"> = () => Promise.reject(new Error("UNBUILT"))
