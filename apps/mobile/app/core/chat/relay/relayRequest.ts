import { createAuthHeaders } from "@alcove/protocol"
import { z } from "zod"

import type { Services } from "@/services/services"

import { createRelayError } from "./relayErrors"
import { type HttpRequest, NetworkError, sendRequest } from "../../http/sendRequest"
import { SECOND_MS } from "../../units"
import { decodeJsonBytes } from "../protocol/wireEncoding"

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS

/** What authenticates this phone to the relay. */
export interface RelayDevice {
  relayUserId: string
  deviceId: string
  token: string
}

interface RequestContext {
  services: Services
  signal?: AbortSignal
}

interface RelayRequest extends Pick<HttpRequest, "method" | "headers"> {
  path: string
  device?: RelayDevice
  json?: object
  timeoutMs?: number
}

export function getRelayUrl({ config }: Services, path = ""): string {
  if (config.relayUrl === null) throw new NetworkError("config.relayUrl is null")
  return config.relayUrl.replace(/\/+$/, "") + path
}

export function assertSuccessStatus(status: number, body: Uint8Array): void {
  if (status < 200 || status >= 300) throw createRelayError(decodeJsonBytes(z.unknown(), body))
}

/** Returns the response body. Rejects with `RelayRefusalError` or `NetworkError`. */
export async function sendRelayRequest(
  { services, signal }: RequestContext,
  { method, path, headers, device, json, timeoutMs = DEFAULT_TIMEOUT_MS }: RelayRequest,
): Promise<Uint8Array> {
  const { status, body } = await sendRequest(services, {
    method,
    url: getRelayUrl(services, path),
    headers: {
      ...headers,
      ...(device && createAuthHeaders(device)),
      ...(json && { "content-type": "application/json" }),
    },
    body: json && JSON.stringify(json),
    timeoutMs,
    signal,
  })
  assertSuccessStatus(status, body)
  return body
}

export async function postRelayJson<Schema extends z.ZodType>(
  context: RequestContext,
  request: Pick<RelayRequest, "path" | "device" | "json">,
  responseSchema: Schema,
): Promise<z.output<Schema>> {
  const body = await sendRelayRequest(context, { method: "POST", ...request })
  const response = decodeJsonBytes(responseSchema, body)
  if (response === null) throw new NetworkError(`Malformed response from path=${request.path}`)
  return response
}
