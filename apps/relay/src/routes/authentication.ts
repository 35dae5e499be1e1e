import { DEVICE_ID_HEADER, uuidSchema } from "@alcove/protocol"
import type { FastifyRequest } from "fastify"

import { RelayError } from "../RelayError"
import type { AuthService } from "../services/AuthService"

export function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1]
  if (!token) throw new RelayError("deviceUnknown", "Authorization must hold a bearer token")
  return token
}

export function readDeviceId(request: FastifyRequest): string {
  const { data: deviceId } = uuidSchema.safeParse(request.headers[DEVICE_ID_HEADER])
  if (!deviceId) {
    throw new RelayError("invalidRequest", `${DEVICE_ID_HEADER} must be a lower-case UUID`)
  }
  return deviceId
}

/** Returns the caller's `relayUserId`. */
export async function authenticateRequest(
  request: FastifyRequest,
  auth: AuthService,
): Promise<string> {
  const device = await auth.authenticateDevice(readBearerToken(request), readDeviceId(request))
  return device.relayUserId
}
