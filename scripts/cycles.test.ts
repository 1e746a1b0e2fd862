import { findFileCycle, findFolderCycle } from "./cycles"

const importsIn = (text) =>
  text.split(", ").map((pair) => ({ from: pair.split(" ")[0], to: pair.split(" ")[1] }))

test.each([
  ["two folders, through other files", "a/one b/one, b/two a/two"],
  ["three folders", "a/x b/x, b/y c/x, c/y a/y"],
  ["two folders, through their subfolders", "a/p/x b/q/x, b/r/x a/s/x"],
  ["two subfolders", "a/p/x a/q/x, a/q/y a/p/y"],
  ["a folder's own files and its subfolder", "a/x a/p/x, a/p/x a/y"],
])("finds a circle of %s", (_name, text) => {
  expect(findFolderCycle(importsIn(`z/x a/x, ${text}`))).toEqual(importsIn(text))
})

test("finds none in a diamond, or within one folder", () => {
  const imports = importsIn("a/x b/x, a/x c/x, b/x d/x, c/x d/x, d/x d/y, d/y d/z")
  expect(findFolderCycle(imports)).toEqual([])
})

test("files form a circle only through themselves", () => {
  const circle = importsIn("a/x a/y, a/y b/x, b/x a/x")
  expect(findFileCycle(circle)).toEqual(circle)
  expect(findFileCycle(importsIn("a/one b/one, b/two a/two"))).toEqual([])
})
