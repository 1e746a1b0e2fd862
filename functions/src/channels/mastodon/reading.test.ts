import { statusSchema } from "./entities"
import { foundPosts } from "./reading"

test("odd markup in one mention costs at most that mention", () => {
  const statuses = ["<ol type=i start=10000><li>Why?", "<b>".repeat(250_000), "<p>When?</p>"].map(
    (content, id) =>
      statusSchema.parse({
        id: String(id),
        url: `https://social.example/${id}`,
        account: { id: "1", username: "anna", acct: "anna", note: content },
        content,
        visibility: "public",
        created_at: "2027-01-08T09:00:00Z",
      }),
  )
  const found = foundPosts(statuses, {
    account: "bakery@social.example",
    lengthRule: { limit: 500 },
  })
  expect(found.map(({ text }) => text)).toEqual(["Why?", "When?"])
})
