import type { Handler } from "./handler"

export const exportAccount: Handler<"exportAccount"> = () => Promise.reject(new Error("UNBUILT"))
