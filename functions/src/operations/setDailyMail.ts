import type { Handler } from "./handler"

export const setDailyMail: Handler<"setDailyMail"> = () => Promise.reject(new Error("UNBUILT"))
