import { chromium } from "@playwright/test"
import sharp from "sharp"
import { LOCAL } from "@dev/addresses"
import { exitAfterChildren, runMain } from "@dev/stack/child"
import { startStack } from "@dev/stack/startStack"
import { serveBuilt } from "@dev/stack/web"
import { TEST_LOGIN } from "@dev/testLogin"
import { timing } from "@/theme/timing"
import { Phone } from "../test/journeys/support/Phone"
import { chromiumOptions } from "./chromium"
import { leaveOneStory, takeSitePictures } from "./sitePictures"

/** Retakes the pictures of the README, the owner's guide and the site from the seeded app. */
runMain(async () => {
  await startStack({ serve: serveBuilt })
  const browser = await chromium.launch(chromiumOptions())
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: "en-GB" })
  const app = new Phone(page)
  async function take(showing: string): Promise<Buffer> {
    await app.text(showing).first().waitFor()
    for (const passing of [app.alert, app.text(app.words.common.loading).first()])
      await passing.waitFor({ state: "hidden" })
    await page.waitForTimeout(timing.settle)
    return page.screenshot()
  }

  await page.goto(LOCAL.app)
  await app.signIn(TEST_LOGIN.email)
  const today = await take("Pending")
  await leaveOneStory(TEST_LOGIN.email)
  await app.chooseProject("Bakery Lindner")
  await app.tab("Approvals").click()
  const story = await take("Approve all 3")
  await app.tab("Chat").click()
  await app.ask("We're closed on Monday, new oven.")
  const chat = await take("Undo")
  await app.button("New post").click()
  await app.button("Add photo").click()
  const library = page.waitForEvent("filechooser")
  await app.button("Choose from library").click()
  await (await library).setFiles("dev/seed/pictures/loaf.jpg")
  await app.button("Remove photo 1").waitFor()
  await app.field("What's it about?").fill("walnut loaf is back")
  const newPost = await take("Use my words")
  await app.button("Let the agent write it").click()
  await app.text(app.words.story.tapToChange).waitFor()
  await app.button("Approve all 3").click()
  const handOver = await take("Copy text, share photo")

  for (const [name, picture] of Object.entries({ story, newPost, handOver, chat }))
    await sharp(picture).webp({ quality: 90 }).toFile(`docs/images/${name}.webp`)
  const row = [today, newPost, story, chat].map(
    (picture) =>
      `<img src="data:image/png;base64,${picture.toString("base64")}" style="border-radius:24px">`,
  )
  const style = "display:flex;gap:24px;padding:24px;width:max-content;background:#3f3f46"
  await page.setContent(`<main style="${style}">${row.join("")}</main>`)
  await page.locator("main").screenshot({ path: "docs/screens.png" })
  await takeSitePictures(browser)
  await browser.close()
  exitAfterChildren(0)
})
