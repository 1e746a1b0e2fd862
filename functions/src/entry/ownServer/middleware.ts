import type { ErrorRequestHandler, Request, RequestHandler } from "express"
import { HttpsError } from "firebase-functions/https"
import * as logger from "firebase-functions/logger"
import { Refusal, REFUSAL_CODES } from "@domain/refusal"

/** Cloud Functions has parsed the body already, whatever its type. Only JSON counts. */
export function jsonBody(request: Request): unknown {
  return request.is("json") ? request.body : undefined
}

export function notFound(what: string): Refusal {
  return new Refusal(`There is no such ${what}`, { reason: "notFound" })
}

/** Any origin may call: a browser adds no token by itself, as it would a cookie. */
export const allowAnyOrigin: RequestHandler = (request, response, next) => {
  response.set("Access-Control-Allow-Origin", "*")
  if (request.method !== "OPTIONS") return next()
  response.set({
    "Access-Control-Allow-Methods": "GET, POST, PUT, PATCH, DELETE",
    "Access-Control-Allow-Headers": "Authorization, Content-Type, *",
    "Access-Control-Max-Age": "7200",
  })
  response.status(204).end()
}

export const answerError: ErrorRequestHandler = (thrown: unknown, _request, response, _next) => {
  // The router throws a URIError for a path that it can't decode.
  const error =
    thrown instanceof URIError ? new Refusal(thrown.message, { reason: "invalid" }) : thrown
  if (error instanceof Refusal) {
    const { message, details } = error
    const { status } = new HttpsError(REFUSAL_CODES[details.reason], message).httpErrorCode
    if (details.waitSeconds) response.set("Retry-After", String(details.waitSeconds))
    response.status(status).json({ error: { message, details } })
  } else {
    logger.error("The own-server API failed", error)
    response.status(500).json({ error: { message: "The server failed" } })
  }
}
