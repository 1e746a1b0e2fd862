import { runInNewContext } from "node:vm"
import { gzipSync } from "node:zlib"
import { visitorSnippet } from "./visitorSnippet"

const VISIT_URL = "https://europe-west3-a-long-project-name-12345.cloudfunctions.net/visit"
const KEY = "Zq3vXw9LkP0aT7mYbN2cRd8s"

/** Runs the script with nothing but a document and fetch, so it could store nothing. */
function run(snippet: string, document: object) {
  const fetch = jest.fn().mockRejectedValue(new Error("offline"))
  runInNewContext(snippet.match(/^<script>(.*?)<\/script>/)![1], { document, fetch })
  return fetch
}

test("the snippet is one line of at most 600 bytes gzipped", () => {
  const snippet = visitorSnippet(VISIT_URL, KEY)
  expect(snippet).not.toContain("\n")
  expect(gzipSync(snippet).length).toBeLessThanOrEqual(600)
})

test("it posts the key, the page and the referrer, without cookies", () => {
  const page = { URL: "https://lindner.example/?np=k3x9qa", referrer: "https://t.co/" }
  const [[url, request]] = run(visitorSnippet(VISIT_URL, KEY), page).mock.calls
  expect(url).toBe(VISIT_URL)
  expect(request).toMatchObject({ method: "POST", credentials: "omit" })
  expect(JSON.parse(request.body)).toEqual({ site: KEY, url: page.URL, referrer: page.referrer })
})

test("very long addresses still make a body that is accepted", () => {
  const long = `https://lindner.example/?q=${"a".repeat(9000)}`
  const fetch = run(visitorSnippet(VISIT_URL, KEY), { URL: long, referrer: long })
  expect(fetch.mock.calls[0][1].body.length).toBeLessThan(4096)
})

test("a page that was loaded ahead reports once it is shown", () => {
  const page = Object.assign(new EventTarget(), { URL: "", referrer: "", prerendering: true })
  const fetch = run(visitorSnippet(VISIT_URL, KEY), page)
  expect(fetch).not.toHaveBeenCalled()
  page.dispatchEvent(new Event("prerenderingchange"))
  expect(fetch).toHaveBeenCalledTimes(1)
})

test("an odd address stays text", () => {
  const odd = `https://example.com/"</script><b>`
  expect(run(visitorSnippet(odd, KEY), { URL: "", referrer: "" }).mock.calls[0][0]).toBe(odd)
})
