import { TEXTS } from "@functions/platform/texts"
import { checkMail } from "../../scripts/doctor/checkMail"
import { World } from "../functions/support/world"
import { describeProgram, freePort } from "./programs"

describeProgram("mailpit", (mailpit) => {
  let world: World
  let inbox: string
  beforeAll(async () => {
    const [smtp, http] = (await Promise.all([freePort(), freePort()])).map(
      (port) => `127.0.0.1:${port}`,
    )
    inbox = `http://${http}/api/v1`
    await mailpit.serve(
      ["--smtp", smtp, "--listen", http, "--disable-version-check", "--smtp-disable-rdns"],
      `${inbox}/messages`,
    )
    world = new World()
    Object.assign(world.settings, {
      SMTP_URL: `smtp://${smtp}`,
      MAIL_FROM: "Grüße von Nodpost <hallo@nodpost.example>",
      SITE_URL: "https://nodpost.example",
      SIGN_UP: "all",
    })
  })
  afterAll(() => world.close())

  test("a mailed code arrives with its umlauts, and signs in", async () => {
    const email = `mueller-${Date.now()}@example.com`
    await world.call(undefined, "requestCode", { email, locale: "de", signUp: true })

    const mail = await (await fetch(`${inbox}/message/latest`)).json()
    const [code] = /\d{6}/.exec(mail.Subject)
    expect(mail).toMatchObject({
      From: { Name: "Grüße von Nodpost" },
      To: [{ Address: email }],
      Text: expect.stringContaining(TEXTS.de.accounts.code(code)),
    })
    expect(mail.Text).toMatch(/[äöü]/)
    expect(await world.call(undefined, "verifyCode", { email, code })).toHaveProperty("token")
  })

  test("the doctor finds it fine", async () => {
    expect(await checkMail(world.runtime.settings)).toMatchObject({ state: "fine" })
  })
})
