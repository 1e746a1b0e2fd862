import { request as send, type RequestListener } from "node:http"
import { FUNCTIONS_REGION } from "@domain/operations"
import { EMULATOR_PORTS, INNER_FUNCTIONS_PORT, LOOPBACK } from "../addresses"
import { listen } from "../standIns/listen"

export function forwardTo(addressFor: (path: string) => string): RequestListener {
  return (request, response) => {
    const { url = "/", method, headers } = request
    if (!url.startsWith("/")) return void response.writeHead(400).end()
    // A kept connection could be closed by the emulator just as a request sets out on it.
    const onward = send(addressFor(url), { method, headers, agent: false }, (answer) => {
      answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers))
    })
    request.pipe(onward).on("error", () => response.destroy())
  }
}

/** Serves each function at its usual address, from the dev entry's one function `http`. */
export async function startFunctionsFront(lanHost?: string): Promise<void> {
  const emulator = `http://${LOOPBACK}:${INNER_FUNCTIONS_PORT}`
  await listen(
    forwardTo((path) => emulator + path.replace(`/${FUNCTIONS_REGION}/`, "$&http/")),
    { port: EMULATOR_PORTS.functions, lanHost },
  )
}
