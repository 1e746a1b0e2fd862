import { previewOf } from "./preview"

test.each(["a", "👩🏽‍🍳", "e\u0301"])("shows 300 of %s whole, and marks 301 as cut", (character) => {
  const most = character.repeat(300)
  expect(previewOf(most)).toBe(most)
  expect(previewOf(most + character)).toBe(`${most}…`)
})

test("leaves no space before the mark", () => {
  expect(previewOf(`${"a".repeat(299)} and more`)).toBe(`${"a".repeat(299)}…`)
})
