import { expect, type Locator, type Page } from "@playwright/test"
import { LOCAL } from "@dev/addresses"
import { codeIn, TEST_LOGIN } from "@dev/testLogin"
import { de } from "@/i18n/de"
import { en } from "@/i18n/en"
import { mailsTo } from "./desk"

export type Mode = "hosted" | "self"

/** The app or the site in a page, by what a person sees. */
export class Phone {
  readonly words: typeof en

  constructor(
    readonly page: Page,
    language = "en",
  ) {
    this.words = language.startsWith("de") ? de : en
  }

  button(name: string | RegExp, within: Locator | Page = this.page) {
    return within.getByRole("button", { name, exact: true })
  }

  field(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true })
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true })
  }

  tab(name: string) {
    return this.page.getByRole("tab", { name: new RegExp(`^${name}`) })
  }

  cards(hasText?: string | RegExp) {
    return this.page.getByRole("article").filter({ hasText })
  }

  get sheet() {
    return this.page.getByRole("dialog")
  }

  get alert() {
    return this.page.getByRole("alert")
  }

  async enterCode(email: string) {
    await this.field(this.words.signIn.code).waitFor()
    const [mail] = await mailsTo(email)
    await this.field(this.words.signIn.code).fill(codeIn(mail!)!)
  }

  async signIn(email: string, mode: Mode = "hosted") {
    const { signIn } = this.words
    await this.field(signIn.email).fill(email)
    if (mode === "hosted") {
      await this.button(signIn.sendCode).click()
      return this.enterCode(email)
    }
    await this.tab(signIn.self).click()
    await this.field(signIn.address).fill(LOCAL.ownServer)
    await this.field(signIn.password).fill(TEST_LOGIN.password)
    await this.button(signIn.submit).click()
  }

  async openDraft(text: string) {
    await this.tab(this.words.tabs.Approvals).click()
    await this.cards(text).getByRole("button").first().click()
  }

  async chooseProject(name: string) {
    await this.button(/^Proje[ck]t: /).click()
    await this.sheet.getByRole("radio", { name }).click()
  }

  async ask(question: string) {
    await this.field(this.words.chat.placeholder).fill(question)
    await this.button(this.words.chat.send).click()
  }

  /** A phone has the app's own files with it, so those stay within reach for a restart. */
  async goOffline() {
    const context = this.page.context()
    // Chromium no longer takes a page that was served this way for a local one.
    await context.grantPermissions(["local-network-access"], { origin: LOCAL.app })
    await context.route(`${LOCAL.app}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    )
    await context.setOffline(true)
  }

  async scrollFrom(start: string, goal: string, step: number) {
    await this.text(start).hover()
    await expect(async () => {
      await this.page.mouse.wheel(0, step)
      await expect(this.text(goal)).toBeInViewport({ timeout: 300 })
    }).toPass({ intervals: [0] })
  }

  async addPhoto() {
    await this.button(this.words.pictures.add).click()
    await this.button(this.words.pictures.camera).click()
    await this.button("Use photo").click()
  }

  /** Shares a by-hand post, returns to the app, and says that it was posted. */
  async handOver() {
    await this.button(this.words.handOver.start.picture).click()
    await this.button("Back to Nodpost").click()
    await this.button(this.words.handOver.yes).click()
  }

  /** Taps in the system's own dialogs are not counted. */
  async countTaps(steps: () => Promise<void>) {
    await this.page.evaluate(`
    window.taps = 0
    window.countTap ??= ({ isTrusted, target }) => (taps += isTrusted && !target.closest("[data-testid=system-dialog]"))
    addEventListener("click", countTap, true)
  `)
    await steps()
    return this.page.evaluate<number>("taps")
  }

  back() {
    return this.button(this.words.common.back).click()
  }
}
