import { LOCAL, LOOPBACK, PORTS } from "@dev/addresses"
import { codeIn, TEST_LOGIN } from "@dev/testLogin"
import { mailsTo } from "./support/desk"
import { expect, test } from "./support/journey"

test("check 1, Sign-in: the mailed code leads to Today and the projects", async ({
  phone,
  owner,
  page,
}) => {
  await phone.field("E-mail").fill(` ${owner.email.toUpperCase()} `)
  await phone.button("Send code").click()
  await phone.enterCode(owner.email)
  await expect(phone.text("Today for you")).toBeVisible()

  await page.reload()
  await phone.button("Project: All projects").click()
  await expect(phone.sheet.getByRole("radio")).toHaveText([
    "All projects",
    "Bakery Lindner",
    "Canal Cycles",
  ])
})

test("a code outlasts a restart and a resend, and neither it nor the custom token is stored", async ({
  phone,
  owner,
  page,
}) => {
  await phone.field("E-mail").fill(owner.email)
  await phone.button("Send code").click()
  await phone.field("Code").waitFor()
  await page.reload()
  await phone.button("Send a new code").click()
  await expect(phone.text("A new mail is on its way")).toBeVisible()
  const [, code] = (await mailsTo(owner.email)).map(codeIn)

  await phone.field("Code").fill(code === "000000" ? "000001" : "000000")
  await expect(phone.alert).toHaveText(
    "That code is wrong or has expired. Check it, or send a new one.",
  )

  const verified = page.waitForResponse(
    (answer) => answer.url().endsWith("verifyCode") && answer.status() === 200,
  )
  await phone.field("Code").fill(`Your code is ${code}.`)
  const { token } = (await (await verified).json()).result
  await expect(phone.text("Today for you")).toBeVisible()
  const stored = await page.evaluate(() => JSON.stringify(localStorage))
  expect(stored).toContain(owner.uid)
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`))
  expect(stored).not.toContain(token)
})

test("an unreachable function says so and keeps the address", async ({ phone, context }) => {
  await phone.field("E-mail").fill("someone@example.com")
  await context.setOffline(true)
  await phone.button("Send code").click()
  await expect(phone.alert).toHaveText("Could not sign in, try again")
  await expect(phone.field("E-mail")).toHaveValue("someone@example.com")
})

test("check 2, Own server: an http address is refused without a call", async ({ phone, page }) => {
  await phone.tab("Own server").click()
  const calls: string[] = []
  page.on(
    "request",
    (request) => ["xhr", "fetch"].includes(request.resourceType()) && calls.push(request.url()),
  )
  await phone.field("Server address").fill(`http://${LOOPBACK}:${PORTS.ownServer}`)
  await phone.field("E-mail").fill(TEST_LOGIN.email)
  await phone.field("Password").fill(TEST_LOGIN.password)
  await phone.button("Sign in").click()
  await expect(phone.alert).toHaveText("https required")
  expect(calls).toEqual([])
})

test("an own server that is away, is something else or refuses the password says which", async ({
  phone,
  owner,
}) => {
  async function tryWith(address: string, password: string) {
    await phone.field("Server address").fill(address)
    await phone.field("Password").fill(password)
    await phone.button("Sign in").click()
  }
  await phone.tab("Own server").click()
  await phone.field("E-mail").fill(owner.email)

  await tryWith(`${LOOPBACK}:${PORTS.desk}`, TEST_LOGIN.password)
  await expect(phone.alert).toHaveText("Server not reachable")
  await tryWith(`${LOCAL.ownServer}/blog`, TEST_LOGIN.password)
  await expect(phone.alert).toHaveText("This is not a Nodpost server")
  await tryWith(LOCAL.ownServer, "not the password")
  await expect(phone.alert).toHaveText("Wrong e-mail or password")
  await tryWith(` ${LOCAL.ownServer.toUpperCase()}/ `, TEST_LOGIN.password)
  await expect(phone.text("Today for you")).toBeVisible()
})
