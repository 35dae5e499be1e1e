import assert from "node:assert"
import { randomBytes } from "node:crypto"

import { getChatContact, getSafetyNumber } from "@/core/chat/contacts/contactQueries"
import { getMessage, listMessages } from "@/core/chat/messages/history"
import {
  sendAttachment,
  type SendAttachmentResult,
  sendText,
} from "@/core/chat/messages/sendMessage"
import type {
  ChatContact,
  ConnectionState,
  Message,
  MessageKey,
  PreparedAttachment,
} from "@/core/chat/types"
import type { UnlockedVault } from "@/core/session/unlockedVault"
import { writeFileChunks } from "@/core/storage/fileChunks"
import { getFilesDirectory } from "@/core/storage/paths"
import { createTemporaryFile } from "@/core/storage/temporaryFiles"

import type { TestServices } from "../createTestServices"
import { listFilePaths } from "../storedContent"
import type { TestDevice } from "../TestDevice"
import { waitUntil } from "../waitUntil"

const WHOLE_CHAT_PAGE_SIZE = 10_000

export function createRandomBytes(sizeBytes: number): Uint8Array {
  return new Uint8Array(randomBytes(sizeBytes))
}

/** A phone with one chat. Messages are named by id, which is the same on both phones. */
export class ChatDevice {
  /** This phone's id for its peer; set by `pairDevices`. */
  contactId = ""

  constructor(readonly device: TestDevice) {}

  get services(): TestServices {
    return this.device.services
  }

  get vault(): UnlockedVault {
    return requireValue(this.device.session.store.getState().vault, "an unlocked vault")
  }

  getKey(id: string): MessageKey {
    return { contactId: this.contactId, id }
  }

  lockVault(): void {
    this.device.session.lockVault()
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.services.network.setOnline(isOnline)
    await this.waitForConnection(isOnline ? "online" : "offline")
  }

  async sendText(text: string, replyToId?: string): Promise<string> {
    return getQueuedId(await sendText(this.vault, this.contactId, text, replyToId))
  }

  /** Sends a photo unless `overrides` say otherwise. */
  async sendAttachment(
    overrides: Partial<PreparedAttachment> = {},
    bytes = createRandomBytes(2000),
  ): Promise<string> {
    return getQueuedId(await this.submitAttachment(overrides, bytes))
  }

  async submitAttachment(
    overrides: Partial<PreparedAttachment>,
    bytes: Uint8Array,
  ): Promise<SendAttachmentResult> {
    const { uri, deleteFile } = await createTemporaryFile(this.services, "attachment")
    await writeFileChunks(this.services.fileSystem, uri, [bytes])
    const photo = { uri, type: "photo", mime: "image/jpeg", sizeBytes: bytes.length } as const
    return sendAttachment(this.vault, this.contactId, { ...photo, ...overrides }).finally(
      deleteFile,
    )
  }

  async getContact(): Promise<ChatContact> {
    return requireValue(await getChatContact(this.vault, this.contactId), "a contact")
  }

  async getSafetyNumber(): Promise<string[]> {
    return requireValue(await getSafetyNumber(this.vault, this.contactId), "a safety number")
  }

  getMessage(id: string): Promise<Message | null> {
    return getMessage(this.vault, this.getKey(id))
  }

  async listMessages(): Promise<Message[]> {
    return (await listMessages(this.vault, this.contactId, null, WHOLE_CHAT_PAGE_SIZE)).messages
  }

  async listTexts(): Promise<string[]> {
    return (await this.listMessages()).flatMap(({ body }) => body ?? [])
  }

  async readAttachment(id: string): Promise<Buffer> {
    const file = requireValue((await this.getMessage(id))?.attachment?.file, "a stored attachment")
    return Buffer.from(await this.vault.files.decryptBytes(file))
  }

  /** Returns the vault's encrypted files and all temporary ones. */
  listFilePaths(): string[] {
    const { fileSystem } = this.services
    const filesDirectory = getFilesDirectory(fileSystem, this.vault.slot.vaultId)
    return [filesDirectory, fileSystem.cacheDirectory].flatMap(listFilePaths)
  }

  waitForConnection(state: ConnectionState): Promise<void> {
    return waitUntil(() => assert.equal(this.vault.chat.connectionStore.getState(), state))
  }

  waitForMessage(id: string, expected: object = {}): Promise<void> {
    return waitUntil(async () => expect(await this.getMessage(id)).toMatchObject(expected))
  }
}

function getQueuedId(result: SendAttachmentResult): string {
  if (result.status !== "queued")
    throw new Error(`Expected status=queued, received ${result.status}`)
  return result.message.id
}

function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) throw new Error(`Expected ${description}`)
  return value
}
