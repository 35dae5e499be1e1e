import type { z } from "zod"

import type { Services } from "@/services/services"

import { decodeUtf8, parseJson } from "../../crypto/encoding"
import {
  type HttpRequest,
  type HttpResponse,
  NetworkError,
  sendRequest,
} from "../../http/sendRequest"
import { SECOND_MS } from "../../units"
import { BackupError } from "../failures"

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS

export interface GoogleParams {
  services: Pick<Services, "network" | "clock">
  clientId: string
  tokenUrl: string
  /** The origin of the Drive API, with no trailing slash. */
  apiUrl: string
}

export type GoogleRequest = Omit<HttpRequest, "timeoutMs"> & { timeoutMs?: number }

/** Rejects with `offline` or `unavailable`, the two failures that a later attempt may not have. */
export async function sendGoogleRequest(
  { services }: GoogleParams,
  request: GoogleRequest,
): Promise<HttpResponse> {
  try {
    const response = await sendRequest(services, { timeoutMs: DEFAULT_TIMEOUT_MS, ...request })
    if (response.status === 429 || response.status >= 500) {
      throw new BackupError({ status: "unavailable" })
    }
    return response
  } catch (cause) {
    throw cause instanceof NetworkError ? new BackupError({ status: "offline" }, { cause }) : cause
  }
}

export function parseResponse<Value>(schema: z.ZodType<Value>, { body }: HttpResponse): Value {
  try {
    return parseJson(schema, decodeUtf8(body))
  } catch (cause) {
    throw new BackupError({ status: "refused" }, { cause })
  }
}
