import { setTimeout } from "node:timers/promises"
import express from "express"
import { z } from "zod"
import { listen, type ListenOptions, type Running } from "../listen"
import { composeChatAnswer } from "./chat/composeChatAnswer"
import { composeFacts } from "./composeFacts"
import { composeIdeas, composeOccasions } from "./composeIdeas"
import { composePost } from "./composePost"
import { composeReply } from "./composeReply"
import { composeRewrite } from "./composeRewrite"
import { composeStrategy } from "./composeStrategy"

const MODEL_NAME = "scripted"

const requestSchema = z.object({
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
  response_format: z.object({ json_schema: z.object({ name: z.string() }) }),
})

interface ModelRequest {
  /** Of the JSON schema that the answer must follow. */
  name: string
  system: string
  prompt: string
}

/** A string is sent as it is, an object as JSON. A function runs while the caller waits. */
type ScriptedAnswer = string | object | (() => Promise<string | object>)

interface Controls {
  requests: ModelRequest[]
  /** Answers every request with 503. */
  down: boolean
  /** A pause before each answer, so that people can see the app wait. */
  thinkingMs: number
  /** Requests beyond this many wait their turn, as on a real server. */
  slots: number
  /** Cuts off every nth answer. */
  faultEvery?: number
  /** The next requests of this name get these answers, in order. */
  script: (name: string, ...answers: ScriptedAnswer[]) => void
}

export interface StandInModel extends Running, Controls {
  settings: { MODEL_URL: string; MODEL_NAME: string }
}

type Composer = (request: ModelRequest) => object

/** The agent's prompts are a brief in JSON, a blank line, the task, and on a retry the reason. */
function fromBrief<Brief>(compose: (brief: Brief, wasRepeat: boolean) => object): Composer {
  return ({ prompt }) => {
    const [brief = "", task = ""] = prompt.split("\n\n")
    return compose(JSON.parse(brief), task.includes("repeated"))
  }
}

const COMPOSERS: Record<string, Composer> = {
  strategy: fromBrief(composeStrategy),
  facts: fromBrief(composeFacts),
  ideas: fromBrief(composeIdeas),
  post: fromBrief(composePost),
  news: fromBrief(composePost),
  occasions: fromBrief(composeOccasions),
  reply: fromBrief(composeReply),
  rewrite: fromBrief(composeRewrite),
  chat: composeChatAnswer,
}

function readRequest(body: unknown): ModelRequest {
  const { messages, response_format } = requestSchema.parse(body)
  const said = (by: string): string => messages.find(({ role }) => role === by)?.content ?? ""
  return { name: response_format.json_schema.name, system: said("system"), prompt: said("user") }
}

function completion(answer: string | object, isCutOff: boolean): object {
  const whole = typeof answer === "string" ? answer : JSON.stringify(answer)
  const message = {
    role: "assistant",
    content: isCutOff ? whole.slice(0, whole.length / 2) : whole,
  }
  return {
    object: "chat.completion",
    model: MODEL_NAME,
    choices: [{ index: 0, message, finish_reason: isCutOff ? "length" : "stop" }],
  }
}

/** An OpenAI-compatible chat server that composes its answers from phrases and the prompt's facts. */
export async function startModel(place?: ListenOptions): Promise<StandInModel> {
  const scripts = new Map<string, ScriptedAnswer[]>()
  const controls: Controls = {
    requests: [],
    down: false,
    thinkingMs: 0,
    slots: Infinity,
    script: (name, ...answers) => scripts.set(name, [...(scripts.get(name) ?? []), ...answers]),
  }

  let busyUntil: number[] = []
  function think(): Promise<void> {
    const now = Date.now()
    busyUntil = busyUntil.filter((at) => at > now)
    const end = (busyUntil.at(-controls.slots) ?? now) + controls.thinkingMs
    busyUntil.push(end)
    return setTimeout(end - now)
  }

  const app = express().post("/v1/chat/completions", express.json(), async ({ body }, response) => {
    const request = readRequest(body)
    const count = controls.requests.push(request)
    if (controls.down) return response.status(503).json({ error: { message: "Loading model" } })

    const scripted = scripts.get(request.name)?.shift() ?? COMPOSERS[request.name]?.(request)
    if (scripted === undefined) {
      return response.status(400).json({ error: { message: `No script for ${request.name}` } })
    }
    const answer = typeof scripted === "function" ? await scripted() : scripted
    await think()
    return response.json(completion(answer, count % (controls.faultEvery ?? Infinity) === 0))
  })

  const running = await listen(app, place)
  return Object.assign(controls, running, {
    settings: { MODEL_URL: `${running.url}/v1`, MODEL_NAME },
  })
}
