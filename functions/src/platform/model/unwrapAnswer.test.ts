import { unwrapAnswer } from "./unwrapAnswer"

const JSON_TEXT = '{"text":"Brot {frisch}"}'

test.each([
  JSON_TEXT,
  `<think>Maybe {"text":"Kuchen"}?</think>\n${JSON_TEXT}`,
  `[THINK]Maybe {"text":"Kuchen"}?[/THINK]${JSON_TEXT}`,
  `The template opened the tag. {Hm}</think>${JSON_TEXT}`,
  `\`\`\`json\n${JSON_TEXT}\n\`\`\``,
  `<thinking>Hm</thinking>Here you go:\n\`\`\`\n${JSON_TEXT}\n\`\`\`\nEnjoy!`,
])("finds the object in %j", (answer) => {
  expect(unwrapAnswer(answer)).toBe(JSON_TEXT)
})

test.each([
  '{"text":"Bro',
  `<think>I could say ${JSON_TEXT}, but`,
  `[THINK]I could say ${JSON_TEXT}`,
  `<|channel|>analysis ${JSON_TEXT}`,
  "Sorry.",
  "",
])("finds none in %j", (answer) => {
  expect(unwrapAnswer(answer)).toBe("")
})

test("leaves a tag inside the object to the check of the text", () => {
  const answer = '{"text":"<think>Hm</think>Brot"}'
  expect(unwrapAnswer(answer)).toBe(answer)
})
