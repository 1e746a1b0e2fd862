import express from "express"
import { PORTS } from "../addresses"
import type { Stack } from "../stack/stack"
import { html, page } from "../standIns/html"
import { listen } from "../standIns/listen"
import { ACTIONS } from "./actions"
import { deskPage, sentPosts } from "./deskPage"

export async function startDesk(stack: Stack, lanHost?: string): Promise<void> {
  const app = express().use(express.json(), express.urlencoded())

  // The dev panel may use the desk. Any other page that is open in the browser may not.
  app.use(({ headers: { origin }, hostname }, response, next) => {
    const own = [PORTS.app, PORTS.desk].map((port) => `http://${hostname}:${port}`)
    if (origin && !own.includes(origin)) return response.sendStatus(403)
    response.set("Access-Control-Allow-Origin", own[0])
    return next()
  })

  app.get("/", async (_request, response) => response.send(await deskPage(stack)))
  app.get("/mail", (_request, response) => response.json(stack.mailbox.mails))
  app.get("/pushes", (_request, response) => response.json(stack.gateway.pushes))
  app.get("/sent", (_request, response) => response.json(sentPosts(stack)))

  for (const [name, act] of Object.entries(ACTIONS)) {
    app.post(`/${name}`, async (request, response) => {
      try {
        const result = await act(stack, request.body)
        if (request.accepts(["json", "html"]) === "html") response.redirect(303, "/")
        else response.json(result ?? {})
      } catch (error) {
        const body = html`<pre>${String(error)}</pre>
          <a href="/">Back to the desk</a>`
        response.status(400).send(page("That didn't work", body))
      }
    })
  }
  await listen(app, { port: PORTS.desk, lanHost })
}
