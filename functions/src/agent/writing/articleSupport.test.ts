import { supportIn } from "./articleSupport"

test("of an article with hundreds of sentences, a draft keeps the passage that it needs", () => {
  const steps = Array.from({ length: 480 }, (_, at) => (at === 333 ? "Rye is £7." : `Go x${at}x.`))
  const article = { url: "https://a.de/", title: "News", text: steps.join(" ") }
  const sources = supportIn(article, "Our rye is £7.", "2027-01-07", "en")
  expect(sources).toContain("Rye is £7.")
  expect(sources.length).toBeLessThan(25)
})
