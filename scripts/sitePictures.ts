import type { Browser } from "@playwright/test"
import sharp from "sharp"
import { LOCAL } from "@dev/addresses"
import { BAKERY } from "@dev/seed/bakery"
import { LANGUAGES } from "@domain/values"
import { timing } from "@/theme/timing"
import { askDesk } from "../test/journeys/support/desk"
import { Phone } from "../test/journeys/support/Phone"
import { apiCaller } from "./bench/client"

/** Leaves the seeded bakery with one waiting story, for three channels. */
export async function leaveOneStory(email: string): Promise<void> {
  const call = await apiCaller({ email })
  await call("dropDraft", { draftId: "rye-reply" })
  for (const channelId of ["bakery-instagram", "bakery-facebook"]) {
    await call("addStoryChannel", { draftId: "overnight-dough", channelId })
  }
}

/** Retakes the picture on the site's first page, in each language: a story for three channels. */
export async function takeSitePictures(browser: Browser): Promise<void> {
  for (const language of LANGUAGES) {
    const email = `picture-${language}@example.com`
    await askDesk("owner", { email, language })
    await leaveOneStory(email)

    const viewport = { width: 390, height: 720 }
    const page = await browser.newPage({ viewport, deviceScaleFactor: 2, locale: language })
    const app = new Phone(page, language)
    await page.goto(LOCAL.app)
    await app.signIn(email)
    await app.chooseProject(BAKERY.name[language])
    await app.tab(app.words.tabs.Approvals).click()
    await app.cards("Facebook").waitFor()
    await page.waitForTimeout(timing.toast)
    await sharp(await page.screenshot())
      .webp({ quality: 90 })
      .toFile(`site/assets/app-${language}.webp`)
    await page.close()
  }
}
