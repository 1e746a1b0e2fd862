import { expect, test } from "../support/journey"

test("check 8, Chat card: Approve on a card takes the draft out of Waiting", async ({ app }) => {
  await app.tab("Chat").click()
  await app.ask("what is waiting?")
  await expect(app.page.getByRole("progressbar", { name: "The agent is typing" })).toBeVisible()
  await expect(app.cards("pure rye")).toContainText("Everything I find is half wheat")
  await expect(app.text(/^5 drafts/).first()).toBeInViewport()
  await app.button("Approve", app.cards("rear light")).click()
  await expect(app.cards("rear light")).toContainText("Approved")

  await app.tab("Approvals").click()
  await expect(app.cards()).toHaveCount(4)
  await expect(app.cards("rear light")).toHaveCount(0)
})

test("news becomes a waiting draft", async ({ app }) => {
  await app.tab("Chat").click()
  await app.chooseProject("Bakery Lindner")
  await app.ask("we are closed on Monday, tell people")
  await expect(app.cards("Monday")).toBeVisible()
  await app.tab("Approvals").click()
  await expect(app.cards()).toHaveCount(3)
})

test("a failed message survives a restart, and its retry gets one answer", async ({
  app,
  page,
  store,
  owner,
}) => {
  await page.route("**/sendMessage", (route) => route.abort(), { times: 1 })
  await app.tab("Chat").click()
  await app.ask("How is the week going?")
  await expect(app.text("Not sent")).toBeVisible()

  await page.reload()
  await app.tab("Chat").click()
  await app.button("Try again").click()
  await expect(app.cards("Visitors, last 7 days")).toBeVisible()
  expect(await store.find(owner.uid, "messages")).toHaveLength(2)
})

test("holding the microphone adds the transcript to the field, unsent", async ({
  app,
  page,
  context,
  store,
  owner,
}) => {
  await context.grantPermissions(["microphone"])
  await app.tab("Chat").click()
  await app.field("Ask your agent").fill("Hello.")
  await app.button("Dictate").hover()
  await page.mouse.down()
  await expect(app.text(/Recording 0:0[1-9]/)).toBeVisible()
  await page.mouse.up()
  await expect(app.field("Ask your agent")).toHaveValue("Hello. What is waiting?")
  expect(await store.find(owner.uid, "messages")).toEqual([])
})

test("older messages load on scroll, under their dates", async ({ app, store, owner }) => {
  const batch = store.db.batch()
  for (let number = 1; number <= 45; number++) {
    const sentAt = new Date(Date.UTC(2024, 2, 5, 11, number)).toISOString()
    const message = {
      id: `m${number}`,
      projectId: "all",
      role: "user",
      text: `Note ${number}.`,
      cards: [],
      sentAt,
      state: "sent",
    }
    batch.set(store.doc(owner.uid, "messages", message.id), message)
  }
  await batch.commit()
  await app.tab("Chat").click()
  await app.scrollFrom("Note 45.", "Note 1.", -3000)
  await expect(app.text("5 Mar 2024")).toHaveCount(1)
  await expect(app.text("12:01")).toBeVisible()
})
