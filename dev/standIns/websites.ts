import path from "node:path"
import express from "express"
import { LANGUAGES } from "@domain/values"
import { BUSINESSES } from "../seed/businesses"
import { html, page } from "./html"
import { listen, type ListenOptions, type Running } from "./listen"

/** The seeded businesses' own websites, at `/<language>/<business>/`. */
export function startWebsites(place?: ListenOptions): Promise<Running> {
  const app = express().use("/pictures", express.static(path.join(__dirname, "../seed/pictures")))
  for (const language of LANGUAGES) {
    for (const { id, name, description, facts } of BUSINESSES) {
      const body = html`<h1>${name[language]}</h1>
        <p>${description[language]}</p>
        <ul>
          ${facts.map((fact) => html`<li>${fact[language]}</li>`)}
        </ul>`
      app.get(`/${language}/${id}`, (_request, response) =>
        response.send(page(name[language], body)),
      )
    }
  }
  return listen(app, place)
}
