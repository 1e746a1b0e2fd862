import express, { type Express } from "express"
import { API_VERSION } from "@domain/ownServer"
import { pointPicturesAtApi } from "@functions/pictures/addresses"
import { createPictureHandler } from "@functions/pictures/createPictureHandler"
import { requireApiOn } from "@functions/platform/ownServerSwitch"
import { runtimeFor, type ServerDependencies } from "@functions/platform/runtime"
import { allowAnyOrigin, answerError, notFound } from "./middleware"
import { openRoutes } from "./openRoutes"
import { ownerRoutes } from "./ownerRoutes"

/** The API that docs/own-server.md describes. */
export function createApi(dependencies: ServerDependencies): Express {
  const runtime = runtimeFor(dependencies, ["SERVER_SECRET"])
  return express()
    .disable("x-powered-by")
    .disable("etag")
    .set("json replacer", pointPicturesAtApi(runtime))
    .use(allowAnyOrigin)
    .use((_request, response, next) => {
      response.set("Cache-Control", "no-store")
      requireApiOn(runtime.settings)
      next()
    })
    .use("/picture", createPictureHandler(runtime))
    .use(openRoutes(runtime))
    .use(`/v${API_VERSION}`, ownerRoutes(dependencies, runtime))
    .use((_request, _response, next) => next(notFound("route")))
    .use(answerError)
}
