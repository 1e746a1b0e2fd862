import { TEST_LOGIN } from "@dev/testLogin"
import { askDesk } from "./support/desk"
import { expect, test } from "./support/journey"

test("the desk's reset brings the seed back into an app that is signed in", async ({ phone }) => {
  await askDesk("reset")
  await phone.signIn(TEST_LOGIN.email)
  await phone.tab("Approvals").click()
  await phone.button("Approve").first().click()
  await expect(phone.cards()).toHaveCount(4)

  await askDesk("reset", { language: "de" })
  await expect(phone.cards("Bäckerei Lindner")).toHaveCount(2)
  await expect(phone.cards("Kanalrad")).toHaveCount(3)
})
