import { FormData } from "undici"
import type * as z from "zod"
import { MINUTE_MS } from "@domain/utils/days"
import type { LoadedPicture } from "@functions/pictures/loadPictures"
import type { FetchOptions } from "@functions/platform/http/guardedFetch"
import type { Access, ChannelDependencies } from "../driver/driver"
import { ChannelProblem } from "../driver/problem"
import { requestChannel } from "../driver/requestChannel"

/**
 * Mastodon's REST API. The `masto` package won't do here: it drops the status of an error page
 * that isn't JSON, and that status decides whether a post may be sent again.
 */
export class MastodonApi {
  constructor(
    private readonly dependencies: ChannelDependencies,
    private readonly access: Access,
  ) {}

  get<Answer>(path: string, schema: z.ZodType<Answer>): Promise<Answer> {
    return this.request(path, schema, {})
  }

  /** Like `get`, for what may not exist. */
  async find<Answer>(path: string, schema: z.ZodType<Answer>): Promise<Answer | undefined> {
    try {
      return await this.get(path, schema)
    } catch (error) {
      const status = error instanceof ChannelProblem && error.details.status
      if (status === 404 || status === 410) return undefined
      throw error
    }
  }

  /** Sends JSON, since a form would turn each line break into two characters. */
  post<Answer>(
    path: string,
    schema: z.ZodType<Answer>,
    fields: object,
    idempotencyKey: string,
  ): Promise<Answer> {
    const headers = { "content-type": "application/json", "idempotency-key": idempotencyKey }
    return this.request(path, schema, { method: "POST", headers, body: JSON.stringify(fields) })
  }

  upload<Answer>(path: string, schema: z.ZodType<Answer>, picture: LoadedPicture): Promise<Answer> {
    const { content, mediaType, sha256, alt } = picture
    const file = new Blob([new Uint8Array(content)], { type: mediaType })
    const body = new FormData()
    body.set("file", file, `${sha256.slice(0, 16)}.${mediaType.replace("image/", "")}`)
    body.set("description", alt)
    return this.request(path, schema, { method: "POST", body, timeoutMs: MINUTE_MS })
  }

  private async request<Answer>(
    path: string,
    schema: z.ZodType<Answer>,
    request: FetchOptions,
  ): Promise<Answer> {
    const token = this.access.token?.match(/^(?:Bearer\s+)?([!-~]+)$/i)?.[1]
    if (!token) throw new ChannelProblem("token")
    const headers = { ...request.headers, authorization: `Bearer ${token}` }
    const url = new URL(`/api/${path}`, this.access.address).href
    const answer = schema.safeParse(
      await requestChannel(this.dependencies, url, { ...request, headers }),
    )
    if (!answer.success) throw new ChannelProblem("unclear", { status: 200 })
    return answer.data
  }
}
