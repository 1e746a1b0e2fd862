import type { Handler } from "./handler"

export const addPicture: Handler<"addPicture"> = () => Promise.reject(new Error("UNBUILT"))
