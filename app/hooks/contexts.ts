import { createContext, use, type Context } from "react"
import type { Nodpost } from "@/launch"
import type { Server } from "@/services/server/Server"

export const NodpostContext = createContext<Nodpost | undefined>(undefined)
export const ServerContext = createContext<Server | undefined>(undefined)

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context)
  if (!value) throw new Error("A provider is missing above this component")
  return value
}

export function useNodpost(): Nodpost {
  return useProvided(NodpostContext)
}

export function useServer(): Server {
  return useProvided(ServerContext)
}
