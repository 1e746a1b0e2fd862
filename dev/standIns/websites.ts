import { randomUUID } from "node:crypto"
import path from "node:path"
import express, { type Router } from "express"
import { type Language, LANGUAGES, type Translations } from "@domain/values"
import type { Business } from "../seed/business"
import { BUSINESSES } from "../seed/businesses"
import { feedLink, sendFeed, type StandInEntry } from "./feeds"
import { html, type Markup, page } from "./html"
import { listen, type ListenOptions, type Restorable, type Running } from "./listen"

/** What a website has beyond its business's facts. */
interface Extras {
  color: string
  picture: { file: string; alt: Translations }
  /** The price follows these words. */
  offer: Translations
  price: string
  articles: (Omit<StandInEntry, "url"> & { id: string })[]
}

export interface WebsitesStandIn extends Running, Restorable<Record<string, Extras>> {
  /** Sets the one price on a business's site, such as "5,20 €". */
  setPrice: (businessId: string, price: string) => void
  /** Publishes an article, which the site's feed then lists. */
  addArticle: (businessId: string, article: Pick<StandInEntry, "title" | "text">) => void
  reset: () => void
}

const BICYCLE = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <path d="M0 0h1200v800H0z" fill="#e7e0d2"/><path d="M0 668h1200v132H0z" fill="#8a7b66"/>
  <g fill="none" stroke="#27272a" stroke-width="18" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="340" cy="490" r="170"/><circle cx="860" cy="490" r="170"/>
    <path d="M340 490l150-220h300L570 490zM570 490L470 215M860 490l-95-300" stroke="#0f766e"/>
    <path d="M425 205h100M765 190l80-25"/><circle cx="570" cy="490" r="32"/>
  </g></svg>`

function startingExtras(): Record<string, Extras> {
  return {
    bakery: {
      color: "#9a3412",
      picture: {
        file: "loaf.jpg",
        alt: { en: "A loaf of rye sourdough", de: "Ein Laib Roggenbrot" },
      },
      offer: { en: "A pretzel costs", de: "Eine Brezel kostet" },
      price: "1,20 €",
      articles: [],
    },
    bikes: {
      color: "#0f766e",
      picture: {
        file: "bicycle.png",
        alt: { en: "A green bike after its repair", de: "Ein grünes Fahrrad nach der Reparatur" },
      },
      offer: { en: "Truing a wheel costs", de: "Das Zentrieren eines Laufrads kostet" },
      price: "18 €",
      articles: [],
    },
  }
}

function siteOf(business: Business, language: Language, extras: () => Extras): Router {
  const name = business.name[language]
  const home = `/${language}/${business.id}/`
  const entries = (): StandInEntry[] =>
    extras().articles.map((one) => ({ ...one, url: `${home}news/${one.id}` }))
  const picture = (): Markup =>
    html`<img src="/pictures/${extras().picture.file}" alt="${extras().picture.alt[language]}" />`

  return express
    .Router()
    .get(`${home}feed.rss`, (_request, response) => sendFeed(response, name, entries()))
    .get(`${home}news/:id`, (request, response, next) => {
      const article = entries().find(({ url }) => url === request.path)
      if (!article) return next()
      const body = html`<article>
        <h1>${article.title}</h1>
        ${picture()}
        <p>${article.text}</p>
      </article>`
      response.send(page(article.title, body))
    })
    .get(home, (_request, response) => {
      const { color, offer, price } = extras()
      const body = html`<meta name="theme-color" content="${color}" />
        ${feedLink(`${home}feed.rss`)}
        <h1>${name}</h1>
        <p>${business.description[language]}</p>
        ${picture()}
        <ul>
          ${business.facts.map((fact) => html`<li>${fact[language]}</li>`)}
          <li>${offer[language]} ${price}.</li>
        </ul>
        ${entries().map(({ url, title }) => html`<p><a href="${url}">${title}</a></p>`)}`
      response.send(page(name, body))
    })
}

/** The seeded businesses' own websites, at `/<language>/<business>/`. */
export async function startWebsites(place?: ListenOptions): Promise<WebsitesStandIn> {
  let all = startingExtras()
  const extrasOf = (businessId: string): Extras => {
    const extras = all[businessId]
    if (!extras) throw new Error("Only a seeded business has a stand-in website")
    return extras
  }

  const app = express()
    .use("/pictures", express.static(path.join(__dirname, "../seed/pictures")))
    .get("/pictures/bicycle.png", async (_request, response) => {
      const { default: sharp } = await import("sharp")
      response.type("png").send(await sharp(Buffer.from(BICYCLE)).png().toBuffer())
    })
  for (const language of LANGUAGES) {
    for (const business of BUSINESSES)
      app.use(siteOf(business, language, () => extrasOf(business.id)))
  }
  return {
    ...(await listen(app, place)),
    setPrice: (businessId, price) => Object.assign(extrasOf(businessId), { price }),
    addArticle: (businessId, article) =>
      extrasOf(businessId).articles.push({
        ...article,
        id: randomUUID().slice(0, 8),
        at: new Date(),
      }),
    reset: () => (all = startingExtras()),
    save: () => all,
    restore: (saved) => (all = saved),
  }
}
