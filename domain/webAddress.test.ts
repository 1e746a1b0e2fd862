import { webAddressSchema } from "./webAddress"

test.each([
  [" WWW.Example.com ", "https://www.example.com/"],
  ["http://example.com/Menu?day=1", "http://example.com/Menu?day=1"],
  ["example.com:8080/shop", "https://example.com:8080/shop"],
  ["bäckerei.example", "https://xn--bckerei-5wa.example/"],
])("%j is %s", (typed, address) => {
  expect(webAddressSchema.parse(typed)).toBe(address)
})

test.each([
  ["nothing", " "],
  ["a scheme alone", "https://"],
  ["another scheme", "ftp://example.com"],
  ["a script", "javascript:alert(1)"],
  ["a mail address", "mailto:owner@example.com"],
  ["a password", "https://owner:secret@example.com"],
  ["an endless address", `example.com/${"a".repeat(2000)}`],
])("%s is refused", (_name, typed) => {
  expect(webAddressSchema.safeParse(typed).success).toBe(false)
})
