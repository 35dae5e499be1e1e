import type { Credentials, Registration } from "@alcove/protocol"

import { RelayError } from "../RelayError"
import { deriveCredentials, hashToken } from "./credentials"
import type { DeviceRow, DeviceStore } from "../storage/RelayStore"

export function isCurrentDevice(device: DeviceRow, deviceId: string): boolean {
  return !device.isBanned && device.deviceId === deviceId
}

function assertActive(device: DeviceRow | undefined): asserts device is DeviceRow {
  if (!device) throw new RelayError("deviceUnknown", "token matches no registration")
  if (device.isBanned) throw new RelayError("deviceBanned", "the operator banned this device")
}

function assertCurrent(
  device: DeviceRow | undefined,
  deviceId: string,
): asserts device is DeviceRow {
  assertActive(device)
  if (!isCurrentDevice(device, deviceId)) {
    throw new RelayError("deviceSuperseded", "another deviceId has claimed this identity")
  }
}

export class AuthService {
  constructor(private readonly devices: DeviceStore) {}

  async authenticateDevice(token: string, deviceId: string): Promise<DeviceRow> {
    const device = await this.devices.findByHash("tokenHash", hashToken(token))
    assertCurrent(device, deviceId)
    return device
  }

  /** Accepts the token from any `deviceId`, as a claim requires. */
  async authenticateIdentity(token: string): Promise<DeviceRow> {
    const device = await this.devices.findByHash("tokenHash", hashToken(token))
    assertActive(device)
    return device
  }

  async authenticatePollToken(pollToken: string): Promise<DeviceRow> {
    const device = await this.devices.findByHash("pollTokenHash", hashToken(pollToken))
    assertActive(device)
    return device
  }

  /** Returns the credentials of a new or current device, without registering it. */
  async checkRegistration(registration: Registration): Promise<Credentials> {
    const credentials = deriveCredentials(registration)
    const [device] = await this.devices.findMany([credentials.relayUserId])
    if (device) assertCurrent(device, registration.deviceId)
    return credentials
  }
}
