import { decodeEntries } from "@/core/backup/archive/entries"
import {
  type ArchiveHeader,
  decodeHeader,
  encodeHeader,
  HEADER_BYTES,
} from "@/core/backup/archive/header"
import {
  decryptManifest,
  deriveArchiveKey,
  encryptManifest,
  getBodySecret,
} from "@/core/backup/archive/manifest"
import { collectBytes, createByteSource } from "@/core/crypto/byteStream"
import { decryptStream, encryptStream } from "@/core/crypto/encryptedStream"
import { writeFileChunks } from "@/core/storage/fileChunks"
import { DATABASE_FILE_NAME, joinUri } from "@/core/storage/paths"
import { openDatabase } from "@/core/storage/VaultDatabase"
import { loadSodium } from "@dev/fakes/loadSodium"
import { REAL_PIN } from "@dev/testPins"

import { readDatabaseText } from "../chat/readDatabaseText"
import { createTestDevice } from "../TestDevice"

interface ArchiveEdit {
  header?: Partial<ArchiveHeader>
  /** Changes the decrypted body in place. */
  editBody?: (body: Buffer) => unknown
}

/** Returns a copy with one bit flipped. A negative `byteIndex` counts from the end. */
export function flipBit(bytes: Uint8Array, byteIndex: number): Uint8Array {
  const offset = byteIndex < 0 ? bytes.length + byteIndex : byteIndex
  return bytes.map((byte, index) => (index === offset ? byte ^ 1 : byte))
}

/** Returns an archive that still authenticates, as one made by someone who knows its PIN would. */
export async function editArchive(bytes: Uint8Array, edit: ArchiveEdit): Promise<Uint8Array> {
  const { sodium, key, manifest, body, ...archive } = await decryptArchive(bytes)
  const header = { ...archive.header, ...edit.header }
  const manifestBox = encryptManifest(sodium, manifest, header.version, key)
  edit.editBody?.(Buffer.from(body.buffer, body.byteOffset, body.length))
  const chunks = encryptStream(sodium, createByteSource([body]), getBodySecret(key))
  return collectBytes([
    encodeHeader(sodium, { ...header, manifestBox }),
    await collectBytes(chunks),
  ])
}

/** Returns all that someone with the archive and its PIN could read, without restoring it. */
export async function inspectArchive(bytes: Uint8Array) {
  const { manifest, body } = await decryptArchive(bytes)
  const { services } = await createTestDevice()
  const directory = services.fileSystem.cacheDirectory
  const entryIds: string[] = []
  for await (const { id, chunks } of decodeEntries(createByteSource([body]))) {
    const fileName = entryIds.length === 0 ? DATABASE_FILE_NAME : id
    await writeFileChunks(services.fileSystem, joinUri(directory, fileName), chunks)
    entryIds.push(id)
  }
  const database = await openDatabase(services, directory, manifest.masterKey)
  return { fileIds: entryIds.slice(1), databaseText: await readDatabaseText(database.queries) }
}

async function decryptArchive(bytes: Uint8Array) {
  const sodium = await loadSodium()
  const header = decodeHeader(sodium, bytes)
  const key = deriveArchiveKey(sodium, { pin: REAL_PIN, recoveryKey: null }, header)
  const manifest = decryptManifest(sodium, header, key)
  if (!manifest) throw new Error("REAL_PIN does not open the archive")
  const source = createByteSource([bytes.subarray(HEADER_BYTES)])
  const body = await collectBytes(decryptStream(sodium, source, getBodySecret(key)))
  return { sodium, header, key, manifest, body }
}
