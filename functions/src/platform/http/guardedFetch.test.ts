import { createServer, type RequestListener } from "node:http"
import { gzipSync } from "node:zlib"
import { LOOPBACK } from "@dev/addresses"
import { open, type Running } from "@dev/standIns/listen"
import { type AddressPolicy, isPublicHttps } from "../runtime"
import { type FetchOptions, guardedFetch, MEGABYTE } from "./guardedFetch"

// Every name and literal here leads to a server of this test, even if the guard were broken.
const lookup: AddressPolicy["lookup"] = (_name, { all }, answer) =>
  all ? answer(null, [{ address: LOOPBACK, family: 4 }]) : answer(null, LOOPBACK, 4)

const fetchWith = (permits: AddressPolicy["permits"], url: string, options?: FetchOptions) =>
  guardedFetch({ addresses: { permits, lookup } }, url, options)
const fetchOwn = (url: string, options?: FetchOptions) =>
  fetchWith(({ range }) => range === "loopback", url, options)
const onlyTheFirstAddress = () => jest.fn().mockReturnValueOnce(true).mockReturnValue(false)

const running: Running[] = []
async function serve(handler: RequestListener = (_request, response) => response.end("hello")) {
  const connected = jest.fn()
  const server = await open(createServer(handler).on("connection", connected), "http", {})
  running.push(server)
  return { ...server, connected, port: new URL(server.url).port }
}
const redirectTo = (location: string) =>
  serve((_request, response) => response.writeHead(302, { location }).end())

afterEach(() => Promise.all(running.splice(0).map((server) => server.close())))

test("a permitted address is read, through its redirects and whatever its status", async () => {
  const target = await serve((_request, response) => response.writeHead(404).end("Grüße"))
  const { port } = await redirectTo(`${target.url}/end`)
  const answer = await fetchOwn(`http://localhost:${port}`)
  expect(answer).toMatchObject({ ok: false, status: 404, url: `${target.url}/end` })
  expect(answer.body.toString()).toBe("Grüße")
})

test.each(["127.0.0.1", "2130706433", "0x7f.1", "[::ffff:127.0.0.1]", "localhost"])(
  "in production, %s is refused before any connection",
  async (host) => {
    const { port, connected } = await serve()
    for (const scheme of ["https", "http"]) {
      const fetched = fetchWith(isPublicHttps, `${scheme}://${host}:${port}`)
      await expect(fetched).rejects.toMatchObject({ kind: "blocked" })
    }
    expect(connected).not.toHaveBeenCalled()
  },
)

test.each(["127.0.0.1", "localhost"])("a redirect to %s is judged anew", async (host) => {
  const inner = await serve()
  const outer = await redirectTo(`http://${host}:${inner.port}`)
  const fetched = fetchWith(onlyTheFirstAddress(), outer.url)
  await expect(fetched).rejects.toMatchObject({ kind: "blocked" })
  expect(outer.connected).toHaveBeenCalled()
  expect(inner.connected).not.toHaveBeenCalled()
})

test("a name is refused if any one of its addresses is", async () => {
  const { port, connected } = await serve()
  const own = { address: LOOPBACK, family: 4 }
  const addresses: AddressPolicy = {
    permits: onlyTheFirstAddress(),
    lookup: (_name, _options, answer) => answer(null, [own, own]),
  }
  const fetched = guardedFetch({ addresses }, `http://localhost:${port}`)
  await expect(fetched).rejects.toMatchObject({ kind: "blocked" })
  expect(connected).not.toHaveBeenCalled()
})

test("an address that needs no connection is refused too", async () => {
  await expect(fetchOwn("data:text/plain,hello")).rejects.toMatchObject({ kind: "blocked" })
})

test("redirects in a circle end", async () => {
  const { url } = await redirectTo("/again")
  await expect(fetchOwn(url)).rejects.toMatchObject({ kind: "noAnswer" })
})

test("an answer may fill the cap, and not exceed it", async () => {
  const { url } = await serve()
  await expect(fetchOwn(url, { maxBytes: 5 })).resolves.toMatchObject({ ok: true })
  await expect(fetchOwn(url, { maxBytes: 4 })).rejects.toMatchObject({ kind: "tooLarge" })
})

test("a small answer that unpacks to a huge one is refused", async () => {
  const { url } = await serve((_request, response) =>
    response.setHeader("content-encoding", "gzip").end(gzipSync(Buffer.alloc(20 * MEGABYTE))),
  )
  await expect(fetchOwn(url)).rejects.toMatchObject({ kind: "tooLarge" })
})

test("an endless answer is cut off", async () => {
  const { url } = await serve((_request, response) => {
    const pour = () => response.write(Buffer.alloc(MEGABYTE))
    response.on("drain", pour)
    pour()
  })
  await expect(fetchOwn(url)).rejects.toMatchObject({ kind: "tooLarge" })
})

test.each<[string, RequestListener]>([
  ["never begins", () => undefined],
  ["never ends", (_request, response) => response.write("and then")],
])("an answer that %s runs into the time limit", async (_name, handler) => {
  const { url } = await serve(handler)
  await expect(fetchOwn(url, { timeoutMs: 500 })).rejects.toMatchObject({ kind: "noAnswer" })
})

test("a request that can't have arrived is told from one that may have", async () => {
  const { url, port } = await serve((_request, response) => response.destroy())
  await expect(fetchOwn(url)).rejects.toMatchObject({ kind: "noAnswer" })
  const withoutTls = fetchOwn(`https://${LOOPBACK}:${port}`)
  await expect(withoutTls).rejects.toMatchObject({ kind: "unreachable" })
})
