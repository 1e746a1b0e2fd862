import { runInNewContext } from "node:vm"
import { withoutHashtags } from "./hashtags"

test.each([
  ["Brot ist da. #regional #frisch_ 🍞", "Brot ist da.   🍞"],
  ["Unser #Brot ist da.", "Unser Brot ist da."],
  ["Wir lieben #Brot!\n#regional", "Wir lieben Brot!\n"],
])("%j loses a trailing hashtag, but no word of a sentence", (text, left) => {
  expect(withoutHashtags(text)).toBe(left)
})

test("a stranger's row of hashtags can't hang the process", () => {
  const work = () => withoutHashtags(`${"#a_ ".repeat(100)}word`)
  // Jest's own time limit can't interrupt a regular expression.
  expect(runInNewContext("work()", { work }, { timeout: 10_000 })).toBe(`${"a_ ".repeat(100)}word`)
})
