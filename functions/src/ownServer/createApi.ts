import express, { type Express } from "express"
import { API_VERSION } from "@domain/ownServer"
import { runtimeFor, type Surroundings } from "../runtime/runtime"
import { requireApiOn } from "./apiSwitch"
import { allowAnyOrigin, answerError, notFound } from "./exchange"
import { openRoutes } from "./openRoutes"
import { ownerRoutes } from "./ownerRoutes"

/** The API that docs/own-server.md describes. */
export function createApi(surroundings: Surroundings): Express {
  const runtime = runtimeFor(surroundings, ["SERVER_SECRET"])
  return express()
    .disable("x-powered-by")
    .disable("etag")
    .use(allowAnyOrigin)
    .use((_request, response, next) => {
      response.set("Cache-Control", "no-store")
      requireApiOn(runtime.settings)
      next()
    })
    .use(openRoutes(runtime))
    .use(`/v${API_VERSION}`, ownerRoutes(surroundings, runtime))
    .use((_request, _response, next) => next(notFound("route")))
    .use(answerError)
}
