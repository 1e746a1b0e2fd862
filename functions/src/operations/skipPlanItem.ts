import type { Handler } from "./handler"

export const skipPlanItem: Handler<"skipPlanItem"> = () => Promise.reject(new Error("UNBUILT"))
