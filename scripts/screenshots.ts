import { chromium } from "@playwright/test"
import { LOCAL } from "@dev/addresses"
import { exitAfterChildren, runMain } from "@dev/stack/child"
import { startStack } from "@dev/stack/startStack"
import { serveBuilt } from "@dev/stack/web"
import { TEST_LOGIN } from "@dev/testLogin"
import { timing } from "@/theme/timing"
import { Phone } from "../test/journeys/support/Phone"
import { chromiumOptions } from "./chromium"
import { takeSitePictures } from "./sitePictures"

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
  await app.chooseProject("Bakery Lindner")
  await app.button("New post").click()
  await app.addPhoto()
  await app.field("What's it about?").fill("walnut loaf is back")
  await app.button("Remove photo 1").waitFor()
  await keep("Use my words")
  await app.button("Let the agent write it").click()
  await keep("Approve all 3")
  await app.back()
  await app.tab("Chat").click()
  await app.ask("How is the week going?")
  await keep("Visitors, last 7 days")

  const style = "display:flex;gap:24px;padding:24px;width:max-content;background:#3f3f46"
  await page.setContent(`<main style="${style}">${pictures.join("")}</main>`)
  await page.locator("main").screenshot({ path: "docs/screens.png" })
  await takeSitePictures(browser)
  await browser.close()
  exitAfterChildren(0)
})
