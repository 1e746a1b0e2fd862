import type { IncomingMessage } from "node:http"

/** Google's front end appends the real address; the entries before it can be forged by the caller. */
export function callerAddress({ headers, socket }: IncomingMessage): string {
  const forwarded = headers["x-forwarded-for"]?.toString().split(",").at(-1)?.trim()
  return forwarded || socket.remoteAddress || "unknown"
}
