import type { APIRequestContext } from "@playwright/test"
import { LOCAL } from "@dev/addresses"
import { codeIn, TEST_LOGIN } from "@dev/testLogin"
import { mailsTo } from "./support/desk"
import { expect, test } from "./support/journey"

/** The owner, on another device. */
async function callElsewhere(request: APIRequestContext, email: string, name: string, data = {}) {
  const api = `${LOCAL.functions}/api`
  const tokens = await request.post(`${api}/token`, {
    data: { email, password: TEST_LOGIN.password },
  })
  const headers = { authorization: `Bearer ${(await tokens.json()).accessToken}` }
  await expect(await request.post(`${api}/v1/operations/${name}`, { data, headers })).toBeOK()
}

for (const mode of ["hosted", "self"] as const) {
  test.describe(mode, () => {
    test.use({ mode })

    test("a phone is shut out at once, and wipes what it saved once the account is gone", async ({
      app,
      owner: { uid, email },
      page,
      request,
      store,
    }) => {
      const since = new Date().toISOString()
      const saved = () => page.evaluate(() => JSON.stringify(localStorage))
      await callElsewhere(request, email, "signOutEverywhere")
      await expect(app.text("Your session has ended")).toBeVisible()
      expect(await saved()).toContain("Bakery Lindner")

      await app.signIn(email, mode)
      await page.getByRole("checkbox").first().click()
      await expect.poll(() => store.list(uid, "doneTasks", { since })).toHaveLength(1)
      await page.goto("about:blank")

      await callElsewhere(request, email, "requestCode", { email, purpose: "deleteAccount" })
      await callElsewhere(request, email, "deleteAccount", {
        code: codeIn((await mailsTo(email))[0]!),
      })
      await expect.poll(async () => (await store.account(uid).get()).exists).toBe(false)
      await page.goto("/")
      await expect(app.text("This account was deleted")).toBeVisible()
      await expect.poll(saved).not.toMatch(new RegExp(`Bakery|${uid}|${email}`))
    })

    test("a sign-out offline ends the session and its device once online", async ({
      app,
      owner: { uid },
      context,
      store,
    }) => {
      const sessionIds = async () => Object.keys((await store.account(uid).get()).get("sessions"))
      const devices = () => store.find(uid, "devices")
      await app.button("Settings").click()
      await app.page.getByRole("switch", { name: "Notify me" }).click()
      await expect.poll(devices).toMatchObject([{ sessionId: (await sessionIds())[0] }])

      await app.goOffline()
      await app.button("Sign out").click()
      await expect(app.field("E-mail")).toBeVisible()
      await app.page.reload()
      await expect(app.field("E-mail")).toBeVisible()
      expect(await sessionIds()).toHaveLength(1)

      await context.setOffline(false)
      await app.page.reload()
      await expect.poll(devices).toEqual([])
      await expect.poll(sessionIds).toEqual([])
    })
  })
}
