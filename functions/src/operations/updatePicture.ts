import type { Handler } from "./handler"

export const updatePicture: Handler<"updatePicture"> = () => Promise.reject(new Error("UNBUILT"))
