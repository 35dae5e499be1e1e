import { PENDING_MESSAGES_PATH, pendingMessagesSchema } from "@alcove/protocol"
import { z } from "zod"

import type { PushGateway, WakeHandler } from "@/services/pushGateway"
import type { Services } from "@/services/services"
import type { Unsubscribe } from "@/services/subscription"

import { HandlerStack } from "../async/HandlerStack"
import { decodeUtf8, parseJson, serializeJson } from "../crypto/encoding"
import { sendRequest } from "../http/sendRequest"
import { SECOND_MS } from "../units"

const STORAGE_KEY_PREFIX = "pollToken/"
const POLL_TIMEOUT_MS = 15 * SECOND_MS

const registrationSchema = z.object({ token: z.string(), notifiedSequence: z.int() })

type Registration = z.output<typeof registrationSchema>

export type PollingServices = Pick<
  Services,
  "clock" | "config" | "fileSystem" | "keyValueStorage" | "network"
>

/**
 * Asks the relay for waiting messages from a periodic background task. Registrations are read from
 * storage on each use, because emergency clear deletes them there.
 */
export class PollingPushGateway implements PushGateway {
  private readonly handlers = new HandlerStack<WakeHandler>()

  constructor(
    private readonly services: PollingServices,
    private readonly setTaskScheduled: (isScheduled: boolean) => Promise<void>,
  ) {}

  async register(token: string, vaultId: string): Promise<void> {
    if (this.readRegistration(vaultId)?.token !== token)
      this.writeRegistration(vaultId, { token, notifiedSequence: 0 })
    await this.updateSchedule()
  }

  async unregister(vaultId: string): Promise<void> {
    const { keyValueStorage } = this.services
    if (!this.readRegistration(vaultId)) return
    keyValueStorage.deleteItem(STORAGE_KEY_PREFIX + vaultId)
    keyValueStorage.compactFile()
    await this.updateSchedule()
  }

  onWake(handler: WakeHandler): Unsubscribe {
    return this.handlers.addHandler(handler)
  }

  /** The body of the background task. Rejects when the relay cannot be reached. */
  async pollRelay(): Promise<void> {
    const { fileSystem } = this.services
    const existingVaultIds = await fileSystem.listDirectory(fileSystem.storageDirectory)
    for (const vaultId of this.listRegisteredVaultIds()) {
      if (existingVaultIds.includes(vaultId)) await this.pollVault(vaultId)
      else await this.unregister(vaultId)
    }
    await this.updateSchedule()
  }

  private async pollVault(vaultId: string): Promise<void> {
    const token = this.readRegistration(vaultId)?.token
    const response = await sendRequest(this.services, {
      method: "GET",
      url: `${this.services.config.relayUrl}${PENDING_MESSAGES_PATH}`,
      headers: { authorization: `Bearer ${token}` },
      timeoutMs: POLL_TIMEOUT_MS,
    })
    // The switch may have been turned off during the request.
    const registration = this.readRegistration(vaultId)
    if (response.status !== 200 || !registration || registration.token !== token) return

    const { latestSequence } = parseJson(pendingMessagesSchema, decodeUtf8(response.body))
    if (latestSequence <= registration.notifiedSequence) return
    this.writeRegistration(vaultId, { token, notifiedSequence: latestSequence })
    await this.handlers.getActiveHandler()?.()
  }

  private updateSchedule(): Promise<void> {
    return this.setTaskScheduled(this.listRegisteredVaultIds().length > 0)
  }

  private listRegisteredVaultIds(): string[] {
    return this.services.keyValueStorage
      .listKeys()
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      .map((key) => key.slice(STORAGE_KEY_PREFIX.length))
  }

  private readRegistration(vaultId: string): Registration | null {
    const text = this.services.keyValueStorage.getItem(STORAGE_KEY_PREFIX + vaultId)
    return text === null ? null : parseJson(registrationSchema, text)
  }

  private writeRegistration(vaultId: string, registration: Registration): void {
    this.services.keyValueStorage.setItem(
      STORAGE_KEY_PREFIX + vaultId,
      serializeJson(registrationSchema, registration),
    )
  }
}
