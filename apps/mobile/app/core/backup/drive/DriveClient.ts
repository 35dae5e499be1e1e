import { z } from "zod"

import {
  type GoogleParams,
  type GoogleRequest,
  parseResponse,
  sendGoogleRequest,
} from "./googleRequest"
import { fetchAccessToken } from "./googleTokens"
import { computeBackoffMs, waitForDelay } from "../../async/delay"
import type { HttpResponse } from "../../http/sendRequest"
import { MINUTE_MS, SECOND_MS } from "../../units"
import { BackupError, type BackupFailure } from "../failures"

/** For a request that carries several megabytes over a slow connection. */
export const TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS

const MAX_RETRY_COUNT = 6
const INITIAL_BACKOFF_MS = SECOND_MS
const MAX_BACKOFF_MS = 32 * SECOND_MS

/** Drive answers all of these with 403. */
const FAILURES_BY_REASON = new Map<string | undefined, BackupFailure>([
  ["storageQuotaExceeded", { status: "quotaExceeded" }],
  ["rateLimitExceeded", { status: "unavailable" }],
  ["userRateLimitExceeded", { status: "unavailable" }],
  ["insufficientPermissions", { status: "signedOut" }],
])

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
})

export const FILE_FIELDS = "id,name,size"

export const driveFileSchema = z
  .object({ id: z.string(), name: z.string(), size: z.coerce.number().default(0) })
  .transform(({ id, name, size }) => ({ id, name, sizeBytes: size }))

/** Authorizes and retries the requests of one account. */
export class DriveClient {
  private accessToken: string | null = null

  constructor(
    private readonly params: GoogleParams,
    private readonly refreshToken: string,
  ) {}

  createUrl(path: string, query?: Record<string, string>): string {
    const url = this.params.apiUrl + path
    return query ? `${url}?${new URLSearchParams(query).toString()}` : url
  }

  /** Resolves for a status below 400, and for 404, whose meaning depends on the request. */
  async sendOnce(request: GoogleRequest): Promise<HttpResponse> {
    if (this.accessToken === null) await this.renewAccessToken(request.signal)
    let response = await this.sendWithAccessToken(request)
    if (response.status === 401) {
      await this.renewAccessToken(request.signal)
      response = await this.sendWithAccessToken(request)
    }
    if (response.status < 400 || response.status === 404) return response
    throw new BackupError(getFailure(response))
  }

  sendWithRetries(request: GoogleRequest): Promise<HttpResponse> {
    return this.runWithRetries(() => this.sendOnce(request), request.signal)
  }

  async runWithRetries<Result>(
    operation: (retryCount: number) => Promise<Result>,
    signal: AbortSignal | undefined,
  ): Promise<Result> {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await operation(retryCount)
      } catch (error) {
        if (retryCount === MAX_RETRY_COUNT || !this.isRetryable(error)) throw error
      }
      const delayMs = computeBackoffMs(retryCount, INITIAL_BACKOFF_MS, MAX_BACKOFF_MS)
      await waitForDelay(this.params.services.clock, delayMs, signal)
    }
  }

  /** A phone that has been offline from the first request is told so at once. */
  private isRetryable(error: unknown): boolean {
    if (!(error instanceof BackupError)) return false
    const { status } = error.failure
    return status === "unavailable" || (status === "offline" && this.accessToken !== null)
  }

  private async renewAccessToken(signal: AbortSignal | undefined): Promise<void> {
    this.accessToken = await fetchAccessToken(this.params, this.refreshToken, signal)
  }

  private sendWithAccessToken(request: GoogleRequest): Promise<HttpResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${this.accessToken}` }
    return sendGoogleRequest(this.params, { ...request, headers })
  }
}

function getFailure(response: HttpResponse): BackupFailure {
  if (response.status === 401) return { status: "signedOut" }
  const [detail] = parseResponse(errorSchema, response).error.errors
  return FAILURES_BY_REASON.get(detail?.reason) ?? { status: "refused" }
}
