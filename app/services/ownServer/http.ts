import { create } from "apisauce"
import { errorSchema } from "@domain/ownServer"
import { TIMEOUT_MS } from "../server/connection"
import { ok, type Outcome } from "../server/outcome"

export interface ApiRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  url: string
  params?: object
  data?: object
  timeout?: number
}

export type Send = (request: ApiRequest, accessToken?: string) => Promise<Outcome>

/** What a proxy answers while the server behind it is unreachable. */
const GATEWAY_STATUSES = [502, 503, 504]

export function httpClient(serverUrl: string): Send {
  const api = create({ baseURL: serverUrl, timeout: TIMEOUT_MS })
  return async (request, accessToken) => {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {}
    const response = await api.any<unknown>({ ...request, headers })
    if (response.ok) return ok(response.data)
    if (response.status === 401) return { kind: "expired" }
    const { data: refusal } = errorSchema.safeParse(response.data)
    if (refusal) return { kind: "refused", details: refusal.error.details }
    const answered = response.status && !GATEWAY_STATUSES.includes(response.status)
    return { kind: answered ? "faulty" : "unreachable" }
  }
}
