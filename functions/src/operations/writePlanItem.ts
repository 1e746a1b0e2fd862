import type { Handler } from "./handler"

export const writePlanItem: Handler<"writePlanItem"> = () => Promise.reject(new Error("UNBUILT"))
