import { EMULATOR_PORTS, LOCAL, LOOPBACK } from "@dev/addresses"
import { codeIn } from "@dev/testLogin"
import { mailsTo } from "./support/desk"
import { expect, test } from "./support/journey"

const AUTH = `http://${LOOPBACK}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts`

test("the callables answer a stale draft with 409, and admit only a sign-in by code", async ({
  request,
  owner,
}) => {
  const { email } = owner
  const call = (name: string, data: object, idToken?: string) =>
    request.post(`${LOCAL.functions}/${name}`, {
      data: { data },
      headers: idToken ? { authorization: `Bearer ${idToken}` } : {},
    })
  const auth = async (method: string, data: object) => {
    const answer = await request.post(`${AUTH}:${method}?key=emulator`, {
      data: { ...data, returnSecureToken: true },
    })
    return (await answer.json()).idToken
  }

  await call("requestCode", { email })
  const verified = await call("verifyCode", { email, code: codeIn((await mailsTo(email))[0]!) })
  const idToken = await auth("signInWithCustomToken", (await verified.json()).result)
  const stale = await call("approveDraft", { draftId: "lights", revision: 7 }, idToken)
  expect(stale.status()).toBe(409)
  expect((await stale.json()).error.details).toEqual({ reason: "changed", status: "waiting" })

  const login = { email, password: "linked by the client" }
  await auth("update", { idToken, ...login })
  const byPassword = await auth("signInWithPassword", login)
  expect(byPassword).toEqual(expect.any(String))
  expect((await call("dropDraft", { draftId: "lights" }, byPassword)).status()).toBe(401)
})
