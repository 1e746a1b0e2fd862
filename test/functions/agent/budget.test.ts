import { Agency } from "./agency"
import { callsPerRewrite, longestPrompts } from "./workloads"

let agency: Agency
beforeEach(async () => {
  agency = await Agency.open()
})
afterEach(() => agency.close())

test("a clean rewrite takes one call", async () => {
  expect(await callsPerRewrite(agency)).toBe(1)
})

test("every kind of prompt stays under 9,000 characters", async () => {
  const longest = await longestPrompts(agency)
  expect(Object.keys(longest).sort()).toEqual([
    "ideas",
    "news",
    "post",
    "reply",
    "rewrite",
    "strategy",
  ])
  expect(Math.max(...Object.values(longest))).toBeLessThan(9000)
})
