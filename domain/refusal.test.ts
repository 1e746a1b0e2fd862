import * as z from "zod"
import { parseOrRefuse, Refusal } from "./refusal"

const schema = z.strictObject({
  wish: z.string().trim().max(5),
  post: z.object({ text: z.string() }).optional(),
})

test("sound input comes back tidied", () => {
  expect(parseOrRefuse(schema, { wish: " 🥨 " })).toEqual({ wish: "🥨" })
})

test.each([
  ["no input", null, { reason: "invalid", field: "" }],
  ["a missing field", {}, { reason: "invalid", field: "wish" }],
  ["an unknown field", { wish: "", role: "admin" }, { reason: "invalid", field: "role" }],
  ["a nested fault", { wish: "", post: { text: 7 } }, { reason: "invalid", field: "post.text" }],
  ["too much", { wish: "longer" }, { reason: "tooLong", field: "wish", limit: 5 }],
  ["half an emoji", { wish: "🥨".slice(0, 1) }, { reason: "invalid", field: "wish" }],
])("%s is refused with the field at fault", (_name, input, details) => {
  const parse = () => parseOrRefuse(schema, input)
  expect(parse).toThrow(Refusal)
  expect(parse).toThrow(expect.objectContaining({ details }))
})
