import { chromium } from "@playwright/test"
import { LOCAL } from "@dev/addresses"
import { exitAfterChildren, runMain } from "@dev/stack/child"
import { startStack } from "@dev/stack/startStack"
import { serveBuilt } from "@dev/stack/web"
import { TEST_LOGIN } from "@dev/testLogin"
import { timing } from "@/theme/timing"
import { Phone } from "../test/journeys/support/Phone"
import { chromiumOptions } from "./chromium"

/** Retakes the README's picture from the seeded app. */
runMain(async () => {
  await startStack({ serve: serveBuilt })
  const browser = await chromium.launch(chromiumOptions())
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: "en-GB" })
  const app = new Phone(page)
  const pictures: string[] = []
  async function keep(showing: string): Promise<void> {
    await app.text(showing).first().waitFor()
    await page.waitForTimeout(timing.settle)
    const source = `data:image/png;base64,${(await page.screenshot()).toString("base64")}`
    pictures.push(`<img src="${source}" style="border-radius:24px">`)
  }

  await page.goto(LOCAL.app)
  await app.signIn(TEST_LOGIN.email)
  await keep("Pending")
  await app.tab("Approvals").click()
  await keep("rested all night")
  await app.openDraft("pure rye")
  await keep("Why reply")
  await app.back()
  await app.tab("Chat").click()
  await app.ask("How is the week going?")
  await keep("Visitors, last 7 days")

  const style = "display:flex;gap:24px;padding:24px;width:max-content;background:#3f3f46"
  await page.setContent(`<main style="${style}">${pictures.join("")}</main>`)
  await page.locator("main").screenshot({ path: "docs/screens.png" })
  await browser.close()
  exitAfterChildren(0)
})
