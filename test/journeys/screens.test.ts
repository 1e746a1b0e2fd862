import { LOCAL } from "@dev/addresses"
import { SITE_PAGES } from "@domain/sitePages"
import { DAY_MS, later } from "@domain/utils/days"
import { inspect } from "./support/inspect"
import { expect, test } from "./support/journey"

/** German on the narrowest phone is the hard case. `ALL_SCREENS` adds the other three. */
const VARIANTS = [
  { locale: "de-DE", viewport: { width: 320, height: 640 } },
  { locale: "en-GB", viewport: { width: 390, height: 844 } },
  { locale: "de-DE", viewport: { width: 390, height: 844 } },
  { locale: "en-GB", viewport: { width: 320, height: 640 } },
].slice(0, process.env.ALL_SCREENS ? undefined : 1)

const REJECTED = {
  de: "Der Kanal hat den Beitrag abgelehnt.",
  en: "The channel rejected the post.",
}

for (const variant of VARIANTS) {
  test.describe(`${variant.locale} ${variant.viewport.width}`, () => {
    test.use(variant)
    test.slow()

    test("the tabs", async ({ phone: app, page, owner }) => {
      const { signIn, tabs, approvals, chat, common, today, settings } = app.words
      await app.tab(signIn.self).click()
      await app.button(signIn.submit).click()
      await inspect(page, "sign-in-own-server")
      await app.tab(signIn.hosted).click()
      await inspect(page, "sign-in")
      await app.field(signIn.email).fill(owner.email)
      await app.button(signIn.sendCode).click()
      await app.field(signIn.code).waitFor()
      await inspect(page, "sign-in-code")
      await app.enterCode(owner.email)

      await app.text(today.week).click()
      await inspect(page, "figures")
      await app.tab("28").click()
      await inspect(page, "figures-28")
      await app.text(app.words.figures.mostReactions).scrollIntoViewIfNeeded()
      await inspect(page, "results")
      await app.back()
      await page.getByRole("checkbox").nth(1).click()
      await inspect(page, "today")
      await app.button(/^Proje[ck]t: /).click()
      await inspect(page, "switcher")
      await app.button(common.close).click()
      await app.tab(tabs.Approvals).click()
      await inspect(page, "waiting")
      await app.tab(approvals.posted).click()
      await app.cards().first().waitFor()
      await inspect(page, "posted")
      await app.tab(tabs.Chat).click()
      await app.button(chat.questions.week).waitFor()
      await inspect(page, "chat-empty")
      await app.button(chat.questions.waiting).click()
      await app.cards().first().waitFor()
      await inspect(page, "chat")
      await app.chooseProject("Lindner")
      await app.ask("Am Montag haben wir geschlossen")
      await app.button(app.words.notes.undo).scrollIntoViewIfNeeded()
      await inspect(page, "chat-noted")
      await app.tab(tabs.Plan).click()
      await app.text("07:30").first().waitFor()
      await app.goOffline()
      await inspect(page, "plan-offline")
      await app.button(settings.title).click()
      await inspect(page, "settings-offline")
    })

    test("a draft in each state", async ({ app, page, store, owner }) => {
      const { draft, common, approvals } = app.words
      const now = new Date().toISOString()
      await app.openDraft("@mara")
      await inspect(page, "reply")
      await app.button(draft.rewrite).click()
      await inspect(page, "wish")
      await app.button(common.close).click()
      await app.button(draft.drop).click()
      await inspect(page, "drop")
      await app.button(common.close).click()
      await app.button(draft.approve).click()
      await app.text(approvals.next).waitFor()
      await inspect(page, "next-offered")
      await app.button(/^\d (scheduled|eingeplant)/).click()
      await inspect(page, "scheduled")
      await app.back()

      await app.openDraft("25 €")
      await inspect(page, "flagged")
      await store
        .doc(owner.uid, "drafts", "tyre-pressure")
        .update({ scheduledAt: later(now, -DAY_MS).toISOString() })
      await app.button(draft.postNow).waitFor({ state: "hidden" })
      await app.button(draft.approve).click()
      await app.text(draft.askLate).waitFor()
      await inspect(page, "late")
      await app.button(common.close).click()
      const states = [
        ["rewriting", draft.rewriting, { status: "rewriting" }],
        ["approved", draft.stop, { status: "approved", delayedSince: now }],
        ["unconfirmed", app.words.unconfirmed.yes, { unconfirmedAt: now, delayedSince: null }],
        ["was-posted", approvals.view, { status: "posted", postedAt: now, postUrl: LOCAL.desk }],
        [
          "failed",
          draft.draftAgain,
          {
            status: "failed",
            dismissed: false,
            failure: { reason: "rejected", translations: REJECTED },
          },
        ],
      ] as const
      for (const [name, showing, fields] of states) {
        await store.doc(owner.uid, "drafts", "tyre-pressure").update(fields)
        await app.text(showing).waitFor()
        await inspect(page, name)
      }
      await app.back()
      await app.button(/^1 /).click()
      await inspect(page, "unpublished")
    })

    test("a new post", async ({ app, page }) => {
      const { newPost, poster, time, common } = app.words
      await app.button(newPost.open).click()
      await app.tab(newPost.kind.reply).click()
      await inspect(page, "reply-to")
      await app.tab(newPost.kind.post).click()
      await app.field(newPost.words).fill("Walnussbrot ist wieder da. #Sauerteig")
      await app.button(time.change).click()
      await page.getByRole("radio", { name: time.otherDay }).click()
      await inspect(page, "time")
      await app.button(common.close).click()
      await inspect(page, "new-post")

      await app.button(newPost.writer.owner).click()
      await app.button(common.open).click()
      await inspect(page, "picture-needed")
      await app.button(poster.make).click()
      await app.sheet.getByRole("img").waitFor()
      await inspect(page, "poster")
      await app.button(poster.use).click()
      await app.button(/^(Open picture|Bild) 1/).waitFor()
      await app.addPhoto()
      await app.button(/^(Open picture|Bild) 2/).click()
      await inspect(page, "picture")
      await app.button(common.close).click()
      await app.back()
      await inspect(page, "story")
    })

    test("the hand-over and the plan's sheets", async ({ app, page, store, owner }) => {
      const { tabs, handOver, common, notes, draft } = app.words
      await app.tab(tabs.Plan).click()
      await app
        .button(/Rye, no wheat|Roggen ohne Weizen/)
        .first()
        .click()
      await app.tab("Instagram").click()
      await app.button(handOver.start.picture).click({ trial: true })
      await inspect(page, "hand-over")
      await app.button(handOver.start.picture).click()
      await app.button("Back to Nodpost").click()
      await inspect(page, "did-you-post")
      await app.button(handOver.no.yet).click()
      await app.back()

      const question = { de: "Was gibt es nächste Woche Neues?", en: "What's new next week?" }
      await store.doc(owner.uid, "tasks", "bakery-2").update({ question })
      await app.button(app.words.plan.nothing).scrollIntoViewIfNeeded()
      await inspect(page, "plan-question")
      await app
        .button(new RegExp(`${draft.status.planned}$`))
        .first()
        .click()
      await inspect(page, "planned")
      await app.button(common.close).click()
      await app.button(notes.title).click()
      await inspect(page, "notes")
      await app.button(/serviced|gewartet/).click()
      await inspect(page, "note")
    })

    test("an empty account", async ({ phone: app, page, store, owner }) => {
      const { tabs, today, common, figures } = app.words
      const collections = await store.account(owner.uid).listCollections()
      await Promise.all(collections.map((collection) => store.db.recursiveDelete(collection)))
      await app.signIn(owner.email)
      await app.text(today.week).click()
      await app.text(figures.silent).waitFor()
      await inspect(page, "figures-empty")
      await app.back()
      await app.text(today.empty).waitFor()
      await inspect(page, "today-empty")
      await app.tab(tabs.Approvals).click()
      await inspect(page, "waiting-empty")
      await app.goOffline()
      await app.tab(tabs.Chat).click()
      await app.text(common.notLoaded).waitFor()
      await inspect(page, "never-loaded")
    })

    test("the site", async ({ phone: site, page, owner }) => {
      await page.goto(LOCAL.site)
      await site.field(site.words.signIn.email).waitFor()
      await inspect(page, "site-sign-up")
      await site.signIn(owner.email)
      await site.tab("Strateg").waitFor()
      for (const name of [...SITE_PAGES, "project/new"]) {
        await page.goto(`${LOCAL.site}/#/${name}`)
        await expect(page.getByRole("progressbar")).toHaveCount(0)
        await inspect(page, `site-${name.replace("/", "-")}`)
      }
    })
  })
}
