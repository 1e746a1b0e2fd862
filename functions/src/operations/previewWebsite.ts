import type { Handler } from "./handler"

export const previewWebsite: Handler<"previewWebsite"> = () => Promise.reject(new Error("UNBUILT"))
