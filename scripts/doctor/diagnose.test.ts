import { once } from "node:events"
import express from "express"
import { SMTPServer } from "smtp-server"
import { listen } from "@dev/standIns/listen"
import { startPushGateway } from "@dev/standIns/pushGateway"
import { startTranscriber } from "@dev/standIns/transcriber"
import { SECRET_NAMES, Settings } from "@functions/platform/settings"
import { diagnose } from "./diagnose"

const servers = []
afterAll(() => Promise.all(servers.map((server) => server.close())))
const keep = (server) => servers[servers.push(server) - 1]
const answering = async (answer, status = 200) =>
  keep(
    await listen(
      express().use(express.json(), ({ body }, response) =>
        response.status(status).json(answer(body)),
      ),
    ),
  ).url

async function lineFor(part, settings) {
  const findings = await diagnose(new Settings((name) => settings[name], SECRET_NAMES))
  return findings.find((finding) => finding.part === part).line
}

test("with no settings, the needed parts are broken and the others are off", async () => {
  expect(await diagnose(new Settings(() => undefined, SECRET_NAMES))).toMatchObject([
    { state: "broken", line: expect.stringMatching(/SMTP_URL.*--project/) },
    { state: "broken", line: expect.stringMatching(/MODEL_URL.*functions\/.env/) },
    { state: "off" },
    { state: "off" },
  ])
})

describe("SMTP with the password a/b#c%d", () => {
  let port
  beforeAll(async () => {
    const onAuth = ({ password }, _, answer) =>
      password === "a/b#c%d" ? answer(null, { user: 1 }) : answer(new Error("Wrong"))
    const smtp = keep(
      new SMTPServer({
        disabledCommands: ["STARTTLS"],
        disableReverseLookup: true,
        closeTimeout: 100,
        onAuth,
      }),
    )
    await once(smtp.listen(0, "127.0.0.1"), "listening")
    port = smtp.server.address().port
  })

  test.each([
    ["a%2Fb%23c%25d", /^fine$/],
    ["a/b#c%d", /^The password in SMTP_URL needs percent-encoding/],
    ["100%", /^The password in SMTP_URL needs percent-encoding/],
    ["mistyped", /Check the name and the password/],
  ])("%s gives %s, and is never shown", async (password, expected) => {
    const line = await lineFor("SMTP", {
      SMTP_URL: `smtp://127.0.0.1:${password}@127.0.0.1:${port}`,
      MAIL_FROM: "a@example.com",
    })
    expect(line).toMatch(expected)
    expect(line).not.toContain(password)
  })
})

const completion = (message, finish_reason = "stop") => ({ choices: [{ message, finish_reason }] })
const recalling =
  (context, more = {}) =>
  ({ messages }) => {
    const [, animal = "cat", fruit = "fig"] =
      /animal is "(\w+)".*fruit is "(\w+)"/.exec(
        messages
          .map(({ content }) => content)
          .join()
          .slice(-context),
      ) ?? []
    return completion({ content: JSON.stringify({ animal, fruit }), ...more })
  }

test.each([
  ["has room", recalling(30_000), 200, /^fine$/],
  ["keeps only the end", recalling(10_000), 200, /drops the start.*8,192/],
  ["thinks briefly", recalling(30_000, { reasoning: "Hm" }), 200, /reasons first.*enable_thinking/],
  [
    "thinks to the end",
    () => completion({ content: "", reasoning_content: "Hm" }, "length"),
    200,
    /^Reasoning used up.*enable_thinking/,
  ],
  [
    "thinks in tags",
    () => completion({ content: "[THINK]Hm" }, "length"),
    200,
    /^Reasoning used up/,
  ],
  ["ignores the schema", () => completion({ content: "A walrus." }), 200, /json_schema/],
  ["wants a key", () => ({ error: "Who?" }), 401, /refused.*MODEL_KEY/],
  [
    "refuses a field",
    () => ({ error: { message: "No max_tokens" } }),
    400,
    /No max_tokens.*MODEL_REQUEST/,
  ],
  ["is loading", () => ({ error: { message: "Loading" } }), 503, /is down.*MODEL_URL/],
])("a model server that %s", async (_, answer, status, expected) => {
  expect(
    await lineFor("Model", { MODEL_URL: await answering(answer, status), MODEL_NAME: "m" }),
  ).toMatch(expected)
})

test("a transcriber gets an m4a, and one that can't read it is told to convert", async () => {
  const transcriber = keep(await startTranscriber())
  expect(await lineFor("Transcriber", transcriber.settings)).toBe("fine")
  expect(transcriber.received[0].audio.toString("latin1", 4, 11)).toBe("ftypM4A")
  transcriber.behaviour = "wavOnly"
  expect(await lineFor("Transcriber", transcriber.settings)).toMatch(/--convert/)
})

test("a gateway is fine once it reports the made-up token", async () => {
  const gateway = keep(await startPushGateway())
  const settings = { PUSH_URL: gateway.url, PUSH_TOPIC: "app.nodpost" }
  expect(await lineFor("Gateway", settings)).toMatch(/core.sync/)
  gateway.deadTokens.add(gateway.pushes[0].token)
  expect(await lineFor("Gateway", settings)).toBe("fine")
  expect(await lineFor("Gateway", { PUSH_URL: gateway.url })).toMatch(/MissingTopic.*PUSH_TOPIC/)
  expect(await lineFor("Gateway", { PUSH_URL: await answering(() => ({}), 401) })).toMatch(
    /401.*password/,
  )
})
