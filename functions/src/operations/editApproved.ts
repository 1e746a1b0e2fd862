import type { Handler } from "./handler"

export const editApproved: Handler<"editApproved"> = () => Promise.reject(new Error("UNBUILT"))
