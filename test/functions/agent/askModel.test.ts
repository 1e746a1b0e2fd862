import express from "express"
import * as logger from "firebase-functions/logger"
import { z } from "zod"
import { listen } from "@dev/standIns/listen"
import { postQuestion } from "@functions/agent/prompts/post"
import { agentFailureOf } from "@functions/agent/run/agentFailure"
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

/** Asks a server that gives this error. */
async function askFailing(status, message, fields = {}) {
  let request
  const server = await listen(
    express().post("/v1/chat/completions", express.json(), ({ headers, body }, response) => {
      request = { authorization: headers.authorization, ...body }
      response.status(status).json({ error: { message } })
    }),
  )
  world.settings.MODEL_URL = `${server.url}/v1/`
  const failure = await ask(fields).catch((error) => error)
  await server.close()
  return { request, failure }
}

test("the request carries the operator's model and key, and a schema that strict servers accept", async () => {
  Object.assign(world.settings, { MODEL_NAME: "small", MODEL_KEY: "key" })
  const { request, failure } = await askFailing(
    401,
    "Wrong key",
    postQuestion({ place: "social", maxCharacters: 200 }),
  )

  const schema = { required: ["text", "picture", "poster"], additionalProperties: false }
  expect(failure).toMatchObject({ status: 401 })
  expect(request).toMatchObject({
    authorization: "Bearer key",
    model: "small",
    response_format: { type: "json_schema", json_schema: { name: "post", schema } },
  })
})

test("any question has a token cap, and no default or minLength at any depth", async () => {
  const schema = z.object({
    default: z.array(z.object({ word: z.string().min(1).catch("") })).catch([]),
  })
  const { request } = await askFailing(503, "Loading", { schema })
  expect(request.max_tokens).toBe(1024)
  expect(request.response_format.json_schema.schema.properties).toEqual({
    default: {
      type: "array",
      items: expect.objectContaining({ properties: { word: { type: "string" } } }),
    },
  })
})

test("MODEL_REQUEST adds, replaces and removes fields, and a wrong one is named", async () => {
  world.settings.MODEL_REQUEST =
    '{"reasoning_effort": "none", "model": "other", "max_tokens": null}'
  const { request } = await askFailing(503, "Loading")
  expect(request).toMatchObject({ reasoning_effort: "none", model: "other" })
  expect(request).not.toHaveProperty("max_tokens")

  world.settings.MODEL_REQUEST = "reasoning: off"
  await expect(ask()).rejects.toMatchObject({ details: { setting: "MODEL_REQUEST" } })
})

test.each([
  [400, "Unknown field", /refused the request.*Unknown field/],
  [400, "The request exceeds the available context size", /context is full/],
  [500, "Context size has been exceeded.", /context is full/],
  [429, "Slow down", /is down/],
  [503, "Loading model", /is down/],
])("%i %j is logged as %s, and the owner reads no status", async (status, message, logged) => {
  const { failure } = await askFailing(status, message)
  expect(logger.warn).toHaveBeenLastCalledWith(expect.stringMatching(logged), { question: "word" })
  expect(JSON.stringify(agentFailureOf(failure).why)).not.toMatch(/HTTP|\d/)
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
  expect((await askFailing(400, message)).failure).toBeInstanceOf(FaultyAnswer)
})
