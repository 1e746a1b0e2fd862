import { MASTODON_LENGTH, PLAIN_LENGTH } from "./lengthRule"
import { LINK, MENTION, postLength, textProblem } from "./postLength"

const onMastodon = (text: string) => postLength(text, MASTODON_LENGTH)
const longLink = "https://example.com/".padEnd(100, "x")

test("476 letters, a space and a 100-character link make 500, and 477 are too many", () => {
  expect(onMastodon(`${"a".repeat(476)} ${longLink}`)).toBe(500)
  expect(textProblem(`${"a".repeat(476)} ${longLink}`, MASTODON_LENGTH)).toBeUndefined()
  expect(textProblem(`${"a".repeat(477)} ${longLink}`, MASTODON_LENGTH)).toBe("tooLong")
})

test.each([
  ["Grüße", 5],
  ["Gru\u0308ße", 5],
  ["👩🏽‍🍳🇩🇪", 2],
  ["a\r\nb", 3],
  ["https://a.de", 23],
  ["HTTPS://EXAMPLE.COM/BROT/UND/BUTTER", 23],
  ["https://bäckerei-lindner.de/brötchen?größe=2", 23],
  ["https://example.com:8443/bread/and/butter", 23],
  ["https://a.de https://b.de", 47],
  ["(https://example.com/bread).", 26],
  ["https://example.com/@anna@social.example", 23],
  ["www.example.com/bread/and/butter", 32],
  ["http://localhost/bread/and/butter", 33],
  ["http://192.0.2.1/bread/and/butter", 33],
  ["https://anna@example.com/bread/and/butter", 41],
  ["seehttps://example.com/bread/and/butter", 39],
  ["@anna@social.example", 5],
  ["(@anna.berg@bücher.example).", 13],
  ["anna@social.example", 19],
  ["José@anna@social.example", 24],
])("Mastodon counts %j as %i", (text, length) => {
  expect(onMastodon(text)).toBe(length)
})

test("a link of more than 4,096 characters counts in full", () => {
  expect(onMastodon(longLink.padEnd(4096, "x"))).toBe(23)
  expect(onMastodon(longLink.padEnd(4097, "x"))).toBe(4097)
})

test("other channels count links and mentions in full", () => {
  expect(postLength(`@anna@social.example ${longLink}`, PLAIN_LENGTH)).toBe(121)
})

test.each(["", " \n\t", "\u00a0\u200b\u2060"])("%j is empty", (text) => {
  expect(textProblem(text, MASTODON_LENGTH)).toBe("emptyText")
})

test.each([
  ["Mehr auf https://example.com.", "https://example.com"],
  ["Kennst du https://example.com/brot?", "https://example.com/brot"],
  ["https://example.com/?np=k3x9qa!", "https://example.com/?np=k3x9qa"],
  ["https://example.com/a?b=1&c=2#d, und", "https://example.com/a?b=1&c=2#d"],
  ["(https://example.com/wiki/Brot_(Speise))", "https://example.com/wiki/Brot_(Speise)"],
  ['"https://example.com/brot"', "https://example.com/brot"],
  ["[https://example.com/brot]", "https://example.com/brot"],
  ["https://example.com,dann", "https://example.com"],
  ["https://example.com@evil.example/x", "https://example.com@evil.example/x"],
])("the link in %j is %s", (text, link) => {
  expect(text.match(LINK)).toEqual([link])
})

test("mentions are found, and e-mail addresses are none", () => {
  const text = "@anna, ask @ben@social.example. Or write to info@example.com"
  expect(text.match(MENTION)).toEqual(["@anna", "@ben@social.example"])
})
