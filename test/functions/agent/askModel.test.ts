import express from "express"
import { z } from "zod"
import { listen } from "@dev/standIns/listen"
import { postQuestion } from "@functions/agent/prompts/post"
import { askModel, FaultyAnswer, ModelDown } from "@functions/platform/model/askModel"
import { AgentWorld, OWNER } from "./agentWorld"

jest.mock("firebase-functions/logger")

let world: AgentWorld
beforeEach(async () => {
  world = await AgentWorld.open()
})
afterEach(() => world.close())

const question = {
  name: "word",
  system: "Be brief.",
  prompt: "Go.",
  schema: z.object({ text: z.string() }),
}
const ask = (fields = {}) => askModel(world.runtime, OWNER, { ...question, ...fields })

test("the request carries the operator's model and key, and a schema that strict servers accept", async () => {
  const received = []
  const server = await listen(
    express().post("/v1/chat/completions", express.json(), ({ headers, body }, response) => {
      received.push({ authorization: headers.authorization, ...body })
      response.status(401).json({ error: { message: "Wrong key" } })
    }),
  )
  Object.assign(world.settings, {
    MODEL_URL: `${server.url}/v1/`,
    MODEL_NAME: "small",
    MODEL_KEY: "key",
  })
  const failure = await ask(postQuestion({ place: "social" })).catch((error) => error)
  await server.close()

  const schema = { required: ["text", "picture"], additionalProperties: false }
  expect(failure).toMatchObject({ status: 401 })
  expect(received).toMatchObject([
    {
      authorization: "Bearer key",
      model: "small",
      response_format: { type: "json_schema", json_schema: { name: "post", schema } },
    },
  ])
})

test.each(['{"text": "Bro', '{"words": "Brot"}', "<think>So many thoughts", ""])(
  "%j is a faulty answer",
  async (answer) => {
    world.model.script("word", answer)
    await expect(ask()).rejects.toBeInstanceOf(FaultyAnswer)
    expect(world.model.requests).toHaveLength(1)
  },
)

test("a server that never answers is down", async () => {
  world.model.script("word", () => new Promise(() => {}))
  await expect(ask({ timeoutMs: 50 })).rejects.toBeInstanceOf(ModelDown)
})

test("only calls that the server worked on count against the allowance", async () => {
  await world.store.account(OWNER).update({ "allowances.modelCallsPerDay": 2 })
  const gone = await listen(express())
  await gone.close()
  world.settings.MODEL_URL = gone.url
  await expect(ask()).rejects.toBeInstanceOf(ModelDown)
  Object.assign(world.settings, world.model.settings)
  world.model.down = true
  await expect(ask()).rejects.toBeInstanceOf(ModelDown)

  world.model.down = false
  world.model.script("word", "No JSON", () => new Promise(() => {}))
  await expect(ask()).rejects.toBeInstanceOf(FaultyAnswer)
  await expect(ask({ timeoutMs: 50 })).rejects.toBeInstanceOf(ModelDown)
  await expect(ask()).rejects.toMatchObject({ details: { reason: "allowance" } })
})

test("half an emoji in an answer is left out, and a whole one stays", async () => {
  world.model.script("word", String.raw`{"text": "Brot\ud83c \ud83c\udf5e"}`)
  expect(await ask()).toEqual({ text: "Brot 🍞" })
})

test.each([
  "the request exceeds the available context size, try increasing it",
  "This model's maximum context length is 4096 tokens.",
])("a prompt that overflows the context is one fault, not an outage: %s", async (message) => {
  const server = await listen(
    express().use((_request, response) => response.status(400).json({ error: { message } })),
  )
  world.settings.MODEL_URL = server.url
  await expect(ask().finally(server.close)).rejects.toBeInstanceOf(FaultyAnswer)
})
