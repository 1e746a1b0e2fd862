import { once } from "node:events"
import { createServer, type RequestListener, type Server } from "node:http"
import type { AddressInfo } from "node:net"
import { LOOPBACK } from "../addresses"

export interface ListenOptions {
  /** Any free one, unless given. */
  port?: number
  /** This computer's address on the local network, where a phone is to reach the server too. */
  lanHost?: string
}

export interface Running {
  /** For programs on this computer. */
  url: string
  /** For links that a person opens, perhaps on a phone. */
  publicUrl: string
  close: () => Promise<void>
}

/** A stand-in whose contents the dev stack keeps between runs. */
export interface Restorable<Saved> {
  save: () => Saved
  restore: (saved: Saved) => void
}

export function bindHost({ lanHost }: ListenOptions): string {
  return lanHost ? "0.0.0.0" : LOOPBACK
}

export function listen(handler: RequestListener, place: ListenOptions = {}): Promise<Running> {
  return open(createServer(handler), "http", place)
}

export async function open(server: Server, scheme: string, place: ListenOptions): Promise<Running> {
  await once(server.listen(place.port ?? 0, bindHost(place)), "listening")
  const { port } = server.address() as AddressInfo
  return {
    url: `${scheme}://${LOOPBACK}:${port}`,
    publicUrl: `${scheme}://${place.lanHost ?? LOOPBACK}:${port}`,
    close: async () => {
      const closed = once(server.close(), "close")
      server.closeAllConnections()
      await closed
    },
  }
}
