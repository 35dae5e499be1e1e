import type { ImportCandidate } from "./inspectSource"
import { createRenditions } from "./renditions"
import type { JobOptions } from "../../async/job"
import type { VaultContext } from "../../session/context"
import type { StoredFile } from "../../storage/fileRecords"
import type { VaultItem } from "../tables"

interface EncryptedCandidate {
  /** Durable, and pending until a transaction retains them. */
  storedFiles: StoredFile[]
  columns: Pick<
    VaultItem,
    | "fileId"
    | "sizeBytes"
    | "thumbnailFileId"
    | "previewFileId"
    | "width"
    | "height"
    | "durationSec"
  >
}

/** Encrypts the file and its renditions, and reads the file back. A failure leaves nothing. */
export async function encryptCandidate(
  { files, services }: VaultContext,
  candidate: ImportCandidate,
  { signal, onProgress }: JobOptions<number>,
): Promise<EncryptedCandidate> {
  const storedFiles: StoredFile[] = []
  async function storeFile(uri: string, options?: JobOptions<number>): Promise<StoredFile> {
    const storedFile = await files.encryptFile(uri, options)
    storedFiles.push(storedFile)
    return storedFile
  }
  const createPassOptions = (passIndex: number): JobOptions<number> => ({
    signal,
    onProgress: (byteCount) => onProgress?.((passIndex * candidate.sizeBytes + byteCount) / 2),
  })

  // Decoding runs on a native thread while this one encrypts.
  const rendering = createRenditions(services.mediaProcessor, candidate)
  try {
    const content = await storeFile(candidate.uri, createPassOptions(0))
    await files.verifyFile(content, createPassOptions(1))
    const { thumbnail, preview, durationSec } = await rendering
    const columns = {
      ...content,
      ...(thumbnail?.sourceSize ?? { width: null, height: null }),
      durationSec,
      thumbnailFileId: thumbnail && (await storeFile(thumbnail.uri)).fileId,
      previewFileId: preview && (await storeFile(preview.uri)).fileId,
    }
    return { storedFiles, columns }
  } catch (error) {
    await files.discardFiles(storedFiles.map(({ fileId }) => fileId))
    throw error
  } finally {
    const { thumbnail, preview } = await rendering
    const images = [thumbnail, preview].filter((image) => image !== null)
    await Promise.allSettled(images.map(({ uri }) => services.fileSystem.deleteEntry(uri)))
  }
}
