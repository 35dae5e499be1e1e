import { computeEncodedBytes, encodeEntries, type SourceEntry } from "./entries"
import { ARCHIVE_VERSION, encodeHeader, HEADER_BYTES } from "./header"
import {
  type ArchiveCredentials,
  deriveArchiveKey,
  encryptManifest,
  getBodySecret,
} from "./manifest"
import { createSnapshot } from "./snapshot"
import { runWithLinkedSignals, throwIfAborted } from "../../async/abort"
import { iterateInTimeSlices } from "../../async/job"
import { createByteSource } from "../../crypto/byteStream"
import { computeEncryptedBytes, encryptStream } from "../../crypto/encryptedStream"
import { generateId, SALT_BYTES } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import { joinUri } from "../../storage/paths"

export interface ArchiveStream {
  createdAt: number
  sizeBytes: number
  /** Read and encrypted on demand, so the archive never exists whole on the phone. */
  chunks: AsyncIterable<Uint8Array>
  /** Aborts when the job is cancelled or the vault locks. */
  signal: AbortSignal
}

type ConsumeArchive<Result> = (archive: ArchiveStream) => Promise<Result>

/** Passes `consumeArchive` an archive of the vault as it is now, whatever changes meanwhile. */
export function streamArchive<Result>(
  vault: VaultContext,
  { signal: jobSignal, ...credentials }: ArchiveCredentials & { signal?: AbortSignal },
  consumeArchive: ConsumeArchive<Result>,
): Promise<Result> {
  const { fileSystem, sodium } = vault.services
  const directory = joinUri(fileSystem.cacheDirectory, generateId(sodium))

  return runWithLinkedSignals([vault.signal, jobSignal], ({ signal }) =>
    vault.files.runWithDeletionSuspended(async () => {
      try {
        const entries = await createSnapshot(vault, directory, signal)
        return await encryptEntries(vault, { entries, credentials, signal }, consumeArchive)
      } catch (error) {
        // Locking deletes the snapshot and zeroes the master key, which is not a storage fault.
        throwIfAborted(signal)
        throw error
      } finally {
        await fileSystem.deleteEntry(directory)
      }
    }),
  )
}

async function encryptEntries<Result>(
  { services, slot }: VaultContext,
  input: { entries: SourceEntry[]; credentials: ArchiveCredentials; signal: AbortSignal },
  consumeArchive: ConsumeArchive<Result>,
): Promise<Result> {
  const { clock, config, fileSystem, sodium } = services
  const { entries, credentials, signal } = input
  throwIfAborted(signal)

  const createdAt = clock.getCurrentTimeMs()
  const sizeBytes = HEADER_BYTES + computeEncryptedBytes(computeEncodedBytes(entries))
  const manifest = { masterKey: slot.masterKey, createdAt, sizeBytes }
  const derivation = { salt: sodium.randombytes_buf(SALT_BYTES), kdfParams: config.kdf.backup }
  const key = deriveArchiveKey(sodium, credentials, derivation)
  const header = encodeHeader(sodium, {
    ...derivation,
    version: ARCHIVE_VERSION,
    usesRecoveryKey: credentials.recoveryKey !== null,
    manifestBox: encryptManifest(sodium, manifest, ARCHIVE_VERSION, key),
  })
  const body = encodeEntries(fileSystem, entries)

  async function* generateChunks(): AsyncGenerator<Uint8Array> {
    yield header
    yield* encryptStream(sodium, createByteSource(body), getBodySecret(key))
  }

  try {
    const chunks = iterateInTimeSlices(generateChunks(), signal)
    return await consumeArchive({ createdAt, sizeBytes, chunks, signal })
  } finally {
    // Closes the file that an interrupted consumer left open.
    await body.return()
    key.fill(0)
  }
}
