import type { Services } from "@/services/services"

import { runWithLinkedSignals, throwIfAborted } from "../async/abort"
import { waitForDelay } from "../async/delay"

export interface HttpRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  url: string
  headers?: Record<string, string>
  body?: string | Uint8Array
  timeoutMs: number
  signal?: AbortSignal
}

export interface HttpResponse {
  status: number
  headers: Headers
  body: Uint8Array
}

/** The server could not be reached, or did not finish its response in time. */
export class NetworkError extends Error {
  override name = "NetworkError"
}

type HttpServices = Pick<Services, "network" | "clock">

/**
 * Sends one request and buffers its response, so both bodies must be bounded. Every status
 * resolves; a transport failure rejects with `NetworkError`.
 */
export function sendRequest(services: HttpServices, request: HttpRequest): Promise<HttpResponse> {
  return runWithLinkedSignals([request.signal], async (controller) => {
    try {
      // On Android a body read never settles once the connection fails, even after an abort.
      return await Promise.race([
        fetchResponse(services, request, controller.signal),
        rejectAfterTimeout(services, request.timeoutMs, controller.signal),
      ])
    } catch (cause) {
      throwIfAborted(request.signal)
      throw new NetworkError(`${request.method} request failed`, { cause })
    } finally {
      controller.abort()
    }
  })
}

async function fetchResponse(
  { network }: HttpServices,
  { method, url, headers, body }: HttpRequest,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const response = await network.fetch(url, {
    method,
    headers: { "Cache-Control": "no-store", ...headers },
    // BodyInit excludes views of a SharedArrayBuffer, which the app never creates.
    body: body as BodyInit | undefined,
    // Google Drive's resumable upload answers 308, which is not a redirect to follow.
    redirect: "manual",
    signal,
  })
  const responseBody = new Uint8Array(await response.arrayBuffer())
  return { status: response.status, headers: response.headers, body: responseBody }
}

async function rejectAfterTimeout(
  { clock }: HttpServices,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<never> {
  await waitForDelay(clock, timeoutMs, signal)
  throw new Error(`No complete response within timeoutMs=${timeoutMs}`)
}
