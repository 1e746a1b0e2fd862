import { AgentWorld } from "./agentWorld"
import { callsPerRewrite, longestPrompts } from "./workloads"

jest.mock("firebase-functions/logger")

let world: AgentWorld
beforeEach(async () => {
  world = await AgentWorld.open()
})
afterEach(() => world.close())

test("a clean rewrite takes one call", async () => {
  expect(await callsPerRewrite(world)).toBe(1)
})

test("every kind of prompt stays under 9,000 characters", async () => {
  const longest = await longestPrompts(world)
  expect(Object.keys(longest)).toEqual(
    expect.arrayContaining(["chat", "ideas", "news", "post", "reply", "rewrite", "strategy"]),
  )
  expect(Math.max(...Object.values(longest))).toBeLessThan(9000)
})
